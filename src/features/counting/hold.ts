import { PLANK_SECONDS_PER_REP } from '@/shared/exercises';

import { createDurationTimer } from './durationTimer';
import type { Reading } from './types';

const REP_MS = PLANK_SECONDS_PER_REP * 1000;
/** A wobble or a dropout this short does not break a hold, and is paid. */
const MAX_PAID_GAP_MS = 500;
/** The wait for the next frame is no gap. This is that wait at just under 2 frames a second. */
const SLOWEST_BEAT_MS = 550;

export interface Hold {
  update(ts: number, inPosition: boolean): void;
  interrupt(): void;
  read(): Omit<Reading, 'hint' | 'lastTry'>;
}

/** Times a held position. Each whole block of an unbroken hold is a rep. */
export function createHold(): Hold {
  const outOfPositionFor = createDurationTimer();
  let reps = 0;
  let totalMs = 0;
  let blockMs = 0;
  let beatMs = 0;
  let lastHeldAt: number | null = null;

  function interrupt(): void {
    blockMs = 0;
    lastHeldAt = null;
  }

  return {
    update(ts, inPosition) {
      if (outOfPositionFor(!inPosition, ts) > MAX_PAID_GAP_MS) interrupt();
      if (!inPosition) return;

      const sinceHeldMs = ts - (lastHeldAt ?? ts);
      if (sinceHeldMs <= SLOWEST_BEAT_MS) beatMs = sinceHeldMs;
      const earnedMs = sinceHeldMs - beatMs <= MAX_PAID_GAP_MS ? sinceHeldMs : beatMs;
      totalMs += earnedMs;
      blockMs += earnedMs;
      if (blockMs >= REP_MS) {
        blockMs -= REP_MS;
        reps++;
      }
      lastHeldAt = ts;
    },
    interrupt,
    read: () => ({
      activity: lastHeldAt === null ? 'outOfPosition' : 'working',
      reps,
      heldSeconds: Math.floor(totalMs / 1000),
      progress: blockMs / REP_MS,
    }),
  };
}
