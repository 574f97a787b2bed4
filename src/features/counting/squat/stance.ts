import { mean, mostOfKnown } from '@/shared/math';

import { alongBone, type Body, type Measure, sidesWith, steepness } from '../body/body';
import { angleIn3D, centre, distance } from '../body/geometry';

/** How the legs stand in one frame, in picture units. What is not seen is NaN. */
export interface Stance {
  hipX: number;
  hipY: number;
  /** How far the hips are above the knees, and above the ankles. */
  overKnees: number;
  overAnkles: number;
  thigh: number;
  shin: number;
  trunk: number;
  /** The straighter knee's angle in 3D, in degrees. */
  kneeAngle: number;
}

const rise: Measure = (from, to) => from.y - to.y;

/** As a squat tips the thigh from upright, the knee bends this many times as far. */
const KNEE_OVER_THIGH = 1.5;

/** With the feet out of the picture, it is told from the thigh alone. */
function kneeAngleOf(body: Body): number {
  const angles = sidesWith(body, ['hip', 'knee', 'ankle']).map(({ hip, knee, ankle }) =>
    angleIn3D(hip, knee, ankle)
  );
  const thighs = alongBone(body, 'knee', 'hip', (knee, hip) =>
    knee.world ? steepness(knee, hip) : NaN
  );
  return mostOfKnown(angles) || 180 - KNEE_OVER_THIGH * (90 - mostOfKnown(thighs));
}

export function stanceOf(body: Body): Stance {
  const hips = centre(sidesWith(body, ['hip']).map(({ hip }) => hip));
  return {
    hipX: hips.x,
    hipY: hips.y,
    // The straighter leg carries the weight: lifting the other one is no squat.
    overKnees: mostOfKnown(alongBone(body, 'knee', 'hip', rise)),
    overAnkles: mostOfKnown(alongBone(body, 'ankle', 'hip', rise)),
    thigh: mean(alongBone(body, 'knee', 'hip', distance)),
    shin: mean(alongBone(body, 'ankle', 'knee', distance)),
    trunk: mean(alongBone(body, 'hip', 'shoulder', distance)),
    kneeAngle: kneeAngleOf(body),
  };
}

/** How many times larger the body looks, by its best-kept bone: leaning only shortens one. */
export function scaleFrom(from: Stance, to: Stance): number {
  return mostOfKnown((['shin', 'thigh', 'trunk'] as const).map((bone) => to[bone] / from[bone]));
}

/** In a shallow squat, the thighs make this share of the drop and the shins the rest. */
const THIGH_SHARE_OF_FOLD = 0.6;

/** How much the legs have shortened, in thigh lengths, allowing for a user who has moved away. */
export function foldFrom(standing: Stance, now: Stance): number {
  const scale = Math.min(1, scaleFrom(standing, now));
  const byAnkles = standing.overAnkles - now.overAnkles / scale;
  const byKnees = (standing.overKnees - now.overKnees / scale) / THIGH_SHARE_OF_FOLD;
  return (Number.isNaN(byAnkles) ? byKnees : byAnkles) / standing.thigh;
}
