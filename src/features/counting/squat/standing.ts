import { ease, mean } from '@/shared/math';

import { alongBone, type Body } from '../body/body';
import { elevation } from '../body/geometry';
import { slopeFrom } from '../body/posture';
import { foldFrom, type Stance } from './stance';

// Degrees.
const MIN_STANDING_THIGH = 62;
const MIN_STANDING_THIGH_3D = 50;
const MIN_STANDING_TRUNK = 50;
const LOCKED_KNEE = 160;
const KNEE_JITTER = 4;

/** Long enough that one bad frame teaches little. */
const LEGS_LAG_MS = 200;
const PLACE_LAG_MS = 300;

/** False only when something speaks against it, so that an unseen joint does not. */
export function couldBeStanding(body: Body): boolean {
  return !(
    mean(alongBone(body, 'knee', 'hip', elevation)) < MIN_STANDING_THIGH ||
    mean(
      alongBone(body, 'knee', 'hip', (a, b) =>
        a.world && b.world ? elevation(a.world, b.world) : NaN
      )
    ) < MIN_STANDING_THIGH_3D ||
    slopeFrom(body, 'hip') < MIN_STANDING_TRUNK
  );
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
  const straight = now.kneeAngle >= Math.min(LOCKED_KNEE, standing.kneeAngle - KNEE_JITTER);
  const legs = taller || straight ? easeStance(standing, now, elapsedMs) : standing;
  // At the top, any drop that the legs do not account for is the feet or the phone having moved.
  const hipY = atTop ? now.hipY - foldFrom(legs, now) * legs.thigh : legs.hipY;
  return {
    ...legs,
    hipY: ease(legs.hipY, hipY, elapsedMs, PLACE_LAG_MS),
    kneeAngle: taller ? legs.kneeAngle : Math.max(legs.kneeAngle, standing.kneeAngle),
  };
}
