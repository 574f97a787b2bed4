import { createPacer, isFrameDue, scheduleNextFrame } from '@/features/pose/lib/pacing';

/** The frames of a camera that the app's pacing examines. */
export function paced(frames, maxFps = 15) {
  const pacer = createPacer(maxFps);
  return frames.filter(({ ts, keypoints }) => {
    const due = isFrameDue(pacer, ts);
    if (due) scheduleNextFrame(pacer, ts, keypoints);
    return due;
  });
}
