import { hold, seenAs } from '@/features/pose/scripted/moves';
import { perform } from '@/features/pose/scripted/perform';
import { walkBack, walkTo } from '@/features/pose/scripted/walking';
import { createCoach } from '@/features/session/lib/coach';
import { createVoice } from '@/features/session/lib/voice';

import { paced } from './paced';

const TICK_MS = 100;

export const COUNTDOWN = ['5', '4', '3', '2', '1', 'Go'];

const ON_THE_FLOOR = { height: 0.1, noise: 1, fps: 30 };
const SIDEWAYS = { ...ON_THE_FLOOR, orientation: 'landscape', pitch: 8, distance: 2.2 };

/** The phone as the Session screen asks for it to be propped. */
export const FILMING = {
  squat: { ...ON_THE_FLOOR, yaw: 40, pitch: 15 },
  pushup: SIDEWAYS,
  plank: SIDEWAYS,
};

/**
 * What the Session screen would show and say, at a minute a rep, after each frame and at each tick
 * of its clock.
 */
export function coachFrames(exercise, frames) {
  const coach = createCoach(exercise, 0);
  const voice = createVoice(coach.sceneAt(0), 0, 10);
  const scenes = [];
  function look(at) {
    const scene = coach.sceneAt(at);
    scenes.push({ ...scene, at, cue: voice(scene, at) });
  }
  let tick = TICK_MS;
  for (const frame of frames) {
    for (; tick < frame.ts; tick += TICK_MS) look(tick);
    coach.see(frame, frame.ts);
    look(frame.ts);
  }
  return scenes;
}

export const scenesOf = (exercise, script, filming = {}) =>
  coachFrames(exercise, perform(script, filming));

/** With the phone on the floor, a pixel of noise, and the app's pacing. */
export const scenesAtHome = (exercise, script, filming = {}) =>
  coachFrames(exercise, paced(exercise, perform(script, { ...FILMING[exercise], ...filming })));

/** Props the phone, walks back, does this, and comes to the phone for Finish. */
export function wholeVisit(script) {
  const toThePhone = (ms) => [walkTo({ z: -2, ms }), hold(2000)];
  return [seenAs({ signal: 'absent' }, toThePhone(100)), walkBack(), script, toThePhone(2000)];
}

/** Each different notice in turn, as "title / line", with when it came up. */
export function noticesIn(scenes) {
  return scenes
    .map(({ status, at }) => ({
      at,
      words: [status.title, status.line].filter(Boolean).join(' / '),
    }))
    .filter(({ words }, index, all) => words !== all[index - 1]?.words);
}

export const spokenIn = (scenes) => scenes.flatMap(({ cue }) => cue?.words ?? []);

/** The same frames from a phone that feels gravity. `tiltAt` gives what differs from upright. */
export function withTilt(frames, tiltAt) {
  return frames.map((frame) => ({
    ...frame,
    tilt: { lean: 0, roll: 0, handled: false, ...tiltAt(frame.ts) },
  }));
}
