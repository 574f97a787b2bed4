import { LOST_AFTER_MS } from '../limits';
import type { LimbJoint } from '../types';
import { createMovement, isStill, type Movement, noteMovement } from './movement';
import {
  ELBOWS,
  HIPS,
  isPairSeen,
  KNEES,
  shiftBetween,
  SHOULDERS,
  type Skeleton,
  WRISTS,
} from './skeleton';

const EMPTY_ROOM_FPS = 4.1;
/** Most of these need no model, and they catch the first move after a rest. */
const STILL_FPS = 10;
const UNTIMED_FPS = 10;
const MIN_MOVING_FPS = 6;
/** Enough that one of them falls close to the top and one close to the bottom. */
const FRAMES_PER_STROKE = 5.5;
/** In sizes of the body. A quick rep after slow ones shows in its speed before its tempo. */
const LONGEST_STEP = 0.11;
const FORGET_TEMPO_MS = 500;

/** A pose stands for an unchanged picture this long, so the model still runs once a second. */
export const LONGEST_REPEAT_MS = 920;
/** One that differs from the pose before it may be the model's slip, and is soon checked. */
const UNCONFIRMED_REPEAT_MS = 190;
/** In sizes of the body. At the hips of a plank, this is about 5 degrees. */
const CONFIRMING_SHIFT = 0.016;

const WATCHED_PAIRS: { joint: LimbJoint; pair: number }[] = [
  { joint: 'shoulder', pair: SHOULDERS },
  { joint: 'elbow', pair: ELBOWS },
  { joint: 'wrist', pair: WRISTS },
  { joint: 'hip', pair: HIPS },
  { joint: 'knee', pair: KNEES },
];

/** How much of the model one body needs: much for fast reps, and little for a plank or a rest. */
export interface Need {
  /** What the model last found, and when. */
  skeleton: Skeleton;
  lookedAt: number;
  confirmed: boolean;
  /** Of the trunk, in sizes of the body a second. */
  speed: number;
  /** For each pair of joints: null while either is seen, and then the time when both went. */
  missedAt: (number | null)[];
  movement: Movement;
}

export function createNeed(): Need {
  'worklet';
  return {
    skeleton: [],
    lookedAt: -Infinity,
    confirmed: false,
    speed: 0,
    missedAt: WATCHED_PAIRS.map(() => -Infinity),
    movement: createMovement(),
  };
}

function missedWithin({ missedAt }: Need, ts: number, ms: number): boolean {
  'worklet';
  return missedAt.some((time) => time !== null && ts - time <= ms);
}

/** Takes what the model found. Joints that are not `needed` may come and go at no cost. */
export function noteSkeleton(
  need: Need,
  ts: number,
  skeleton: Skeleton,
  needed: LimbJoint[]
): void {
  'worklet';
  const before = need.skeleton;
  const found = skeleton.length > 0;
  // A body that comes back may be anywhere in a rep, whatever it did before.
  if (before.length === 0 && !missedWithin(need, ts, FORGET_TEMPO_MS))
    need.movement = createMovement();
  if (found) noteMovement(need.movement, ts, skeleton);
  const shift = (pairs: number[]) =>
    found && before.length > 0 ? shiftBetween(before, skeleton, pairs) : NaN;
  need.missedAt = WATCHED_PAIRS.map(({ joint, pair }, at) => {
    if (isPairSeen(skeleton, pair)) return null;
    return needed.includes(joint) ? (need.missedAt[at] ?? ts) : -Infinity;
  });
  need.confirmed =
    shift([SHOULDERS, HIPS, KNEES]) < CONFIRMING_SHIFT &&
    WATCHED_PAIRS.every(({ pair }) => isPairSeen(before, pair) === isPairSeen(skeleton, pair));
  need.speed = (1000 * shift([SHOULDERS, HIPS])) / (ts - need.lookedAt) || 0;
  need.skeleton = skeleton;
  need.lookedAt = ts;
}

/** True from when a needed joint, or the whole body, goes missing until the banner would show. */
export function isInDoubt(need: Need, ts: number): boolean {
  'worklet';
  return missedWithin(need, ts, LOST_AFTER_MS);
}

export function wantedFps(need: Need, ts: number): number {
  'worklet';
  const { skeleton, movement, speed } = need;
  if (isInDoubt(need, ts)) return Infinity;
  if (skeleton.length === 0) return EMPTY_ROOM_FPS;
  if (isStill(movement, ts)) return STILL_FPS;
  const forTempo =
    movement.strokeMs > 0 ? (FRAMES_PER_STROKE * 1000) / movement.strokeMs : UNTIMED_FPS;
  return Math.max(MIN_MOVING_FPS, forTempo, speed / LONGEST_STEP);
}

/** Whether the last pose may stand for this frame too, if the picture around it has not changed. */
export function mayRepeat(need: Need, ts: number): boolean {
  'worklet';
  const fresh = ts - need.lookedAt < (need.confirmed ? LONGEST_REPEAT_MS : UNCONFIRMED_REPEAT_MS);
  return fresh && need.skeleton.length > 0 && isStill(need.movement, ts) && !isInDoubt(need, ts);
}
