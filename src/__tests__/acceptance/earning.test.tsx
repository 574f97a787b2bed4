import { screen } from 'expo-router/testing-library';

import { absent, getDown, hold, plank, pushup, squat, stand } from '@/features/pose/scripted/moves';
import { walkBack, walkOut } from '@/features/pose/scripted/walking';
import { perform } from '@/features/pose/scripted/perform';

import { expectShown, killApp, launchApp, pass, tap } from '../support/app';
import { fakeCamera } from '../support/fakeCamera';
import { fakeStorage } from '../support/fakeStorage';
import { BANNER, openSession, startSquats } from '../support/session';

test('check 1: five squats after the countdown deposit 5.0 minutes', async () => {
  await startSquats();
  await fakeCamera.play([squat({ reps: 5 }), stand(500)]);
  expectShown('Reps: 5');
  expectShown('Earned: 5.0 min');

  await tap('Finish');
  expect(screen).toHavePathname('/summary');
  expectShown('Reps: 5');
  expectShown('Deposited: 5.0 min');
  expectShown('New balance: 5.0 min');

  await tap('Done');
  expect(screen).toHavePathname('/');
  expectShown('Balance: 5.0 min');
  await killApp();
  await launchApp();
  expectShown('Balance: 5.0 min');
});

test('check 2: getting into position during the countdown counts nothing', async () => {
  const scene = { orientation: 'landscape' };
  const rep = pushup({ reps: 1, ms: 1200 });
  // One whole pushup is done before the countdown ends, and two after it.
  const frames = perform(
    [stand(1200), getDown(rep, 2000), hold(300), rep, hold(2300), rep, rep, hold(500)],
    scene
  );
  const between = (from, to) =>
    frames
      .filter(({ ts }) => ts >= from && ts < to)
      .map((frame) => ({ ...frame, ts: frame.ts - from }));

  await openSession('Pushups');
  await fakeCamera.playFrames(between(0, 4800));
  expect(screen.getByLabelText(/^Starting in \d$/)).toBeOnTheScreen();
  await fakeCamera.playFrames(between(4800, 7000));
  expect(screen.getByText('Counting')).toBeOnTheScreen();
  expectShown('Reps: 0');

  await fakeCamera.playFrames(between(7000, Infinity));
  expectShown('Reps: 2');
});

test('check 3: walking out of frame raises the banner within 2 s, and squats there count nothing', async () => {
  await startSquats();
  await fakeCamera.play([squat({ reps: 2 }), stand(500)]);

  const frames = perform([
    stand(100),
    walkOut('left'),
    squat({ reps: 3 }),
    walkBack(),
    stand(1500),
  ]);
  const lastSeen = frames.findIndex(({ keypoints }) =>
    keypoints.every(({ name, confidence }) => !/hip|knee/.test(name) || confidence < 0.5)
  );
  const twoSecondsOn = frames.findIndex(({ ts }) => ts >= frames[lastSeen].ts + 1900);
  await fakeCamera.playFrames(frames.slice(0, twoSecondsOn));
  expect(screen.getByText(BANNER)).toBeOnTheScreen();
  expect(screen.getByText('Move right')).toBeOnTheScreen();
  expect(screen.getByText('Your reps are safe')).toBeOnTheScreen();

  const { ts: start } = frames[twoSecondsOn];
  await fakeCamera.playFrames(
    frames.slice(twoSecondsOn).map((frame) => ({ ...frame, ts: frame.ts - start }))
  );
  expect(screen.queryByText(BANNER)).toBeNull();
  expectShown('Reps: 2');

  await fakeCamera.play([squat({ reps: 1 }), stand(500)]);
  expectShown('Reps: 3');
});

test.each([
  ['an empty picture', (ms) => fakeCamera.play(absent(ms))],
  ['a silent source', pass],
])('check 3: %s raises the banner after 1.5 s and not before', async (_name, unseenFor) => {
  await startSquats();
  await unseenFor(1300);
  expect(screen.queryByText(BANNER)).toBeNull();
  await unseenFor(400);
  expect(screen.getByText(BANNER)).toBeOnTheScreen();
});

test('check 4: a 32 s plank at 0.5 deposits 1.5 minutes', async () => {
  fakeStorage.put('rates', { squat: 10, pushup: 10, plank: 5 });
  await openSession('Plank');
  // The countdown ends 5.6 s in, and the plank is held for 32 s from there.
  await fakeCamera.play([stand(1500), getDown(plank(1), 2500), plank(1700), plank(32_000)], {
    orientation: 'landscape',
    fps: 5,
  });
  expect(screen.getByLabelText(/^Held: 3[12] s$/)).toBeOnTheScreen();

  await tap('Finish');
  expectShown('Reps: 3');
  expectShown('Deposited: 1.5 min');
  expectShown('New balance: 1.5 min');
});
