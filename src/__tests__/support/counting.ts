import { MODEL_ANGLE_ERROR } from '@/features/pose/modelError';
import { perform } from '@/features/pose/scripted/perform';
import { createSession } from '@/features/session/lib/machine';

import { paced } from './paced';

/** A phone on the floor, tilted up, as most people place it. */
export const ON_THE_FLOOR = { height: 0.1, pitch: 15 };

export const jointIn = ({ keypoints }, name) => keypoints.find((point) => point.name === name);

/** Plays frames through a session that is already counting, and keeps the view after each. */
export function playFrames(exercise, frames, firstState = 'active') {
  const session = createSession(exercise, firstState);
  const views = frames.map((frame) => {
    session.see(frame, frame.ts);
    return { ...session.view(), ts: frame.ts };
  });
  const distinct = (field) => [...new Set(views.map((view) => view[field]))].filter(Boolean);
  const refusals = [...new Set(distinct('lastTry').map(({ refusedBy }) => refusedBy))].filter(
    Boolean
  );
  return { ...session.view(), views, refusals, hints: distinct('hint'), states: distinct('state') };
}

/** With the phone upright for squats, and on its side for the floor. */
export function film(exercise, script, filming = {}) {
  return perform(script, {
    orientation: exercise === 'squat' ? 'portrait' : 'landscape',
    ...filming,
  });
}

export function play(exercise, script, filming = {}, firstState = 'active') {
  return playFrames(exercise, film(exercise, script, filming), firstState);
}

/** As a home would show it: from the floor, with a pixel of noise, through the app's pacing. */
export function playAtHome(exercise, script, { maxFps = 15, ...filming } = {}) {
  const phone = { ...ON_THE_FLOOR, ...(exercise !== 'squat' && { pitch: 8 }) };
  const frames = film(exercise, script, { ...phone, fps: 30, noise: 1, ...filming });
  return playFrames(exercise, paced(exercise, frames, maxFps));
}

/** The same keypoints, from a source that declares the model's error. */
export const asModel = (frames) =>
  frames.map((frame) => ({ ...frame, angleError: MODEL_ANGLE_ERROR }));

/** Takes the named joints from another filming of the same length: all of each, or only its 3D. */
export function withJointsFrom(frames, other, names, only) {
  return frames.map((frame, index) => ({
    ...frame,
    keypoints: frame.keypoints.map((point, joint) => {
      const theirs = other[Math.min(index, other.length - 1)].keypoints[joint];
      if (!names.test(point.name)) return point;
      return only ? { ...point, [only]: theirs[only] } : theirs;
    }),
  }));
}

/** Changes the keypoints whose names match, between two times. */
export function misread(frames, names, change, [from, to] = [0, Infinity]) {
  return mapKeypoints(frames, (point, frame) =>
    names.test(point.name) && frame.ts >= from && frame.ts < to
      ? { ...point, ...change(point, frame) }
      : point
  );
}

/** Turns each picture clockwise about its centre, as a rolled phone does. */
export function rolled(frames, degrees) {
  const [cos, sin] = [Math.cos, Math.sin].map((ratio) => ratio((degrees * Math.PI) / 180));
  const turn = (x, y) => ({ x: x * cos - y * sin, y: x * sin + y * cos });
  return mapKeypoints(frames, (point, { size: { width, height } }) => {
    const { x, y } = turn(point.x - width / 2, point.y - height / 2);
    const world = point.world && { ...point.world, ...turn(point.world.x, point.world.y) };
    return { ...point, x: x + width / 2, y: y + height / 2, world };
  });
}

export function mapKeypoints(frames, change) {
  return frames.map((frame) => ({
    ...frame,
    keypoints: frame.keypoints.map((point) => change(point, frame)),
  }));
}
