import { EXERCISE_RULES } from '@/features/counting/exercises';
import { createNeed, mayRepeat, noteSkeleton, wantedFps } from '@/features/pose/lib/need';
import { createPacer, isFrameDue, scheduleNextFrame } from '@/features/pose/lib/pacing';
import { HIPS, KNEES, shiftBetween, SHOULDERS } from '@/features/pose/lib/skeleton';

/** Scripted frames have no picture. This much of the body's size stands in for a change in it. */
const VISIBLE_SHIFT = 0.02;

/**
 * What the app's pacing makes of a camera's frames. Some are dropped, and some repeat the last pose
 * in place of running the model: those are marked `repeated`.
 */
export function paced(exercise, frames, maxFps = 15) {
  const pacer = createPacer(maxFps);
  const need = createNeed();
  return frames.flatMap((frame) => {
    const { ts, keypoints } = frame;
    if (!isFrameDue(pacer, ts)) return [];
    const repeated =
      mayRepeat(need, ts) &&
      keypoints.length > 0 &&
      shiftBetween(need.skeleton, keypoints, [SHOULDERS, HIPS, KNEES]) < VISIBLE_SHIFT;
    if (!repeated) noteSkeleton(need, ts, keypoints, EXERCISE_RULES[exercise].placementJoints);
    scheduleNextFrame(pacer, ts, wantedFps(need, ts));
    return [{ ...frame, keypoints: need.skeleton, repeated }];
  });
}
