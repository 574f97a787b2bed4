import { perform } from '@/features/pose/scripted/perform';
import { createSession } from '@/features/session/lib/machine';

/** A phone on the floor, tilted up, as most people place it. */
export const ON_THE_FLOOR = { height: 0.1, pitch: 15 };

/** Plays frames through a session that is already counting, and keeps the view after each. */
export function playFrames(exercise, frames, firstState = 'active') {
  const session = createSession(exercise, firstState);
  const views = frames.map((frame) => {
    session.see(frame, frame.ts);
    return { ...session.view(), ts: frame.ts };
  });
  const distinct = (field) => [...new Set(views.map((view) => view[field]))].filter(Boolean);
  return { ...session.view(), views, hints: distinct('hint'), states: distinct('state') };
}

export function play(exercise, script, scene = {}, firstState = 'active') {
  const orientation = exercise === 'squat' ? 'portrait' : 'landscape';
  return playFrames(exercise, perform(script, { orientation, ...scene }), firstState);
}

export function mapKeypoints(frames, change) {
  return frames.map((frame) => ({
    ...frame,
    keypoints: frame.keypoints.map((point) => change(point, frame)),
  }));
}
