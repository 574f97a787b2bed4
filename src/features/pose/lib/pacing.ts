import type { Point } from '../types';
import type { Landmark } from './landmarks';

export const MAX_FPS = 15;
const GENTLE_FPS = 10;
const STILL_FPS = 4.3;

// Frames arrive on the camera's own beat, so one that is a little early is still taken.
const EARLY_MS = 8;
const CAMERA_BEAT_MS = 34;

// Distances are in sizes of the body: the diagonal of the box around its joints.
const MIN_MOVE = 0.03;
const BRISK_SIZES_PER_SECOND = 0.25;
/** Long enough to cover the pause at the top or the bottom of a rep. */
const KEEP_PACE_MS = 1200;
/** A body that has just vanished is sought at full pace until the banner would show. */
const SEEK_MS = 1500;

/** Spends frames where they tell something: a plank, a rest and an empty room need few. */
export interface Pacer {
  maxFps: number;
  dueAt: number;
  /** Where the shoulders and hips were when they last moved. */
  trunk: Point[];
  movedAt: number;
  briskAt: number;
  seenAt: number;
}

export function createPacer(maxFps: number): Pacer {
  'worklet';
  return {
    maxFps,
    dueAt: -Infinity,
    trunk: [],
    movedAt: -Infinity,
    briskAt: -Infinity,
    seenAt: -Infinity,
  };
}

/** Ask before scaling a frame: one that is not due should cost nothing. */
export function isFrameDue(pacer: Pacer, ts: number): boolean {
  'worklet';
  return ts >= pacer.dueAt - EARLY_MS;
}

function noteMovement(pacer: Pacer, ts: number, landmarks: Landmark[]): void {
  'worklet';
  const leftShoulderAndHip = [1, 7];
  const trunk = leftShoulderAndHip.map((left) => ({
    x: (landmarks[left].x + landmarks[left + 1].x) / 2,
    y: (landmarks[left].y + landmarks[left + 1].y) / 2,
  }));
  const xs = landmarks.map(({ x }) => x);
  const ys = landmarks.map(({ y }) => y);
  const size = Math.hypot(Math.max(...xs) - Math.min(...xs), Math.max(...ys) - Math.min(...ys));
  const moves = pacer.trunk.map((was, at) => Math.hypot(trunk[at].x - was.x, trunk[at].y - was.y));
  const move = moves.length > 0 ? Math.max(...moves) / size : Infinity;
  if (move < MIN_MOVE) return;

  // The speed of a body that has only now begun to move is not known, so assume the most.
  const elapsedMs = ts - pacer.movedAt;
  const brisk = elapsedMs > KEEP_PACE_MS || (move * 1000) / elapsedMs >= BRISK_SIZES_PER_SECOND;
  if (brisk) pacer.briskAt = ts;
  pacer.movedAt = ts;
  pacer.trunk = trunk;
}

export function scheduleNextFrame(pacer: Pacer, ts: number, landmarks: Landmark[]): void {
  'worklet';
  const seen = landmarks.length > 0;
  if (seen) {
    noteMovement(pacer, ts, landmarks);
    pacer.seenAt = ts;
  }
  const seeking = !seen && ts - pacer.seenAt <= SEEK_MS;
  if (!seen && !seeking) pacer.trunk = [];
  let fps = STILL_FPS;
  if (ts - pacer.movedAt <= KEEP_PACE_MS) fps = GENTLE_FPS;
  if (seeking || ts - pacer.briskAt <= KEEP_PACE_MS) fps = pacer.maxFps;
  const onTheBeat = ts - pacer.dueAt < CAMERA_BEAT_MS;
  pacer.dueAt = (onTheBeat ? pacer.dueAt : ts) + 1000 / Math.min(fps, pacer.maxFps);
}
