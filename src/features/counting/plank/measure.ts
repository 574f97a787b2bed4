import { DEGREES_PER_RADIAN, ease, mean, mostOfKnown } from '@/shared/math';

import { armsOf } from '../body/arms';
import { alongBone, type Body, sidesWith, steepness } from '../body/body';
import { centre, distance, elevation } from '../body/geometry';
import { middlesOf } from '../body/posture';

/** Angles are in degrees, and what cannot be measured is NaN. */
export interface PlankSample {
  body: Body;
  /** The number that the rule tests: the bend at the hips, positive when they hang. Smoothed. */
  sag: number;
  /** How steeply the upper arms stand, at their steepest in the last moments. */
  armSlope: number;
  onHands: boolean;
  /** Where the hips are between the shoulders' height, 0, and the floor under the arms, 1. */
  hipSink: number;
}

const SMOOTHING_LAG_MS = 250;
/** The model misplaces an elbow for several frames at a time, while the body has not moved. */
const REMEMBER_ARMS_MS = 1000;
/** An elbow straighter than this is off the floor. */
const STRAIGHT_ARM = 140;

/** Taken between the legs, so that one straight leg does not make a plank. */
function sagOf(body: Body): number {
  const [shoulder, hip, knee] = middlesOf(body, ['shoulder', 'hip', 'knee']);
  return elevation(hip, shoulder) - elevation(knee, hip);
}

function hipSinkOf(body: Body, prop: 'wrist' | 'elbow'): number {
  const [shoulder, hip] = (['shoulder', 'hip'] as const).map((joint) =>
    centre(sidesWith(body, [joint]).map((limbs) => limbs[joint]))
  );
  const floor = mostOfKnown(sidesWith(body, [prop]).map((limbs) => limbs[prop].y));
  const drawnTooHigh = distance(shoulder, hip) * Math.sin(body.error.pike / DEGREES_PER_RADIAN);
  return (hip.y + drawnTooHigh - shoulder.y) / (floor - shoulder.y);
}

export function createPlankMeasure(): (body: Body) => PlankSample {
  let sag = NaN;
  let lastTs = 0;
  let armSlopes: { slope: number; ts: number }[] = [];

  return (body) => {
    const { ts } = body;
    sag = ease(sag, sagOf(body), Math.abs(ts - lastTs), SMOOTHING_LAG_MS);
    lastTs = ts;
    const slope = mean(alongBone(body, 'elbow', 'shoulder', steepness));
    armSlopes = [...armSlopes.filter((it) => ts - it.ts <= REMEMBER_ARMS_MS), { slope, ts }];
    const onHands = mean(armsOf(body).map((arm) => arm.solidAngle || arm.flatAngle)) > STRAIGHT_ARM;
    return {
      body,
      sag: sag > 0 ? sag : Math.min(0, sag + body.error.pike),
      armSlope: mostOfKnown(armSlopes.map((it) => it.slope)),
      onHands,
      hipSink: hipSinkOf(body, onHands ? 'wrist' : 'elbow'),
    };
  };
}
