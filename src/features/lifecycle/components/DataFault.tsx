import { StorageError } from '@/shared/storage/records';
import { Button } from '@/shared/ui/Button';
import { Notice } from '@/shared/ui/Notice';
import { Screen } from '@/shared/ui/Screen';

import { ResetButton } from './ResetButton';

const ADVICE: Partial<Record<StorageError['fault'], string>> = {
  newer: 'Update the app to carry on where you left off.',
  corrupt: 'If trying again does not help, a reset starts you afresh.',
};

interface Props {
  error: Error;
  onRetry: () => void;
}

/** Shown in place of the app, so that data that cannot be read never passes for a zero balance. */
export function DataFault({ error, onRetry }: Props) {
  const advice =
    (error instanceof StorageError && ADVICE[error.fault]) ||
    'Try again, or close the app and reopen it.';
  return (
    <Screen
      title="Earned Time"
      footer={
        <>
          <Button label="Try again" onPress={onRetry} />
          <ResetButton loss="Your whole balance" onDone={onRetry} />
        </>
      }
    >
      <Notice
        tone="fault"
        icon="database-alert-outline"
        title="Your data could not be opened"
        message={`${error.message} It has been kept as it is. ${advice}`}
      />
    </Screen>
  );
}
