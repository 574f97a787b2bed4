import { isSeen, SIDES } from '@/features/counting/lib/body';
import { distance } from '@/features/counting/lib/geometry';
import type { Keypoint, LimbJoint, PoseFrame, Size } from '@/features/pose/types';

/** What would bring the user well into the picture. Left and right are as the preview shows them. */
export type Fix = 'left' | 'right' | 'tiltUp' | 'tiltDown' | 'sideways' | 'back' | 'closer';

export interface Framing {
  /** The needed joints that are not seen, on the side of the body that shows best. */
  missing: LimbJoint[];
  /** The confidence of the weakest needed joint on that side. */
  confidence: number;
  fix: Fix | null;
}

/** A lone point says too little about where a body is. */
const MIN_SEEN_POINTS = 2;
// Shares of the picture. Hands and knees on the floor sit near its bottom edge all the time.
const SIDE_MARGIN = 0.07;
const END_MARGIN = 0.025;
/** A body that spans more than this cannot be moved clear of both edges. */
const MAX_SPAN = 0.8;
/** A trunk shorter than this share of the long side is too few pixels for the model. */
const MIN_TRUNK = 0.07;

const spanOf = (values: number[]): number => Math.max(...values) - Math.min(...values);

function pointsOf(frame: PoseFrame, side: string, joints: LimbJoint[]): Keypoint[] {
  return joints.flatMap((joint) =>
    frame.keypoints.filter(({ name }) => name === `${side}_${joint}`)
  );
}

/** The way to move for a body at an edge. It uses the model's guesses beyond the picture too. */
function edgeFix(needed: Keypoint[], frame: PoseFrame, { width, height }: Size): Fix | null {
  const atLeft = needed.some(({ x }) => x < width * SIDE_MARGIN);
  const atRight = needed.some(({ x }) => x > width * (1 - SIDE_MARGIN));
  const atTop = needed.some(({ y }) => y < height * END_MARGIN);
  const atBottom = needed.some(({ y }) => y > height * (1 - END_MARGIN));
  const aboveTheFeet = frame.keypoints.filter(({ name }) => !name.endsWith('ankle'));
  const wide = spanOf(needed.map(({ x }) => x));
  const tall = spanOf(aboveTheFeet.map(({ y }) => y));

  if ((atLeft || atRight) && wide > width * MAX_SPAN) {
    return height > width && wide > tall ? 'sideways' : 'back';
  }
  if ((atTop || atBottom) && tall > height * MAX_SPAN) return 'back';
  if (atLeft || atRight) return atLeft === Boolean(frame.previewFlipped) ? 'left' : 'right';
  if (atTop) return 'tiltUp';
  return atBottom ? 'tiltDown' : null;
}

function isFar(frame: PoseFrame, side: string, { width, height }: Size): boolean {
  const [shoulder, hip, knee] = pointsOf(frame, side, ['shoulder', 'hip', 'knee']);
  if (!knee) return false;
  // Head-on, a trunk or a thigh can point at the camera, but the arm still shows its length.
  const reach = Math.max(...frame.keypoints.map((point) => distance(shoulder, point)));
  return Math.max(distance(shoulder, hip), reach / 3) < Math.max(width, height) * MIN_TRUNK;
}

/** How one frame holds the joints that an exercise needs. Null when it shows nobody. */
export function readFraming(frame: PoseFrame, joints: LimbJoint[]): Framing | null {
  const { size } = frame;
  if (frame.keypoints.filter((point) => isSeen(point, size)).length < MIN_SEEN_POINTS) return null;

  const [best] = SIDES.map((side): Framing => {
    const needed = pointsOf(frame, side, joints);
    const seen = needed.filter((point) => isSeen(point, size)).map(({ name }) => name);
    return {
      missing: joints.filter((joint) => !seen.includes(`${side}_${joint}`)),
      confidence: needed.length < joints.length ? 0 : Math.min(...needed.map((p) => p.confidence)),
      fix: size
        ? (edgeFix(needed, frame, size) ?? (isFar(frame, side, size) ? 'closer' : null))
        : null,
    };
  }).sort(
    // Either side is enough for counting, so the better one speaks for the body.
    (a, b) =>
      a.missing.length - b.missing.length ||
      Number(a.fix !== null) - Number(b.fix !== null) ||
      b.confidence - a.confidence
  );
  return best;
}
