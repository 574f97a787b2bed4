import type { Try } from '@/features/counting/types';
import type { Attention, PoseFrame } from '@/features/pose/types';
import { createCoach } from '@/features/session/lib/coach';
import { type Notice, noticeOf } from '@/features/session/lib/status';
import type { Exercise } from '@/shared/exercises';

/** What the Session screen showed. Times are seconds from the start of the video. */
export interface Tally {
  reps: number;
  heldSeconds: number;
  lostSight: [from: number, to: number][];
  notices: [from: number, to: number, words: string, kind: Notice['kind']][];
  tries: Try[];
}

export type Tallies = Record<Exercise, Tally>;

interface LoggedSession {
  /** Call for every frame of the video. One that the pipeline skipped only lets time pass. */
  play(ts: number, pose: PoseFrame | null): void;
  attention(): Attention;
  tally(): Tally;
}

const toSeconds = (ms: number): number => Math.round(ms / 10) / 100;

/** Lists each stretch of time for which the same thing was shown. */
function createTimeline<Shown extends string[]>() {
  const spans: [number, number, ...Shown][] = [];
  let showing: string | undefined;
  return {
    spans,
    note(seconds: number, shown: Shown | null): void {
      if (showing !== undefined) spans[spans.length - 1][1] = seconds;
      if (shown && shown.join() !== showing) spans.push([seconds, seconds, ...shown]);
      showing = shown?.join();
    },
  };
}

/** The code behind the Session screen, counting from the first frame, with a log of what it shows. */
export function createLoggedSession(exercise: Exercise): LoggedSession {
  const coach = createCoach(exercise, 0, 'active');
  const banners = createTimeline<[]>();
  const notices = createTimeline<[string, Notice['kind']]>();
  // The stretch of a hold that is under way keeps changing, so each is read at the end.
  const tries = new Set<Try>();
  let scene = coach.sceneAt(0);
  return {
    play(ts, pose) {
      if (pose) coach.see(pose, ts);
      scene = coach.sceneAt(ts);
      if (scene.lastTry) tries.add(scene.lastTry);
      const notice = noticeOf(scene.status);
      banners.note(toSeconds(ts), scene.status.kind === 'lost' ? [] : null);
      notices.note(toSeconds(ts), notice && [notice.words, notice.kind]);
    },
    attention: () => scene.attention,
    tally: () => ({
      reps: scene.reps,
      heldSeconds: scene.heldSeconds,
      lostSight: banners.spans,
      notices: notices.spans,
      tries: [...tries].map((one) => ({
        ...one,
        from: toSeconds(one.from),
        to: toSeconds(one.to),
      })),
    }),
  };
}
