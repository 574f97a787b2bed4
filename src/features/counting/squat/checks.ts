import { mostOfKnown } from '@/shared/math';

import { alongBone, type Body } from '../body/body';
import { elevation } from '../body/geometry';
import { slopeFrom } from '../body/posture';
import type { Check, RepCheck } from '../types';
import type { SquatSample } from './measure';

const STAND_UP = 'Stay on your feet';

// Degrees above level.
const MIN_SQUATTING_TRUNK = 12;
const MAX_OUTSTRETCHED_BODY = 42;
const MIN_SQUATTING_SHIN = 20;
const MAX_BOWING_TRUNK = 18;

// In thigh lengths.
/** No stride and no bow drops the hips this far. */
const UNMISTAKABLE_DEPTH = 0.7;
const LEAVING_FLOOR = 0.08;
const MAX_SHUFFLE = 0.5;

const MIN_HIP_SHARE = 0.35;
const MAX_APPROACH = 1.45;

const LANDING_BEGINS_MS = 400;
const LANDING_LASTS_MS = 1200;
const TAKE_OFF_MS = 500;

export const POSTURE_CHECKS: Check<Body>[] = [
  {
    name: 'onHands',
    hint: STAND_UP,
    rejects: (body) => slopeFrom(body, 'hip') < MIN_SQUATTING_TRUNK,
  },
  {
    name: 'stretchedOut',
    hint: STAND_UP,
    rejects: (body) =>
      Math.max(slopeFrom(body, 'hip'), slopeFrom(body, 'ankle')) < MAX_OUTSTRETCHED_BODY,
  },
  {
    name: 'kneeling',
    hint: STAND_UP,
    rejects: (body) =>
      mostOfKnown(alongBone(body, 'ankle', 'knee', elevation)) < MIN_SQUATTING_SHIN,
  },
];

export const REP_CHECKS: RepCheck<SquatSample>[] = [
  {
    // Under a skirt or a long coat, the model draws knees that bend and straighten on their own.
    name: 'hipsStayed',
    hint: null,
    rejects: ({ before, bottom, after }) =>
      (2 * bottom.hipY - before.hipY - after.hipY) / before.thigh <
      MIN_HIP_SHARE * (2 * bottom.depth - before.depth - after.depth),
  },
  {
    name: 'atThePhone',
    hint: null,
    rejects: ({ before }) => before.approach > MAX_APPROACH,
  },
  {
    name: 'walked',
    hint: 'Keep your feet in place',
    rejects({ before, bottom, after }) {
      const moved = Math.abs(after.feetX - before.feetX) > MAX_SHUFFLE * before.thigh;
      return moved && bottom.depth < UNMISTAKABLE_DEPTH;
    },
  },
  {
    name: 'bowed',
    hint: 'Keep your chest up',
    rejects: ({ bottom }) =>
      bottom.trunkSlope < MAX_BOWING_TRUNK && bottom.depth < UNMISTAKABLE_DEPTH,
  },
  {
    // The dip that softens a landing belongs to the jump before it, unless it launches another.
    name: 'landing',
    hint: null,
    rejects: ({ before, after }) =>
      before.ts - before.airborneAt < LANDING_BEGINS_MS && after.ts - before.ts < LANDING_LASTS_MS,
    relents: ({ after }, later) => later.lift > LEAVING_FLOOR && later.ts - after.ts < TAKE_OFF_MS,
  },
];
