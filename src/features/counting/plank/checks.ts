import { sidesWith } from '../body/body';
import { isFaceDown, slopeFrom } from '../body/posture';
import type { Check } from '../types';
import type { PlankSample } from './measure';

export const GET_DOWN = 'Get down into a plank';
const PUSH_UP = 'Push up onto your arms';
export const LIFT_HIPS = 'Lift your hips';

// Degrees.
const MAX_SLOPE = 40;
const MAX_CORRECTABLE_BEND = 55;
/** Upper arms that hold a plank measure over 62, and those of someone lying flat under 50. */
const MIN_UPPER_ARM = 56;
/** The model reads real planks as piked, and lying propped as sagging by 9 or more. */
const MIN_SAG_OF_LYING = 5;
const MIN_SLOPE_ON_HANDS = 4;

/** A forearm plank that sags by the full 20 degrees sinks to 0.7. */
const MAX_SINK = 0.75;

export const CHECKS: Check<PlankSample>[] = [
  {
    name: 'notLevel',
    hint: GET_DOWN,
    rejects: ({ body }) => Math.abs(slopeFrom(body, 'knee')) > MAX_SLOPE,
  },
  {
    // Lying on one side or on the back.
    name: 'notFaceDown',
    hint: GET_DOWN,
    rejects: ({ body }) => !isFaceDown(body),
  },
  {
    // On all fours, or on the way down or up: too far from a plank for advice on the hips.
    name: 'folded',
    hint: GET_DOWN,
    rejects: ({ sag }) => Math.abs(sag) > MAX_CORRECTABLE_BEND,
  },
  {
    // Without an elbow, a plank cannot be told from lying flat.
    name: 'armsUnseen',
    hint: 'Bring your arms into view',
    rejects: ({ armSlope }) => Number.isNaN(armSlope),
  },
  {
    name: 'lyingFlat',
    hint: PUSH_UP,
    rejects: ({ armSlope }) => armSlope < MIN_UPPER_ARM,
  },
  {
    // On a sofa, one arm hangs from a level body. A body that is up on its hands slopes.
    name: 'armHanging',
    hint: PUSH_UP,
    rejects: ({ body, onHands }) =>
      sidesWith(body, ['elbow']).length === 1 &&
      onHands &&
      slopeFrom(body, 'knee') < MIN_SLOPE_ON_HANDS,
  },
  {
    // Propped on the forearms with the hips on the floor, the body is still nearly straight.
    name: 'hipsOnFloor',
    hint: LIFT_HIPS,
    rejects: ({ sag, hipSink }) => sag > MIN_SAG_OF_LYING && hipSink > MAX_SINK,
  },
];
