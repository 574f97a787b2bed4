import { recoverSession } from '@/features/balance/deposits';
import { fileHistorySoon } from '@/features/balance/history';
import { rates } from '@/features/balance/rates';
import { reconcileBlocking } from '@/features/blocking/shield';
import { statsService } from '@/features/stats/stats';
import { loadEntitlement, refreshEntitlement } from '@/features/subscription/entitlement';
import { formatTenths } from '@/shared/format';
import { preferences } from '@/shared/preferences';

/** Reads what the screens need, and rejects if it cannot. Waits for no store and no network. */
export async function loadSavedData(): Promise<void> {
  // Reconciling reads the ledger and the selection, and goes ahead whatever else fails.
  await Promise.all([reconcileBlocking(), preferences.load(), rates.load(), loadEntitlement()]);
}

/** Pays the session that a kill left open. Resolves with what to tell the user, if anything. */
async function payInterruptedSession(): Promise<string | null> {
  try {
    const paid = await recoverSession();
    return (
      paid &&
      `Your last session was cut short. The ${formatTenths(paid.earnedTenths)} min you earned are in your balance.`
    );
  } catch {
    return 'The reps from your last session are safe, but could not be added to your balance yet. Free some storage, then quit the app and open it again.';
  }
}

function contactServices(): void {
  void refreshEntitlement();
  void statsService.flush();
}

/** Follows `loadSavedData`, once. Resolves with what to tell the user, if anything. */
export async function finishLaunch(): Promise<string | null> {
  const notice = await payInterruptedSession();
  fileHistorySoon();
  contactServices();
  return notice;
}

export async function returnToForeground(): Promise<void> {
  // Data that has become unreadable is reported by the screen that next needs it.
  await Promise.allSettled([reconcileBlocking(), loadEntitlement()]);
  contactServices();
}
