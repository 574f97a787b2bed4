import type { Size } from '../types';

/** Every source scales its upright frames to this many pixels on the long side. */
export const PICTURE_LONG_SIDE = 384;

/** An upright frame, row by row. */
export interface Picture extends Size {
  /** One number for each pixel, whose bytes from the lowest up are red, green, blue and alpha. */
  pixels: Int32Array;
}

export function pictureSizeFor({ width, height }: Size): Size {
  'worklet';
  const scale = PICTURE_LONG_SIDE / Math.max(width, height);
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}
