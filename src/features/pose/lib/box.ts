import type { Point } from '../types';

/** An upright rectangle of the picture. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** `margin` is in sizes of the bare box. */
export function boxAround(points: Point[], margin: number): Box {
  'worklet';
  const xs = points.map(({ x }) => x);
  const ys = points.map(({ y }) => y);
  const [left, right] = [Math.min(...xs), Math.max(...xs)];
  const [top, bottom] = [Math.min(...ys), Math.max(...ys)];
  const room = margin * Math.hypot(right - left, bottom - top);
  return { left: left - room, top: top - room, right: right + room, bottom: bottom + room };
}

/** Its diagonal. */
export function sizeOf({ left, top, right, bottom }: Box): number {
  'worklet';
  return Math.hypot(right - left, bottom - top);
}

export function isInside({ x, y }: Point, { left, top, right, bottom }: Box): boolean {
  'worklet';
  return x >= left && x <= right && y >= top && y <= bottom;
}
