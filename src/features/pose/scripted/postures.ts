import type { Point3D } from '../types';
import { ARM, BONES, both, LEG, type Posture, shouldersOf } from './skeleton';
import { hinge, minus, plus, point, radians, span } from './vectors';

export const ANKLE_HEIGHT = 0.08;
/** How high a wrist, an elbow or a knee is when it rests on something. */
export const RESTING_HEIGHT = 0.04;
/** Where the feet go for floor work, which centres the body on the spot where it stood. */
export const FEET_BEHIND = point(-0.75, ANKLE_HEIGHT);

const KNEES_BEHIND = point(FEET_BEHIND.x + BONES.shin, RESTING_HEIGHT);
const BENCH_HEIGHT = 0.45;
const LOCKED_ELBOW = 175;

export const armSpan = (elbow: number): number => span(BONES.upperArm, BONES.forearm, elbow);

/** On both feet. `armsUp` is in degrees, from hanging to straight ahead at 90. */
export function onFeet(hips: Point3D, lean: number, armsUp = 0): Posture {
  const reach = point(Math.sin(radians(armsUp)), -Math.cos(radians(armsUp)));
  return {
    hips,
    lean,
    ankles: both(point(0, ANKLE_HEIGHT)),
    wrists: both(plus(shouldersOf({ hips, lean }), reach, armSpan(165))),
    flare: 0,
  };
}

/** `drop` is how far the hips are below standing, in thigh lengths. */
export function squatting(drop: number): Posture {
  const folded = Math.min(1, Math.max(0, drop));
  const hips = point(-0.26 * Math.sqrt(folded), ANKLE_HEIGHT + LEG - drop * BONES.thigh);
  return onFeet(hips, 40 * folded, 80 * folded);
}

export const STANDING = squatting(0);

/** Halfway to the floor: feet still under the hips, hands down. */
export const CROUCHING: Posture = {
  ...onFeet(point(-0.02, 0.5), 88),
  wrists: both(point(0.5, RESTING_HEIGHT)),
};

interface Bridge {
  /** The ankles or the knees, and their distance from the hips. */
  pivot: Point3D;
  leg: number;
  /** The wrists or the elbows, and their distance from the shoulders. */
  prop: Point3D;
  arm: number;
  hipAngle?: number;
  bend?: HipBend;
}

export type HipBend = 'sag' | 'pike';

/** The trunk of a body that spans two planted points. */
function bridge({ pivot, leg, prop, arm, hipAngle = 180, bend }: Bridge) {
  const shoulders = hinge(pivot, prop, [span(leg, BONES.trunk, hipAngle), arm]);
  const hips = hinge(pivot, shoulders, [leg, BONES.trunk], bend === 'pike' ? 0 : 180);
  const trunk = minus(shoulders, hips);
  return { hips, lean: Math.atan2(trunk.x, trunk.y) / radians(1) };
}

/** The place at this height that is right under the shoulders of a straight body. */
function underShoulders(pivot: Point3D, leg: number, arm: number, height: number): Point3D {
  const rise = height + arm - pivot.y;
  return point(pivot.x + Math.sqrt((leg + BONES.trunk) ** 2 - rise ** 2), height);
}

export type PushupKind = 'full' | 'knee' | 'incline';

export interface OnHands {
  kind?: PushupKind;
  elbow?: number;
  flare?: number;
  hipAngle?: number;
  bend?: HipBend;
}

export function onHands({ kind, elbow = LOCKED_ELBOW, flare = 0, ...hip }: OnHands): Posture {
  const [pivot, leg] = kind === 'knee' ? [KNEES_BEHIND, BONES.thigh] : [FEET_BEHIND, LEG];
  const raised = kind === 'incline' ? BENCH_HEIGHT : 0;
  // On a bench the arms push square to the body, so the hands are ahead of the shoulders.
  const prop = plus(underShoulders(pivot, leg, ARM, RESTING_HEIGHT + raised), point(raised / 2, 0));
  return {
    ...bridge({ pivot, leg, prop, arm: armSpan(elbow), ...hip }),
    ankles: both(kind === 'knee' ? plus(pivot, point(-0.96, 0.28), BONES.shin) : pivot),
    wrists: both(prop),
    flare,
  };
}

export function onForearms(hip: Pick<Bridge, 'hipAngle' | 'bend'>): Posture {
  const elbows = underShoulders(FEET_BEHIND, LEG, BONES.upperArm, RESTING_HEIGHT);
  return {
    ...bridge({ pivot: FEET_BEHIND, leg: LEG, prop: elbows, arm: BONES.upperArm, ...hip }),
    ankles: both(FEET_BEHIND),
    wrists: both(plus(elbows, point(BONES.forearm, 0))),
    flare: 0,
  };
}
