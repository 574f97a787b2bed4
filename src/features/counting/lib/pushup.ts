import type { Counter, ExerciseRules } from '../types';
import { sidesWith } from './body';
import { angleAt, mean } from './geometry';

const JOINTS = ['shoulder', 'elbow', 'wrist'] as const;
const BENT = 110;
const STRAIGHT = 150;

function createCounter(): Counter {
  let reps = 0;
  let phase: 'waiting' | 'up' | 'down' = 'waiting';
  return {
    update(body) {
      const angle = mean(
        sidesWith(body, JOINTS).map((arm) => angleAt(arm.shoulder, arm.elbow, arm.wrist))
      );
      if (angle < BENT && phase === 'up') phase = 'down';
      if (angle <= STRAIGHT) return;
      if (phase === 'down') reps++;
      phase = 'up';
    },
    interrupt() {
      phase = 'waiting';
    },
    read: () => ({ reps, heldSeconds: 0, progress: phase === 'down' ? 0.5 : 0, hint: null }),
  };
}

export const pushup: ExerciseRules = { joints: [...JOINTS], createCounter };
