import { mean, mostOfKnown } from '@/shared/math';

import { alongBone, type Body, type Measure } from '../body/body';
import { elevation } from '../body/geometry';
import { slopeFrom } from './slope';
import type { Stance } from './stance';

// Degrees above level.
const MIN_STANDING_THIGH = 62;
const MIN_STANDING_THIGH_3D = 50;
const MIN_STANDING_TRUNK = 50;
const MIN_LOCKED_THIGH_3D = 72;
const MIN_LOCKED_KNEE_3D = 157;
const MIN_SQUATTING_TRUNK = 12;
const MAX_BOWING_TRUNK = 18;
const MIN_SQUATTING_SHIN = 20;
const MAX_OUTSTRETCHED_BODY = 42;
/** Head-on, a bent leg still looks upright, but its thigh looks short. */
const MIN_STANDING_THIGH_OVER_SHIN = 0.65;

const elevation3D: Measure = (from, to) =>
  from.world && to.world ? elevation(from.world, to.world) : NaN;

// Each test below asks whether anything speaks against it, so that an unseen joint (NaN) does not.

export function couldBeStanding(body: Body, { thigh, shin }: Stance): boolean {
  return !(
    mean(alongBone(body, 'knee', 'hip', elevation)) < MIN_STANDING_THIGH ||
    mean(alongBone(body, 'knee', 'hip', elevation3D)) < MIN_STANDING_THIGH_3D ||
    slopeFrom(body, 'hip') < MIN_STANDING_TRUNK ||
    thigh / shin < MIN_STANDING_THIGH_OVER_SHIN ||
    !isOnFeet(body)
  );
}

/** False when kneeling, lying or down on the hands. */
export function isOnFeet(body: Body): boolean {
  const trunk = slopeFrom(body, 'hip');
  return !(
    trunk < MIN_SQUATTING_TRUNK ||
    Math.max(trunk, slopeFrom(body, 'ankle')) < MAX_OUTSTRETCHED_BODY ||
    mostOfKnown(alongBone(body, 'ankle', 'knee', elevation)) < MIN_SQUATTING_SHIN
  );
}

export function isBowing(body: Body): boolean {
  return slopeFrom(body, 'hip') < MAX_BOWING_TRUNK;
}

/** True only when the 3D pose shows, beyond doubt, that both legs are straight. */
export function hasLockedKnees(body: Body, { kneeAngle }: Stance): boolean {
  return (
    kneeAngle >= MIN_LOCKED_KNEE_3D &&
    mean(alongBone(body, 'knee', 'hip', elevation3D)) >= MIN_LOCKED_THIGH_3D
  );
}
