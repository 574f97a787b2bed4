import type { SourceFault } from '@/features/pose/types';

import { MAX_FRAME_GAP_MS } from './sight';

export type CameraTrouble = SourceFault | 'stalled';

export interface CameraHealth {
  trouble: CameraTrouble | null;
  /** True until the first frame after the camera was turned on. */
  starting: boolean;
  /** True while frames are arriving. */
  live: boolean;
  /** Goes up each time the source should be mounted afresh. */
  restarts: number;
}

interface CameraWatch {
  frame(now: number): void;
  fault(fault: SourceFault, now: number): void;
  /** The camera has been turned on again, after the app was in the background. */
  resume(now: number): void;
  read(now: number): CameraHealth;
}

/** Well past the 1.5 s of lost sight, which a source that is only briefly silent must raise. */
export const STALLED_AFTER_MS = 5000;
/** A source that was just mounted has its models to load. */
export const START_WITHIN_MS = 20_000;
/** Time enough for the session to find the user again, so that "Step back" never flashes by. */
const RECOVERED_AFTER_MS = 700;

const RESTART_AFTER_MS: Record<CameraTrouble, number> = {
  stalled: 0,
  camera: 2000,
  model: 5000,
  // The system usually hands the camera back by itself.
  interrupted: 8000,
  // Asking again and again would not help. It can change while the app is in the background.
  permission: Infinity,
};

/** Tells a camera that has died from a user who has left, and says when to restart it. */
export function createCameraWatch(startedAt: number): CameraWatch {
  let trouble: CameraTrouble | null = null;
  let starting = true;
  let restarts = 0;
  let lastFrameAt = -Infinity;
  let stallsAt = startedAt + START_WITHIN_MS;
  let restartAt: number | null = null;
  let recoversAt = Infinity;

  function fail(next: CameraTrouble, now: number): void {
    // A source may report one fault over and over, which must not put the restart off.
    if (restartAt === null || next !== trouble) restartAt = now + RESTART_AFTER_MS[next];
    trouble = next;
    stallsAt = Infinity;
    recoversAt = Infinity;
  }

  function restart(now: number): void {
    restarts++;
    restartAt = null;
    stallsAt = now + START_WITHIN_MS;
  }

  return {
    fault: fail,
    frame(now) {
      starting = false;
      lastFrameAt = now;
      stallsAt = now + STALLED_AFTER_MS;
      restartAt = null;
      recoversAt = Math.min(recoversAt, now + RECOVERED_AFTER_MS);
      if (now >= recoversAt) trouble = null;
    },
    resume(now) {
      if (trouble) restart(now);
      else stallsAt = now + (lastFrameAt === -Infinity ? START_WITHIN_MS : STALLED_AFTER_MS);
      trouble = null;
      starting = true;
    },
    read(now) {
      if (now >= stallsAt) fail('stalled', now);
      if (restartAt !== null && now >= restartAt) restart(now);
      return { trouble, starting, restarts, live: now - lastFrameAt <= MAX_FRAME_GAP_MS };
    },
  };
}
