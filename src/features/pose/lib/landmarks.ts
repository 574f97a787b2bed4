import type { Point, Point3D } from '../types';
import { type Region, regionAround, regionToPicture } from './region';
import { sigmoid } from './sigmoid';

export const LANDMARKS_SIDE = 256;

// The edited model gives the joints in the order of KEYPOINT_NAMES, then these two.
const HIPS_LANDMARK = 13;
const CROWN_LANDMARK = 14;
const LANDMARK_COUNT = 15;
const HEATMAP_SIDE = 64;
const WINDOW_RADIUS = 3;
const MIN_PEAK_TO_REFINE = 0.5;
const CLEAREST_JOINTS = 6;

export interface Landmark extends Point {
  visibility: number;
  presence: number;
  /** The heatmap's highest value nearby: how much the picture itself looks like this joint. */
  peak: number;
  world: Point3D;
}

export interface Sighting {
  /** In the order of KEYPOINT_NAMES. */
  landmarks: Landmark[];
  evidence: number;
  /** Where this frame was looked at. */
  examined: Region;
  /** Where to look in the next frame. */
  region: Region;
}

function readLandmark(outputs: Float32Array[], index: number, region: Region): Landmark {
  'worklet';
  const values = outputs[0];
  const heatmap = outputs[2];
  const world = outputs[3];
  let across = values[index * 5] / LANDMARKS_SIDE;
  let down = values[index * 5 + 1] / LANDMARKS_SIDE;

  const column = Math.floor(across * HEATMAP_SIDE);
  const row = Math.floor(down * HEATMAP_SIDE);
  const lastColumn = Math.min(HEATMAP_SIDE - 1, column + WINDOW_RADIUS);
  const lastRow = Math.min(HEATMAP_SIDE - 1, row + WINDOW_RADIUS);
  let peak = 0;
  let total = 0;
  let sumX = 0;
  let sumY = 0;
  for (let y = Math.max(0, row - WINDOW_RADIUS); y <= lastRow; y++) {
    for (let x = Math.max(0, column - WINDOW_RADIUS); x <= lastColumn; x++) {
      // The sigmoid is written out because a call to a helper is slow in a worklet.
      const heat = 1 / (1 + Math.exp(-heatmap[(y * HEATMAP_SIDE + x) * LANDMARK_COUNT + index]));
      if (heat > peak) peak = heat;
      total += heat;
      sumX += heat * x;
      sumY += heat * y;
    }
  }
  if (peak >= MIN_PEAK_TO_REFINE) {
    across = sumX / total / HEATMAP_SIDE;
    down = sumY / total / HEATMAP_SIDE;
  }

  const point = regionToPicture(region, across, down);
  const cos = Math.cos(region.angle);
  const sin = Math.sin(region.angle);
  const worldX = world[index * 3];
  const worldY = world[index * 3 + 1];
  return {
    x: point.x,
    y: point.y,
    visibility: sigmoid(values[index * 5 + 3]),
    presence: sigmoid(values[index * 5 + 4]),
    peak,
    world: {
      x: worldX * cos - worldY * sin,
      y: worldX * sin + worldY * cos,
      z: world[index * 3 + 2],
    },
  };
}

/**
 * How much the picture looks like a body, from 0 to 1. The model draws confident skeletons on
 * furniture, but its heatmap stays cold there.
 */
function bodyEvidence(landmarks: Landmark[]): number {
  'worklet';
  const limbPeaks = landmarks.slice(1).map(({ peak }) => peak);
  const clearest = limbPeaks.sort((a, b) => b - a).slice(0, CLEAREST_JOINTS);
  return clearest.reduce((sum, peak) => sum + peak, 0) / CLEAREST_JOINTS;
}

/** Null when the model finds no body in the region. */
export function readSighting(outputs: Float32Array[], region: Region): Sighting | null {
  'worklet';
  const bodyProbability = outputs[1][0];
  if (!(bodyProbability >= 0.5)) return null;
  const landmarks = Array.from({ length: HIPS_LANDMARK }, (_, index) =>
    readLandmark(outputs, index, region)
  );
  return {
    landmarks,
    evidence: bodyEvidence(landmarks),
    examined: region,
    region: regionAround(
      readLandmark(outputs, HIPS_LANDMARK, region),
      readLandmark(outputs, CROWN_LANDMARK, region)
    ),
  };
}
