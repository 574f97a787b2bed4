import { ease, mean, mostOfKnown } from '@/shared/math';

import { alongBone, type Body, steepness } from '../body/body';
import { foldFrom, type Stance } from './stance';

// Degrees.
/** Standing thighs measure down to 58, leaning on a wall. */
const MIN_STANDING_THIGH = 50;
/** A knee is straight at this angle, or within jitter of what it measured when standing. */
const LOCKED_KNEE = 160;
const KNEE_JITTER = 4;

/** Long enough that one bad frame teaches little. */
const LEGS_LAG_MS = 200;
/** Long enough that the top of a jump does not become standing. */
const PLACE_LAG_MS = 300;

export function couldBeStanding(body: Body): boolean {
  return mean(alongBone(body, 'knee', 'hip', steepness)) >= MIN_STANDING_THIGH;
}

function easeStance(from: Stance, to: Stance, elapsedMs: number): Stance {
  const eased = { ...from };
  for (const measure of Object.keys(from) as (keyof Stance)[]) {
    eased[measure] = ease(from[measure], to[measure], elapsedMs, LEGS_LAG_MS);
  }
  return eased;
}

/**
 * Standing follows the user and the phone for these reasons, and no other. None of them holds on the
 * way down, so it never sinks with a rep, however slow.
 */
export function relearnStanding(
  standing: Stance,
  now: Stance,
  atTop: boolean,
  elapsedMs: number
): Stance {
  // The legs are longer than was thought: they were not quite straight, or have come nearer.
  const taller = foldFrom(standing, now) < 0;
  // The legs look shorter on straight knees: the user has turned, or one frame taught too much.
  const straight =
    now.kneeAngle >= LOCKED_KNEE || now.kneeAngle >= standing.kneeAngle - KNEE_JITTER;
  const legs = taller || straight ? easeStance(standing, now, elapsedMs) : standing;
  // At the top, any drop that the legs do not account for is the feet or the phone having moved.
  const earned = Math.max(0, Math.min(now.hipY - legs.hipY, foldFrom(legs, now) * legs.thigh));
  const hipY = atTop ? now.hipY - earned : legs.hipY;
  return {
    ...legs,
    hipY: ease(legs.hipY, hipY, elapsedMs, PLACE_LAG_MS),
    // Knees that soften by degrees must not drag their own standard down.
    kneeAngle: taller ? legs.kneeAngle : mostOfKnown([legs.kneeAngle, standing.kneeAngle]),
  };
}
