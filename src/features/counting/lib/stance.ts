import { mean, meanOfKnown, mostOfKnown } from '@/shared/math';

import { alongBone, type Body, type Measure, shoulderWidth, sidesWith } from '../body/body';
import { angleIn3D, centre, distance } from '../body/geometry';

/** How the legs stand in one frame, in picture units. What is not seen is NaN. */
export interface Stance {
  hipY: number;
  /** How far the hips are above the knees, and above the ankles. */
  overKnees: number;
  overAnkles: number;
  thigh: number;
  shin: number;
  trunk: number;
  shoulderWidth: number;
  /** Picture units per metre of the 3D pose: how near the body is, however it is turned. */
  nearness: number;
  feetX: number;
  feetApart: number;
  /** The straighter knee's angle in 3D, in degrees. */
  kneeAngle: number;
}

/** A stance beside a standing one, in standing thigh lengths. */
export interface Descent {
  /** How far the hips have dropped in the picture. */
  drop: number;
  /** How much the legs have shortened. Stepping away or nudging the phone gives a drop but no fold. */
  fold: number;
  /** Degrees by which the straighter knee has bent. NaN without a 3D pose. */
  kneeBend: number;
  /** The feet are no longer where they stood. */
  stepped: boolean;
}

/** In a shallow squat, the thighs make this share of the drop and the shins the rest. */
const THIGH_SHARE_OF_FOLD = 0.7;
/** In thigh lengths. */
const MAX_SHUFFLE = 0.5;
/** Shoulders narrower than this, in thigh lengths, are turned, and may widen without coming nearer. */
const FACING_WIDTH = 0.72;
const MIN_SCALE_ON_THE_SPOT = 0.9;

const rise: Measure = (from, to) => from.y - to.y;
const lengthAcrossView: Measure = (from, to) =>
  from.world && to.world ? Math.hypot(from.world.x - to.world.x, from.world.y - to.world.y) : NaN;

function measureNearness(body: Body): number {
  const total = (measure: Measure) =>
    mean([
      ...alongBone(body, 'ankle', 'knee', measure),
      ...alongBone(body, 'knee', 'hip', measure),
      ...alongBone(body, 'hip', 'shoulder', measure),
    ]);
  return total(distance) / total(lengthAcrossView);
}

export function measureStance(body: Body): Stance {
  const ankles = sidesWith(body, ['ankle']).map(({ ankle }) => ankle);
  return {
    hipY: centre(sidesWith(body, ['hip']).map(({ hip }) => hip)).y,
    // The straighter leg carries the weight: lifting the other one is no squat.
    overKnees: mostOfKnown(alongBone(body, 'knee', 'hip', rise)),
    overAnkles: mostOfKnown(alongBone(body, 'ankle', 'hip', rise)),
    thigh: mean(alongBone(body, 'knee', 'hip', distance)),
    shin: mean(alongBone(body, 'ankle', 'knee', distance)),
    trunk: mean(alongBone(body, 'hip', 'shoulder', distance)),
    shoulderWidth: shoulderWidth(body),
    nearness: measureNearness(body),
    feetX: centre(ankles).x,
    feetApart: ankles.length > 1 ? distance(ankles[0], ankles[1]) : NaN,
    kneeAngle: mostOfKnown(
      sidesWith(body, ['hip', 'knee', 'ankle']).map(({ hip, knee, ankle }) =>
        angleIn3D(hip, knee, ankle)
      )
    ),
  };
}

/** How much smaller the body looks. Without a 3D pose, by its best-kept part: leaning only shortens. */
function shrinkage(standing: Stance, now: Stance): number {
  const measured = now.nearness / standing.nearness;
  if (Number.isFinite(measured)) return measured;
  const facing = standing.shoulderWidth > FACING_WIDTH * standing.thigh;
  return mostOfKnown([
    now.thigh / standing.thigh,
    now.shin / standing.shin,
    now.trunk / standing.trunk,
    facing ? now.shoulderWidth / standing.shoulderWidth : NaN,
  ]);
}

export function descentFrom(standing: Stance, now: Stance): Descent {
  const scale = Math.min(1, shrinkage(standing, now));
  const footTravel = mostOfKnown([
    Math.abs(now.feetX - standing.feetX),
    Math.abs(now.feetApart - standing.feetApart),
  ]);
  const fold = meanOfKnown([
    standing.overAnkles - now.overAnkles / scale,
    (standing.overKnees - now.overKnees / scale) / THIGH_SHARE_OF_FOLD,
  ]);
  return {
    drop: (now.hipY - standing.hipY) / standing.thigh,
    fold: fold / standing.thigh,
    kneeBend: standing.kneeAngle - now.kneeAngle,
    stepped: scale < MIN_SCALE_ON_THE_SPOT || footTravel > MAX_SHUFFLE * standing.thigh,
  };
}
