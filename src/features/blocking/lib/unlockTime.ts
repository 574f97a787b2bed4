import { MINUTE_MS } from '@/features/balance/lib/spending';
import type { ActiveUnlock } from '@/features/balance/types';

export interface ClockReading {
  wallMs: number;
  uptimeMs: number;
}

/** Whichever clock says that more time has passed is believed, so neither can extend an unlock. */
export function remainingMs(unlock: ActiveUnlock, now: ClockReading): number {
  const hasRebooted = now.uptimeMs < unlock.uptimeMs;
  const byUptime = unlock.remainingMs - (now.uptimeMs - (hasRebooted ? 0 : unlock.uptimeMs));
  const byWallClock = Date.parse(unlock.endsAt) - now.wallMs;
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
