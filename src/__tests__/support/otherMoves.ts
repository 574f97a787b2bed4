// Moves that no demo performs: what must not count, and what only just should.
import { moveInto, movesOf, pose, repeat } from '@/features/pose/scripted/moves';
import {
  ANKLE_HEIGHT,
  FEET_BEHIND,
  onFeet,
  RESTING_HEIGHT,
  squatting,
  STANDING,
} from '@/features/pose/scripted/postures';
import { BONES, both, LEG, shouldersOf } from '@/features/pose/scripted/skeleton';
import { ease, hinge, minus, plus, point, radians } from '@/features/pose/scripted/vectors';

const LYING_HEIGHT = 0.1;

/** Folds at the hips by `lean` degrees, on straight legs that tip back to keep the balance. */
export function bow({ lean = 80, ...tempo } = {}) {
  const bowing = (degrees) => {
    const tip = radians(degrees / 7);
    return onFeet(plus(STANDING.ankles.left, point(-Math.sin(tip), Math.cos(tip)), LEG), degrees);
  };
  return repeat(bowing, { from: 0, bottom: lean, top: 0 }, tempo);
}

export function flight(height) {
  return {
    ms: 2000 * Math.sqrt((2 * height) / 9.81),
    at: (share, { place }) => ({
      posture: STANDING,
      place: { ...place, y: 4 * height * share * (1 - share) },
    }),
  };
}

/** Jumps `height` metres out of a dip of `dip` thigh lengths, and lands into one of `landing`. */
function jumps({ reps, height, dip, landing, dipMs }) {
  return Array.from({ length: reps }, () => [
    moveInto(squatting(dip), dipMs),
    moveInto(STANDING, dipMs / 2),
    flight(height),
    moveInto(squatting(landing), 120),
    moveInto(STANDING, 200),
  ]);
}

export const hop = ({ reps = 1, height = 0.15, dip = 0.1 } = {}) =>
  jumps({ reps, height, dip, landing: dip, dipMs: 200 });

export const jumpSquat = ({ reps = 1, height = 0.25, depth = 0.8, landing = 0.15 } = {}) =>
  jumps({ reps, height, dip: depth, landing, dipMs: 700 });

const direction = (degreesFromDown) =>
  point(Math.sin(radians(degreesFromDown)), -Math.cos(radians(degreesFromDown)));

function standingWithArms(upperArmDegrees, forearmDegrees, flare = 0) {
  const elbow = plus(shouldersOf(STANDING), direction(upperArmDegrees), BONES.upperArm);
  return {
    ...STANDING,
    wrists: both(plus(elbow, direction(forearmDegrees), BONES.forearm)),
    flare,
  };
}

export function curl(tempo = {}) {
  const curling = (elbow) => standingWithArms(0, 180 - elbow);
  return repeat(curling, { from: 170, bottom: 45, top: 170 }, tempo);
}

export function overheadPress(tempo = {}) {
  const pressing = (elbow) => standingWithArms(elbow, 180, 45);
  return repeat(pressing, { from: 170, bottom: 55, top: 170 }, tempo);
}

const LYING = {
  hips: point(FEET_BEHIND.x + LEG, LYING_HEIGHT),
  lean: 90,
  ankles: both(FEET_BEHIND),
  flare: 0,
};

/** Face down, with the arms by the sides or, as before a pushup, the hands by the chest. */
export function lieFlat(ms, { hands = 'sides' } = {}) {
  const reach = hands === 'sides' ? point(-0.55, -0.06) : point(-0.15, -0.06);
  return pose({ ...LYING, wrists: both(plus(shouldersOf(LYING), reach)) }, ms);
}

/** The chest up on the forearms, with the hips and legs on the floor. */
export function liePropped(ms) {
  const rise = RESTING_HEIGHT + BONES.upperArm - LYING_HEIGHT;
  const trunk = { ...LYING, lean: Math.acos(rise / BONES.trunk) / radians(1) };
  const wrists = both(plus(shouldersOf(trunk), point(BONES.forearm, -BONES.upperArm)));
  return pose({ ...trunk, wrists }, ms);
}

