import type { Point } from '../types';
import { type Region, regionAround, regionToPicture } from './region';
import { sigmoid } from './sigmoid';

export const DETECTOR_SIDE = 224;

// A box is its centre and size, then the hips, the crown and two points that are not used.
const BOX_LENGTH = 12;
const SAME_BODY_OVERLAP = 0.3;

interface Candidate extends Point {
  score: number;
  width: number;
  height: number;
  hips: Point;
  crown: Point;
}

/** Anchors are the cell centres of three grids: 28 x 28 x 2, 14 x 14 x 2 and 7 x 7 x 6. */
function anchorAt(index: number): Point {
  'worklet';
  const [start, cells, perCell] =
    index < 1568 ? [0, 28, 2] : index < 1960 ? [1568, 14, 2] : [1960, 7, 6];
  const cell = Math.floor((index - start) / perCell);
  return { x: ((cell % cells) + 0.5) / cells, y: (Math.floor(cell / cells) + 0.5) / cells };
}

function readCandidate(boxes: Float32Array, index: number, score: number): Candidate {
  'worklet';
  const anchor = anchorAt(index);
  const box = Array.from(
    boxes.subarray(index * BOX_LENGTH, (index + 1) * BOX_LENGTH),
    (pixels) => pixels / DETECTOR_SIDE
  );
  return {
    score,
    x: anchor.x + box[0],
    y: anchor.y + box[1],
    width: box[2],
    height: box[3],
    hips: { x: anchor.x + box[4], y: anchor.y + box[5] },
    crown: { x: anchor.x + box[6], y: anchor.y + box[7] },
  };
}

function intersectionOverUnion(a: Candidate, b: Candidate): number {
  'worklet';
  const across = Math.min(a.width, b.width, (a.width + b.width) / 2 - Math.abs(a.x - b.x));
  const down = Math.min(a.height, b.height, (a.height + b.height) / 2 - Math.abs(a.y - b.y));
  const shared = Math.max(0, across) * Math.max(0, down);
  return shared / (a.width * a.height + b.width * b.height - shared);
}

/** The region around the likeliest body that the detector found within `searched`. */
export function readDetection([boxes, logits]: Float32Array[], searched: Region): Region | null {
  'worklet';
  const candidates: Candidate[] = [];
  for (let index = 0; index < logits.length; index++) {
    if (logits[index] >= 0) candidates.push(readCandidate(boxes, index, sigmoid(logits[index])));
  }
  if (candidates.length === 0) return null;

  const best = candidates.reduce((a, b) => (b.score > a.score ? b : a));
  const agreeing = candidates.filter(
    (other) => other === best || intersectionOverUnion(best, other) > SAME_BODY_OVERLAP
  );
  const total = agreeing.reduce((sum, { score }) => sum + score, 0);
  const [hips, crown] = (['hips', 'crown'] as const).map((point) =>
    regionToPicture(
      searched,
      agreeing.reduce((sum, each) => sum + each[point].x * each.score, 0) / total,
      agreeing.reduce((sum, each) => sum + each[point].y * each.score, 0) / total
    )
  );
  return regionAround(hips, crown);
}
