// One case for each check on a plank, and each part of its measure, that fails without it.
import { getUp, plank, pose, stand } from '@/features/pose/scripted/moves';
import { onHands } from '@/features/pose/scripted/postures';
import { point } from '@/features/pose/scripted/vectors';

import { asModel, film, misread, play, playFrames, rolled } from '../support/counting';
import { lieFlat, reverseTabletop } from '../support/otherMoves';

const planks = (script, filming = {}) => play('plank', script, filming);
const held = (frames) => playFrames('plank', frames).heldSeconds;

describe("the model's error", () => {
  test('is forgiven in a pike, and exact keypoints are not', () => {
    const piked = (hipAngle) => film('plank', plank(5500, { hipAngle }));
    expect([held(asModel(piked(155))), held(asModel(piked(145))), held(piked(155))]).toEqual([
      5, 0, 0,
    ]);
  });

  test('makes lying propped look like a slight sag, which the height of the hips gives away', () => {
    const propped = asModel(film('plank', plank(5500, { hipAngle: 167, bend: 'sag' })));
    expect(playFrames('plank', propped)).toMatchObject({
      heldSeconds: 0,
      refusals: ['hipsOnFloor'],
      hints: ['Lift your hips'],
    });
  });

  test('does not put the hips of a sagging high plank, or of a straight one seen askew, on the floor', () => {
    const high = film('plank', plank(5500, { kind: 'high', hipAngle: 172, bend: 'sag' }));
    const askew = rolled(film('plank', plank(5500)), -14);
    expect([held(asModel(high)), held(asModel(askew))]).toEqual([5, 5]);
  });
});

describe('what is no plank', () => {
  test('standing, without a 3D pose', () => {
    expect(planks(stand(3000), { withWorld: false, distance: 3.5 }).refusals).toEqual(['notLevel']);
  });

  test('a tabletop, face up', () => {
    expect(planks(reverseTabletop({ reps: 1, ms: 100, pauseMs: 3000 })).refusals).toEqual([
      'notFaceDown',
    ]);
  });

  test('hips high in the air, which is too far off for advice on them', () => {
    expect(planks(plank(3000, { kind: 'high', hipAngle: 115 })).hints).toEqual([
      'Get down into a plank',
    ]);
  });

  test('one knee drawn up, as in mountain climbers', () => {
    const high = onHands({});
    const climbing = { ...high, ankles: { ...high.ankles, left: point(-0.2, 0.1) } };
    expect(held(asModel(film('plank', pose(climbing, 5000))))).toBe(0);
  });

  test('lying down after a hold', () => {
    expect(planks([plank(4300), lieFlat(6000)]).heldSeconds).toBe(5);
  });
});

describe('what is one all the same', () => {
  test.each(['forearm', 'high'])('a %s plank with only the near arm in view', (kind) => {
    const frames = film('plank', plank(5500, { kind }), { confidence: { left_elbow: 0 } });
    expect(held(rolled(frames, 8))).toBe(5);
  });

  test('elbows that are misplaced for under a second', () => {
    const raised = ({ y, world }) => ({
      y: y - 25,
      world: { x: world.x - 0.25, y: world.y - 0.25, z: world.z },
    });
    expect(
      playFrames('plank', misread(film('plank', plank(10_500)), /elbow/, raised, [4000, 4900])).reps
    ).toBe(1);
  });

  test('jitter near the limit', () => {
    const { refusals, reps } = planks([plank(1000), plank(20_000, { hipAngle: 164 })], {
      noise: 1,
    });
    expect([reps, refusals]).toEqual([2, []]);
  });
});

describe('advice', () => {
  test('is not given for a wobble', () => {
    expect(planks([plank(2000), plank(400, { hipAngle: 140 }), plank(2000)]).hints).toEqual([]);
  });

  test('is not given for getting up after a hold, or for resting', () => {
    expect(planks([plank(3000), getUp(), stand(5000)], { distance: 3.5 })).toMatchObject({
      hints: [],
      activity: 'outOfPosition',
    });
  });
});
