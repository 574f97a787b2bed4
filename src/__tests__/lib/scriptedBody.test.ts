import {
  absent,
  getDown,
  getUp,
  plank,
  pushup,
  seenAs,
  silent,
  squat,
  stand,
} from '@/features/pose/scripted/moves';
import { perform } from '@/features/pose/scripted/perform';
import { BONES } from '@/features/pose/scripted/skeleton';
import { length, minus } from '@/features/pose/scripted/vectors';
import { walkBack, walkOut, walkTo } from '@/features/pose/scripted/walking';

import * as other from '../support/otherMoves';

import { jointIn } from '../support/counting';

const flat = (frame, name) => ({ ...jointIn(frame, `right_${name}`), z: 0 });
const solid = (frame, name) => jointIn(frame, `right_${name}`).world;

function angleAt(read, frame, names) {
  const [a, b, c] = names.map((name) => read(frame, name));
  const [ab, bc, ac] = [minus(a, b), minus(c, b), minus(a, c)].map(length);
  return (Math.acos(Math.max(-1, (ab ** 2 + bc ** 2 - ac ** 2) / (2 * ab * bc))) * 180) / Math.PI;
}

const ARM = ['shoulder', 'elbow', 'wrist'];
const travelOf = (frames, name) =>
  Math.max(...frames.map((frame) => length(minus(flat(frame, name), flat(frames[0], name)))));

test('a squat drops and rises by exactly what was asked, on planted feet', () => {
  const frames = perform(squat({ depth: 0.26, riseTo: 0.11 }));
  const thigh = length(minus(flat(frames[0], 'hip'), flat(frames[0], 'knee')));
  const drops = frames.map((frame) => (flat(frame, 'hip').y - flat(frames[0], 'hip').y) / thigh);
  expect(Math.max(...drops)).toBeCloseTo(0.26, 5);
  expect(drops.at(-1)).toBeCloseTo(0.11, 5);
  expect(travelOf(frames, 'ankle')).toBeCloseTo(0, 5);
});

test.each(['full', 'knee', 'incline'])('a %s pushup bends exactly, on planted hands', (kind) => {
  const frames = perform(pushup({ kind, bottom: 60, top: 151 }));
  const elbows = frames.map((frame) => angleAt(flat, frame, ARM));
  expect(Math.min(...elbows)).toBeCloseTo(60, 3);
  expect(elbows.at(-1)).toBeCloseTo(151, 3);
  expect(travelOf(frames, 'wrist')).toBeCloseTo(0, 5);
  expect(travelOf(frames, kind === 'knee' ? 'knee' : 'ankle')).toBeCloseTo(0, 3);
});

test('flared elbows go outward and keep their angle in the world', () => {
  const frames = perform(pushup({ flare: 60, bottom: 90 }), { yaw: 0, height: 0.2, pitch: 10 });
  const bottom = frames[13];
  expect(angleAt(solid, bottom, ARM)).toBeCloseTo(90, 3);
  // Facing the camera, the body's right is the picture's left.
  expect(solid(bottom, 'elbow').x).toBeLessThan(solid(bottom, 'shoulder').x - 0.1);
});

test.each([
  ['forearm', 'sag', 1],
  ['forearm', 'pike', -1],
  ['high', 'sag', 1],
  ['high', 'pike', -1],
])('a %s plank can %s to an exact angle', (kind, bend, downward) => {
  const [bent] = perform(plank(100, { kind, bend, hipAngle: 159 }));
  const [straight] = perform(plank(100, { kind, hipAngle: 180 }));
  expect(angleAt(flat, bent, ['shoulder', 'hip', 'knee'])).toBeCloseTo(159, 3);
  expect(Math.sign(flat(bent, 'hip').y - flat(straight, 'hip').y)).toBe(downward);
});

test('every bone keeps its length through every move', () => {
  const script = [
    [other.fidget(3000), other.bow(), other.hop(), other.jumpSquat(), other.curl()],
    [other.overheadPress(), stand(500), walkTo({ x: 0.5, z: 1 }), walkTo({ z: 1, turn: false })],
    [other.nudgePhone({ pitch: 5 }), squat({ depth: 1.2 }), getDown(pushup()), pushup()],
    [plank(200), other.lieFlat(200), other.liePropped(200), other.allFours(200), getUp()],
  ];
  const bones = [
    ['shoulder', 'elbow', BONES.upperArm],
    ['elbow', 'wrist', BONES.forearm],
    ['hip', 'knee', BONES.thigh],
    ['knee', 'ankle', BONES.shin],
  ];
  const errors = perform(script, { yaw: 40 }).flatMap((frame) =>
    bones.map(([a, b, metres]) => length(minus(solid(frame, a), solid(frame, b))) - metres)
  );
  expect(Math.max(...errors.map(Math.abs))).toBeLessThan(1e-6);
});

test('joints lose their confidence at the edge, and the body comes back to its spot', () => {
  const frames = perform([stand(100), walkOut('left'), walkBack(), stand(100)]);
  const outside = frames.flatMap(({ keypoints }) => keypoints.filter(({ x }) => x < 0));
  expect(new Set(outside.map(({ confidence }) => confidence))).toEqual(new Set([0]));
  expect(frames.some(({ keypoints }) => keypoints.length === 0)).toBe(true);
  expect(travelOf([frames[0], frames.at(-1)], 'hip')).toBeCloseTo(0, 5);
});

test('an absence gives empty frames, and a silence none', () => {
  const frames = perform([stand(200), absent(200), silent(200), stand(200)], { fps: 5 });
  expect(frames.map(({ ts, keypoints }) => [ts, keypoints.length])).toEqual([
    [0, 13],
    [200, 0],
    [600, 13],
  ]);
});

test('noise and dropouts follow the seed, at the size that was asked', () => {
  const scene = { noise: 2, dropouts: { share: 0.2, burstMs: 300 } };
  const frames = perform(stand(60_000), scene);
  const seen = frames.filter(({ keypoints }) => keypoints.length > 0);
  const { x } = flat(perform(stand(100))[0], 'hip');
  const variance = seen.reduce((sum, f) => sum + (flat(f, 'hip').x - x) ** 2, 0) / seen.length;
  expect(seen.length / frames.length).toBeCloseTo(0.8, 1);
  expect(Math.abs(Math.sqrt(variance) - 2)).toBeLessThan(0.2);
  expect(perform(stand(1000), scene)).toEqual(frames.slice(0, 15));
  expect(perform(stand(1000), { ...scene, seed: 2 })).not.toEqual(frames.slice(0, 15));
});

test('confidence can be set for a joint, and the extras left out', () => {
  const script = seenAs({ confidence: { knee: 0.3, left_knee: 0.6 } }, stand(100));
  const [frame] = perform(script, { withSize: false, withWorld: false });
  const confidences = ['right_knee', 'left_knee', 'nose'].map((n) => jointIn(frame, n).confidence);
  expect(confidences).toEqual([0.3, 0.6, 0.95]);
  expect([frame.size, jointIn(frame, 'nose').world]).toEqual([undefined, undefined]);
});
