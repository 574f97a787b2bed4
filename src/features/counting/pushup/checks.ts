import { mean } from '@/shared/math';

import type { Arm } from '../body/arms';
import { alongBone, type Body, steepness } from '../body/body';
import { hipAngleOf, isFaceDown, slopeFrom } from '../body/posture';
import type { Check, RepCheck } from '../types';
import type { PushupSample } from './measure';

const GET_DOWN = 'Get down on straight arms';

// Degrees.
/** A steep incline pushup stays under this slope, and a chair dip does not. */
const MAX_SLOPE = 55;
const SEATED_HIP_ANGLE = 100;
const SEATED_THIGH_SLOPE = 30;
const MAX_HIP_FOLD = 40;

/** How far the shoulders must close on the floor, as a share of the arm's reach. */
const MIN_PRESS = 0.08;
/** How much of that the shoulders must make, and not the hands. */
const MIN_SHOULDER_SHARE = 0.55;

const heightOf = ({ wrist, shoulder }: Arm): number => wrist.y - shoulder.y;

export const POSTURE_CHECKS: Check<Body>[] = [
  {
    // Curls, presses and pull-ups.
    name: 'upright',
    hint: GET_DOWN,
    rejects: (body) => slopeFrom(body, 'hip') > MAX_SLOPE || slopeFrom(body, 'ankle') > MAX_SLOPE,
  },
  {
    // Glute bridges, reverse tabletops and floor presses.
    name: 'notFaceDown',
    hint: GET_DOWN,
    rejects: (body) => !isFaceDown(body),
  },
  {
    // Rocking on a seat with the hands on the knees. On all fours, the thighs are upright.
    name: 'seated',
    hint: GET_DOWN,
    rejects: (body) =>
      hipAngleOf(body) < SEATED_HIP_ANGLE &&
      mean(alongBone(body, 'knee', 'hip', steepness)) < SEATED_THIGH_SLOPE,
  },
];

export const REP_CHECKS: RepCheck<PushupSample>[] = [
  {
    // Getting down or up bends the arms too, but with the legs drawn in.
    name: 'gettingDownOrUp',
    hint: null,
    rejects: ({ before, bottom, after }) =>
      Math.max(before.hipAngle, after.hipAngle) - bottom.hipAngle > MAX_HIP_FOLD,
  },
  {
    // A misplaced elbow or a hand that slides: the shoulders never came nearer the floor.
    name: 'noPress',
    hint: null,
    rejects: ({ before, bottom, after }) =>
      Math.min(heightOf(before.arm), heightOf(after.arm)) - heightOf(bottom.arm) <
      MIN_PRESS * after.arm.reach,
  },
  {
    // Rows: the hands make the move. Judging down and up together cancels a drifting phone.
    name: 'handsTravelled',
    hint: 'Keep your hands on the floor',
    rejects({ before, bottom, after }) {
      const travel = (height: (arm: Arm) => number) =>
        height(before.arm) + height(after.arm) - 2 * height(bottom.arm);
      return travel(({ shoulder }) => -shoulder.y) < MIN_SHOULDER_SHARE * travel(heightOf);
    },
  },
];
