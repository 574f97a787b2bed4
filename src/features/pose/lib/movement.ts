import type { Point } from '../types';
import type { Landmark } from './landmarks';

/** Whether the trunk is moving, and at what tempo. */
export interface Movement {
  /** Where the shoulders and the hips were when they last moved. */
  trunk: Point[];
  movedAt: number;
  rising: boolean;
  turnedAt: number;
  /** How long the last stroke took, down or up. Zero until one has been timed. */
  strokeMs: number;
}

/** In sizes of the body: the diagonal of the box around its joints. */
const MIN_MOVE = 0.03;
/** Longer than the pause at the top or the bottom of a rep. */
const STILL_AFTER_MS = 1200;

export function createMovement(): Movement {
  'worklet';
  return { trunk: [], movedAt: -Infinity, rising: false, turnedAt: -Infinity, strokeMs: 0 };
}

export function isStill(movement: Movement, ts: number): boolean {
  'worklet';
  return ts - movement.movedAt > STILL_AFTER_MS;
}

export function noteMovement(movement: Movement, ts: number, landmarks: Landmark[]): void {
  'worklet';
  const leftShoulderAndHip = [1, 7];
  const trunk = leftShoulderAndHip.map((left) => ({
    x: (landmarks[left].x + landmarks[left + 1].x) / 2,
    y: (landmarks[left].y + landmarks[left + 1].y) / 2,
  }));
  const xs = landmarks.map(({ x }) => x);
  const ys = landmarks.map(({ y }) => y);
  const size = Math.hypot(Math.max(...xs) - Math.min(...xs), Math.max(...ys) - Math.min(...ys));
  const before = movement.trunk;
  const moves = before.map((was, at) => Math.hypot(trunk[at].x - was.x, trunk[at].y - was.y));
  if (before.length > 0 && Math.max(...moves) < MIN_MOVE * size) return;

  const rising = before.length > 0 && trunk[0].y + trunk[1].y < before[0].y + before[1].y;
  if (isStill(movement, ts)) {
    movement.strokeMs = 0;
    movement.turnedAt = ts;
  } else if (rising !== movement.rising) {
    movement.strokeMs = ts - movement.turnedAt;
    movement.turnedAt = ts;
  }
  movement.rising = rising;
  movement.movedAt = ts;
  movement.trunk = trunk;
}
