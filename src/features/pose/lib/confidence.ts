import type { Size } from '../types';
import type { Landmark } from './landmarks';

const CLEAREST_JOINTS = 6;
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

/**
 * How much the picture looks like a body, from 0 to 1. The model draws confident skeletons on
 * furniture, but its heatmap stays cold there.
 */
export function bodyEvidence(landmarks: Landmark[]): number {
  'worklet';
  const limbPeaks = landmarks.slice(1).map(({ peak }) => peak);
  const clearest = limbPeaks.sort((a, b) => b - a).slice(0, CLEAREST_JOINTS);
  return clearest.reduce((sum, peak) => sum + peak, 0) / CLEAREST_JOINTS;
}
