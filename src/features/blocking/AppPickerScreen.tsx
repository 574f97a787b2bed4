import { router } from 'expo-router';
import { useEffect } from 'react';

import { goBack } from '@/shared/navigation';
import { attempt } from '@/shared/ui/attempt';
import { Screen } from '@/shared/ui/Screen';
import { Text } from '@/shared/ui/Text';

import { AppPicker } from './components/AppPicker';
import { setPendingPick } from './selection';

export function AppPickerScreen() {
  // Leaving drops a pick that was neither paid for nor trimmed.
  useEffect(() => () => void attempt(setPendingPick(null)), []);
  return (
    <Screen title="Blocked apps" onBack={goBack}>
      <AppPicker opensAtOnce onOverLimit={(count) => router.navigate(`/paywall?chosen=${count}`)} />
      <Text variant="caption" tone="muted" centered>
        There is no skip, so leave out anything that you may need at once, such as maps or banking.
      </Text>
    </Screen>
  );
}
