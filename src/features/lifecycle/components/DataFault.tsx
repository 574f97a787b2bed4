import { StorageError } from '@/shared/storage/records';
import { eraseStoredValues } from '@/shared/storage/storedValue';
import { attempt } from '@/shared/ui/attempt';
import { Button } from '@/shared/ui/Button';
import { Notice } from '@/shared/ui/Notice';
import { Screen } from '@/shared/ui/Screen';

import { ResetButton } from './ResetButton';

const ADVICE: Partial<Record<StorageError['fault'], string>> = {
  newer: 'Update the app to carry on where you left off.',
  corrupt: 'If trying again does not help, a reset starts you afresh.',
};

/** What can be started afresh by itself, so that damage to it never costs the balance. */
const REPLACEABLE: Record<string, string | undefined> = {
  rates: 'exchange rates',
  preferences: 'preferences',
  selection: 'choice of apps',
};

function replaceablePart(error: Error): { key: string; name: string } | null {
  if (!(error instanceof StorageError) || error.fault !== 'corrupt') return null;
  const name = REPLACEABLE[error.key];
  return name ? { key: error.key, name } : null;
}

interface Props {
  error: Error;
  onRetry: () => void;
}

/** Shown in place of the app, so that data that cannot be read never passes for a zero balance. */
export function DataFault({ error, onRetry }: Props) {
  const part = replaceablePart(error);
  const advice =
    (part && `You can reset just your ${part.name}, and keep your balance and history.`) ||
    (error instanceof StorageError && ADVICE[error.fault]) ||
    'Try again, or close the app and reopen it.';
  return (
    <Screen
      title="Earned Time"
      footer={
        <>
          <Button label="Try again" onPress={onRetry} />
          {part && (
            <Button
              label={`Reset only ${part.name}`}
              kind="secondary"
              onPress={() => attempt(eraseStoredValues((key) => key === part.key).then(onRetry))}
            />
          )}
          <ResetButton loss="Your whole balance" canEarn={false} onDone={onRetry} />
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
