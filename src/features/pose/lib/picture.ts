import type { Size } from '../types';

/** Every source scales its upright frames to this many pixels on the long side. */
export const PICTURE_LONG_SIDE = 384;

/** An upright frame, row by row. */
export interface Picture extends Size {
  /** One number for each pixel, whose bytes from the lowest up are red, green, blue and alpha. */
  pixels: Int32Array;
}

const BRIGHTNESS_GRID = 16;

export function pictureSizeFor({ width, height }: Size): Size {
  'worklet';
  const scale = PICTURE_LONG_SIDE / Math.max(width, height);
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}

/** From 0 to 1, over a coarse grid. */
export function meanBrightness({ pixels, width, height }: Picture): number {
  'worklet';
  let sum = 0;
  for (let row = 0.5; row < BRIGHTNESS_GRID; row++) {
    const rowStart = Math.floor((row * height) / BRIGHTNESS_GRID) * width;
    for (let column = 0.5; column < BRIGHTNESS_GRID; column++) {
      const pixel = pixels[rowStart + Math.floor((column * width) / BRIGHTNESS_GRID)];
      sum += (pixel & 255) + ((pixel >> 8) & 255) + ((pixel >> 16) & 255);
    }
  }
  return sum / (BRIGHTNESS_GRID * BRIGHTNESS_GRID * 3 * 255);
}
