import type { Point3D } from '../types';

export const point = (x: number, y: number, z = 0): Point3D => ({ x, y, z });

export const plus = (a: Point3D, b: Point3D, times = 1): Point3D =>
  point(a.x + b.x * times, a.y + b.y * times, a.z + b.z * times);

export const minus = (a: Point3D, b: Point3D): Point3D => plus(a, b, -1);

export const length = ({ x, y, z }: Point3D): number => Math.hypot(x, y, z);

export const scaled = (a: Point3D, times: number): Point3D => plus(point(0, 0), a, times);

export const radians = (degrees: number): number => (degrees * Math.PI) / 180;

export const mix = (from: number, to: number, share: number): number => from + (to - from) * share;

export const mixPoints = (from: Point3D, to: Point3D, share: number): Point3D =>
  plus(from, minus(to, from), share);

/** Eases from 0 to 1 as `share` goes from `start` to `end`. */
export function ease(share: number, start = 0, end = 1): number {
  const within = Math.min(1, Math.max(0, (share - start) / (end - start)));
  return (1 - Math.cos(within * Math.PI)) / 2;
}

/** Turns about the vertical, from x toward z. */
export function turned({ x, y, z }: Point3D, degrees: number): Point3D {
  const [cos, sin] = [Math.cos(radians(degrees)), Math.sin(radians(degrees))];
  return point(x * cos - z * sin, y, x * sin + z * cos);
}

/** How far apart the ends of two bones are when they meet at this angle. */
export function span(first: number, second: number, degrees: number): number {
  return Math.sqrt(first ** 2 + second ** 2 - 2 * first * second * Math.cos(radians(degrees)));
}

/**
 * Where two bones meet when their far ends are at `from` and `to`. With `swing` 0 the joint lies
 * anticlockwise of the line between them in the x-y plane, and more swings it about that line.
 */
export function hinge(
  from: Point3D,
  to: Point3D,
  [first, second]: readonly [number, number],
  swing = 0
): Point3D {
  const apart = length(minus(to, from));
  const along = scaled(minus(to, from), 1 / apart);
  const out = scaled(point(-along.y, along.x), 1 / Math.hypot(along.x, along.y));
  const across = point(-along.z * out.y, along.z * out.x, along.x * out.y - along.y * out.x);
  const run = Math.min(first, (first ** 2 - second ** 2 + apart ** 2) / (2 * apart));
  const rise = Math.sqrt(Math.max(0, first ** 2 - run ** 2));
  const bend = plus(scaled(out, Math.cos(radians(swing))), across, Math.sin(radians(swing)));
  return plus(plus(from, along, run), bend, rise);
}
