import { LOST_AFTER_MS } from '@/features/pose/limits';

export const STEADY_AFTER_MS = 300;
/**
 * Frames further apart than this say nothing about the time between them. The slowest phones give
 * two a second, unevenly.
 */
export const MAX_FRAME_GAP_MS = 750;

/** At a low frame rate, a joint that the model only guesses at can pass two or three in a row. */
const MIN_STEADY_FRAMES = 4;
/** Any more, and the banner could come later than 2 s after the user left. */
const MAX_EXCUSED_WAIT_MS = 400;
/** Paced frames come unevenly, so the wait for the next is judged from several. */
const WAITS_REMEMBERED = 4;
const RECOVERY_RATE = LOST_AFTER_MS / STEADY_AFTER_MS;

export interface Sight {
  note(seen: boolean, now: number): void;
  isLost(now: number): boolean;
  /** How long the user has been seen in every frame. */
  steadyForMs(): number;
}

/**
 * Time unseen adds up, and only runs of good frames pay it off. So a brief dropout is soon
 * forgotten, while a stray good frame cannot hold off the banner. The ordinary wait for the next
 * frame is not time unseen, so the 1.5 s is the same at any frame rate.
 */
export function createSight(startedAt: number): Sight {
  let lastSeenAt = startedAt;
  let unseenMs = 0;
  let steadySince: number | null = null;
  let steadyFrames = 0;
  let waits: number[] = [];

  const continuesRun = (now: number): boolean =>
    steadySince !== null && now - lastSeenAt <= MAX_FRAME_GAP_MS;

  function unseenBy(now: number): number {
    const excusedMs = Math.min(MAX_EXCUSED_WAIT_MS, Math.max(0, ...waits));
    return unseenMs + Math.max(0, now - lastSeenAt - excusedMs);
  }

  return {
    note(seen, now) {
      if (!seen) {
        steadySince = null;
        return;
      }
      if (continuesRun(now)) {
        const wait = now - lastSeenAt;
        waits = [...waits, wait].slice(-WAITS_REMEMBERED);
        unseenMs = Math.max(0, unseenMs - wait * RECOVERY_RATE);
      } else {
        unseenMs = Math.min(LOST_AFTER_MS, unseenBy(now));
        steadySince = now;
        steadyFrames = 0;
      }
      steadyFrames++;
      lastSeenAt = now;
    },
    isLost: (now) => !continuesRun(now) && unseenBy(now) > LOST_AFTER_MS,
    steadyForMs: () =>
      steadySince === null || steadyFrames < MIN_STEADY_FRAMES ? 0 : lastSeenAt - steadySince,
  };
}
