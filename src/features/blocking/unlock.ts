import { randomUUID } from 'expo-crypto';

import { ledger } from '@/features/balance/ledger';
import { withUnlockPaid } from '@/features/balance/lib/spending';

import { newUnlock, remainingMs } from './lib/unlockTime';
import { screenTime } from './platform/screenTime';
import {
  closeUnlock,
  lock,
  noteChecked,
  readClocks,
  settle,
  undoUnlock,
  withShield,
} from './settle';

/**
 * Pays, has the system schedule the relock, and only then lifts the shield. Does nothing during
 * another unlock, so a double tap spends once. Rejects with a message for the user.
 */
export function startUnlock(minutes: number): Promise<void> {
  return withShield(async () => {
    await settle();
    if (ledger.get().unlock) return;
    if (!screenTime.isShieldUp()) throw new Error('No apps are locked, so nothing was spent.');

    const unlock = newUnlock(randomUUID(), minutes, readClocks());
    await ledger.update((current) => withUnlockPaid(current, unlock));
    noteChecked(unlock);
    try {
      await screenTime.scheduleRelock(Date.parse(unlock.endsAt));
    } catch {
      await undoUnlock();
      throw new Error(
        'Screen Time would not schedule the relock. Your apps stay locked and no minutes were spent. Try again.'
      );
    }
    screenTime.liftShield();
    screenTime.writeNote({ unlockId: unlock.id });
  });
}

/** Ends the unlock early and refunds what is unused. Rejects with a message for the user. */
export function relockNow(): Promise<void> {
  return withShield(async () => {
    const { unlock } = ledger.get();
    if (!unlock || screenTime.isShieldUp()) return settle();

    const unusedMs = remainingMs(unlock, readClocks());
    screenTime.writeNote({ unlockId: unlock.id, unusedMs });
    if (!lock()) {
      screenTime.writeNote({ unlockId: unlock.id });
      throw new Error('Screen Time would not lock your apps, so the unlock goes on. Try again.');
    }
    await closeUnlock(unlock, unusedMs);
  });
}
