import { examine } from '@/features/pose/lib/examine';
import { isFrameDue } from '@/features/pose/lib/pacing';
import { unpackPose } from '@/features/pose/lib/packedPose';
import { createTracker } from '@/features/pose/lib/tracker';
import { type Exercise, EXERCISES } from '@/shared/exercises';

import { createLoggedSession, type Tallies } from './sessionLog';
import type { VideoShot } from './videoShots';

/** A picture that the video repeats is examined again only to show that it is still there. */
const MAX_REPEAT_MS = 230;

/** Each exercise has a tracker of its own, because each may take someone else for the user. */
function createPlayer(exercise: Exercise, maxFps: number) {
  const session = createLoggedSession(exercise);
  const tracker = createTracker(maxFps);
  let examinedAt = -Infinity;
  return {
    tally: session.tally,
    async play(shot: VideoShot): Promise<void> {
      const { ts, newAt } = shot;
      const repeated = newAt <= examinedAt && ts - examinedAt < MAX_REPEAT_MS;
      if (repeated || !isFrameDue(tracker.pacer, ts)) return session.play(ts, null);
      examinedAt = ts;
      session.play(ts, unpackPose(await examine(tracker, shot, session.attention())));
    },
  };
}

/** Plays a video through the app's pipeline and session, once as each exercise. */
export async function playSessions(
  shots: AsyncIterable<VideoShot>,
  maxFps: number,
  onProgress: (ts: number) => void
): Promise<Tallies> {
  const players = EXERCISES.map((exercise) => createPlayer(exercise, maxFps));
  for await (const shot of shots) {
    for (const player of players) await player.play(shot);
    onProgress(shot.ts);
  }
  return Object.fromEntries(
    EXERCISES.map((exercise, index) => [exercise, players[index].tally()])
  ) as Tallies;
}
