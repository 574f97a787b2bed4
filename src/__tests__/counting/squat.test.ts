import {
  getDown,
  getUp,
  hold,
  moveInto,
  pushup,
  squat,
  stand,
} from '@/features/pose/scripted/moves';
import { perform } from '@/features/pose/scripted/perform';
import { squatting } from '@/features/pose/scripted/postures';
import { walkBack, walkTo } from '@/features/pose/scripted/walking';

import { mapKeypoints, ON_THE_FLOOR, play, playFrames } from '../support/counting';
import { bow, curl, fidget, hop, jumpSquat, nudgePhone } from '../support/otherMoves';

const squats = (script, scene = {}) => play('squat', [stand(1000), script, hold(500)], scene);
const VIEWS = [0, 45, 90].map((yaw) => ({ ...ON_THE_FLOOR, yaw }));

describe('the thresholds', () => {
  test.each([
    [0.24, 0],
    [0.26, 3],
  ])('three drops of %p thigh lengths count %p', (depth, reps) => {
    expect(squats(squat({ reps: 3, depth })).reps).toBe(reps);
  });

  test.each([
    [0.09, 3],
    [0.11, 0],
  ])('three returns to %p below standing count %p', (riseTo, reps) => {
    expect(squats(squat({ reps: 3, riseTo }), { withWorld: false }).reps).toBe(reps);
  });

  test.each([
    [0.49, 0],
    [0.5, 3],
  ])('knees at confidence %p count %p', (knee, reps) => {
    expect(squats(squat({ reps: 3 }), { confidence: { knee } }).reps).toBe(reps);
  });
});

describe.each(VIEWS)('from the floor, turned $yaw degrees', (view) => {
  test.each([
    ['full squats', squat({ reps: 3 }), 3],
    ['half squats', squat({ reps: 3, depth: 0.4 }), 3],
    ['squats of 0.6 s', squat({ reps: 5, depth: 0.6, ms: 600 }), 5],
    ['a squat of 20 s', squat({ ms: 20_000 }), 1],
    ['a half squat of 20 s', squat({ ms: 20_000, depth: 0.35 }), 1],
    ['a long pause at the bottom', squat({ pauseMs: 10_000 }), 1],
    ['jump squats', jumpSquat({ reps: 3 }), 3],
    ['jump squats with deep landings', jumpSquat({ reps: 3, landing: 0.5 }), 3],
    [
      'a squat on each of three spots',
      [0.8, -0.3]
        .map((z) => [squat({ depth: 0.5 }), walkTo({ z }), stand(200)])
        .concat(squat({ depth: 0.5 })),
      3,
    ],
    ['a squat, then coming to press Finish', [squat(), walkTo({ z: -1.6 }), bow()], 1],
  ])('%s count', (_, script, reps) => {
    expect(squats(script, view).reps).toBe(reps);
  });

  test.each([
    ['a step back and forward', [0.5, 0].map((z) => walkTo({ z, turn: false, ms: 1000 }))],
    ['walking away and back', [walkTo({ z: 1.5 }), walkTo({ z: -0.5 }), walkBack()]],
    ['bowing', bow({ reps: 3 })],
    ['hopping', hop({ reps: 5 })],
    ['nudging the phone', [5, -5, -5, 5].map((pitch) => [nudgePhone({ pitch }), hold(400)])],
    ['curls', curl({ reps: 3 })],
    ['getting down to do pushups', [getDown(pushup()), pushup({ reps: 2 }), getUp()]],
  ])('%s counts nothing', (_, script) => {
    expect(squats(script, view).reps).toBe(0);
  });

  test('the picture alone is enough: no size and no 3D pose', () => {
    const bare = { ...view, withSize: false, withWorld: false };
    expect(squats([squat({ reps: 3 }), bow(), hop()], bare).reps).toBe(3);
  });

  test('standing, swaying and fidgeting for 60 s with noise counts nothing', () => {
    expect(squats(fidget(60_000), { ...view, noise: 1.5 }).reps).toBe(0);
  });
});

test('squats count with the feet and the shoulders out of frame', () => {
  const confidence = { ankle: 0, shoulder: 0, elbow: 0, wrist: 0, nose: 0 };
  expect(squats(squat({ reps: 3, depth: 0.5 }), { confidence }).reps).toBe(3);
});

test('a squat that began before counting did is not paid', () => {
  expect(play('squat', [squat({ from: 0.9 }), squat(), hold(300)]).reps).toBe(1);
});

test('an upside-down skeleton gives no reps, and standing is not learned from it', () => {
  const frames = perform([
    stand(1000),
    squat({ reps: 2 }),
    stand(2500),
    squat({ reps: 3 }),
    hold(300),
  ]);
  const flipped = mapKeypoints(frames, (point, { ts, size }) =>
    ts > 5000
      ? point
      : { ...point, y: size.height - point.y, world: { ...point.world, y: -point.world.y } }
  );
  const { views, reps } = playFrames('squat', flipped);
  expect(views.findLast(({ ts }) => ts <= 5000).reps).toBe(0);
  expect(reps).toBe(3);
});

test('one frame with the hips in the wrong place is no squat', () => {
  const [bottom] = perform(squat({ from: 0.4, depth: 0.4 }));
  const frames = perform(stand(3000)).map((frame, index) =>
    index === 20 ? { ...bottom, ts: frame.ts } : frame
  );
  expect(playFrames('squat', frames).reps).toBe(0);
});

test.each([6, 8, 10, 14, 20])(
  'a frame with the hips %p pixels too high costs no later squat',
  (error) => {
    const frames = mapKeypoints(
      perform([stand(2000), squat({ reps: 3 }), hold(500)]),
      (point, { ts }) => {
        const lift =
          { hip: error, knee: error * 0.6, ankle: error * 0.4 }[point.name.split('_')[1]] ?? error;
        return ts === 1000 ? { ...point, y: point.y - lift } : point;
      }
    );
    expect(playFrames('squat', frames).reps).toBe(3);
  }
);

describe('feedback', () => {
  test.each([
    ['Go lower', squat({ reps: 2, depth: 0.2 })],
    ['Stand all the way up', squat({ reps: 3, riseTo: 0.3 })],
    ['Stay on your feet', [getDown(pushup()), pushup({ reps: 2 })]],
    ['Keep your chest up', [moveInto({ ...squatting(0.4), lean: 80 }, 1000), stand(1000)]],
  ])('a try that does not count says "%s"', (hint, script) => {
    expect(squats(script)).toMatchObject({ reps: 0, hints: [hint] });
  });

  test('someone who never stands is told to', () => {
    const { hints } = play('squat', squat({ from: 0.9, riseTo: 0.7, reps: 2 }));
    expect(hints).toEqual(['Stand all the way up']);
  });

  test('good squats get no hint, and a good one clears the last', () => {
    expect(squats(squat({ reps: 3 })).hints).toEqual([]);
    expect(squats([squat({ depth: 0.2 }), squat({ ms: 1000 })])).toMatchObject({
      reps: 1,
      hint: null,
    });
  });

  test('progress only rises through a rep, and is half when it is deep enough', () => {
    const { views } = squats(squat());
    const progress = views.filter(({ reps }) => reps === 0).map((view) => view.progress);
    progress
      .slice(1)
      .forEach((value, at) => expect(value).toBeGreaterThanOrEqual(progress[at] - 1e-9));
    expect(views.find(({ ts }) => ts >= 1900).progress).toBeCloseTo(0.5);
    expect(Math.max(...progress)).toBeGreaterThan(0.9);
  });
});
