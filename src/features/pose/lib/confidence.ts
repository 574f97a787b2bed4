import type { Size } from '../types';
import type { Landmark } from './landmarks';

// Where there is no joint the heatmap still peaks near 0.5, so only a higher peak vouches for one.
const PEAK_DISCOUNT = 0.1;
/** In pixels. The model cannot place a joint more exactly, so one this far out is on the edge. */
const EDGE_TOLERANCE = 6;
/** The model draws a joint that is just out of the picture up to this far in, half sure of it. */
const EDGE_BAND = 32;
const EDGE_DISCOUNT = 0.25;

/**
 * The model's visibility stays high outside the picture, and sinks for a plainly visible knee when
 * the feet are cropped. Its presence and its heatmap put both right.
 */
export function jointConfidence(landmark: Landmark, picture: Size): number {
  'worklet';
  const { x, y, presence, visibility, peak } = landmark;
  const inset = Math.min(x, y, picture.width - x, picture.height - y);
  if (!(inset >= -EDGE_TOLERANCE && presence >= 0.5)) return 0;
  return Math.max(visibility - (inset < EDGE_BAND ? EDGE_DISCOUNT : 0), peak - PEAK_DISCOUNT);
}
