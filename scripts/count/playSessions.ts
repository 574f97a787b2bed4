import { unpackPose } from '@/features/pose/lib/packedPose';
import { createSession } from '@/features/session/lib/machine';
import { type Exercise, EXERCISES } from '@/shared/exercises';

import type { Moment } from './trackVideo';

export interface Tally {
  reps: number;
  heldSeconds: number;
  /** When the banner showed, in seconds. */
  lostSight: [from: number, to: number][];
}

export type Tallies = Record<Exercise, Tally>;

function createPlayer(exercise: Exercise): { play(moment: Moment): void; tally(): Tally } {
  const session = createSession(exercise, 'active');
  const lostSight: Tally['lostSight'] = [];
  let wasLost = false;
  return {
    play({ ts, pose }) {
      if (pose) session.see(unpackPose(pose), ts);
      else session.tick(ts);
      const seconds = Math.round(ts / 10) / 100;
      const lost = session.view().state !== 'active';
      if (wasLost) lostSight[lostSight.length - 1][1] = seconds;
      else if (lost) lostSight.push([seconds, seconds]);
      wasLost = lost;
    },
    tally() {
      const { reps, heldSeconds } = session.view();
      return { reps, heldSeconds, lostSight };
    },
  };
}

/** Plays a video's poses through the app's session logic, once as each exercise. */
export async function playSessions(
  moments: AsyncIterable<Moment> | Iterable<Moment>,
  onProgress?: (ts: number) => void
): Promise<Tallies> {
  const players = EXERCISES.map(createPlayer);
  for await (const moment of moments) {
    players.forEach((player) => player.play(moment));
    onProgress?.(moment.ts);
  }
  return Object.fromEntries(
    EXERCISES.map((exercise, index) => [exercise, players[index].tally()])
  ) as Tallies;
}
