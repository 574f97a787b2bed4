import type { Point, Side } from '@/features/pose/types';

import { type Body, hasJoints, SIDES } from './body';
import { angleAt, angleIn3D, distance, mostOfKnown } from './geometry';

export const ARM_JOINTS = ['shoulder', 'elbow', 'wrist'] as const;

export interface Arm {
  side: Side;
  shoulder: Point;
  wrist: Point;
  length: number;
  /** The elbow's angle in the picture. The 3D pose seldom bends an elbow as far as it goes. */
  bend: number;
  /** The wider of its angles in the picture and in 3D: at a slant, neither reaches straight alone. */
  extension: number;
}

export function measureArms(body: Body): Arm[] {
  return SIDES.flatMap((side) => {
    const limbs = body[side];
    if (!hasJoints(limbs, ARM_JOINTS)) return [];
    const { shoulder, elbow, wrist } = limbs;
    const bend = angleAt(shoulder, elbow, wrist);
    const extension = mostOfKnown([bend, angleIn3D(shoulder, elbow, wrist)]);
    const length = distance(shoulder, elbow) + distance(elbow, wrist);
    return { side, shoulder, wrist, length, bend, extension };
  });
}
