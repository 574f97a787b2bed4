import { HIPS, middleOfPair, shiftBetween, SHOULDERS, type Skeleton } from './skeleton';

/** Whether the trunk is moving, and at what tempo. */
export interface Movement {
  /** The body when its trunk last moved. */
  from: Skeleton;
  movedAt: number;
  rising: boolean;
  turnedAt: number;
  /** How far it has gone since then. */
  travel: number;
  /** How long the last stroke took, down or up. Zero until one has been timed. */
  strokeMs: number;
}

/** In sizes of the body: the diagonal of the box around its joints. */
const MIN_MOVE = 0.03;
const MIN_STROKE = 0.06;
/** Longer than the pause at the top or the bottom of a rep. */
const STILL_AFTER_REPS_MS = 1200;
/** A body that has only shifted its weight is soon still again. */
const STILL_AFTER_SHIFT_MS = 500;

export function createMovement(): Movement {
  'worklet';
  return {
    from: [],
    movedAt: -Infinity,
    rising: false,
    turnedAt: -Infinity,
    travel: 0,
    strokeMs: 0,
  };
}

export function isStill(movement: Movement, ts: number): boolean {
  'worklet';
  return (
    ts - movement.movedAt > (movement.strokeMs > 0 ? STILL_AFTER_REPS_MS : STILL_AFTER_SHIFT_MS)
  );
}

function trunkLevel(skeleton: Skeleton): number {
  'worklet';
  return middleOfPair(skeleton, SHOULDERS).y + middleOfPair(skeleton, HIPS).y;
}

export function noteMovement(movement: Movement, ts: number, skeleton: Skeleton): void {
  'worklet';
  const { from } = movement;
  const move = from.length > 0 ? shiftBetween(from, skeleton, [SHOULDERS, HIPS]) : MIN_MOVE;
  if (move < MIN_MOVE) return;

  const rising = from.length > 0 && trunkLevel(skeleton) < trunkLevel(from);
  const rested = isStill(movement, ts);
  if (rested || rising !== movement.rising) {
    if (rested) movement.strokeMs = 0;
    else if (movement.travel >= MIN_STROKE) movement.strokeMs = ts - movement.turnedAt;
    movement.turnedAt = ts;
    movement.travel = 0;
  }
  movement.travel += move;
  movement.rising = rising;
  movement.movedAt = ts;
  movement.from = skeleton;
}
