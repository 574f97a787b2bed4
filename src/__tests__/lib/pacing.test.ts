import { createNeed, mayRepeat, noteSkeleton } from '@/features/pose/lib/need';
import { absent, hold, plank, pushup, seenAs, squat, stand } from '@/features/pose/scripted/moves';
import { perform } from '@/features/pose/scripted/perform';

import { ON_THE_FLOOR, playFrames } from '../support/counting';
import { paced } from '../support/paced';

const FLOOR_WORK = { height: 0.1, pitch: 8, orientation: 'landscape' };

const filmed = (script, scene = {}) => perform(script, { fps: 30, noise: 1, ...scene });

/** How often the model runs. */
function fpsBetween(frames, from, to) {
  const runs = frames.filter(({ ts, repeated }) => ts >= from && ts < to && !repeated);
  return (runs.length * 1000) / (to - from);
}

test.each([
  ['a plank', 'plank', plank(20_000), 1, 1.5],
  ['a rest', 'squat', stand(20_000), 1, 1.5],
  ['an empty room', 'squat', absent(20_000), 4, 4.5],
  ['squats of 2.5 s', 'squat', squat({ reps: 8, ms: 2500 }), 6, 7],
  ['squats of 0.7 s', 'squat', squat({ reps: 30, ms: 700 }), 14, 15.1],
])('%s gets the frames that it needs', (_, exercise, script, fewest, most) => {
  const fps = fpsBetween(paced(exercise, filmed(script, { noise: 0.5 })), 5000, 20_000);
  expect(fps).toBeGreaterThanOrEqual(fewest);
  expect(fps).toBeLessThanOrEqual(most);
});

test('a quick rep after slow ones is seen at its bottom, before its tempo is known', () => {
  const frames = paced(
    'squat',
    filmed([squat({ reps: 2, ms: 3000 }), squat({ ms: 600 }), hold(500)])
  );
  expect(Math.min(...frames.map(({ ts }) => Math.abs(ts - 6300)))).toBeLessThan(40);
});

test('a quick sway is not taken for quick reps', () => {
  const frames = paced('squat', filmed(squat({ reps: 20, ms: 600, depth: 0.08 }), { noise: 0 }));
  expect(fpsBetween(frames, 2000, 12_000)).toBeLessThan(12);
});

test('the limit holds, however fast the reps', () => {
  expect(
    fpsBetween(paced('squat', filmed(squat({ reps: 20, ms: 600 })), 8), 0, 12_000)
  ).toBeCloseTo(8, 0);
});

test.each([
  ['a body', absent(5000)],
  ['a pair of knees', seenAs({ confidence: { knee: 0.45 } }, hold(5000))],
])('%s that vanishes is sought at full pace until the banner is due', (_, gone) => {
  const frames = paced('plank', filmed([plank(5000), gone], FLOOR_WORK));
  const missed = frames.find(({ ts, repeated }) => ts >= 5000 && !repeated).ts;
  expect(fpsBetween(frames, missed, missed + 1400)).toBeGreaterThan(14.5);
  expect(fpsBetween(frames, 8000, 10_000)).toBeLessThan(5);
});

test('a pose that differs from the last is soon checked, in case the model misread it', () => {
  const [{ keypoints }] = filmed(plank(100), FLOOR_WORK);
  const standsFor = (kneeShift) => {
    const need = createNeed();
    noteSkeleton(need, 0, keypoints, []);
    noteSkeleton(
      need,
      1000,
      keypoints.map((point) =>
        point.name.endsWith('knee') ? { ...point, y: point.y + kneeShift } : point
      ),
      []
    );
    return [100, 300, 900, 1000].filter((ms) => mayRepeat(need, 1000 + ms)).at(-1);
  };
  expect([standsFor(1), standsFor(8)]).toEqual([900, 100]);
});

describe('a joint that comes and goes', () => {
  const SLOW = { reps: 6, ms: 2500 };
  const SETS = { squat: [squat(SLOW), {}], pushup: [pushup(SLOW), FLOOR_WORK] };
  function fpsWithFlickering(joint, exercise) {
    const [script, scene] = SETS[exercise];
    const confidence = (name, ms) => (name.endsWith(joint) && ms % 1000 > 300 ? 0.3 : 0.95);
    return fpsBetween(paced(exercise, filmed(seenAs({ confidence }, script), scene)), 5000, 15_000);
  }

  test.each([
    ['wrist', 'squat', 7],
    ['shoulder', 'squat', 7],
    ['knee', 'pushup', 8],
  ])('costs nothing as the %s of a %s', (joint, exercise, most) => {
    const fps = fpsWithFlickering(joint, exercise);
    expect(fps).toBeLessThan(most);
    expect(fps).toBeCloseTo(fpsWithFlickering('nose', exercise), 0);
  });

  test.each([
    ['knee', 'squat'],
    ['wrist', 'pushup'],
  ])('is sought as the %s of a %s', (joint, exercise) => {
    expect(fpsWithFlickering(joint, exercise)).toBeGreaterThan(11);
  });
});

describe('pacing costs no rep', () => {
  const SEEDS = [1, 2, 3];

  test.each([0, 60, 120, 180])('fast reps that start %p ms into a slow beat', (offset) => {
    const squats = [
      stand(4000 + offset),
      squat({ reps: 2, ms: 3000 }),
      squat({ reps: 5, ms: 600, depth: 0.6 }),
      hold(4000),
      squat({ ms: 600, depth: 0.6 }),
      hold(400),
    ];
    expect(playFrames('squat', paced('squat', filmed(squats, ON_THE_FLOOR))).reps).toBe(8);
    const pushups = [pushup(), hold(4000 + offset), pushup({ reps: 5, ms: 700 }), hold(400)];
    expect(playFrames('pushup', paced('pushup', filmed(pushups, FLOOR_WORK))).reps).toBe(6);
  });

  test.each(SEEDS)(
    '20 single pushups of 0.6 s, each after a rest of 3 to 5 s (seed %p)',
    (seed) => {
      const rests = Array.from({ length: 20 }, (_, rep) => 3000 + ((rep * 737 * seed) % 2000));
      const script = [
        pushup({ ms: 2000 }),
        rests.map((ms) => [hold(ms), pushup({ ms: 600 })]),
        hold(400),
      ];
      const played = playFrames('pushup', paced('pushup', filmed(script, { ...FLOOR_WORK, seed })));
      expect(played).toMatchObject({ reps: 21, hints: [] });
    }
  );

  test.each(SEEDS)(
    'a 60 s plank whose knees drop to 0.45 in a fifth of frames (seed %p)',
    (seed) => {
      const unlucky = (ms) => (Math.imul(Math.round(ms) ** 2 + seed, 0x9e3779b1) >>> 8) % 5 === 0;
      const confidence = (name, ms) => (name.endsWith('knee') && unlucky(ms) ? 0.45 : 0.95);
      const frames = paced('plank', filmed(plank(61_000), { ...FLOOR_WORK, seed, confidence }));
      expect(playFrames('plank', frames)).toMatchObject({ reps: 6, states: ['active'] });
    }
  );

  test.each([1300, 1400])(
    'a plank with one gap of %p ms keeps its block, with no banner',
    (gapMs) => {
      for (let timing = 0; timing < 10; timing++) {
        const script = [plank(6000 + timing * 27), absent(gapMs), hold(5000)];
        const played = playFrames('plank', paced('plank', filmed(script, FLOOR_WORK)));
        expect(played).toMatchObject({ reps: 1, states: ['active'] });
      }
    }
  );
});
