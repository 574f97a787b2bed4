import { absent, getDown, getUp, plank, stand } from '@/features/pose/scripted/moves';

import { ON_THE_FLOOR, play } from '../support/counting';
import { allFours, bow, lieFlat, liePropped } from '../support/otherMoves';

const planks = (script, scene = {}) => play('plank', script, scene);
const VIEWS = [0, 45, 90].map((yaw) => ({ ...ON_THE_FLOOR, pitch: 7, yaw }));

describe('the thresholds', () => {
  test.each([
    [161, 'pike', 11],
    [159, 'pike', 0],
    [161, 'sag', 11],
    [159, 'sag', 0],
  ])('a hip angle of %p degrees (%s) holds %p s', (hipAngle, bend, heldSeconds) => {
    expect(planks(plank(11_500, { kind: 'high', hipAngle, bend })).heldSeconds).toBe(heldSeconds);
  });

  test.each([
    [9900, 0],
    [10_100, 1],
    [32_000, 3],
  ])('a hold of %p ms is %p reps', (ms, reps) => {
    expect(planks(plank(ms)).reps).toBe(reps);
  });

  test.each([
    [0.49, 0],
    [0.5, 1],
  ])('hips at confidence %p count %p', (hip, reps) => {
    expect(planks(plank(11_000), { confidence: { hip } }).reps).toBe(reps);
  });
});

describe.each(VIEWS)('from the floor, turned $yaw degrees', (view) => {
  test.each(['forearm', 'high'])('a %s plank counts with the feet out of frame', (kind) => {
    const scene = { ...view, confidence: { ankle: 0 }, noise: 0.5 };
    expect(planks(plank(21_500, { kind }), scene)).toMatchObject({ reps: 2, heldSeconds: 21 });
  });

  test.each([
    ['standing', stand(12_000)],
    ['lying flat', lieFlat(12_000)],
    ['lying with the hands by the chest', lieFlat(12_000, { hands: 'chest' })],
    ['lying propped on the forearms', liePropped(12_000)],
    ['all fours', allFours(12_000)],
    ['a long bow', bow({ pauseMs: 12_000 })],
  ])('%s holds nothing, and says why', (_, script) => {
    const { heldSeconds, hints } = planks(script, view);
    expect(heldSeconds).toBe(0);
    expect(hints).not.toEqual([]);
  });
});

describe('breaks', () => {
  const around = (gap) => planks([plank(6300), gap, plank(5300)]);

  test('a wobble or a dropout of up to half a second is paid', () => {
    expect(around(plank(400, { hipAngle: 150 }))).toMatchObject({ reps: 1, heldSeconds: 11 });
    expect(planks([plank(5000), absent(400), plank(4800)]).reps).toBe(1);
  });

  test('at 4 frames a second, a missed frame costs nothing', () => {
    const confidence = (_, ms) => (Math.round(ms * 0.0039) % 4 === 2 ? 0.3 : 1);
    expect(planks(plank(10_600), { fps: 3.9, confidence }).reps).toBe(1);
  });

  test('unseen for a second, the hold survives but the gap earns nothing', () => {
    expect(around(absent(1000))).toMatchObject({ reps: 1, heldSeconds: 11 });
  });

  test.each([
    ['out of sight', absent(2000)],
    ['out of position', plank(1200, { hipAngle: 120 })],
  ])('longer %s loses the partial block only', (_, gap) => {
    expect(planks([plank(16_000), gap, plank(9000)]).reps).toBe(1);
    expect(planks([plank(16_000), gap, plank(11_000)]).reps).toBe(2);
  });

  test('a 32 s plank with a fifth of its frames lost in bursts is 3 reps, with no banner', () => {
    const dropouts = { share: 0.2, burstMs: 300 };
    expect(planks(plank(32_000), { dropouts })).toMatchObject({ reps: 3, states: ['active'] });
  });
});

test('getting down and up adds no more than a second', () => {
  const { heldSeconds } = planks([
    stand(1000),
    getDown(plank(0)),
    plank(8000),
    getUp(),
    stand(1000),
  ]);
  expect(heldSeconds).toBe(8);
});

describe('feedback', () => {
  test.each([
    ['Lower your hips', plank(3000, { hipAngle: 145 }), {}],
    ['Lift your hips', plank(3000, { kind: 'high', hipAngle: 150, bend: 'sag' }), {}],
    ['Lift your hips', liePropped(3000), {}],
    ['Push up onto your arms', lieFlat(3000), {}],
    ['Get down into a plank', stand(3000), {}],
    ['Bring your arms into view', plank(3000), { confidence: { elbow: 0 } }],
    ['Lower your hips', plank(3000, { hipAngle: 130 }), { yaw: 0 }],
  ])('a hold that does not count says "%s"', (hint, script, scene) => {
    expect(planks(script, scene)).toMatchObject({ heldSeconds: 0, hints: [hint] });
  });

  test('near the limit it counts, and already says what to correct', () => {
    expect(planks(plank(3500, { hipAngle: 161 }))).toMatchObject({
      heldSeconds: 3,
      hint: 'Lower your hips',
    });
  });

  test('the hint goes once the hips are right, and progress runs to the next 10 s', () => {
    const { hint, progress } = planks([plank(2000, { hipAngle: 140 }), plank(15_300)]);
    expect(hint).toBeNull();
    expect(progress).toBeCloseTo(0.5, 1);
  });
});
