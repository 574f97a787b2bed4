import { createPacer, isFrameDue, scheduleNextFrame } from '@/features/pose/lib/pacing';
import { absent, hold, plank, pushup, squat, stand } from '@/features/pose/scripted/moves';
import { perform } from '@/features/pose/scripted/perform';

import { playFrames } from '../support/counting';

/** The frames of a 30 fps camera that the pacer takes. */
function paced(script, { maxFps = 15, ...scene } = {}) {
  const pacer = createPacer(maxFps);
  return perform(script, { fps: 30, noise: 0.5, ...scene }).filter(({ ts, keypoints }) => {
    const due = isFrameDue(pacer, ts);
    if (due) scheduleNextFrame(pacer, ts, keypoints);
    return due;
  });
}

const fpsBetween = (frames, from, to) =>
  (frames.filter(({ ts }) => ts >= from && ts < to).length * 1000) / (to - from);

test.each([
  ['a plank', plank(20_000), 4, 4.5],
  ['a rest', stand(20_000), 4, 4.5],
  ['an empty room', absent(20_000), 4, 4.5],
  ['squats of 2.5 s', squat({ reps: 8, ms: 2500 }), 7, 8],
  ['squats of 0.7 s', squat({ reps: 30, ms: 700 }), 14, 15.1],
])('%s gets the frames that it needs', (_, script, fewest, most) => {
  const fps = fpsBetween(paced(script), 5000, 20_000);
  expect(fps).toBeGreaterThanOrEqual(fewest);
  expect(fps).toBeLessThanOrEqual(most);
});

test('the limit holds, however fast the reps', () => {
  expect(fpsBetween(paced(squat({ reps: 20, ms: 600 }), { maxFps: 8 }), 0, 12_000)).toBeCloseTo(
    8,
    0
  );
});

test('a body that vanishes is sought at full pace until the banner is due', () => {
  const frames = paced([plank(5000), absent(5000)]);
  expect(fpsBetween(frames, 5300, 6300)).toBe(15);
  expect(fpsBetween(frames, 7000, 10_000)).toBeLessThan(5);
});

test.each([0, 60, 120, 180])('fast reps that start %p ms into a slow beat all count', (offset) => {
  const squats = [
    stand(4000 + offset),
    squat({ reps: 2, ms: 3000 }),
    squat({ reps: 5, ms: 600, depth: 0.6 }),
    hold(4000),
    squat({ ms: 600, depth: 0.6 }),
    hold(400),
  ];
  expect(playFrames('squat', paced(squats)).reps).toBe(8);
  const pushups = [pushup(), hold(4000 + offset), pushup({ reps: 5, ms: 700 }), hold(400)];
  expect(playFrames('pushup', paced(pushups, { orientation: 'landscape' })).reps).toBe(6);
});
