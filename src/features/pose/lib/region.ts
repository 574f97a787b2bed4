import type { Point, Size } from '../types';

/** A square of the picture, turned clockwise by `angle` radians about its centre. */
export interface Region extends Point {
  side: number;
  angle: number;
}

// The landmark model was trained on squares of this size around the hips.
const SIDE_OVER_REACH = 2.5;

/** The square that letterboxes a whole picture. */
export function wholePicture({ width, height }: Size): Region {
  'worklet';
  return { x: width / 2, y: height / 2, side: Math.max(width, height), angle: 0 };
}

/** The square around a body, turned so that `crown`, a point past the head, is straight up. */
export function regionAround(hips: Point, crown: Point): Region {
  'worklet';
  const dx = crown.x - hips.x;
  const dy = crown.y - hips.y;
  return {
    x: hips.x,
    y: hips.y,
    side: SIDE_OVER_REACH * Math.hypot(dx, dy),
    angle: Math.atan2(dx, -dy),
  };
}

/** A little larger or smaller, and turned a little: differently for each `step` of four. */
export function varied(region: Region, step: number): Region {
  'worklet';
  const [scale, turn] = [
    [0.85, 0.2],
    [1.15, -0.2],
    [0.85, -0.2],
    [1.15, 0.2],
  ][step % 4];
  return { ...region, side: region.side * scale, angle: region.angle + turn };
}

/** Where a point of a region, given from 0 to 1 across and down, lies in the picture. */
export function regionToPicture(region: Region, across: number, down: number): Point {
  'worklet';
  const x = (across - 0.5) * region.side;
  const y = (down - 0.5) * region.side;
  const cos = Math.cos(region.angle);
  const sin = Math.sin(region.angle);
  return { x: region.x + x * cos - y * sin, y: region.y + x * sin + y * cos };
}
