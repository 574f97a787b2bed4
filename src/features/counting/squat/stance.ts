import { mean, mostOfKnown } from '@/shared/math';

import { alongBone, type Body, type Measure, sidesWith } from '../body/body';
import { angleIn3D, centre, distance } from '../body/geometry';

/** How the legs stand in one frame, in picture units. What is not seen is NaN. */
export interface Stance {
  hipY: number;
  /** How far the hips are above the knees, and above the ankles. */
  overKnees: number;
  overAnkles: number;
  thigh: number;
  feetX: number;
  /** How large the body looks, however it is turned or bent. */
  size: number;
  /** The straighter knee's angle in 3D, in degrees. */
  kneeAngle: number;
}

const rise: Measure = (from, to) => from.y - to.y;

/** Each bone's length in the picture, over its true length across the view where 3D gives that. */
function sizeOf(body: Body): number {
  const total = (measure: Measure) =>
    mean([
      ...alongBone(body, 'ankle', 'knee', measure),
      ...alongBone(body, 'knee', 'hip', measure),
      ...alongBone(body, 'hip', 'shoulder', measure),
    ]);
  return (
    total(distance) /
    total(({ world: from }, { world: to }) =>
      from && to ? Math.hypot(from.x - to.x, from.y - to.y) : NaN
    )
  );
}

export function stanceOf(body: Body): Stance {
  return {
    hipY: centre(sidesWith(body, ['hip']).map(({ hip }) => hip)).y,
    // The straighter leg carries the weight: lifting the other one is no squat.
    overKnees: mostOfKnown(alongBone(body, 'knee', 'hip', rise)),
    overAnkles: mostOfKnown(alongBone(body, 'ankle', 'hip', rise)),
    thigh: mean(alongBone(body, 'knee', 'hip', distance)),
    feetX: centre(sidesWith(body, ['ankle']).map(({ ankle }) => ankle)).x,
    size: sizeOf(body),
    kneeAngle: mostOfKnown(
      sidesWith(body, ['hip', 'knee', 'ankle']).map(({ hip, knee, ankle }) =>
        angleIn3D(hip, knee, ankle)
      )
    ),
  };
}

/** In a shallow squat, the thighs make this share of the drop and the shins the rest. */
const THIGH_SHARE_OF_FOLD = 0.6;

/** How much the legs have shortened, in thigh lengths, allowing for a user who has moved away. */
export function foldFrom(standing: Stance, now: Stance): number {
  const scale = Math.min(1, now.size / standing.size || 1);
  const byAnkles = standing.overAnkles - now.overAnkles / scale;
  const byKnees = (standing.overKnees - now.overKnees / scale) / THIGH_SHARE_OF_FOLD;
  return (Number.isNaN(byAnkles) ? byKnees : byAnkles) / standing.thigh;
}
