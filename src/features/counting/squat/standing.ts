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
const RELEARN_LAG_MS = 200;

export function couldBeStanding(body: Body): boolean {
  return mean(alongBone(body, 'knee', 'hip', steepness)) >= MIN_STANDING_THIGH;
}

function easeStance(from: Stance, to: Stance, elapsedMs: number): Stance {
  const eased = { ...from };
  for (const measure of Object.keys(from) as (keyof Stance)[]) {
    eased[measure] = ease(from[measure], to[measure], elapsedMs, RELEARN_LAG_MS);
  }
  return eased;
}

/**
 * Standing moves toward the present stance for these reasons and no other. So it follows a user or
 * a phone that drifts, at the top of every rep, and never sinks with a rep, however slow.
 */
export function relearnStanding(standing: Stance, now: Stance, elapsedMs: number): Stance {
  // The legs are no shorter than when standing, wherever in the picture they are.
  if (foldFrom(standing, now) <= 0) return easeStance(standing, now, elapsedMs);

  // They look shorter on straight knees: the user has turned, or one frame taught too much.
  const straight =
    now.kneeAngle >= LOCKED_KNEE || now.kneeAngle >= standing.kneeAngle - KNEE_JITTER;
  if (!straight) return standing;
  // Knees that soften by degrees must not drag their own standard down.
  const kneeAngle = mostOfKnown([now.kneeAngle, standing.kneeAngle]);
  return easeStance(standing, { ...now, kneeAngle }, elapsedMs);
}
