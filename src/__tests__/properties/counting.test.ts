import * as fc from 'fast-check';

import { readBody, sidesWith } from '@/features/counting/body/body';
import { EXERCISE_RULES } from '@/features/counting/exercises';
import { KEYPOINT_NAMES } from '@/features/pose/lib/keypointNames';
import { hold, plank, pushup, seenAs, squat, stand } from '@/features/pose/scripted/moves';
import { perform } from '@/features/pose/scripted/perform';
import { point } from '@/features/pose/scripted/vectors';
import { createSession } from '@/features/session/lib/machine';
import { EXERCISES } from '@/shared/exercises';

import { asModel, film, mapKeypoints, ON_THE_FLOOR, playFrames } from '../support/counting';

const OTHER_SIDE = { left: 'right', right: 'left' };

const between = (min, max) => fc.integer({ min: min * 100, max: max * 100 }).map((n) => n / 100);

const sets = fc
  .record({
    exercise: fc.constantFrom(...EXERCISES),
    reps: fc.integer({ min: 1, max: 3 }),
    ms: fc.integer({ min: 800, max: 3000 }),
    effort: between(0, 1),
    yaw: fc.integer({ min: 0, max: 110 }),
    distance: between(2.5, 4),
  })
  .map(({ exercise, reps, ms, effort, ...view }) => ({
    exercise,
    reps: exercise === 'plank' ? 1 : reps,
    scene: { ...view, height: 0.4, orientation: exercise === 'squat' ? 'portrait' : 'landscape' },
    script: {
      squat: [stand(500), squat({ reps, ms, depth: 0.45 + effort * 0.6 }), hold(400)],
      pushup: [pushup({ reps, ms, bottom: 90 - effort * 30, flare: 30 }), hold(400)],
      plank: plank(10_400 + ms),
    }[exercise],
  }));

test('the count is the true one at any frame rate from 8 to 60', () => {
  fc.assert(
    fc.property(sets, fc.integer({ min: 8, max: 60 }), ({ exercise, reps, scene, script }, fps) => {
      expect(playFrames(exercise, perform(script, { ...scene, fps })).reps).toBe(reps);
    }),
    { numRuns: 60 }
  );
});

test('mirroring, scaling and shifting the picture change no count', () => {
  const transforms = fc.record({
    flip: fc.constantFrom(1, -1),
    scale: between(0.01, 20),
    dx: between(-500, 500),
    dy: between(-500, 500),
  });
  fc.assert(
    fc.property(sets, transforms, ({ exercise, scene, script }, { flip, scale, dx, dy }) => {
      const frames = perform(script, { ...scene, noise: 1, withSize: false });
      const moved = mapKeypoints(frames, (point) => ({
        ...point,
        // The model takes a mirror image for a person, whose left is the user's right.
        name:
          flip === 1 ? point.name : point.name.replace(/left|right/, (side) => OTHER_SIDE[side]),
        x: flip * point.x * scale + dx,
        y: point.y * scale + dy,
        world: { ...point.world, x: flip * point.world.x },
      }));
      const { reps, heldSeconds } = playFrames(exercise, frames);
      expect(playFrames(exercise, moved)).toMatchObject({ reps, heldSeconds });
    }),
    { numRuns: 40 }
  );
});

const anyNumber = fc.oneof(fc.double(), fc.constantFrom(NaN, 0, Infinity), between(0, 384));
const anyKeypoint = fc.record(
  {
    name: fc.constantFrom(...KEYPOINT_NAMES, 'left_ear', 'tail'),
    x: anyNumber,
    y: anyNumber,
    confidence: fc.oneof(fc.constant(1), anyNumber),
    world: fc.record({ x: anyNumber, y: anyNumber, z: anyNumber }),
  },
  { requiredKeys: ['name', 'x', 'y', 'confidence'] }
);
const damage = fc.array(
  fc.record({
    at: fc.nat(),
    ts: fc.option(anyNumber, { nil: undefined }),
    keypoints: fc.array(anyKeypoint, { maxLength: 14 }),
  }),
  { maxLength: 25 }
);

test('no damage to the frames throws, lowers a count, or puts a NaN on the screen', () => {
  fc.assert(
    fc.property(sets, damage, ({ exercise, scene, script }, faults) => {
      const frames = perform(script, scene);
      const session = createSession(exercise, 'active');
      let before = session.view();
      frames.forEach((frame, index) => {
        const fault = faults.find(({ at }) => at % frames.length === index);
        const keypoints = [...frame.keypoints, ...(fault?.keypoints ?? [])];
        session.see({ ...frame, keypoints, ts: fault?.ts ?? frame.ts }, frame.ts);
        const view = session.view();
        const sound =
          view.reps >= before.reps &&
          view.heldSeconds >= before.heldSeconds &&
          view.progress >= 0 &&
          view.progress <= 1;
        if (!sound) throw new Error(`${JSON.stringify(before)} became ${JSON.stringify(view)}`);
        before = view;
      });
    }),
    { numRuns: 80 }
  );
});

test('whatever was seen before, a user who settles and exercises is counted in full', () => {
  const glimpses = fc.array(
    fc.record({
      hidden: fc.subarray(['ankle', 'shoulder', 'wrist', 'left_knee', 'right_elbow']),
      z: between(-1.4, 1.5),
      yaw: fc.integer({ min: 0, max: 180 }),
    }),
    { minLength: 1, maxLength: 3 }
  );
  fc.assert(
    fc.property(fc.constantFrom('squat', 'pushup'), glimpses, (exercise, seen) => {
      const rep = { squat, pushup }[exercise];
      const [start] = rep();
      const at = (z, yaw, ms) => ({
        ms,
        at: () => ({ ...start.at(0), place: point(0, 0, z), yaw }),
      });
      const before = seen.map(({ hidden, z, yaw }) =>
        seenAs({ confidence: Object.fromEntries(hidden.map((name) => [name, 0])) }, at(z, yaw, 500))
      );
      const counter = EXERCISE_RULES[exercise].createCounter();
      const repsAfter = (script, startTs) => {
        asModel(film(exercise, script, { ...ON_THE_FLOOR, startTs }))
          .map(readBody)
          .filter((body) => sidesWith(body, EXERCISE_RULES[exercise].joints).length > 0)
          .forEach(counter.update);
        return counter.read().reps;
      };
      const settled = repsAfter([before, at(0, 90, 3000)], 0);
      expect(repsAfter([rep({ reps: 2 }), hold(300)], 3000 + 500 * seen.length) - settled).toBe(2);
    }),
    { numRuns: 60 }
  );
});
