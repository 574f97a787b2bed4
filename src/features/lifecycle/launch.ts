import { recoverSession } from '@/features/balance/deposits';
import { fileHistorySoon } from '@/features/balance/history';
import { ledger } from '@/features/balance/ledger';
import { rates } from '@/features/balance/rates';
import { reconcileBlocking } from '@/features/blocking/shield';
import { oweSession } from '@/features/session/banking';
import { statsService } from '@/features/stats/stats';
import { loadEntitlement, refreshEntitlement } from '@/features/subscription/entitlement';
import { formatTenths } from '@/shared/format';
import { preferences } from '@/shared/preferences';

/** Reads what the screens need, and rejects if it cannot. Waits for no store and no network. */
export async function loadSavedData(): Promise<void> {
  // Reconciling reads the ledger and the selection, and goes ahead whatever else fails.
  await Promise.all([reconcileBlocking(), preferences.load(), rates.load(), loadEntitlement()]);
}

/** Pays the session that a kill left open, or else owes it. Resolves with what to tell the user. */
async function payInterruptedSession(): Promise<string | null> {
  try {
    const paid = await recoverSession();
    return (
      paid &&
      `Your last session was cut short. The ${formatTenths(paid.earnedTenths)} min you earned are in your balance.`
    );
  } catch {
    const { openSession } = ledger.get();
    if (openSession) await oweSession(openSession);
    return null;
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
