import type { Counter, ExerciseRules } from '../types';
import { sidesWith } from './body';
import { clamp, distance, elevation, mean } from './geometry';

const JOINTS = ['hip', 'knee'] as const;
const DEEP_ENOUGH = 0.25;
const BACK_UP = 0.1;

function createCounter(): Counter {
  let reps = 0;
  let progress = 0;
  let standing: { y: number; thigh: number } | null = null;
  let deep = false;
  return {
    update(body) {
      const legs = sidesWith(body, JOINTS);
      const y = mean(legs.map(({ hip }) => hip.y));
      const upright = legs.every(({ hip, knee }) => elevation(knee, hip) > 70);
      if (upright && (!standing || y < standing.y)) {
        standing = { y, thigh: mean(legs.map(({ hip, knee }) => distance(hip, knee))) };
      }
      if (!standing) return;
      const drop = (y - standing.y) / standing.thigh;
      if (drop >= DEEP_ENOUGH) deep = true;
      if (deep && drop <= BACK_UP) {
        deep = false;
        reps++;
      }
      const depth = clamp(drop / DEEP_ENOUGH, 0, 1) / 2;
      progress = deep ? 1 - depth : depth;
    },
    interrupt() {
      standing = null;
      deep = false;
      progress = 0;
    },
    read: () => ({ reps, heldSeconds: 0, progress, hint: null }),
  };
}

export const squat: ExerciseRules = { joints: [...JOINTS], createCounter };
