import type { KeypointName, Point3D, Side } from '../types';
import { hinge, length, minus, mix, mixPoints, plus, point, radians } from './vectors';

/** In metres, for a person about 1.75 m tall. */
export const BONES = { shin: 0.42, thigh: 0.43, trunk: 0.51, upperArm: 0.3, forearm: 0.26 };
export const LEG = BONES.thigh + BONES.shin;
export const ARM = BONES.upperArm + BONES.forearm;

// Hips as wide as the shoulders keep each side in one plane, so a side view shows true angles.
const HALF_WIDTH = 0.15;
const NOSE = { above: 0.19, ahead: 0.09 };

export type Pair = Record<Side, Point3D>;
export type Joints = Record<KeypointName, Point3D>;

/**
 * Metres on the body's own axes: x ahead, y up from the floor and z to its left. Hands and feet are
 * placed and the elbows and knees follow, which keeps them planted and every bone its length. Their
 * z is measured from their own shoulder or hip.
 */
export interface Posture {
  hips: Point3D;
  /** Degrees from upright: 90 is face down. */
  lean: number;
  ankles: Pair;
  wrists: Pair;
  /** Degrees that the elbows swing out from the ribs. */
  flare: number;
}

export const both = (place: Point3D): Pair => ({ left: place, right: place });

export function shouldersOf({ hips, lean }: Pick<Posture, 'hips' | 'lean'>): Point3D {
  return plus(hips, point(Math.sin(radians(lean)), Math.cos(radians(lean))), BONES.trunk);
}

export function mixPostures(from: Posture, to: Posture, share: number): Posture {
  const mixPair = (a: Pair, b: Pair): Pair => ({
    left: mixPoints(a.left, b.left, share),
    right: mixPoints(a.right, b.right, share),
  });
  return {
    hips: mixPoints(from.hips, to.hips, share),
    lean: mix(from.lean, to.lean, share),
    ankles: mixPair(from.ankles, to.ankles),
    wrists: mixPair(from.wrists, to.wrists),
    flare: mix(from.flare, to.flare, share),
  };
}

/** A limb's three joints. One that cannot reach its target points at it. */
function limb(root: Point3D, target: Point3D, bones: [number, number], swing: number): Point3D[] {
  const reach = (bones[0] + bones[1]) / length(minus(target, root));
  const end = mixPoints(root, target, Math.min(1, reach));
  return [root, hinge(root, end, bones, swing), end];
}

export function jointsOf(posture: Posture): Joints {
  const shoulders = shouldersOf(posture);
  const [sin, cos] = [Math.sin(radians(posture.lean)), Math.cos(radians(posture.lean))];
  const nose = plus(plus(shoulders, point(sin, cos), NOSE.above), point(cos, -sin), NOSE.ahead);
  const joints = { nose } as Joints;
  for (const side of ['left', 'right'] as const) {
    const outward = point(0, 0, side === 'left' ? 1 : -1);
    const arm = limb(
      shoulders,
      posture.wrists[side],
      [BONES.upperArm, BONES.forearm],
      180 - posture.flare * outward.z
    );
    const leg = limb(posture.hips, posture.ankles[side], [BONES.thigh, BONES.shin], 0);
    (['shoulder', 'elbow', 'wrist'] as const).forEach((joint, at) => {
      joints[`${side}_${joint}`] = plus(arm[at], outward, HALF_WIDTH);
    });
    (['hip', 'knee', 'ankle'] as const).forEach((joint, at) => {
      joints[`${side}_${joint}`] = plus(leg[at], outward, HALF_WIDTH);
    });
  }
  return joints;
}
