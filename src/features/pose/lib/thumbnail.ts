import type { Size } from '../types';
import type { Picture } from './picture';

/** In pixels of the picture. */
export const CELL_SIDE = 8;

/** All that is read of a picture until a model is needed. Its size is the picture's. */
export interface Thumbnail extends Size {
  /** The grey level of each whole cell, row by row. */
  cells: Uint8Array;
  /** Their mean, from 0 to 1. */
  brightness: number;
}

/** Averages four pixels in each cell, which halves a sensor's noise. */
export function thumbnailOf({ pixels, width, height }: Picture): Thumbnail {
  'worklet';
  const side = CELL_SIDE;
  const [columns, rows] = [Math.floor(width / side), Math.floor(height / side)];
  const [across, down] = [side / 2, (side / 2) * width];
  const cells = new Uint8Array(columns * rows);
  let total = 0;
  for (let row = 0, cell = 0; row < rows; row++) {
    let at = (row * side * width + (down + across) / 2) | 0;
    for (const end = cell + columns; cell < end; at += side) {
      const a = pixels[at];
      const b = pixels[at + across];
      const c = pixels[at + down];
      const d = pixels[at + down + across];
      // Red and blue are far enough apart to be summed in one number.
      const redAndBlue = (a & 0xff00ff) + (b & 0xff00ff) + (c & 0xff00ff) + (d & 0xff00ff);
      const green = (a & 0xff00) + (b & 0xff00) + (c & 0xff00) + (d & 0xff00);
      const grey = ((redAndBlue & 0xffff) + (redAndBlue >> 16) + (green >> 8)) / 12;
      cells[cell++] = grey + 0.5;
      total += grey;
    }
  }
  return { width, height, cells, brightness: total / cells.length / 255 };
}
