import type { ErrorBoundaryProps } from 'expo-router';

import { goHome } from '@/shared/navigation';
import { Button } from '@/shared/ui/Button';
import { Notice } from '@/shared/ui/Notice';
import { Screen } from '@/shared/ui/Screen';

/** Takes the place of one screen that threw. The others go on working. */
export function ScreenFault({ error, retry }: ErrorBoundaryProps) {
  return (
    <Screen
      title="Earned Time"
      footer={
        <>
          <Button label="Try again" onPress={retry} />
          <Button label="Go to Home" kind="secondary" onPress={goHome} />
        </>
      }
    >
      <Notice
        tone="fault"
        icon="alert-circle-outline"
        title="This screen stopped working"
        message={`Your balance and blocked apps are as they were. The cause: ${error.message}`}
      />
    </Screen>
  );
}
