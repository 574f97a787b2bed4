import { mostOfKnown } from '@/shared/math';

import { alongBone, type Body } from '../body/body';
import { elevation } from '../body/geometry';
import { hipAngleOf, slopeFrom } from '../body/posture';
import type { Check, RepCheck } from '../types';
import type { SquatSample } from './measure';
import { scaleFrom } from './stance';
import { couldBeStanding } from './standing';

const STAY_UP = 'Stay on your feet';

// Degrees above level.
const MIN_BODY_SLOPE = 45;
const MIN_SHIN_SLOPE = 20;
const LEVEL_TRUNK = 12;
const BOWING_TRUNK = 18;
const MIN_RISEN_TRUNK = 33;

/** In degrees between the trunk and the thighs. */
const OPEN_HIP = 110;

/** Of the drop that was measured, the share that the hips must travel in the picture. */
const MIN_HIP_SHARE = 0.35;
/** Walking up from 2.5 m to within 1.5 m makes the body look this many times larger. */
const MAX_APPROACH = 1.45;
const MIN_SCALE_ON_THE_SPOT = 0.9;

// In thigh lengths.
const DEEPEST_STEP = 0.42;
/** A squat that steps to the side moves the hips by about one. */
const WIDEST_SIDE_STEP = 2.5;
const DEEPEST_BOW = 0.7;
const LEAVING_FLOOR = 0.08;

const LANDING_BEGINS_MS = 400;
const LANDING_LASTS_MS = 1200;
const TAKE_OFF_MS = 500;

export const POSTURE_CHECKS: Check<Body>[] = [
  {
    name: 'onHands',
    hint: STAY_UP,
    rejects: (body) => slopeFrom(body, 'hip') < LEVEL_TRUNK,
  },
  {
    // Pushups and planks. A deep squat leans as far, but is folded at the hips.
    name: 'stretchedOut',
    hint: STAY_UP,
    rejects: (body) => slopeFrom(body, 'knee') < MIN_BODY_SLOPE && hipAngleOf(body) > OPEN_HIP,
  },
  {
    // Level shins under upright thighs. Under level thighs, they are a deep squat's misplaced ankles.
    name: 'kneeling',
    hint: STAY_UP,
    rejects: (body) =>
      mostOfKnown(alongBone(body, 'ankle', 'knee', elevation)) < MIN_SHIN_SLOPE &&
      couldBeStanding(body),
  },
];

export const REP_CHECKS: RepCheck<SquatSample>[] = [
  {
    // Under a skirt or a long coat, the model draws legs that fold and straighten on their own.
    // Judging down and up together cancels a drifting phone.
    name: 'hipsStayed',
    hint: null,
    rejects({ before, bottom, after }) {
      const travel = (2 * bottom.hipY - before.hipY - after.hipY) / before.thigh;
      return travel < MIN_HIP_SHARE * (2 * bottom.depth - before.depth - after.depth);
    },
  },
  {
    // Someone who has just walked up to the phone is crouching to reach it.
    name: 'atThePhone',
    hint: null,
    rejects: ({ before }) => before.approach > MAX_APPROACH,
  },
  {
    // Seen from the floor, a step back lowers the hips too, but it changes every bone's size.
    name: 'walked',
    hint: null,
    rejects: ({ before, bottom, after }) =>
      bottom.depth < DEEPEST_STEP &&
      Math.min(scaleFrom(before, after), scaleFrom(after, before)) < MIN_SCALE_ON_THE_SPOT,
  },
  {
    // Walking across the picture blurs the legs, and the model may draw them folded.
    name: 'walkedPast',
    hint: null,
    rejects: ({ before, after }) =>
      Math.abs(after.hipX - before.hipX) > WIDEST_SIDE_STEP * before.thigh,
  },
  {
    // Picking something up, or bending down to the floor.
    name: 'bowed',
    hint: 'Keep your chest up',
    rejects: ({ bottom, after }) =>
      (bottom.trunkSlope < BOWING_TRUNK || after.trunkSlope < MIN_RISEN_TRUNK) &&
      bottom.depth < DEEPEST_BOW,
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
