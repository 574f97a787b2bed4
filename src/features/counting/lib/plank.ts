import { ease } from '@/shared/math';

import type { Counter, ExerciseRules } from '../types';
import { createHintSlot } from './hints';
import { createHold } from './hold';
import { measurePlank, PLANK_JOINTS, type PlankForm } from './plankForm';
import { createSpell } from './spell';

// Degrees.
const MIN_HIP_ANGLE = 160;
const NEARLY_BENT = 162;
const MAX_SLOPE = 40;
const MIN_SAG_OF_LYING = 2;

/** Lying flat lifts the shoulders about 0.2 trunk lengths, and a forearm plank 0.5. */
const MIN_LIFT = 0.34;
/** Propped on the forearms with the hips on the floor, the body is still nearly straight. */
const MAX_SINK = 0.52;
const MIN_SIDE_ON = 1;

const HIP_ANGLE_LAG_MS = 250;
const HINT_AFTER_MS = 400;

const HINTS = {
  headOn: 'Turn side-on',
  notLevel: 'Get down into a plank',
  armsUnseen: 'Bring your arms into view',
  lying: 'Push up onto your arms',
  sagging: 'Lift your hips',
  piked: 'Lower your hips',
};

function straighten({ sag, sideOn }: PlankForm): string {
  if (sideOn < MIN_SIDE_ON) return HINTS.headOn;
  return sag > 0 ? HINTS.sagging : HINTS.piked;
}

/** Why this is not a plank, or null when it is one. */
function findFault(form: PlankForm): string | null {
  if (!(Math.abs(form.slope) <= MAX_SLOPE)) {
    return form.sideOn < MIN_SIDE_ON ? HINTS.headOn : HINTS.notLevel;
  }
  if (Number.isNaN(form.lift)) return HINTS.armsUnseen;
  if (form.lift < MIN_LIFT) return HINTS.lying;
  if (form.sink > MAX_SINK && form.sag > MIN_SAG_OF_LYING) return HINTS.sagging;
  return form.hipAngle >= MIN_HIP_ANGLE ? null : straighten(form);
}

function createCounter(): Counter {
  const hold = createHold();
  const hints = createHintSlot();
  const advisedFor = createSpell();
  const soundFor = createSpell();
  let hipAngle = NaN;
  let ts = 0;

  return {
    update(body) {
      const measured = measurePlank(body);
      hipAngle = ease(hipAngle, measured.hipAngle, Math.abs(body.ts - ts), HIP_ANGLE_LAG_MS);
      ts = body.ts;
      const form = { ...measured, hipAngle };
      const fault = findFault(form);
      hold.update(ts, !fault);

      const advice = fault ?? (hipAngle < NEARLY_BENT ? straighten(form) : null);
      if (advisedFor(advice !== null, ts) >= HINT_AFTER_MS && advice) hints.show(advice, ts);
      if (soundFor(advice === null, ts) >= HINT_AFTER_MS) hints.clear();
    },
    interrupt() {
      hold.interrupt();
      hints.clear();
      hipAngle = NaN;
    },
    read: () => ({ ...hold.read(), hint: hints.at(ts) }),
  };
}

export const plank: ExerciseRules = {
  joints: [...PLANK_JOINTS],
  placementJoints: ['shoulder', 'elbow', 'hip', 'knee'],
  createCounter,
};
