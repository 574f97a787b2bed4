import { SIDES } from '@/features/pose/lib/keypointNames';
import type { Point, Side } from '@/features/pose/types';
import { mostOfKnown } from '@/shared/math';

import { type Body, hasJoints } from '../body/body';
import { angleAt, angleIn3D, distance } from '../body/geometry';

export const ARM_JOINTS = ['shoulder', 'elbow', 'wrist'] as const;

/** An elbow this many degrees straighter in the picture than in 3D bends along the line of sight. */
const HIDDEN_BEND = 40;

export interface Arm {
  side: Side;
  shoulder: Point;
  wrist: Point;
  length: number;
  /** The elbow's angle in the picture. The 3D pose seldom bends an elbow as far as it goes. */
  bend: number;
  /** The wider of that and its angle in 3D: at a slant, neither reaches straight alone. */
  extension: number;
}

export function measureArms(body: Body): Arm[] {
  return SIDES.flatMap((side) => {
    const limbs = body[side];
    if (!hasJoints(limbs, ARM_JOINTS)) return [];
    const { shoulder, elbow, wrist } = limbs;
    const [flat, solid] = [angleAt(shoulder, elbow, wrist), angleIn3D(shoulder, elbow, wrist)];
    const bend = flat - solid > HIDDEN_BEND ? solid : flat;
    if (Number.isNaN(bend)) return [];
    const extension = mostOfKnown([bend, solid]);
    const length = distance(shoulder, elbow) + distance(elbow, wrist);
    return { side, shoulder, wrist, length, bend, extension };
  });
}