export function allFours(ms) {
  const knees = point(-0.1, RESTING_HEIGHT);
  const hips = plus(knees, point(0, BONES.thigh));
  const hands = point(0.4, RESTING_HEIGHT);
  const trunk = minus(hinge(hips, hands, [BONES.trunk, 0.555]), hips);
  const lean = Math.atan2(trunk.x, trunk.y) / radians(1);
  const ankles = both(plus(knees, point(-BONES.shin, 0)));
  return pose({ hips, lean, ankles, wrists: both(hands), flare: 0 }, ms);
}

/** Stands swaying, softening the knees and moving each hand, on beats that never line up. */
export function fidget(ms) {
  return {
    ms,
    at(share) {
      const wave = (periodMs) => Math.sin((2 * Math.PI * share * ms) / periodMs);
      const sway = point(0.04 * wave(3100), -0.04 * wave(4700) ** 2, 0.05 * wave(2300));
      const body = onFeet(plus(STANDING.hips, sway), 6 * wave(3700));
      const hand = (periodMs) => plus(body.wrists.left, point(0.25, 0.4), wave(periodMs) ** 2);
      return { posture: { ...body, wrists: { left: hand(5300), right: hand(6700) } } };
    },
  };
}

/** Adds to the camera's `pitch`, `pan`, `height` or `distance`, and leaves it there. */
export function nudgePhone(changes, ms = 300) {
  return {
    ms,
    at: (share, { camera }) => ({
      camera: Object.entries(changes).reduce(
        (moved, [key, change]) => ({ ...moved, [key]: camera[key] + change * ease(share) }),
        camera
      ),
    }),
  };
}

/** The same moves while the user edges away from the phone by `z` metres, or it slips by `pitch`. */
export function drifting({ z = 0, pitch = 0 }, script) {
  const moves = movesOf(script);
  const totalMs = moves.reduce((sum, { ms }) => sum + ms, 0);
  return moves.map((move) => ({
    ...move,
    at(share, start) {
      const part = (share * move.ms) / totalMs;
      return {
        ...move.at(share, start),
        place: plus(start.place, point(0, 0, z), part),
        camera: { ...start.camera, pitch: start.camera.pitch + pitch * part },
      };
    },
  }));
}

export const KNEELING = {
  ...onFeet(point(0, RESTING_HEIGHT + BONES.thigh), 0),
  ankles: both(point(-BONES.shin, RESTING_HEIGHT + 0.02)),
};

/** On a chair with the hands on the knees, the trunk rocking between two leans. */
export function rockSeated({ upright = 35, ...tempo } = {}) {
  const hips = point(-0.2, 0.5);
  const hands = plus(shouldersOf({ hips, lean: upright }), direction(10), 0.557);
  const seated = (lean) => ({
    hips,
    lean,
    ankles: both(point(0.23, ANKLE_HEIGHT)),
    wrists: both(hands),
    flare: 0,
  });
  return repeat(seated, { from: upright, bottom: 62, top: upright }, tempo);
}

/** Face up on hands and feet, lowering the shoulders and raising them. */
export function reverseTabletop(tempo = {}) {
  const table = (height) => ({
    hips: point(0, height - 0.09),
    lean: -80,
    ankles: both(point(0.6, ANKLE_HEIGHT)),
    wrists: both(point(-0.5, RESTING_HEIGHT)),
    flare: 0,
  });
  return repeat(table, { from: 0.598, bottom: 0.4, top: 0.598 }, tempo);
}

/** Face down on a sofa. The right arm hangs over its edge, and the left lies by the side. */
export function lieOnSofa(ms) {
  const raised = { ...LYING, hips: point(0.1, 0.62), ankles: both(point(-0.75, 0.6)) };
  const hand = (x, y) => plus(shouldersOf(raised), point(x, y));
  return pose({ ...raised, wrists: { left: hand(-0.55, -0.06), right: hand(0, -0.555) } }, ms);
}
