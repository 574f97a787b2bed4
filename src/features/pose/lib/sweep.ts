import type { Size } from '../types';
import { type Box, isInside } from './box';
import { type Region, wholePicture } from './region';

/** A phone on the floor sees a body on the floor a little below the middle of its picture. */
const FLOOR_LINE = 0.58;

/**
 * Where to try the landmark model for a body that the detector misses, as it does when the face is
 * hidden. The model finds a body only if it is near the region's centre, size and way up, so these
 * cover an upright body, and then a level one at three sizes, lying either way.
 */
export function sweepOf(picture: Size, hidden: Box[]): Region[] {
  'worklet';
  // A side and a centre, as shares of the picture's width.
  const places = [
    [1, 0.5],
    [0.75, 0.33],
    [0.75, 0.67],
    [0.5, 0.42],
    [0.5, 0.58],
    [0.5, 0.25],
    [0.5, 0.75],
  ];
  const regions = [wholePicture(picture)];
  for (const [side, x] of places) {
    for (const angle of [Math.PI / 2, -Math.PI / 2]) {
      regions.push({
        x: x * picture.width,
        y: FLOOR_LINE * picture.height,
        side: side * picture.width,
        angle,
      });
    }
  }
  return regions.filter((region) => !hidden.some((box) => isInside(region, box)));
}
