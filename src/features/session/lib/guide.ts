import { MIN_CONFIDENCE } from '@/features/counting/lib/body';
import type { LimbJoint, PoseFrame } from '@/features/pose/types';

import { type Fix, type Framing, readFraming } from './framing';
import { createSteady } from './steady';

export type Cause = Fix | 'dark' | 'faint' | 'hidden';

export interface Guidance {
  /** Why sight is lost or at risk. Null when all is well, or when there is no telling. */
  cause: Cause | null;
  /** The needed joints that are out of view. */
  missing: LimbJoint[];
}

export interface Guide {
  see(frame: PoseFrame, now: number): void;
  /** Steady enough to show: call it as time passes, frames or none. */
  read(now: number): Guidance;
  /** True while a body that is in the picture keeps fading in and out. */
  isShaky(): boolean;
}

const DARK_BRIGHTNESS = 0.15;
// Between these, a joint is there but the model is unsure of it.
const FAINT_CONFIDENCE = 0.35;
const CLEAR_CONFIDENCE = 0.65;
// Sight is shaky from this many frames lost to faintness, until they age or the body is clear.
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
  let last: (Framing & { at: number }) | null = null;
  let dark = false;
  let faintAt: number[] = [];
  let unclearAt = -Infinity;

  const isShaky = (): boolean => faintAt.length >= SHAKY_FRAMES;

  function noteFaintness({ confidence, fix }: Framing, now: number): void {
    if (confidence < CLEAR_CONFIDENCE) unclearAt = now;
    if (now - unclearAt >= CLEAR_AFTER_MS) faintAt = [];
    const faint = confidence >= FAINT_CONFIDENCE && confidence < MIN_CONFIDENCE;
    // Any joint fades as it nears an edge, in the best of light.
    if (faint && fix === null) faintAt.push(now);
  }

  function findCause(now: number, gone: boolean): Cause | null {
    if (last?.fix && now - last.at < FORGET_AFTER_MS) return last.fix;
    if (isShaky()) return dark ? 'dark' : 'faint';
    if (!gone && last?.missing.length === 0) return null;
    if (dark) return 'dark';
    return gone ? null : 'hidden';
  }

  return {
    isShaky,
    see(frame, now) {
      dark = (frame.brightness ?? 1) < DARK_BRIGHTNESS;
      const framing = readFraming(frame, joints);
      if (!framing) return;
      last = { ...framing, at: now };
      noteFaintness(framing, now);
    },
    read(now) {
      faintAt = faintAt.filter((at) => now - at < SHAKY_FOR_MS);
      const present = last && now - last.at < GONE_AFTER_MS ? last : null;
      return {
        cause: steadyCause(findCause(now, !present), now),
        missing: steadyMissing(present?.missing ?? joints, now),
      };
    },
  };
}
