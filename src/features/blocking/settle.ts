import { create } from 'zustand';

import { fileHistorySoon } from '@/features/balance/history';
import { ledger } from '@/features/balance/ledger';
import { withUnlockClosed, withUnlockUndone } from '@/features/balance/lib/spending';
import type { ActiveUnlock } from '@/features/balance/types';
import { uptimeMs } from '@/shared/clock';
import { createQueue } from '@/shared/queue';

import { checkedUnlock, type ClockReading, remainingMs } from './lib/unlockTime';
import { screenTime } from './platform/screenTime';
import { selections, useSystemState } from './store';

// A schedule is in whole seconds. Further off than this, the clock has been changed.
const SCHEDULE_TOLERANCE_MS = 2000;

const inOrder = createQueue();

const checkedUnlockId = create<string | null>(() => null);

export function readClocks(): ClockReading {
  return { wallMs: Date.now(), uptimeMs: uptimeMs(), checkedUnlockId: checkedUnlockId.getState() };
}

/** For once the unlock has been saved with this run's reading of the clocks. */
export function noteChecked({ id }: ActiveUnlock): void {
  checkedUnlockId.setState(id);
}

/** All work on the shield goes through here, one task at a time. */
export function withShield<T>(task: () => Promise<T>): Promise<T> {
  return inOrder(() =>
    task().finally(() => useSystemState.setState({ isShieldUp: screenTime.isShieldUp() }))
  );
}

/** Raises the shield and checks it, because the system reports no failure. */
export function lock(): boolean {
  screenTime.raiseShield();
  const isLocked = screenTime.isShieldUp() || selections.get().current === null;
  useSystemState.setState({ didLockFail: !isLocked });
  return isLocked;
}

/** The monitors stay for as long as the shield is not up: they may yet raise it. */
function lockAndStandDown(): void {
  if (lock()) screenTime.cancelRelock();
}

export async function closeUnlock(unlock: ActiveUnlock, unusedMs: number): Promise<void> {
  screenTime.writeNote({ unlockId: unlock.id, unusedMs });
  lockAndStandDown();
  await ledger.update((current) => withUnlockClosed(current, unusedMs, new Date().toISOString()));
  fileHistorySoon();
}

export async function undoUnlock(): Promise<void> {
  lockAndStandDown();
  await ledger.update((current) => withUnlockUndone(current, new Date().toISOString()));
}

/** An unlock stays open only while the system is set to end it on time. */
async function keepOpen(unlock: ActiveUnlock): Promise<void> {
  const endsAtMs = Date.parse(unlock.endsAt);
  const scheduledMs = screenTime.scheduledRelockMs();
  if (scheduledMs === null || Math.abs(scheduledMs - endsAtMs) > SCHEDULE_TOLERANCE_MS) {
    try {
      await screenTime.scheduleRelock(endsAtMs);
    } catch {
      return closeUnlock(unlock, unlock.remainingMs);
    }
  }
  await ledger.update((current) => ({ ...current, unlock }));
  noteChecked(unlock);
}

/**
 * Makes the shield, the monitors and the ledger agree, from wherever a kill, a failed save or a
 * lost callback left them. The shield is right even when this rejects because a save failed.
 */
export async function settle(): Promise<void> {
  const selection = selections.get().current;
  screenTime.setSelection(selection?.tokens ?? null);
  const { unlock } = ledger.get();
  if (!unlock) return lockAndStandDown();

  const lastNote = screenTime.readNote();
  const note = lastNote?.unlockId === unlock.id ? lastNote : null;
  // The system relocks only when the time is up, whatever the clocks have been set to since.
  if (screenTime.isShieldUp()) return note ? closeUnlock(unlock, note.unusedMs ?? 0) : undoUnlock();

  const now = readClocks();
  const leftMs = remainingMs(unlock, now);
  const isNothingToBlock = !selection || selection.voided;
  if (isNothingToBlock) return closeUnlock(unlock, note?.unusedMs ?? leftMs);
  if (leftMs === 0) return closeUnlock(unlock, 0);
  screenTime.writeNote({ unlockId: unlock.id });
  return keepOpen(checkedUnlock(unlock, now));
}
