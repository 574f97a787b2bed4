import { unpackPose } from '@/features/pose/lib/packedPose';
import { EXERCISES } from '@/shared/exercises';

import { createLoggedSession, type Tallies } from './sessionLog';
import type { Moment } from './trackVideo';

/** Plays a video's poses through the app's session logic, once as each exercise. */
export async function playSessions(
  moments: AsyncIterable<Moment> | Iterable<Moment>,
  onProgress?: (ts: number) => void
): Promise<Tallies> {
  const sessions = EXERCISES.map(createLoggedSession);
  for await (const { ts, pose } of moments) {
    sessions.forEach((session) => session.play(ts, pose ? unpackPose(pose) : null));
    onProgress?.(ts);
  }
  return Object.fromEntries(
    EXERCISES.map((exercise, index) => [exercise, sessions[index].tally()])
  ) as Tallies;
}
