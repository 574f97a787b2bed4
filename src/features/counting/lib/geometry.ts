import type { Keypoint, Point } from '@/features/pose/types';

type Position = Point & { z?: number };

const DEGREES_PER_RADIAN = 180 / Math.PI;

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

export function clamp(value: number, lowest: number, highest: number): number {
  return Math.min(highest, Math.max(lowest, value));
}

export function mean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

export function median(values: number[]): number {
  const sorted = [...values].sort((a, b) => a - b);
  return (sorted[(sorted.length - 1) >> 1] + sorted[sorted.length >> 1]) / 2;
}

export function centre(points: Point[]): Point {
  return { x: mean(points.map(({ x }) => x)), y: mean(points.map(({ y }) => y)) };
}

// NaN stands for a measure that could not be taken. These give NaN only when none was.

export function meanOfKnown(values: number[]): number {
  return mean(values.filter(Number.isFinite));
}

export function mostOfKnown(values: number[]): number {
  const known = values.filter(Number.isFinite);
  return known.length > 0 ? Math.max(...known) : NaN;
}

/** Moves toward `target` as a low-pass filter does: by time, whatever the frame rate. */
export function ease(value: number, target: number, elapsedMs: number, lagMs: number): number {
  if (!Number.isFinite(value)) return target;
  if (!Number.isFinite(target)) return value;
  return target + (value - target) * Math.exp(-elapsedMs / lagMs);
}
