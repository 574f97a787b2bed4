import { SIDES } from '@/features/pose/lib/keypointNames';
import type { Point, Side } from '@/features/pose/types';

import { type Body, hasJoints } from './body';
import { angleAt, angleIn3D, distance } from './geometry';

export const ARM_JOINTS = ['shoulder', 'elbow', 'wrist'] as const;

export interface Arm {
  side: Side;
  shoulder: Point;
  wrist: Point;
  /** From the shoulder to the wrist, in the picture. */
  reach: number;
  /** The elbow's angle in the picture, and in 3D. */
  flatAngle: number;
  solidAngle: number;
  confidence: number;
}

/** The arms that are seen, the clearer first. */
export function armsOf(body: Body): Arm[] {
  return SIDES.flatMap((side) => {
    const limbs = body[side];
    if (!hasJoints(limbs, ARM_JOINTS)) return [];
    const { shoulder, elbow, wrist } = limbs;
    return {
      side,
      shoulder,
      wrist,
      reach: distance(shoulder, wrist),
      flatAngle: angleAt(shoulder, elbow, wrist),
      solidAngle: angleIn3D(shoulder, elbow, wrist),
      confidence: elbow.confidence + wrist.confidence,
    };
  }).sort((a, b) => b.confidence - a.confidence);
}
