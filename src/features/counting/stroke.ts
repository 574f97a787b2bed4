import { ease } from '@/shared/math';

import type { Sample } from './types';

// A level is 0 at the top's threshold and 1 at the bottom's.

/** A dip to less than this level is a sway. */
const REAL_TRY = 0.4;
/** A change of direction by less than this is jitter. */
const REAL_TURN = 0.8;
const SMOOTHING_LAG_MS = 80;
/** Three frames spread over longer than this say nothing of what lay between them. */
const MAX_PEAK_MS = 450;

/** The shape of one movement below the top, smoothed so that jitter gets no advice. */
export interface Stroke {
  follow(level: number, ts: number): void;
  isRealTry(): boolean;
  /** The body came part of the way up, and went back down. */
  hasSunkAgain(): boolean;
  /** For how long it has stayed part of the way up. */
  stalledForMs(): number;
}

export function createStroke(): Stroke {
  let now = { level: 0, ts: NaN };
  let lowest = 0;
  /** Since the lowest. */
  let highest = 0;
  let lastMove = now;
  const hasRisen = () => lowest - highest > REAL_TURN;

  return {
    follow(level, ts) {
      now = {
        level: ease(now.level, level, ts - now.ts || SMOOTHING_LAG_MS, SMOOTHING_LAG_MS),
        ts,
      };
      const risen = hasRisen();
      if (now.level < highest || (now.level > lowest && !risen)) highest = now.level;
      if (Math.abs(now.level - lastMove.level) > REAL_TRY) lastMove = now;
      if (!risen) lowest = Math.max(lowest, now.level);
    },
    isRealTry: () => lowest >= REAL_TRY,
    hasSunkAgain: () => hasRisen() && now.level - highest > REAL_TURN,
    stalledForMs: () => (hasRisen() ? now.ts - lastMove.ts : 0),
  };
}

/**
 * A fast rep can touch the top between two frames. True when three frames in a row all fall short
 * of it, but the curve through them does not.
 */
export function peaksAtTop(samples: Sample[], levelOf: (sample: Sample) => number): boolean {
  if (samples.length < 3) return false;
  const [first, middle, last] = samples.map(levelOf);
  const [beforeMs, afterMs] = [samples[1].ts - samples[0].ts, samples[2].ts - samples[1].ts];
  const turns = middle > 0 && middle <= Math.min(first, last);
  if (!turns || beforeMs + afterMs > MAX_PEAK_MS) return false;
  const [rising, sinking] = [(middle - first) / beforeMs, (last - middle) / afterMs];
  const curve = (sinking - rising) / (beforeMs + afterMs);
  return middle - (rising + curve * beforeMs) ** 2 / (4 * curve) <= 0;
}
