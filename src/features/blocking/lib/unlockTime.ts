import { MINUTE_MS } from '@/features/balance/lib/spending';
import type { ActiveUnlock } from '@/features/balance/types';

// The wall clock can fall this far behind uptime without anyone setting it.
const CLOCK_DRIFT_MS = 5000;

export interface ClockReading {
  wallMs: number;
  uptimeMs: number;
  /** The unlock whose last check this run of the app saved, which rules out a reboot since. */
  checkedUnlockId: string | null;
}

/** Uptime need not be lower after a reboot, if the last check came soon after an earlier one. */
function mayHaveRebooted(unlock: ActiveUnlock, now: ClockReading): boolean {
  if (now.uptimeMs < unlock.uptimeMs) return true;
  return now.checkedUnlockId !== unlock.id && now.uptimeMs < unlock.remainingMs;
}

/**
 * Whichever clock says that more time has passed is believed, so neither can extend an unlock.
 * After both a reboot and a clock set back, neither can show that any time is left.
 */
export function remainingMs(unlock: ActiveUnlock, now: ClockReading): number {
  const uptimePassedMs = now.uptimeMs - (now.uptimeMs < unlock.uptimeMs ? 0 : unlock.uptimeMs);
  const byUptime = unlock.remainingMs - uptimePassedMs;
  const byWallClock = Date.parse(unlock.endsAt) - now.wallMs;
  const wasSetBack = byWallClock > byUptime + CLOCK_DRIFT_MS;
  if (wasSetBack && mayHaveRebooted(unlock, now)) return 0;
  return Math.max(0, Math.min(byUptime, byWallClock));
}

function timeFields(leftMs: number, now: ClockReading) {
  const endsAt = new Date(now.wallMs + leftMs).toISOString();
  return { endsAt, remainingMs: leftMs, uptimeMs: now.uptimeMs };
}

export function newUnlock(id: string, minutes: number, now: ClockReading): ActiveUnlock {
  if (!Number.isInteger(minutes) || minutes < 1) {
    throw new Error('An unlock lasts a whole number of minutes.');
  }
  const startedAt = new Date(now.wallMs).toISOString();
  return { id, minutesSpent: minutes, startedAt, ...timeFields(minutes * MINUTE_MS, now) };
}

/** Records the time left, so that a later clock change or reboot cannot win it back. */
export function checkedUnlock(unlock: ActiveUnlock, now: ClockReading): ActiveUnlock {
  return { ...unlock, ...timeFields(remainingMs(unlock, now), now) };
}
