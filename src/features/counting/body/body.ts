import { SIDES } from '@/features/pose/lib/keypointNames';
import { MIN_CONFIDENCE } from '@/features/pose/limits';
import { type AngleError, NO_ANGLE_ERROR } from '@/features/pose/modelError';
import type { Keypoint, LimbJoint, PoseFrame, Side, Size } from '@/features/pose/types';

import { distance, elevation } from './geometry';

/** The joints seen on one side of a body. */
export type Limbs = Partial<Record<LimbJoint, Keypoint>>;

export interface Body extends Record<Side, Limbs> {
  ts: number;
  error: AngleError;
}

export function isSeen({ x, y, confidence }: Keypoint, size?: Size): boolean {
  const inside = size ? x >= 0 && x <= size.width && y >= 0 && y <= size.height : true;
  return confidence >= MIN_CONFIDENCE && Number.isFinite(x + y) && inside;
}

/** Keeps the limb joints that are seen, so that no counter can use one that is not. */
export function readBody({ keypoints, ts, size, angleError }: PoseFrame): Body {
  const body: Body = { ts, error: angleError ?? NO_ANGLE_ERROR, left: {}, right: {} };
  for (const keypoint of keypoints) {
    const [side, joint] = keypoint.name.split('_') as [Side, LimbJoint];
    if (SIDES.includes(side) && isSeen(keypoint, size)) body[side][joint] = keypoint;
  }
  return body;
}

export function hasJoints<Joint extends LimbJoint>(
  limbs: Limbs,
  joints: readonly Joint[]
): limbs is Limbs & Record<Joint, Keypoint> {
  return joints.every((joint) => limbs[joint]);
}

/** The sides of the body on which all of these joints are seen. */
export function sidesWith<Joint extends LimbJoint>(
  body: Body,
  joints: readonly Joint[]
): (Limbs & Record<Joint, Keypoint>)[] {
  return [body.left, body.right].filter((limbs) => hasJoints(limbs, joints));
}

/** NaN unless both shoulders are seen. */
export function shoulderWidth({ left, right }: Body): number {
  return left.shoulder && right.shoulder ? distance(left.shoulder, right.shoulder) : NaN;
}

export type Measure = (from: Keypoint, to: Keypoint) => number;

/** How steeply a bone stands: in 3D, where one that points at the camera shows it, if there is any. */
export const steepness: Measure = (from, to) => elevation(from.world ?? from, to.world ?? to);

/** A measure of one bone, for each side on which it is seen. */
export function alongBone(body: Body, from: LimbJoint, to: LimbJoint, measure: Measure): number[] {
  return sidesWith(body, [from, to]).map((limbs) => measure(limbs[from], limbs[to]));
}
