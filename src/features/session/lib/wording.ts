import type { LimbJoint } from '@/features/pose/types';
import { PLANK_SECONDS_PER_REP } from '@/shared/exercises';

import type { CameraTrouble } from './cameraWatch';
import type { Cause, Guidance } from './guide';

export const LOST_SIGHT_BANNER = "Step back — we can't see you";
export const SLOW_DOWN = 'Slow down';
export const HOLD_BROKEN = {
  title: 'Hold broken',
  line: `The ${PLANK_SECONDS_PER_REP} s start again`,
};

export const TROUBLE_WORDS: Record<CameraTrouble, { title: string; line: string }> = {
  stalled: { title: 'The camera froze', line: 'Restarting it now' },
  camera: { title: "The camera won't start", line: 'Trying again' },
  interrupted: { title: 'The camera is busy', line: 'Close other apps that use it' },
  model: { title: "Body tracking didn't load", line: 'Trying again' },
  permission: { title: 'Camera access is off', line: 'Finish, then allow the camera' },
};

const REMEDIES: Record<Exclude<Cause, 'hidden'>, string> = {
  left: 'Move left',
  right: 'Move right',
  tiltUp: 'Tilt the phone up',
  tiltDown: 'Tilt the phone down',
  sideways: 'Turn the phone sideways',
  back: 'Too close. Move back',
  closer: 'Too far. Come closer',
  standing: 'Get down on the floor',
  upperBody: 'Show your whole body',
  handled: 'Keep the phone still',
  leaning: 'Stand the phone up more',
  rolled: 'Set the phone level',
  dark: 'Too dark. Add light',
  faint: 'Hard to see. Add light',
};

export function capitalise(text: string): string {
  return text[0].toUpperCase() + text.slice(1);
}

/** "shoulders, hips and knees". */
function listJoints(joints: LimbJoint[]): string {
  return joints
    .map((joint) => `${joint}s`)
    .join(', ')
    .replace(/, (\w+)$/, ' and $1');
}

/** The line for a user who is not seen. With no known cause, it names what the camera needs. */
export function findingLine({ cause, missing }: Guidance, needed: LimbJoint[]): string {
  const partly = missing.length > 0 && missing.length < needed.length;
  const outOfView = partly && `${capitalise(listJoints(missing))} out of view`;
  // The model finds a body by its head and shoulders, whichever joints the exercise needs.
  const showYourself = needed.includes('knee') ? REMEDIES.upperBody : 'Show your head and arms';
  if (cause === null) return showYourself;
  if (cause === 'hidden') return outOfView || showYourself;
  // Any longer, and the line could not be read from across the room.
  const cutOff = outOfView && missing.length === 1 && (cause === 'tiltUp' || cause === 'tiltDown');
  return cutOff ? `${outOfView}. ${REMEDIES[cause]}` : REMEDIES[cause];
}

/** The line for a user who is still seen, but may not be for long. Far is fine while it works. */
export function warningLine({ cause }: Guidance): string | null {
  return cause === null || cause === 'hidden' || cause === 'closer' ? null : REMEDIES[cause];
}
