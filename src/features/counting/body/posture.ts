import type { LimbJoint } from '@/features/pose/types';
import { mean } from '@/shared/math';

import { type Body, shoulderWidth, sidesWith } from './body';
import { angleAt, centre, distance, elevation, type Position } from './geometry';

/** The least that the shoulders are from each joint on a straight body, in shoulder widths. */
const SHORTEST_REACH = { hip: 1.1, knee: 2, ankle: 2.8 };

/** The middle of each pair of joints, in 3D or else in the picture. NaN when neither is seen. */
export function middlesOf(body: Body, joints: LimbJoint[]): Position[] {
  return joints.map((joint) => {
    const points = sidesWith(body, [joint]).map(
      (limbs): Position => limbs[joint].world ?? limbs[joint]
    );
    return { ...centre(points), z: mean(points.map(({ z }) => z ?? 0)) };
  });
}

/** Between the trunk and the thighs, in degrees: 180 is a straight line. */
export function hipAngleOf(body: Body): number {
  const [shoulder, hip, knee] = middlesOf(body, ['shoulder', 'hip', 'knee']);
  return angleAt(shoulder, hip, knee);
}

/**
 * Degrees by which the shoulders are above a lower joint: 90 when standing, 0 when level, and NaN
 * when it cannot be told. Head-on, a level body looks upright but short, so depth is taken from the
 * 3D pose, or else from how short it looks.
 */
export function slopeFrom(body: Body, joint: keyof typeof SHORTEST_REACH): number {
  const [from, to] = middlesOf(body, [joint, 'shoulder']);
  const solid = (body.left.shoulder ?? body.right.shoulder)?.world;
  // The 3D pose is centred on the hips, seen or not.
  if (solid) return elevation(joint === 'hip' ? { x: 0, y: 0, z: 0 } : from, to);
  const hidden = (SHORTEST_REACH[joint] * shoulderWidth(body)) ** 2 - distance(from, to) ** 2;
  return elevation(from, { ...to, z: hidden > 0 ? Math.sqrt(hidden) : 0 });
}

/**
 * Degrees by which the chest faces the floor: 90 face down, 0 upright or on one side, and -90 face
 * up. NaN without both shoulders in 3D.
 */
function chestDown({ left, right }: Body): number {
  const [a, b] = [left.shoulder?.world, right.shoulder?.world];
  if (!a || !b) return NaN;
  // Square to the triangle of the shoulders and the middle of the hips.
  const ahead = { x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x };
  return elevation(ahead, { x: 0, y: 0, z: 0 });
}

/** Real planks and pushups measure over 50, from any side and from above. */
const MIN_CHEST_DOWN = 30;

export function isFaceDown(body: Body): boolean {
  return !(chestDown(body) < MIN_CHEST_DOWN);
}
