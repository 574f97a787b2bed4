import { readBody, sidesWith } from '@/features/counting/body/body';
import { longestBone } from '@/features/counting/body/identity';
import { EXERCISE_RULES } from '@/features/counting/exercises';
import type { PoseFrame } from '@/features/pose/types';
import type { Exercise } from '@/shared/exercises';
import { mean } from '@/shared/math';

import { MAX_FRAME_GAP_MS } from './sight';

interface PaceWatch {
  /** `reps` is the count once this frame has been judged. */
  see(frame: PoseFrame, reps: number, now: number): void;
  /** True while reps are being missed for want of frames. */
  isTooFast(now: number): boolean;
}

/** The highest or lowest that the body has been since it last turned. */
interface Extreme {
  y: number;
  at: number;
  frame: number;
}

/** In lengths of the longest bone. Less is sway, or the model's tremor. */
const MIN_STROKE = 0.2;
/** With this few frames to a rep, often none falls near its top or its bottom. */
const TOO_FEW_FRAMES = 5;
/** Nobody does a rep this fast, so it is the skeleton that jumped. */
const MIN_REP_MS = 450;
/** The fastest reps that are meant to count. */
const FAST_REP_MS = 600;
/** Outlasts the next few reps, so that the advice holds still while some of them count. */
const SHOW_FOR_MS = 5000;
/** A run of fast reps can pass for one slow one, so the advice waits to see what follows it. */
const SHOW_AFTER_SLOW_REP_MS = 1200;

/** Watches the body rise and fall, and counts the frames that each rep gets. */
export function createPaceWatch(exercise: Exercise): PaceWatch {
  // A joint that the exercise does not need may be out of the picture, where it jumps about.
  const joint = EXERCISE_RULES[exercise].joints.includes('shoulder') ? 'shoulder' : 'hip';
  let frame = 0;
  let rising = true;
  let extreme: Extreme | null = null;
  /** The last two, so that each turn can be compared with the one a whole rep before it. */
  let turns: (Extreme & { reps: number })[] = [];
  let showUntil = -Infinity;

  function noteTurn(turn: Extreme, reps: number, now: number): void {
    const before = turns.at(-2);
    turns = [...turns.slice(-1), { ...turn, reps }];
    if (!before) return;
    const [frames, ms] = [turn.frame - before.frame, turn.at - before.at];
    const paid = reps > before.reps;
    const rushed = frames <= TOO_FEW_FRAMES && ms >= MIN_REP_MS && ms <= frames * MAX_FRAME_GAP_MS;
    // As a wheel on film seems to turn slowly, `frames - 1` fast reps would look like this one.
    const mayHideReps = ms >= (frames - 1) * FAST_REP_MS;
    // The count comes at the top, so only there is a missing one certain.
    if (rushed && (mayHideReps || (rising && !paid))) showUntil = now + SHOW_FOR_MS;
    if (!rushed && paid) showUntil = Math.min(showUntil, now + SHOW_AFTER_SLOW_REP_MS);
  }

  return {
    see(pose, reps, now) {
      frame++;
      const body = readBody(pose);
      const y = mean(sidesWith(body, [joint]).map((limbs) => limbs[joint].y));
      if (Number.isNaN(y)) return;
      const here = { y, at: now, frame };
      extreme ??= here;
      const turnedBy = rising ? y - extreme.y : extreme.y - y;
      if (turnedBy <= 0) extreme = here;
      if (!(turnedBy >= MIN_STROKE * longestBone(body))) return;
      noteTurn(extreme, reps, now);
      rising = !rising;
      extreme = here;
    },
    isTooFast: (now) => now < showUntil,
  };
}
