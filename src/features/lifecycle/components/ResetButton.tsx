import { useState } from 'react';

import { Button } from '@/shared/ui/Button';
import { ConfirmDialog } from '@/shared/ui/ConfirmDialog';
import { Failure } from '@/shared/ui/Failure';
import { useAttempt } from '@/shared/useAttempt';

import { resetAllData } from '../reset';

interface Props {
  /** The minutes that would be lost, as the start of a sentence. */
  loss: string;
  onDone?: () => void;
}

export function ResetButton({ loss, onDone }: Props) {
  const [asking, setAsking] = useState(false);
  const { run, busy, failure } = useAttempt();

  function confirm() {
    setAsking(false);
    run(() => resetAllData().then(onDone));
  }

  return (
    <>
      <Button
        label="Reset all data"
        kind="secondary"
        icon="delete-outline"
        busy={busy}
        onPress={() => setAsking(true)}
      />
      <Failure message={failure} />
      {asking && (
        <ConfirmDialog
          title="Reset all data?"
          message={`${loss} will be lost, with your history, rates and settings. The shield comes off every app. This cannot be undone, and does not cancel a subscription.`}
          confirmLabel="Erase everything"
          onConfirm={confirm}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
