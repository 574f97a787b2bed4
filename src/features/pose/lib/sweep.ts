import type { Size } from '../types';
import { type Box, isInside } from './box';
import { type Region, wholePicture } from './region';

/** A phone on the floor sees the user's hips a little below the middle of its picture. */
const HIP_LINE = 0.58;

/** Three sizes, lying either way. Each place is a side and a centre, as shares of the width. */
function levelRegions({ width, height }: Size): Region[] {
  'worklet';
  const places = [
    [1, 0.5],
    [0.75, 0.33],
    [0.75, 0.67],
    [0.5, 0.42],
    [0.5, 0.58],
    [0.5, 0.25],
    [0.5, 0.75],
  ];
  return places.flatMap(([side, x]) =>
    [Math.PI / 2, -Math.PI / 2].map((angle) => ({
      x: x * width,
      y: HIP_LINE * height,
      side: side * width,
      angle,
    }))
  );
}

/** For someone small or to one side. Each place is a side and an offset, as shares of the long side. */
function uprightRegions({ width, height }: Size): Region[] {
  'worklet';
  const places = [
    [0.42, 0],
    [0.42, -0.16],
    [0.42, 0.16],
    [0.42, -0.32],
    [0.42, 0.32],
    [0.7, -0.27],
    [0.7, 0.27],
  ];
  const long = Math.max(width, height);
  return places
    .map(([side, offset]) => ({
      x: width / 2 + offset * long,
      y: HIP_LINE * height,
      side: side * long,
      angle: 0,
    }))
    .filter(({ x }) => x > 0 && x < width);
}

/**
 * Where to try the landmark model, frame by frame, for a body that the detector misses, as it does
 * when the face is hidden. The model finds only a body that is near the region's centre, size and
 * way up. Level and upright regions share frames, so that neither waits for the other.
 */
export function sweepOf(picture: Size, hidden: Box[]): Region[][] {
  'worklet';
  const upright = uprightRegions(picture);
  const pairs = levelRegions(picture).map((level, at) => [level, ...upright.slice(at, at + 1)]);
  return [[wholePicture(picture)], ...pairs]
    .map((regions) => regions.filter((region) => !hidden.some((box) => isInside(region, box))))
    .filter((regions) => regions.length > 0);
}
