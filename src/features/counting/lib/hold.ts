import { LOST_AFTER_MS } from '@/features/pose/limits';
import { PLANK_SECONDS_PER_REP } from '@/shared/exercises';

import type { Reading } from '../types';

const REP_MS = PLANK_SECONDS_PER_REP * 1000;
/** A wobble or a dropout this short does not break a hold, and is paid. */
const MAX_PAID_GAP_MS = 500;
/** Of any gap, up to this much is only the wait for the next frame. */
const SLOWEST_BEAT_MS = 270;

export interface Hold {
  update(ts: number, inPosition: boolean): void;
  interrupt(): void;
  read(): Omit<Reading, 'hint'>;
}

/** Times a held position. Each whole block of an unbroken hold is a rep. */
export function createHold(): Hold {
  let reps = 0;
  let totalMs = 0;
  let blockMs = 0;
  let beatMs = 0;
  let lastHeldAt: number | null = null;
  let outOfPositionSince: number | null = null;

  function interrupt(): void {
    blockMs = 0;
    lastHeldAt = null;
  }

  return {
    update(ts, inPosition) {
      if (lastHeldAt !== null && ts - lastHeldAt > LOST_AFTER_MS) interrupt();
      if (!inPosition) {
        outOfPositionSince ??= ts;
        if (ts - outOfPositionSince > MAX_PAID_GAP_MS) interrupt();
        return;
      }
      const gap = ts - (lastHeldAt ?? ts);
      if (gap <= SLOWEST_BEAT_MS) beatMs = gap;
      const earnedMs = gap - beatMs <= MAX_PAID_GAP_MS ? gap : 0;
      totalMs += earnedMs;
      blockMs += earnedMs;
      if (blockMs >= REP_MS) {
        blockMs -= REP_MS;
        reps++;
      }
      lastHeldAt = ts;
      outOfPositionSince = null;
    },
    interrupt,
    read: () => ({
      reps,
      heldSeconds: Math.floor(totalMs / 1000),
      progress: blockMs / REP_MS,
      activity: lastHeldAt === null ? 'outOfPosition' : 'working',
    }),
  };
}
