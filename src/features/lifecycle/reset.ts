import { resetBlocking } from '@/features/blocking/shield';
import { forgetSessions } from '@/features/session/banking';
import { stopSendingStats } from '@/features/stats/stats';
import { loadEntitlement, refreshEntitlement } from '@/features/subscription/entitlement';
import { eraseStoredValues } from '@/shared/storage/storedValue';

export async function resetAllData(): Promise<void> {
  try {
    // The shield goes first: one that outlived the records could never be lifted.
    await resetBlocking();
    stopSendingStats();
    forgetSessions();
    await eraseStoredValues();
  } catch {
    throw new Error('The reset did not finish. Try again.');
  }
  // A subscription belongs to the store account, so it comes back with the store's next answer.
  await loadEntitlement();
  void refreshEntitlement();
}
