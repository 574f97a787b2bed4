import { LOST_AFTER_MS } from '@/features/pose/limits';

export const STEADY_AFTER_MS = 300;

/** Two good frames further apart than this say nothing about the time between them. */
const MAX_FRAME_GAP_MS = 600;
/** At a low frame rate, a joint that the model only guesses at can pass two or three in a row. */
const MIN_STEADY_FRAMES = 4;
const RECOVERY_RATE = LOST_AFTER_MS / STEADY_AFTER_MS;

export interface Sight {
  note(seen: boolean, now: number): void;
  isLost(now: number): boolean;
  /** How long the user has been seen in every frame. */
  steadyForMs(): number;
}

/**
 * Time unseen adds up, and only runs of good frames pay it off. So a brief dropout is soon
 * forgotten, while a stray good frame cannot hold off the banner.
 */
export function createSight(startedAt: number): Sight {
  let lastSeenAt = startedAt;
  let unseenMs = 0;
  let steadySince: number | null = null;
  let steadyFrames = 0;

  return {
    note(seen, now) {
      if (!seen) {
        steadySince = null;
        return;
      }
      const gap = now - lastSeenAt;
      if (steadySince !== null && gap <= MAX_FRAME_GAP_MS) {
        unseenMs = Math.max(0, unseenMs - gap * RECOVERY_RATE);
      } else {
        unseenMs = Math.min(LOST_AFTER_MS, unseenMs + gap);
        steadySince = now;
        steadyFrames = 0;
      }
      steadyFrames++;
      lastSeenAt = now;
    },
    isLost(now) {
      const gap = now - lastSeenAt;
      const nextFrameMayContinueRun = steadySince !== null && gap <= MAX_FRAME_GAP_MS;
      return !nextFrameMayContinueRun && unseenMs + gap > LOST_AFTER_MS;
    },
    steadyForMs: () =>
      steadySince === null || steadyFrames < MIN_STEADY_FRAMES ? 0 : lastSeenAt - steadySince,
  };
}
