import { EXERCISE_RULES } from '@/features/counting/exercises';
import type { LimbJoint, PoseFrame } from '@/features/pose/types';
import type { Exercise } from '@/shared/exercises';

import { type Fix, type Framing, readFraming } from './framing';
import { findPhoneFault, type PhoneFault } from './phoneStance';
import { SETUPS } from './setups';
import { MAX_FRAME_GAP_MS } from './sight';
import { createSteady } from './steady';

export type Cause = Fix | PhoneFault | 'standing' | 'upperBody' | 'dark' | 'faint' | 'hidden';

export interface Guidance {
  /** Why sight or counting is lost or at risk. Null when all is well, or when there is no telling. */
  cause: Cause | null;
  /** The needed joints that are out of view. */
  missing: LimbJoint[];
}

interface Guide {
  /** `exercising` is false until the countdown has ended. */
  see(frame: PoseFrame, now: number, exercising: boolean): void;
  /** Steady enough to show. Call it as time passes, frames or none. */
  read(now: number): Guidance;
}

type TimedFraming = Framing & { at: number };

const DARK_BRIGHTNESS = 0.15;
// Sight is shaky from this many near misses, until they age or the body stays clear.
const SHAKY_FRAMES = 3;
const SHAKY_FOR_MS = 3000;
const CLEAR_AFTER_MS = 500;
/** A head that is cut off dips into view with each squat. */
const HEAD_CUT_OFF_FOR_MS = 3000;
/** After this long, where the user was last seen no longer says where they are. */
const FORGET_AFTER_MS = 15_000;

/** Works out, from what was last seen, the one thing that would help the camera most. */
export function createGuide(exercise: Exercise): Guide {
  const joints = EXERCISE_RULES[exercise].placementJoints;
  const steadyCause = createSteady<Cause | null>(null);
  const steadyMissing = createSteady(joints);
  let last: TimedFraming | null = null;
  let nearMisses: TimedFraming[] = [];
  let unclearAt = -Infinity;
  let headCutOffUntil = -Infinity;
  let dark = false;
  let phoneFault: PhoneFault | null = null;
  let cause: Cause | null = null;

  function noteClarity(framing: TimedFraming): void {
    const { clarity, fix, at } = framing;
    if (clarity !== 'clear') unclearAt = at;
    if (at - unclearAt >= CLEAR_AFTER_MS) nearMisses = [];
    // Any joint fades as it nears an edge, in the best of light.
    if ((clarity === 'faint' || clarity === 'fading') && fix === null) nearMisses.push(framing);
  }

  function findCause(present: TimedFraming | null, shaky: boolean, now: number): Cause | null {
    if (phoneFault) return phoneFault;
    const fix = last && now - last.at < FORGET_AFTER_MS ? last.fix : null;
    const cutOff = fix ?? (now <= headCutOffUntil ? 'upperBody' : null);
    // Tilting the phone up to someone who stands would lose the floor that they exercise on.
    const tooTall = cutOff === 'tiltUp' || cutOff === 'upperBody';
    if (tooTall && last?.upright && SETUPS[exercise].onTheFloor) return 'standing';
    if (cutOff) return cutOff;
    if (!shaky && present?.missing.length === 0) return null;
    if (dark) return 'dark';
    if (!present) return null;
    const faint = nearMisses.filter(({ clarity }) => clarity === 'faint');
    return shaky && faint.length > nearMisses.length / 2 ? 'faint' : 'hidden';
  }

  return {
    see(frame, now, exercising) {
      dark = (frame.brightness ?? 1) < DARK_BRIGHTNESS;
      phoneFault = findPhoneFault(frame);
      const framing = readFraming(frame, joints, cause !== null);
      if (!framing) return;
      last = { ...framing, at: now };
      // Someone who is merely at the phone, or at an edge, is told that instead.
      if (framing.headCutOff && !framing.fix) {
        headCutOffUntil = now + (exercising ? HEAD_CUT_OFF_FOR_MS : MAX_FRAME_GAP_MS);
      }
      noteClarity(last);
    },
    read(now) {
      nearMisses = nearMisses.filter(({ at }) => now - at < SHAKY_FOR_MS);
      const present = last && now - last.at < MAX_FRAME_GAP_MS ? last : null;
      const shaky = present !== null && nearMisses.length >= SHAKY_FRAMES;
      // A joint that comes and goes is named as missing throughout, so that the words hold still.
      const missing = shaky
        ? joints.filter((joint) => nearMisses.some((miss) => miss.missing.includes(joint)))
        : (present?.missing ?? joints);
      cause = steadyCause(findCause(present, shaky, now), now);
      return { cause, missing: steadyMissing(missing, now) };
    },
  };
}
