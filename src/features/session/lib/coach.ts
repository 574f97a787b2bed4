import { EXERCISE_RULES } from '@/features/counting/exercises';
import type { LimbJoint, PoseFrame, SourceFault } from '@/features/pose/types';
import type { Exercise } from '@/shared/exercises';

import type { SessionView } from '../types';
import { type CameraHealth, createCameraWatch } from './cameraWatch';
import { createGuide } from './guide';
import { createSession } from './machine';
import { chooseStatus, type Status } from './status';

/** Everything that the Session screen shows at one moment. */
export interface Scene extends Omit<SessionView, 'hint'> {
  status: Status;
  camera: CameraHealth;
  /** The needed joints that are out of view. */
  missing: LimbJoint[];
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
  const { joints } = EXERCISE_RULES[exercise];
  const machine = createSession(exercise, firstState);
  const watch = createCameraWatch(startedAt);
  let guide = createGuide(joints);
  let previous: Scene | null = null;

  return {
    fault: watch.fault,
    pause: machine.pause,
    finish: machine.finish,
    see(frame, now) {
      watch.frame(now);
      guide.see(frame, now);
      machine.see(frame, now);
    },
    resume(now) {
      if (machine.view().state !== 'paused') return;
      guide = createGuide(joints);
      watch.resume(now);
      machine.resume(now);
    },
    sceneAt(now) {
      machine.tick(now);
      const { hint, ...view } = machine.view();
      const cameraIsOff = view.state === 'paused' || view.state === 'finished';
      const camera =
        cameraIsOff && previous ? { ...previous.camera, live: false } : watch.read(now);
      const guidance = guide.read(now);

      const status = chooseStatus({ view: { ...view, hint }, camera, guidance, joints });
      previous = { ...view, status, camera, missing: guidance.missing };
      return previous;
    },
  };
}
