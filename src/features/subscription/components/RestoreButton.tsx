import { Button } from '@/shared/ui/Button';
import { Failure } from '@/shared/ui/Failure';
import { showToast } from '@/shared/ui/toast';
import { useAttempt } from '@/shared/useAttempt';

import { restorePurchases } from '../purchases';
import type { EntitlementService } from '../types';

export function RestoreButton({ store }: { store: EntitlementService }) {
  const { run, busy, failure } = useAttempt();
  const restore = () => restorePurchases(store).then(showToast);
  return (
    <>
      <Button label="Restore" kind="plain" busy={busy} onPress={() => run(restore)} />
      <Failure message={failure} />
    </>
  );
}
