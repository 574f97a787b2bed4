import { absent, getDown, hold, plank, squat, stand } from '@/features/pose/scripted/moves';
import { walkBack, walkOut } from '@/features/pose/scripted/walking';

import { scenesOf, spokenIn } from '../support/coaching';

const COUNTDOWN = ['5', '4', '3', '2', '1', 'Go'];

const wordsFor = (exercise, script, filming = {}) => spokenIn(scenesOf(exercise, script, filming));

test('a set is talked through: the countdown, each rep, lost and found', () => {
  const away = [walkOut('left'), hold(2000), walkBack(), stand(1000)];
  expect(wordsFor('squat', [stand(6500), squat({ reps: 2 }), away, squat(), stand(300)])).toEqual([
    ...COUNTDOWN,
    '1',
    '2',
    '2 minutes earned',
    "Can't see you. Move right",
    'Counting again',
    '3',
  ]);
});

test('a plank is called every 10 s, and not every second', () => {
  const script = [stand(1500), getDown(plank(1)), plank(24_000)];
  expect(wordsFor('plank', script, { orientation: 'landscape', fps: 5 })).toEqual([
    ...COUNTDOWN,
    'Holding. 10 seconds to go',
    '5 seconds to go',
    '10 seconds. 1 minute earned',
    '20 seconds. 2 minutes earned',
  ]);
});

test('a try that does not count is given its reason, once', () => {
  const script = [stand(6500), squat({ depth: 0.18 }), stand(1000)];
  expect(wordsFor('squat', script)).toEqual([...COUNTDOWN, 'Go lower']);
});

test('leaving during the countdown says so, and the countdown starts over', () => {
  expect(wordsFor('squat', [stand(1000), absent(3000), stand(6500)])).toEqual([
    '5',
    '4',
    'Get into view. Show your whole body',
    ...COUNTDOWN,
  ]);
});
