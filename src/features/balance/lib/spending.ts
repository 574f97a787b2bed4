import type { ActiveUnlock, Ledger, UnlockEntry } from '../types';
import { withEntryToFile } from './filing';

export const MINUTE_MS = 60_000;
const MAX_UNLOCK_MINUTES = 240;
export const TENTHS_PER_MINUTE = 10;

// Time to come back and press Relock, so that two minutes of use are not charged as three.
const RELOCK_GRACE_MS = 10_000;

/** The most that one unlock can take from this balance. */
export function spendableMinutes(balanceTenths: number): number {
  return Math.min(MAX_UNLOCK_MINUTES, Math.floor(balanceTenths / TENTHS_PER_MINUTE));
}

/** The whole unused minutes. The first is always charged, or 10 s unlocks would be free. */
export function refundMinutes(minutesSpent: number, remainingMs: number): number {
  const elapsedMs = minutesSpent * MINUTE_MS - remainingMs;
  const used = Math.max(1, Math.ceil((elapsedMs - RELOCK_GRACE_MS) / MINUTE_MS));
  return Math.max(0, minutesSpent - used);
}

function withMinutesAdded(ledger: Ledger, minutes: number, at: string): Ledger {
  const balanceTenths = ledger.balanceTenths + minutes * TENTHS_PER_MINUTE;
  return { ...ledger, balanceTenths, updatedAt: at };
}

export function withUnlockPaid(ledger: Ledger, unlock: ActiveUnlock): Ledger {
  const { minutesSpent, startedAt } = unlock;
  if (ledger.unlock) throw new Error('Your apps are already unlocked.');
  if (minutesSpent > spendableMinutes(ledger.balanceTenths)) {
    throw new Error(`You can spend ${spendableMinutes(ledger.balanceTenths)} min at most.`);
  }
  return { ...withMinutesAdded(ledger, -minutesSpent, startedAt), unlock };
}

/** For an unlock that never lifted the shield: refunded in full, and left out of history. */
export function withUnlockUndone(ledger: Ledger, at: string): Ledger {
  if (!ledger.unlock) return ledger;
  return { ...withMinutesAdded(ledger, ledger.unlock.minutesSpent, at), unlock: null };
}

export function withUnlockClosed(ledger: Ledger, remainingMs: number, at: string): Ledger {
  if (!ledger.unlock) return ledger;
  const { id, minutesSpent, startedAt, endsAt } = ledger.unlock;
  const entry: UnlockEntry = {
    kind: 'unlock',
    id,
    minutesSpent,
    startedAt,
    endsAt,
    endedEarlyAt: remainingMs > 0 ? at : null,
    refundedMinutes: refundMinutes(minutesSpent, remainingMs),
  };
  const refunded = withMinutesAdded(ledger, entry.refundedMinutes, at);
  return { ...withEntryToFile(refunded, entry), unlock: null };
}
