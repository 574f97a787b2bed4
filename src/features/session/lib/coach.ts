import { EXERCISE_RULES } from '@/features/counting/exercises';
import type { LimbJoint, PoseFrame, SourceFault } from '@/features/pose/types';
import { type Exercise, isHeld } from '@/shared/exercises';

import type { SessionView } from '../types';
import { type CameraHealth, createCameraWatch } from './cameraWatch';
import { createGuide } from './guide';
import { createHoldWatch, type HoldProgress } from './holdWatch';
import { createSession } from './machine';
import { createPaceWatch } from './paceWatch';
import { chooseStatus, type Status } from './status';

/** Everything that the Session screen shows at one moment. */
export interface Scene extends SessionView {
  status: Status;
  camera: CameraHealth;
  /** The needed joints that are out of view. */
  missing: LimbJoint[];
  /** Null for an exercise done in reps. */
  hold: HoldProgress | null;
}

interface Coach {
  see(frame: PoseFrame, now: number): void;
  fault(fault: SourceFault, now: number): void;
  pause(): void;
  resume(now: number): void;
  finish(): void;
  /** Lets time pass, and says what to show. */
  sceneAt(now: number): Scene;
}

/** Joins the state machine, the guidance and the camera's health. It has no clock of its own. */
export function createCoach(
  exercise: Exercise,
  startedAt: number,
  firstState: 'placing' | 'active' = 'placing'
): Coach {
  const joints = EXERCISE_RULES[exercise].placementJoints;
  const machine = createSession(exercise, firstState);
  const watch = createCameraWatch(startedAt);
  const followHold = isHeld(exercise) ? createHoldWatch() : null;
  const pace = isHeld(exercise) ? null : createPaceWatch(exercise);
  let guide = createGuide(exercise);
  let camera = watch.read(startedAt);

  return {
    fault: watch.fault,
    pause: machine.pause,
    finish: machine.finish,
    see(frame, now) {
      watch.frame(now);
      machine.see(frame, now);
      const { state, reps } = machine.view();
      guide.see(frame, now, state === 'active' || state === 'lostSight');
      if (state === 'active') pace?.see(frame, reps, now);
    },
    resume(now) {
      if (machine.view().state !== 'paused') return;
      guide = createGuide(exercise);
      watch.resume(now);
      machine.resume(now);
    },
    sceneAt(now) {
      machine.tick(now);
      const view = machine.view();
      const cameraIsOff = view.state === 'paused' || view.state === 'finished';
      camera = cameraIsOff ? { ...camera, live: false } : watch.read(now);
      const guidance = guide.read(now);
      const hold = followHold?.(view, now) ?? null;
      const tooFast = pace?.isTooFast(now) ?? false;
      const status = chooseStatus({ view, camera, guidance, joints, hold, tooFast });
      return { ...view, status, camera, missing: guidance.missing, hold };
    },
  };
}
