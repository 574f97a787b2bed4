import { readBody, sidesWith } from '@/features/counting/body/body';
import { EXERCISE_RULES } from '@/features/counting/exercises';
import type { PoseFrame } from '@/features/pose/types';
import { type Exercise, isHeld } from '@/shared/exercises';

import type { SessionMachine, SessionState } from '../types';
import { readFraming } from './framing';
import { findPhoneFault, stopsCounting } from './phoneStance';
import { createSight, STEADY_AFTER_MS } from './sight';
import { createUser } from './user';

const COUNTDOWN_MS = 5000;
export const GIVE_UP_AFTER_MS = 3 * 60 * 1000;
const PLACED_AFTER_MS = 600;
/** A joint that the model only guesses at does not stay over the limit for this long. */
const NO_GUESS_AFTER_MS = 1200;
/** Sight that is lost again this soon, with nothing counted, is coming and going. */
const RELAPSE_WITHIN_MS = 10_000;
/** It must then be clear, or last this long, so that the banner does not flash in poor light. */
const TRUSTED_AGAIN_AFTER_MS = 2500;

/** A recording has no countdown, so the video tool starts its sessions as 'active', at time 0. */
export function createSession(
  exercise: Exercise,
  firstState: 'placing' | 'active' = 'placing'
): SessionMachine {
  const { joints, placementJoints } = EXERCISE_RULES[exercise];
  const user = createUser(exercise);
  let state: SessionState = firstState;
  let sight = createSight(0);
  let clock = 0;
  let enteredAt: number | null = null;
  let lastFrameTs = -Infinity;
  let found: { at: number; reps: number } | null = null;
  let relapsed = false;

  function enter(next: SessionState): void {
    const { reps } = user.read();
    if (state === 'lostSight') found = { at: clock, reps };
    relapsed = found?.reps === reps && clock - found.at < RELAPSE_WITHIN_MS;
    state = next;
    enteredAt = clock;
    user.interrupt();
  }

  function tick(now: number): void {
    clock = Math.max(clock, now);
    enteredAt ??= clock;
    if (state === 'countdown' && sight.isLost(clock)) enter('placing');
    if (state === 'countdown' && clock - enteredAt >= COUNTDOWN_MS) enter('active');
    if (state === 'active' && sight.isLost(clock)) enter('lostSight');
    const waiting = state === 'placing' || state === 'lostSight';
    if (waiting && clock - enteredAt >= GIVE_UP_AFTER_MS) enter('finished');
  }

  /** Hands the frame to the counter where it may count. True when it shows the user. */
  function seeUser(frame: PoseFrame): boolean {
    const stopped = stopsCounting(findPhoneFault(frame), isHeld(exercise));
    if (stopped) user.interrupt();
    const seen = user.see(frame, state === 'active' && !stopped);
    return seen && (state !== 'placing' || sidesWith(readBody(frame), placementJoints).length > 0);
  }

  function isFoundAgain(frame: PoseFrame): boolean {
    const clarity = readFraming(frame, joints)?.clarity;
    const steadyMs = sight.steadyForMs();
    if (relapsed && clarity !== 'clear') return steadyMs >= TRUSTED_AGAIN_AFTER_MS;
    return steadyMs >= (clarity === 'barely' ? NO_GUESS_AFTER_MS : STEADY_AFTER_MS);
  }

  return {
    tick,
    see(frame, now) {
      tick(now);
      if (state === 'paused' || state === 'finished' || !Number.isFinite(frame.ts)) return;
      // A restarted camera may begin its clock again, and by then counting has stopped.
      const stale = state === 'active' ? frame.ts <= lastFrameTs : frame.ts === lastFrameTs;
      if (stale) return;
      lastFrameTs = frame.ts;

      sight.note(seeUser(frame), clock);
      if (state === 'placing' && sight.steadyForMs() >= PLACED_AFTER_MS) enter('countdown');
      if (state === 'lostSight' && isFoundAgain(frame)) enter('active');
      tick(now);
    },
    pause() {
      if (state !== 'finished') enter('paused');
    },
    resume(now) {
      if (state !== 'paused') return;
      tick(now);
      sight = createSight(clock);
      user.forget();
      // The camera has yet to open, and the user to walk back, so the countdown waits for both.
      enter('placing');
    },
    finish: () => enter('finished'),
    view: () => ({
      ...user.read(),
      state,
      countdown:
        state === 'countdown'
          ? Math.ceil((COUNTDOWN_MS - (clock - (enteredAt ?? clock))) / 1000)
          : 0,
    }),
  };
}
