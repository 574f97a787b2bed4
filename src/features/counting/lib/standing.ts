import { ease } from '@/shared/math';

import type { Body } from '../body/body';
import { createClimbMeter } from './climb';
import { couldBeStanding, hasLockedKnees } from './posture';
import { createSpell } from './spell';
import { type Descent, descentFrom, measureStance, type Stance } from './stance';

export interface Height extends Descent {
  /** Upright on straight legs, though not at the height that was learned. */
  standsElsewhere: boolean;
  /** How fast the body rises on straight legs, as it does only in the air. */
  climb: number;
}

/** Takes each frame, and measures it against standing. Null until standing has been seen. */
export type StandingGauge = (body: Body) => Height | null;

// In thigh lengths.
const MAX_FOLD_OF_STRAIGHT_LEGS = 0.1;
/** A drop that differs from the fold by more than this is the user or the phone moving. */
const MAX_UNEXPLAINED_DROP = 0.12;
const JITTER = 0.08;
const MAX_MISLEARNED_DROP = 0.22;

const KNEE_JITTER_DEGREES = 3;

const MAX_JUMP_MS = 900;
const SETTLING_MS = 300;
const MISLEARNED_AFTER_MS = 100;
const SMOOTHING_LAG_MS = 250;

function easeStance(from: Stance, to: Stance, elapsedMs: number): Stance {
  const eased = { ...from };
  for (const measure of Object.keys(from) as (keyof Stance)[]) {
    eased[measure] = ease(from[measure], to[measure], elapsedMs, SMOOTHING_LAG_MS);
  }
  return eased;
}

/**
 * Standing is the tallest that the user has stood on this spot, smoothed so that jitter does not
 * raise it. It is never lowered by legs that fold, however slowly, and it moves when they move.
 */
export function createStandingGauge(): StandingGauge {
  const doubtedFor = createSpell();
  const climbOf = createClimbMeter();
  let learned: { standing: Stance; recent: Stance } | null = null;
  let movedAt = -Infinity;
  let raisedAt = -Infinity;
  let lastTs = 0;

  return (body) => {
    const { ts } = body;
    const stance = measureStance(body);
    const upright = couldBeStanding(body, stance);
    const elapsedMs = ts - lastTs;
    lastTs = ts;
    if (!learned && upright && stance.thigh > 0) learned = { standing: stance, recent: stance };
    if (!learned) return null;

    const descent = descentFrom(learned.standing, stance);
    const { drop, fold, kneeBend, stepped } = descent;
    const straight = upright && fold <= MAX_FOLD_OF_STRAIGHT_LEGS;
    const moved = straight && (stepped || Math.abs(drop - fold) > MAX_UNEXPLAINED_DROP);
    // Measuring as low while the knees are straight, or the hips higher, proves a bad lesson.
    const low = !straight || drop > MAX_FOLD_OF_STRAIGHT_LEGS;
    const unbent = kneeBend < KNEE_JITTER_DEGREES && drop < MAX_MISLEARNED_DROP;
    const higher = drop < -MAX_UNEXPLAINED_DROP;
    const doubted = upright && low && (unbent || higher || hasLockedKnees(body, stance));
    const mislearned = doubtedFor(doubted, ts) >= MISLEARNED_AFTER_MS;

    if (moved) movedAt = ts;
    if (moved && drop < 0) raisedAt = ts;
    const settling = upright && ts - movedAt < SETTLING_MS && fold < JITTER / 2;
    if (moved || settling || mislearned || (straight && drop < -JITTER)) {
      learned = { standing: stance, recent: stance };
    } else if (straight && drop < JITTER) {
      const recent = easeStance(learned.recent, stance, elapsedMs);
      const taller = recent.hipY < learned.standing.hipY;
      learned = { standing: taller ? recent : learned.standing, recent };
    }

    // What was just learned may have been in the air, and then only the legs can be believed.
    const mayHaveJumped = ts - raisedAt < MAX_JUMP_MS;
    return {
      ...descent,
      drop: mayHaveJumped ? Math.min(drop, fold) : drop,
      standsElsewhere: moved || mislearned,
      climb: climbOf(straight, stance, ts),
    };
  };
}
