import { LOST_AFTER_MS } from '../limits';
import type { Landmark } from './landmarks';
import { createMovement, isStill, type Movement, noteMovement } from './movement';

export const MAX_FPS = 15;
const UNTIMED_FPS = 12;
const MIN_MOVING_FPS = 7.5;
const STILL_FPS = 4.1;
/** Enough that one of them falls close to the top and one close to the bottom. */
const FRAMES_PER_STROKE = 6.5;
const FORGET_TEMPO_MS = 500;

// Frames arrive on the camera's own beat, so one that is a little early is still taken.
const EARLY_MS = 8;
const CAMERA_BEAT_MS = 34;

/** Spends frames where they tell something: fast reps need many, a plank or an empty room few. */
export interface Pacer {
  maxFps: number;
  dueAt: number;
  seenAt: number;
  movement: Movement;
}

export function createPacer(maxFps: number): Pacer {
  'worklet';
  return { maxFps, dueAt: -Infinity, seenAt: -Infinity, movement: createMovement() };
}

/** Ask before scaling a frame: one that is not due should cost nothing. */
export function isFrameDue(pacer: Pacer, ts: number): boolean {
  'worklet';
  return ts >= pacer.dueAt - EARLY_MS;
}

function wantedFps({ seenAt, movement }: Pacer, ts: number): number {
  'worklet';
  // A body that has just vanished is sought at full pace until the banner would show.
  if (seenAt < ts) return ts - seenAt <= LOST_AFTER_MS ? Infinity : STILL_FPS;
  if (isStill(movement, ts)) return STILL_FPS;
  if (movement.strokeMs === 0) return UNTIMED_FPS;
  return Math.max(MIN_MOVING_FPS, (FRAMES_PER_STROKE * 1000) / movement.strokeMs);
}

export function scheduleNextFrame(pacer: Pacer, ts: number, landmarks: Landmark[]): void {
  'worklet';
  if (landmarks.length > 0) {
    // A body that comes back may be anywhere in a rep, whatever it did before.
    if (ts - pacer.seenAt > FORGET_TEMPO_MS) pacer.movement = createMovement();
    noteMovement(pacer.movement, ts, landmarks);
    pacer.seenAt = ts;
  }
  const onTheBeat = ts - pacer.dueAt < CAMERA_BEAT_MS;
  pacer.dueAt =
    (onTheBeat ? pacer.dueAt : ts) + 1000 / Math.min(wantedFps(pacer, ts), pacer.maxFps);
}
