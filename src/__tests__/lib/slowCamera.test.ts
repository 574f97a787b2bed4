import { hold, pose, pushup, squat, stand } from '@/features/pose/scripted/moves';
import { perform } from '@/features/pose/scripted/perform';
import { onHands } from '@/features/pose/scripted/postures';
import { createPaceWatch } from '@/features/session/lib/paceWatch';

import { coachFrames, FILMING, scenesAtHome, spokenIn } from '../support/coaching';
import { fidget } from '../support/otherMoves';

const READY_MS = 8000;
const onStraightArms = pose(onHands({ elbow: 170 }), READY_MS);

const play = (exercise, script, fps) => scenesAtHome(exercise, script, { fps });
const slowDownsIn = (scenes) => scenes.filter(({ status }) => status.title === 'Slow down');

test.each([4, 3, 2])(
  '20 pushups of 0.7 s at %s frames a second all count, or are told to slow down',
  (fps) => {
    const scenes = play('pushup', [onStraightArms, pushup({ reps: 20, ms: 700 }), hold(600)], fps);
    const told = spokenIn(scenes).filter((words) => words === 'Slow down');
    expect(scenes.at(-1).reps === 20 || told.length >= 2).toBe(true);
  }
);

test('the advice stays up through the set, and goes with the first slow reps', () => {
  const fast = pushup({ reps: 12, ms: 700 });
  const scenes = play('pushup', [onStraightArms, fast, pushup({ reps: 3, ms: 2400 })], 3);
  const shown = slowDownsIn(scenes);
  expect(shown[0].at).toBeLessThan(READY_MS + 3000);
  expect(scenes.indexOf(shown.at(-1)) - scenes.indexOf(shown[0]) + 1).toBe(shown.length);
  expect(shown.at(-1).at).toBeLessThan(READY_MS + 12 * 700 + 4800);
});

test.each([
  ['fast reps that all count', 'pushup', [onStraightArms, pushup({ reps: 20, ms: 700 })], 6],
  ['slow reps on a slow phone', 'squat', [stand(READY_MS), squat({ reps: 5, ms: 3500 })], 2],
  ['shallow reps', 'pushup', [onStraightArms, pushup({ reps: 8, ms: 800, bottom: 122 })], 30],
  ['fidgeting', 'squat', fidget(60_000), 2],
])('%s are not told to slow down', (_name, exercise, script, fps) => {
  expect(slowDownsIn(play(exercise, script, fps)).length).toBe(0);
});

describe('reps of four frames', () => {
  const frames = perform(pushup({ reps: 3, ms: 1000 }), { ...FILMING.pushup, fps: 4 });
  function isTooFast(repsAt, nowAt) {
    const watch = createPaceWatch('pushup');
    frames.forEach((frame) => watch.see(frame, repsAt(frame.ts), nowAt(frame.ts)));
    return watch.isTooFast(nowAt(3000));
  }
  const onTime = (ts) => ts;
  const allPaid = (ts) => Math.floor(ts / 1000);

  test('are too fast only when they go unpaid', () => {
    expect(isTooFast(() => 0, onTime)).toBe(true);
    expect(isTooFast(allPaid, onTime)).toBe(false);
  });

  test('are not judged across a pause in counting', () => {
    expect(isTooFast(allPaid, (ts) => (ts > 1600 ? ts + 10_000 : ts))).toBe(false);
  });
});

test.each([
  ['hip', 15],
  ['shoulder', 4],
])(
  'a squatter whose %s jumps about at %s frames a second is not told to slow down',
  (joint, fps) => {
    const frames = perform(stand(15_000), { ...FILMING.squat, fps }).map((frame, index) => ({
      ...frame,
      keypoints: frame.keypoints.map((point) =>
        point.name.endsWith(joint) ? { ...point, y: point.y + (index % 2) * 15 } : point
      ),
    }));
    expect(slowDownsIn(coachFrames('squat', frames)).length).toBe(0);
  }
);
