export const MAX_FPS = 15;

// Frames arrive on the camera's own beat, so one that is a little early is still taken.
const EARLY_MS = 8;
const CAMERA_BEAT_MS = 34;

/** Picks the camera's frames that are looked at. */
export interface Pacer {
  maxFps: number;
  dueAt: number;
}

export function createPacer(maxFps: number): Pacer {
  'worklet';
  return { maxFps, dueAt: -Infinity };
}

/** Ask before scaling a frame: one that is not due should cost nothing. */
export function isFrameDue(pacer: Pacer, ts: number): boolean {
  'worklet';
  return ts >= pacer.dueAt - EARLY_MS;
}

export function scheduleNextFrame(pacer: Pacer, ts: number, wantedFps: number): void {
  'worklet';
  const onTheBeat = ts - pacer.dueAt < CAMERA_BEAT_MS;
  pacer.dueAt = (onTheBeat ? pacer.dueAt : ts) + 1000 / Math.min(wantedFps, pacer.maxFps);
}
