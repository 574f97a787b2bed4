import type { PoseFrame } from '@/features/pose/types';

/** What is wrong with how the phone stands. */
export type PhoneFault = 'handled' | 'leaning' | 'rolled';

// Degrees. The counters take the picture's up for the room's, which holds only this far.
const MAX_LEAN = 40;
const MAX_ROLL = 15;

/** Null too for a source that cannot tell. */
export function findPhoneFault({ tilt }: PoseFrame): PhoneFault | null {
  if (!tilt) return null;
  if (tilt.handled) return 'handled';
  if (tilt.lean > MAX_LEAN) return 'leaning';
  return tilt.roll > MAX_ROLL ? 'rolled' : null;
}

/**
 * A phone that moves makes a still body rise and fall, and one that leans far back makes a standing
 * body look level. Reps need real movement too, so under a lean they may still count.
 */
export function stopsCounting(fault: string | null, isHold: boolean): boolean {
  return fault === 'handled' || (isHold && fault === 'leaning');
}
