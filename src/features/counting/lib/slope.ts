import type { Point3D } from '@/features/pose/types';
import { mean } from '@/shared/math';

import { type Body, shoulderWidth, sidesWith } from '../body/body';
import { centre, distance, elevation } from '../body/geometry';

/** The least that the shoulders are from each joint on a straight body, in shoulder widths. */
const SHORTEST_REACH = { hip: 1.1, knee: 2, ankle: 2.8 };
const MID_HIPS: Point3D = { x: 0, y: 0, z: 0 };

function centreIn3D(body: Body, joint: 'shoulder' | 'knee' | 'ankle'): Point3D | null {
  const points = sidesWith(body, [joint]).flatMap((limbs) => limbs[joint].world ?? []);
  return points.length > 0 ? { ...centre(points), z: mean(points.map(({ z }) => z)) } : null;
}

/**
 * Degrees by which the shoulders are above a lower joint: 90 when standing, 0 when level, and NaN
 * when it cannot be told. Head-on, a level body looks upright but short, so depth is taken from the
 * 3D pose, or else from how short it looks.
 */
export function slopeFrom(body: Body, joint: keyof typeof SHORTEST_REACH): number {
  const [from3D, to3D] = [
    joint === 'hip' ? MID_HIPS : centreIn3D(body, joint),
    centreIn3D(body, 'shoulder'),
  ];
  if (from3D && to3D) return elevation(from3D, to3D);

  const from = centre(sidesWith(body, [joint]).map((limbs) => limbs[joint]));
  const to = centre(sidesWith(body, ['shoulder']).map(({ shoulder }) => shoulder));
  const hidden = (SHORTEST_REACH[joint] * shoulderWidth(body)) ** 2 - distance(from, to) ** 2;
  return elevation(from, { ...to, z: hidden > 0 ? Math.sqrt(hidden) : 0 });
}
