import type { Keypoint, Point } from '@/features/pose/types';
import { clamp, DEGREES_PER_RADIAN, mean } from '@/shared/math';

export type Position = Point & { z?: number };

export function distance(a: Position, b: Position): number {
  return Math.hypot(a.x - b.x, a.y - b.y, (a.z ?? 0) - (b.z ?? 0));
}

/** The angle at `corner` in degrees, where 180 is a straight line. Works in 2D and in 3D. */
export function angleAt(a: Position, corner: Position, b: Position): number {
  const [first, second, across] = [distance(a, corner), distance(b, corner), distance(a, b)];
  const cosine = (first ** 2 + second ** 2 - across ** 2) / (2 * first * second);
  return Math.acos(clamp(cosine, -1, 1)) * DEGREES_PER_RADIAN;
}

/** The same angle in the 3D pose. NaN without one. */
export function angleIn3D(a: Keypoint, corner: Keypoint, b: Keypoint): number {
  return a.world && corner.world && b.world ? angleAt(a.world, corner.world, b.world) : NaN;
}

/** How steeply `to` lies above `from`, in degrees: 90 straight above, 0 level, -90 straight below. */
export function elevation(from: Position, to: Position): number {
  return Math.asin(clamp((from.y - to.y) / distance(from, to), -1, 1)) * DEGREES_PER_RADIAN;
}

export function centre(points: Point[]): Point {
  return { x: mean(points.map(({ x }) => x)), y: mean(points.map(({ y }) => y)) };
}

/** How far apart the ends of two like bones are at this angle, as a share of when straight. */
export function spanOfAngle(degrees: number): number {
  return Math.sin(degrees / 2 / DEGREES_PER_RADIAN);
}

export function angleForSpan(share: number): number {
  return 2 * Math.asin(Math.min(1, share)) * DEGREES_PER_RADIAN;
}
