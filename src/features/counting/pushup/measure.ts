import type { Side } from '@/features/pose/types';
import { ease, mean, meanOfKnown, mostOfKnown } from '@/shared/math';

import { type Arm, armsOf } from '../body/arms';
import type { Body } from '../body/body';
import { angleForSpan, spanOfAngle } from '../body/geometry';
import { hipAngleOf } from '../body/posture';
import type { Sample } from '../types';

/** `depth` is the elbow's angle, in degrees. */
export interface PushupSample extends Sample {
  /** The arm that is seen best. */
  arm: Arm;
  hipAngle: number;
}

/** An arm under this share of its straight reach is bent, however straight it is drawn. */
const SHORT_REACH = 0.86;
/** Unless it is this straight both in the picture and in 3D: then the user has moved away. */
const PLAINLY_STRAIGHT = 144;
/** An elbow this many degrees straighter in the picture than in 3D bends along the line of sight. */
const HIDDEN_BEND = 40;
/** Slow enough that the start of a rep does not shorten the straight reach. */
const REACH_LAG_MS = 500;

/**
 * An elbow that flares toward the camera looks straight at the bottom of a rep, but the shoulder
 * still closes on the wrist. So a bend is read from the arm's reach, and straightness from its
 * angle. Both arms make one reading, which steadies it and cannot count a rep twice.
 */
export function createElbowMeasure(straightAngle: number): (body: Body) => PushupSample {
  const straightReach: Record<Side, number> = { left: NaN, right: NaN };
  let lastTs = 0;

  function learnReach(arms: Arm[], angle: number, mayShorten: boolean, elapsedMs: number): void {
    for (const { side, reach } of arms) {
      const straight = reach / spanOfAngle(angle);
      if (straight < straightReach[side] && !mayShorten) continue;
      straightReach[side] = ease(straightReach[side], straight, elapsedMs, REACH_LAG_MS);
    }
  }

  return (body) => {
    const arms = armsOf(body);
    const flat = mean(arms.map((arm) => arm.flatAngle));
    const solid = mean(arms.map((arm) => arm.solidAngle));
    // At a slant, neither angle reaches straight alone.
    const drawn = mostOfKnown([flat, solid]);
    // The arm that shows at the bottom may be hidden at the top, and then the other stands in.
    const eitherReach = meanOfKnown(Object.values(straightReach));
    const reach = mean(arms.map((arm) => arm.reach / (straightReach[arm.side] || eitherReach)));

    const plainlyStraight = Math.min(flat, solid) > PLAINLY_STRAIGHT;
    const bent = (reach < SHORT_REACH || flat - solid > HIDDEN_BEND) && !plainlyStraight;
    const depth = bent ? Math.min(angleForSpan(reach), drawn) : drawn + body.error.lockout;
    if (depth > straightAngle)
      learnReach(arms, drawn, !(solid < PLAINLY_STRAIGHT), body.ts - lastTs);
    lastTs = body.ts;
    return { ts: body.ts, depth, arm: arms[0], hipAngle: hipAngleOf(body) };
  };
}
