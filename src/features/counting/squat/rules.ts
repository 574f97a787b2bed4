import { createRepCycle } from '../repCycle';
import type { ExerciseRules } from '../types';
import { POSTURE_CHECKS, REP_CHECKS } from './checks';
import { createDropMeasure } from './measure';

// The spec's rule: the hips' drop below standing, in thigh lengths.
const DEEP_ENOUGH = 0.25;
const BACK_UP = 0.1;

export const squat: ExerciseRules = {
  joints: ['hip', 'knee'],
  placementJoints: ['hip', 'knee'],
  createCounter: () =>
    createRepCycle({
      top: BACK_UP,
      bottom: DEEP_ENOUGH,
      hints: { tooShallow: 'Go lower', notBackUp: 'Stand all the way up' },
      createMeasure: () => createDropMeasure(BACK_UP),
      postureChecks: POSTURE_CHECKS,
      repChecks: REP_CHECKS,
    }),
};
