import type { Size } from '../types';
import type { Landmark } from './landmarks';

// Where there is no joint the heatmap still peaks near 0.5, so only a higher peak vouches for one.
const PEAK_DISCOUNT = 0.1;

/**
 * The model's visibility stays high outside the picture, and sinks for a plainly visible knee when
 * the feet are cropped. Its presence and its heatmap put both right.
 */
export function jointConfidence(landmark: Landmark, { width, height }: Size): number {
  'worklet';
  const { x, y, presence, visibility, peak } = landmark;
  const inside = x >= 0 && x <= width && y >= 0 && y <= height;
  return inside && presence >= 0.5 ? Math.max(visibility, peak - PEAK_DISCOUNT) : 0;
}
