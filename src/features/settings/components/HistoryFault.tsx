import { useState } from 'react';

import { resetHistory } from '@/features/balance/history';
import { MAX_UNFILED } from '@/features/balance/lib/filing';
import { StorageError } from '@/shared/storage/records';
import { attempt } from '@/shared/ui/attempt';
import { Button } from '@/shared/ui/Button';
import { ConfirmDialog } from '@/shared/ui/ConfirmDialog';
import { Notice } from '@/shared/ui/Notice';

interface Props {
  error: Error;
  onRetry: () => void;
}

export function HistoryFault({ error, onRetry }: Props) {
  const [isAsking, setIsAsking] = useState(false);
  const isDamaged = error instanceof StorageError && error.fault === 'corrupt';

  function reset() {
    setIsAsking(false);
    void attempt(resetHistory().then(onRetry));
  }

  return (
    <Notice
      tone="fault"
      icon="database-alert-outline"
      title="Some history cannot be shown"
      message={`${error.message} Your balance is not affected.`}
    >
      <Button label="Try again" kind="secondary" onPress={onRetry} />
      {isDamaged && (
        <Button label="Reset only history" kind="plain" onPress={() => setIsAsking(true)} />
      )}
      {isAsking && (
        <ConfirmDialog
          title="Reset history?"
          message={`Its entries will be lost, but for up to ${MAX_UNFILED} that the damage has kept out of it. Your balance, apps and settings stay as they are.`}
          confirmLabel="Erase history"
          onConfirm={reset}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </Notice>
  );
}
