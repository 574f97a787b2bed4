import type { Picture } from './picture';
import type { Region } from './region';

/** A model's square input. Its pixels are packed as a picture's are. */
export interface ModelInput {
  side: number;
  pixels: Int32Array<ArrayBuffer>;
}

const FIXED_POINT_ONE = 65536;

export function createModelInput(side: number): ModelInput {
  'worklet';
  return { side, pixels: new Int32Array(side * side) };
}

/**
 * Samples a region, nearest-neighbour, with black outside the picture. This is nearly all of the
 * app's own work per frame, so each row is clipped first and the inner loop is bare integers.
 */
export function fillModelInput(input: ModelInput, picture: Picture, region: Region): void {
  'worklet';
  const { side, pixels: sampled } = input;
  const { pixels, width, height } = picture;
  const step = (region.side / side) * FIXED_POINT_ONE;
  // Never exactly 0, so that the clipping below can divide by them.
  const stepX = Math.round(Math.cos(region.angle) * step) || 1;
  const stepY = Math.round(Math.sin(region.angle) * step) || 1;
  const half = (side - 1) / 2;
  const lastX = width * FIXED_POINT_ONE - 1;
  const lastY = height * FIXED_POINT_ONE - 1;

  sampled.fill(0);
  for (let row = 0; row < side; row++) {
    const rowX = Math.round(region.x * FIXED_POINT_ONE - half * stepX - (row - half) * stepY);
    const rowY = Math.round(region.y * FIXED_POINT_ONE - half * stepY + (row - half) * stepX);
    const enterX = ((stepX > 0 ? 0 : lastX) - rowX) / stepX;
    const leaveX = ((stepX > 0 ? lastX : 0) - rowX) / stepX;
    const enterY = ((stepY > 0 ? 0 : lastY) - rowY) / stepY;
    const leaveY = ((stepY > 0 ? lastY : 0) - rowY) / stepY;
    const first = Math.ceil(Math.max(0, enterX, enterY));
    const last = Math.floor(Math.min(side - 1, leaveX, leaveY));
    if (!(first <= last)) continue;

    let x = (rowX + first * stepX) | 0;
    let y = (rowY + first * stepY) | 0;
    let to = (row * side + first) | 0;
    const end = (row * side + last) | 0;
    while (to <= end) {
      sampled[to++] = pixels[(y >> 16) * width + (x >> 16)];
      x += stepX;
      y += stepY;
    }
  }
}
