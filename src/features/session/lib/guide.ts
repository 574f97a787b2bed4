import type { LimbJoint, PoseFrame } from '@/features/pose/types';

import { type Fix, type Framing, readFraming } from './framing';
import { createSteady } from './steady';

export type Cause = Fix | 'dark' | 'faint' | 'hidden';

export interface Guidance {
  /** Why sight is lost or at risk. Null when all is well, or when there is no telling. */
  cause: Cause | null;
  /** The needed joints that are out of view. */
  missing: LimbJoint[];
  /** True while a body that is in the picture keeps fading in and out. */
  shaky: boolean;
}

interface Guide {
  see(frame: PoseFrame, now: number): void;
  /** Steady enough to show. Call it as time passes, frames or none. */
  read(now: number): Guidance;
}

type Sighting = Framing & { at: number };

const DARK_BRIGHTNESS = 0.15;
// Sight is shaky from this many near misses, until they age or the body stays clear.
const SHAKY_FRAMES = 3;
const SHAKY_FOR_MS = 3000;
const CLEAR_AFTER_MS = 500;
/** A body that has been gone for this long has left the picture, and not just dropped a frame. */
const GONE_AFTER_MS = 600;
/** After this long, where the user was last seen no longer says where they are. */
const FORGET_AFTER_MS = 15_000;

/** Works out, from what was last seen, the one thing that would help the camera most. */
export function createGuide(joints: LimbJoint[]): Guide {
  const steadyCause = createSteady<Cause | null>(null);
  const steadyMissing = createSteady(joints);
  let last: Sighting | null = null;
  let nearMisses: Sighting[] = [];
  let unclearAt = -Infinity;
  let dark = false;
  let cause: Cause | null = null;

  function noteClarity(sighting: Sighting): void {
    const { clarity, fix, at } = sighting;
    if (clarity !== 'clear') unclearAt = at;
    if (at - unclearAt >= CLEAR_AFTER_MS) nearMisses = [];
    // Any joint fades as it nears an edge, in the best of light.
    if ((clarity === 'faint' || clarity === 'fading') && fix === null) nearMisses.push(sighting);
  }

  function findCause(present: Sighting | null, shaky: boolean, now: number): Cause | null {
    if (last?.fix && now - last.at < FORGET_AFTER_MS) return last.fix;
    if (!shaky && present?.missing.length === 0) return null;
    if (dark) return 'dark';
    if (!present) return null;
    const faint = nearMisses.filter(({ clarity }) => clarity === 'faint');
    return shaky && faint.length > nearMisses.length / 2 ? 'faint' : 'hidden';
  }

  return {
    see(frame, now) {
      dark = (frame.brightness ?? 1) < DARK_BRIGHTNESS;
      const framing = readFraming(frame, joints, cause !== null);
      if (!framing) return;
      last = { ...framing, at: now };
      noteClarity(last);
    },
    read(now) {
      nearMisses = nearMisses.filter(({ at }) => now - at < SHAKY_FOR_MS);
      const present = last && now - last.at < GONE_AFTER_MS ? last : null;
      const shaky = present !== null && nearMisses.length >= SHAKY_FRAMES;
      // A joint that comes and goes is named as missing throughout, so that the words hold still.
      const missing = shaky
        ? joints.filter((joint) => nearMisses.some((miss) => miss.missing.includes(joint)))
        : (present?.missing ?? joints);
      cause = steadyCause(findCause(present, shaky, now), now);
      return { cause, missing: steadyMissing(missing, now), shaky };
    },
  };
}
