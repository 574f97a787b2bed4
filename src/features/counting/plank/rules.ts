import { createDurationTimer } from '../durationTimer';
import { createHold } from '../hold';
import type { Counter, ExerciseRules, Try } from '../types';
import { CHECKS, GET_DOWN, LIFT_HIPS } from './checks';
import { createPlankMeasure } from './measure';

/** The spec's rule: degrees from a straight line, at the hip. */
const MAX_BEND = 20;
/** From here on, the hold counts but the user is told what to correct. */
const NEARLY_BENT = 18;

/** Advice comes, and goes, only after this long. */
const STEADY_ADVICE_MS = 700;

function createCounter(): Counter {
  const hold = createHold();
  const unchangedFor = createDurationTimer();
  let measure = createPlankMeasure();
  let hint: string | null = null;
  let lastTry: Try | null = null;

  return {
    update(body) {
      const { ts } = body;
      const sample = measure(body);
      const check = CHECKS.find(({ rejects }) => rejects(sample));
      const bend = Math.abs(sample.sag);
      const refusedBy = check?.name ?? (bend <= MAX_BEND ? null : 'notStraight');
      hold.update(ts, refusedBy === null);

      const stretch = { to: ts, depth: 180 - bend, refusedBy };
      lastTry =
        lastTry?.refusedBy === refusedBy
          ? Object.assign(lastTry, stretch)
          : { from: ts, ...stretch };

      const straighten = sample.sag > 0 ? LIFT_HIPS : 'Lower your hips';
      // Someone who has held a plank and is now far from one is resting.
      const resting = check?.hint === GET_DOWN && hold.read().heldSeconds > 0;
      const advice = resting ? null : (check?.hint ?? (bend > NEARLY_BENT ? straighten : null));
      if (unchangedFor(advice !== hint, ts) >= STEADY_ADVICE_MS) {
        hint = advice;
        unchangedFor(false, ts);
      }
    },
    interrupt() {
      hold.interrupt();
      measure = createPlankMeasure();
      hint = lastTry = null;
    },
    read: () => ({ ...hold.read(), hint, lastTry }),
  };
}

export const plank: ExerciseRules = {
  joints: ['shoulder', 'hip', 'knee'],
  placementJoints: ['shoulder', 'elbow', 'hip', 'knee'],
  createCounter,
};
