import { mean, mostOfKnown } from '@/shared/math';

import { type Body, shoulderWidth, sidesWith } from '../body/body';
import { angleAt, angleIn3D, centre, distance, elevation } from '../body/geometry';
import { slopeFrom } from './slope';

export const PLANK_JOINTS = ['shoulder', 'hip', 'knee'] as const;

/** What cannot be measured is NaN. */
export interface PlankForm {
  /** The angle at the hip in degrees, where 180 is a straight line. */
  hipAngle: number;
  /** Degrees by which the hips hang below that line. Negative when they are above it. */
  sag: number;
  /** Degrees by which the shoulders are above the knees: 90 when standing. */
  slope: number;
  /** How far the arms hold the shoulders up, in trunk lengths. */
  lift: number;
  /** Where the hips are between the shoulders' height, 0, and the floor under the arms, 1. */
  sink: number;
  /** The trunk's length over the shoulders' width: small when it points at the camera. */
  sideOn: number;
}

/** A forearm steeper than this is off the floor, as in a high plank. */
const STEEP_FOREARM = 45;
const TRUNK_OVER_SHOULDERS = 1.3;
/** Seen head-on, any body is a straight line in the picture, so the 3D pose must not disagree. */
const MAX_DISAGREEMENT = 25;

function floorUnderArms(body: Body): number {
  return mostOfKnown(
    sidesWith(body, ['elbow']).map(({ elbow, wrist }) =>
      wrist && elevation(wrist, elbow) > STEEP_FOREARM ? wrist.y : elbow.y
    )
  );
}

export function measurePlank(body: Body): PlankForm {
  const sides = sidesWith(body, PLANK_JOINTS);
  const [shoulder, hip, knee] = PLANK_JOINTS.map((joint) =>
    centre(sides.map((side) => side[joint]))
  );
  const flatAngle = mostOfKnown(sides.map((s) => angleAt(s.shoulder, s.hip, s.knee)));
  const solidAngle = mostOfKnown(sides.map((s) => angleIn3D(s.shoulder, s.hip, s.knee)));
  const armHeight = floorUnderArms(body) - shoulder.y;
  const trunk = mean(sides.map((side) => distance(side.shoulder, side.hip)));
  return {
    hipAngle:
      flatAngle - solidAngle > MAX_DISAGREEMENT ? solidAngle : mostOfKnown([flatAngle, solidAngle]),
    sag: elevation(hip, shoulder) - elevation(knee, hip),
    slope: slopeFrom(body, 'knee'),
    lift: armHeight / mostOfKnown([trunk, TRUNK_OVER_SHOULDERS * shoulderWidth(body)]),
    sink: (hip.y - shoulder.y) / armHeight,
    sideOn: trunk / shoulderWidth(body),
  };
}
