import { alongBone, type Body, readBody, sidesWith } from '@/features/counting/body/body';
import { distance } from '@/features/counting/body/geometry';
import type { PoseFrame } from '@/features/pose/types';
import { mean, mostOfKnown } from '@/shared/math';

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
const MIN_STROKE = 0.15;
/** With this few frames to a rep, often none falls near its top or its bottom. */
const TOO_FEW_FRAMES = 5;
/** Nobody does a rep this fast, so it is the skeleton that jumped. */
const MIN_REP_MS = 450;
/** With frames further apart, two or three fast reps can look like one slow one, which counts. */
const HIDES_A_REP_MS = 350;
/** Outlasts the next few reps, so that the advice holds still while some of them count. */
const SHOW_FOR_MS = 5000;
/** A run of fast reps can pass for one slow one, so the advice waits to see what follows it. */
const SHOW_AFTER_SLOW_REP_MS = 1200;

function longestBone(body: Body): number {
  return mostOfKnown([
    ...alongBone(body, 'shoulder', 'hip', distance),
    ...alongBone(body, 'shoulder', 'elbow', distance),
  ]);
}

/** Watches the shoulders rise and fall, and counts the frames from each top to the next. */
export function createPaceWatch(): PaceWatch {
  let frame = 0;
  let rising = true;
  let extreme: Extreme | null = null;
  let lastTop: (Extreme & { reps: number }) | null = null;
  let showUntil = -Infinity;

  function noteTop(top: Extreme, reps: number, now: number): void {
    const before = lastTop;
    lastTop = { ...top, reps };
    if (!before) return;
    const [frames, ms] = [top.frame - before.frame, top.at - before.at];
    const paid = reps > before.reps;
    const rushed = frames <= TOO_FEW_FRAMES && ms >= MIN_REP_MS && ms <= frames * MAX_FRAME_GAP_MS;
    if (rushed && (!paid || ms / frames > HIDES_A_REP_MS)) showUntil = now + SHOW_FOR_MS;
    if (!rushed && paid) showUntil = Math.min(showUntil, now + SHOW_AFTER_SLOW_REP_MS);
  }

  return {
    see(pose, reps, now) {
      frame++;
      const body = readBody(pose);
      const y = mean(sidesWith(body, ['shoulder']).map(({ shoulder }) => shoulder.y));
      if (Number.isNaN(y)) return;
      const here = { y, at: now, frame };
      extreme ??= here;
      const turnedBy = rising ? y - extreme.y : extreme.y - y;
      if (turnedBy <= 0) extreme = here;
      if (!(turnedBy >= MIN_STROKE * longestBone(body))) return;
      if (rising) noteTop(extreme, reps, now);
      rising = !rising;
      extreme = here;
    },
    isTooFast: (now) => now < showUntil,
  };
}
