import { clamp } from '@/shared/math';

import type { ExerciseRules } from '../types';
import { createLandings } from './landing';
import { isBowing, isOnFeet } from './posture';
import { createRepCounter, type Judge, type Verdict } from './repeating';
import { createSpell } from './spell';

import { createStandingGauge, type Height } from './standing';

// The hips' drop, in thigh lengths.
const DEEP_ENOUGH = 0.25;
const BACK_UP = 0.1;
const REAL_TRY = 0.14;

// The legs must make the drop: with the phone on the floor, a step back lowers the hips too.
const MIN_FOLD_SHARE_OF_DROP = 0.7;
const MIN_KNEE_BEND_DEGREES = 15;
/** Walking folds the legs a little, so feet that have moved need a fold that no stride has. */
const DEEPEST_STRIDE = 0.45;
/** A shallower dip that ends on another spot was a walk, and one with a bow picked something up. */
const UNMISTAKABLE_FOLD = 0.7;
/** Legs folded this far have not stood up, whatever a nudged phone does to the hips' height. */
const STILL_FOLDED = 0.4;

/** A dip seen for less than this is one bad frame. */
const MIN_DIP_MS = 100;
const REAL_TRY_MS = 250;
const OFF_FEET_MS = 400;
const STALL_MS = 1500;

const HINTS = {
  notStanding: 'Stand up straight to start',
  shallow: 'Go lower',
  notUp: 'Stand all the way up',
  offFeet: 'Stay on your feet',
  walked: 'Keep your feet in place',
  bowed: 'Keep your chest up',
};

/** One trip of the hips below standing. */
interface Dip {
  startedAt: number;
  lastSeenAt: number;
  depth: number;
  deepestFold: number;
  /** The smallest drop since the user last sank. */
  recovery: number;
  offFeet: boolean;
  bowed: boolean;
}

/** The part of the drop that the legs account for. */
function legDrop({ drop, fold, kneeBend, stepped }: Height): number {
  if (kneeBend < MIN_KNEE_BEND_DEGREES || (stepped && fold < DEEPEST_STRIDE)) return 0;
  return clamp(fold / MIN_FOLD_SHARE_OF_DROP, 0, Math.max(0, drop));
}

function createJudge(): Judge {
  const gauge = createStandingGauge();
  const landings = createLandings();
  const waitingFor = createSpell();
  const offFeetFor = createSpell();
  const stalledFor = createSpell();
  let dip: Dip | null = null;

  function followDip(current: Dip, height: Height, ts: number): Verdict {
    const drop = legDrop(height);
    const halfwayUp = current.depth >= DEEP_ENOUGH && current.recovery < current.depth / 2;
    const sinksAgain = halfwayUp && drop > current.recovery + DEEP_ENOUGH;
    const stalled = stalledFor(halfwayUp && !sinksAgain, ts) >= STALL_MS;
    current.recovery =
      drop > current.depth ? drop : Math.min(current.recovery, Math.max(drop, height.drop));
    current.depth = Math.max(current.depth, drop);
    current.deepestFold = Math.max(current.deepestFold, height.fold);
    current.lastSeenAt = ts;

    if (current.offFeet) return { progress: 0, hint: HINTS.offFeet };
    if (current.depth < DEEP_ENOUGH) return { progress: drop / DEEP_ENOUGH / 2 };
    const risen = clamp((current.depth - height.drop) / (current.depth - BACK_UP), 0, 1);
    return { progress: 0.5 + risen / 2, hint: sinksAgain || stalled ? HINTS.notUp : undefined };
  }

  function judgeDip(ended: Dip, { stepped }: Height, ts: number): Verdict {
    const { startedAt, lastSeenAt, depth, deepestFold, offFeet, bowed } = ended;
    const lastedMs = lastSeenAt - startedAt;
    if (offFeet || lastedMs < MIN_DIP_MS) return { progress: 0 };
    if (depth < DEEP_ENOUGH) {
      const tried = depth >= REAL_TRY && lastedMs >= REAL_TRY_MS && !stepped;
      return { progress: 0, hint: tried ? HINTS.shallow : undefined };
    }
    if ((stepped || bowed) && deepestFold < UNMISTAKABLE_FOLD) {
      return { progress: 0, hint: bowed ? HINTS.bowed : HINTS.walked };
    }
    return { progress: 0, paid: !landings.absorbs(startedAt, ts) };
  }

  return (body) => {
    const { ts } = body;
    const height = gauge(body);
    const waited = waitingFor(!height, ts) >= STALL_MS;
    if (!height) return { progress: 0, hint: waited ? HINTS.notStanding : undefined };
    const offFeet = offFeetFor(!isOnFeet(body), ts) >= OFF_FEET_MS;
    if (landings.follow(height.climb, ts)) return { progress: 0, paid: true };

    const down = height.drop > BACK_UP || height.fold > STILL_FOLDED;
    if (down && !height.standsElsewhere) {
      dip ??= {
        startedAt: ts,
        lastSeenAt: ts,
        depth: 0,
        deepestFold: 0,
        recovery: 0,
        offFeet: false,
        bowed: false,
      };
      dip.offFeet ||= offFeet;
      dip.bowed ||= isBowing(body);
      return followDip(dip, height, ts);
    }
    const ended = dip;
    dip = null;
    return ended ? judgeDip(ended, height, ts) : { progress: legDrop(height) / DEEP_ENOUGH / 2 };
  };
}

export const squat: ExerciseRules = {
  joints: ['hip', 'knee'],
  placementJoints: ['hip', 'knee'],
  createCounter: () => createRepCounter(createJudge),
};
