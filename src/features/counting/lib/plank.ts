import type { Counter, ExerciseRules } from '../types';
import { sidesWith } from './body';
import { angleAt, elevation } from './geometry';
import { createHold } from './hold';

const JOINTS = ['shoulder', 'hip', 'knee'] as const;

function createCounter(): Counter {
  const hold = createHold();
  return {
    update(body) {
      const inPosition = sidesWith(body, JOINTS).some(
        ({ shoulder, hip, knee }) =>
          angleAt(shoulder, hip, knee) >= 160 && Math.abs(elevation(knee, shoulder)) < 40
      );
      hold.update(body.ts, inPosition);
    },
    interrupt: hold.interrupt,
    read: () => ({ ...hold.read(), hint: null }),
  };
}

export const plank: ExerciseRules = { joints: [...JOINTS], createCounter };
