import { isSeen } from '@/features/counting/body/body';
import { distance } from '@/features/counting/body/geometry';
import { SIDES } from '@/features/pose/lib/keypointNames';
import { MIN_CONFIDENCE } from '@/features/pose/limits';
import type { Keypoint, LimbJoint, PoseFrame, Side, Size } from '@/features/pose/types';

/** What would bring the user well into the picture. Left and right are as the preview shows them. */
export type Fix = 'left' | 'right' | 'tiltUp' | 'tiltDown' | 'sideways' | 'back' | 'closer';

/**
 * How sure the model is of the needed joints. 'barely' sees one no better than its best guesses at a
 * joint outside the picture. 'fading' has lost one by a little while others are clear, as baggy
 * clothes do; 'faint' has lost one by a little with none clear, as dim light does.
 */
type Clarity = 'clear' | 'fair' | 'barely' | 'fading' | 'faint' | 'hidden';

export interface Framing {
  /** The needed joints that are not seen, on the side of the body that shows best. */
  missing: LimbJoint[];
  clarity: Clarity;
  fix: Fix | null;
  /** True when the head is over the top edge. The model then misplaces the whole body. */
  headCutOff: boolean;
  upright: boolean;
}

const FAINT_CONFIDENCE = 0.35;
const FAIR_CONFIDENCE = 0.6;
const CLEAR_CONFIDENCE = 0.65;
/** A lone point says too little about where a body is. */
const MIN_POINTS = 2;
// Shares of the picture. Hands and knees on the floor sit near its bottom edge all the time.
const SIDE_MARGIN = 0.07;
const END_MARGIN = 0.025;
/** Rather than leave the head out, the model squeezes it in, with the shoulders this near the top. */
const HEADROOM = 0.05;
/** A user who was warned must get further in than this, or the warning would come and go. */
const EXTRA_MARGIN_ONCE_WARNED = 0.025;
/** A body that spans more than this cannot be moved clear of both edges. */
const MAX_SPAN = 0.8;
/** A body that reaches across less of the long side than this is too few pixels for the model. */
const MIN_REACH = 0.2;

const spanOf = (values: number[]): number => Math.max(...values) - Math.min(...values);

/** Goes by the model's guesses for joints beyond the picture too. */
function findFix(needed: Keypoint[], frame: PoseFrame, size: Size, warned: boolean): Fix | null {
  const { width, height } = size;
  const extra = warned ? EXTRA_MARGIN_ONCE_WARNED : 0;
  const atLeft = needed.some(({ x }) => x / width < SIDE_MARGIN + extra);
  const atRight = needed.some(({ x }) => 1 - x / width < SIDE_MARGIN + extra);
  const atTop = needed.some(({ y }) => y / height < END_MARGIN + extra);
  const atBottom = needed.some(({ y }) => 1 - y / height < END_MARGIN + extra);
  const aboveTheFeet = frame.keypoints.filter(({ name }) => !name.endsWith('ankle'));
  const wide = spanOf(aboveTheFeet.map(({ x }) => x));
  const tall = spanOf(aboveTheFeet.map(({ y }) => y));

  if ((atLeft || atRight) && wide > width * MAX_SPAN) {
    return height > width && wide > tall ? 'sideways' : 'back';
  }
  if ((atTop || atBottom) && tall > height * MAX_SPAN) return 'back';
  if (atLeft || atRight) return atLeft === Boolean(frame.previewFlipped) ? 'left' : 'right';
  if (atTop) return 'tiltUp';
  if (atBottom) return 'tiltDown';

  const { keypoints } = frame;
  const leastReach = Math.max(width, height) * MIN_REACH;
  const small = keypoints.every((a) => keypoints.every((b) => distance(a, b) < leastReach));
  return small ? 'closer' : null;
}

function clarityOf(confidences: number[]): Clarity {
  const weakest = Math.min(...confidences);
  if (weakest >= CLEAR_CONFIDENCE) return 'clear';
  if (weakest >= FAIR_CONFIDENCE) return 'fair';
  if (weakest >= MIN_CONFIDENCE) return 'barely';
  if (weakest < FAINT_CONFIDENCE) return 'hidden';
  return Math.max(...confidences) >= CLEAR_CONFIDENCE ? 'fading' : 'faint';
}

/** How one frame holds the joints that an exercise needs. Null when it shows nobody. */
export function readFraming(frame: PoseFrame, joints: LimbJoint[], warned = false): Framing | null {
  const { keypoints, size } = frame;
  const made = keypoints.filter(({ confidence }) => confidence >= FAINT_CONFIDENCE);
  if (made.length < MIN_POINTS) return null;

  const headCutOff = keypoints.some(
    ({ name, y }) => size && name.endsWith('shoulder') && y < size.height * HEADROOM
  );

  function readSide(side: Side) {
    const points = joints.map((joint) => keypoints.find(({ name }) => name === `${side}_${joint}`));
    const confidences = points.map((point) => point?.confidence ?? 0);
    const placed = points.filter((point) => point !== undefined);
    const framing: Framing = {
      missing: joints.filter((_, at) => !(points[at] && isSeen(points[at], size))),
      clarity: clarityOf(confidences),
      fix: size ? findFix(placed, frame, size, warned) : null,
      headCutOff,
      upright: spanOf(keypoints.map(({ y }) => y)) > spanOf(keypoints.map(({ x }) => x)),
    };
    return { framing, weakest: Math.min(...confidences) };
  }

  // Either side is enough for counting, so the better one speaks for the body.
  const [best] = SIDES.map(readSide).sort(
    (a, b) =>
      a.framing.missing.length - b.framing.missing.length ||
      Number(a.framing.fix !== null) - Number(b.framing.fix !== null) ||
      b.weakest - a.weakest
  );
  return best.framing;
}
