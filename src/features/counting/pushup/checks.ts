import type { Body } from '../body/body';
import { angleAt, elevation } from '../body/geometry';
import { isFaceDown, middlesOf, slopeFrom } from '../body/posture';
import type { Check, RepCheck } from '../types';
import type { Arm } from '../body/arms';
import type { PushupSample } from './measure';

const GET_DOWN = 'Get down on straight arms';

// Degrees.
/** A steep incline pushup stays under this slope, and a chair dip does not. */
const MAX_SLOPE = 55;
const SEATED_HIP_ANGLE = 100;
const SEATED_THIGH_SLOPE = 30;
const MIN_ARM_SLOPE = 20;

// Shares of the arm's reach at the top.
const MIN_PRESS = 0.08;
const DEEP_PRESS = 0.25;
const MAX_HAND_LIFT = 0.25;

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
    rejects(body) {
      const [shoulder, hip, knee] = middlesOf(body, ['shoulder', 'hip', 'knee']);
      return (
        angleAt(shoulder, hip, knee) < SEATED_HIP_ANGLE && elevation(knee, hip) < SEATED_THIGH_SLOPE
      );
    },
  },
];

export const REP_CHECKS: RepCheck<PushupSample>[] = [
  {
    name: 'notOnArms',
    hint: null,
    rejects: ({ before, after }) =>
      [before, after].some(({ arm }) => elevation(arm.wrist, arm.shoulder) < MIN_ARM_SLOPE),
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
  {
    // Getting down or up bends the arms too, but never deeply, and the hands rise or fall with it.
    name: 'gettingDownOrUp',
    hint: null,
    rejects: ({ before, bottom, after }) =>
      heightOf(after.arm) - heightOf(bottom.arm) < DEEP_PRESS * after.arm.reach &&
      [before, after].some(
        ({ arm }) => Math.abs(arm.wrist.y - bottom.arm.wrist.y) > MAX_HAND_LIFT * after.arm.reach
      ),
  },
];
