import { useState } from 'react';

import { WaitDialog } from '@/features/blocking/components/WaitDialog';
import { useBlockingStatus } from '@/features/blocking/hooks/useBlockingStatus';
import { useSystemState } from '@/features/blocking/store';
import { Button } from '@/shared/ui/Button';
import { ConfirmDialog } from '@/shared/ui/ConfirmDialog';
import { Failure } from '@/shared/ui/Failure';
import { useAttempt } from '@/shared/useAttempt';

import { resetAllData } from '../reset';

interface Props {
  /** The minutes that would be lost, as the start of a sentence. */
  loss: string;
  /** False where the app's screens cannot be opened. */
  canEarn?: boolean;
  onDone?: () => void;
}

export function ResetButton({ loss, canEarn, onDone }: Props) {
  const [asking, setAsking] = useState(false);
  const { run, busy, failure } = useAttempt();
  const status = useBlockingStatus();
  // The shield can be up while the records that say why cannot be read.
  const isShieldUp = useSystemState((state) => state.isShieldUp);
  const isBlocking = isShieldUp || status === 'unlocked';

  function confirm() {
    setAsking(false);
    run(() => resetAllData().then(onDone));
  }

  const dialog = {
    title: 'Reset all data?',
    message: `${loss} will be lost, with your history, rates and settings. The shield comes off every app. This cannot be undone, and does not cancel a subscription.`,
    confirmLabel: 'Erase everything',
    onConfirm: confirm,
    onCancel: () => setAsking(false),
  };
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
      {asking &&
        (isBlocking ? <WaitDialog {...dialog} canEarn={canEarn} /> : <ConfirmDialog {...dialog} />)}
    </>
  );
}
