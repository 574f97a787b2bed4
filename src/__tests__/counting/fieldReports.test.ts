// Faults that were found in use, each through the app's pacing, from the floor and with noise.
import { hold, moveInto, plank, pushup, squat, stand } from '@/features/pose/scripted/moves';
import { squatting } from '@/features/pose/scripted/postures';
import { walkBack, walkTo } from '@/features/pose/scripted/walking';

import { film, playAtHome, playFrames, rolled } from '../support/counting';
import { drifting, fidget, lieOnSofa, nudgePhone, rockSeated } from '../support/otherMoves';
import { paced } from '../support/paced';

describe.each([1, 2])('with noise of seed %p', (seed) => {
  const squats = (script, filming = {}) =>
    playAtHome('squat', [stand(1000), script, hold(500)], { yaw: 0, seed, ...filming });
  const pushups = (script, filming = {}) =>
    playAtHome('pushup', [pushup({ bottom: 170, ms: 600 }), script, hold(500)], {
      seed,
      ...filming,
    });
  const planks = (script, filming = {}) => playAtHome('plank', script, { seed, ...filming });

  test.each([{ z: 0.08 }, { z: 0.13 }, { z: -0.13 }, { pitch: 0.6 }, { pitch: -0.6 }])(
    '30 squats with no rest all count when the third drifts by %p',
    (drift) => {
      const set = (reps) => squat({ reps, ms: 1500, rest: 0 });
      expect(squats([set(2), drifting(drift, set(1)), set(27)])).toMatchObject({
        reps: 30,
        hints: [],
      });
    }
  );

  test('squats and pushups that never come back up count nothing, and are told so', () => {
    expect(squats(squat({ reps: 20, depth: 0.5, riseTo: 0.3 }))).toMatchObject({
      reps: 0,
      hint: 'Stand all the way up',
    });
    expect(pushups(pushup({ reps: 20, bottom: 70, top: 120 }))).toMatchObject({
      reps: 0,
      hint: 'Straighten your arms',
    });
  });

  test.each([0.3, 0.35])('squats of depth %p count with the back to the phone', (depth) => {
    expect(squats(squat({ reps: 10, depth }), { yaw: 180 }).reps).toBe(10);
  });

  test('dips of 0.18 close to the phone count nothing', () => {
    expect(squats(squat({ reps: 10, depth: 0.18 }), { distance: 1.5 })).toMatchObject({
      reps: 0,
      hints: ['Go lower'],
    });
  });

  test.each([0, 90])(
    'two minutes of fidgeting, turned %p degrees, get no rep and no hint',
    (yaw) => {
      expect(squats(fidget(120_000), { yaw })).toMatchObject({ reps: 0, hints: [] });
    }
  );

  test('crouching at the phone to adjust it, and standing back, is no squat', () => {
    const adjust = [moveInto(squatting(1), 800), nudgePhone({ pitch: 2 }), hold(700), stand(900)];
    const script = [walkTo({ z: -1.2 }), stand(300), adjust, walkBack(), stand(1000)];
    expect(squats(script).reps).toBe(0);
    expect(squats([script, squat({ reps: 2 })]).reps).toBe(2);
  });

  test('of 30 pushups that top out at 141 degrees, at most 5 count', () => {
    expect(pushups(pushup({ reps: 30, top: 141 })).reps).toBeLessThanOrEqual(5);
  });

  test.each([35, 42])(
    'rocking on a chair from %p degrees, hands on knees, is no pushup',
    (upright) => {
      const filming = { seed, confidence: { ankle: 0 } };
      expect(playAtHome('pushup', rockSeated({ reps: 15, upright }), filming).reps).toBe(0);
    }
  );

  test('20 single fast pushups count, each after a rest', () => {
    const singles = Array.from({ length: 20 }, (_, at) => [
      hold(3000 + at * 105),
      pushup({ ms: 600 }),
    ]);
    expect(pushups(singles)).toMatchObject({ reps: 20, hints: [] });
  });

  test('lying on one side, or on a sofa with an arm hanging, holds nothing', () => {
    const standing = film('plank', stand(60_000), { yaw: 0, distance: 3, fps: 30, noise: 1, seed });
    expect(playFrames('plank', paced('plank', rolled(standing, 90))).heldSeconds).toBe(0);
    expect(planks(lieOnSofa(60_000)).heldSeconds).toBe(0);
    expect(planks(lieOnSofa(60_000), { confidence: { left_elbow: 0 } }).heldSeconds).toBe(0);
  });

  test('a forearm plank that sags by 12 degrees counts', () => {
    expect(planks(plank(37_000, { hipAngle: 168, bend: 'sag' }))).toMatchObject({
      reps: 3,
      hints: [],
    });
  });

  test.each([
    [1.9, 0],
    [3, 0.1],
  ])('a plank at %p frames a second, with %p of them missed, earns its full time', (fps, share) => {
    const { heldSeconds, reps } = planks(plank(61_500), { fps, dropouts: { share, burstMs: 333 } });
    expect(reps).toBe(6);
    expect(heldSeconds).toBeGreaterThanOrEqual(60);
  });
});
