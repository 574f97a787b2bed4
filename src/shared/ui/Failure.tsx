import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Text } from './Text';

/** Why the button beside it did not work. */
export function Failure({ message }: { message: string | null }) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  if (!message) return null;
  return (
    <Text role="alert" tone="fault" centered>
      {message}
    </Text>
  );
}
