import { createRepCycle } from '../repCycle';
import type { ExerciseRules } from '../types';
import { ARM_JOINTS } from '../body/arms';
import { POSTURE_CHECKS, REP_CHECKS } from './checks';
import { createElbowMeasure } from './measure';

// The spec's rule, in degrees at the elbow.
const BENT = 110;
const STRAIGHT = 150;

export const pushup: ExerciseRules = {
  joints: [...ARM_JOINTS],
  placementJoints: [...ARM_JOINTS],
  createCounter: () =>
    createRepCycle({
      top: STRAIGHT,
      bottom: BENT,
      hints: { tooShallow: 'Go lower', notBackUp: 'Straighten your arms' },
      createMeasure: () => createElbowMeasure(STRAIGHT),
      postureChecks: POSTURE_CHECKS,
      repChecks: REP_CHECKS,
    }),
};
