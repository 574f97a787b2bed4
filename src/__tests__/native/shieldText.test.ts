import { depositSession } from '@/features/balance/deposits';
import { savePick } from '@/features/blocking/selection';
import { resetBlocking, watchBlocking } from '@/features/blocking/shield';
import { relockNow, startUnlock } from '@/features/blocking/unlock';
import { eraseStoredValues } from '@/shared/storage/storedValue';

import { fakeScreenTime as phone } from '../support/fakeScreenTime';
import { APP, foreground, startLockedPhone } from '../support/lockedPhone';
import { pickOf } from '../support/selection';

const MINUTE = 60_000;

let stopWatching;

async function start(minutes) {
  await startLockedPhone({ minutes });
  stopWatching = watchBlocking();
}

const subtitle = () => phone.shieldOver('Feed').subtitle;
const deposit = (reps) =>
  depositSession({
    id: 'session',
    exercise: 'squat',
    startedAt: new Date().toISOString(),
    savedAt: new Date().toISOString(),
    reps,
    heldSeconds: 0,
    rateTenths: 5,
  });

afterEach(() => stopWatching());

test('the shield names the blocked app, and its button opens ours where iOS can', async () => {
  await start(10);
  expect(phone.shieldOver('Feed')).toMatchObject({
    title: 'Feed is locked',
    behavior: 'openApp',
    openAppButtonLabel: 'Open Earned Time',
    primaryButtonLabel: 'Close',
  });
});

test.each([
  [0, 'You have no minutes. Open Earned Time to earn some.'],
  [0.9, 'You have 0.9 min, too little to unlock. Open Earned Time to earn more.'],
  [1, 'You have 1.0 min. Open Earned Time to unlock, or to earn more.'],
])('with a balance of %s it says "%s"', async (minutes, words) => {
  await start(minutes);
  expect(subtitle()).toBe(words);
});

test('it shows a deposit at once', async () => {
  await start(0);
  await deposit(7);
  expect(subtitle()).toContain('You have 3.5 min');
});

test('it shows what a spend left, when iOS relocks with the app closed', async () => {
  await start(10);
  await startUnlock(6);
  stopWatching();
  phone.sleep(7 * MINUTE);
  expect(phone.isShielded(APP)).toBe(true);
  expect(subtitle()).toContain('You have 4.0 min');
});

test('it shows a refund', async () => {
  await start(10);
  await startUnlock(6);
  phone.sleep(2 * MINUTE);
  await relockNow();
  expect(subtitle()).toContain('You have 8.0 min');
});

test('a kill between the deposit and the text is made good at the next launch', async () => {
  await start(1);
  stopWatching();
  await deposit(2);
  expect(subtitle()).toContain('You have 1.0 min');
  await foreground();
  expect(subtitle()).toContain('You have 2.0 min');
});

test('a reset leaves no text, and the next pick has it before the shield goes up', async () => {
  await start(10);
  await resetBlocking();
  await eraseStoredValues();
  expect(phone.defaults.has('shieldConfiguration')).toBe(false);

  const shown = [];
  phone.beforeCall = (name) => name === 'blockSelection' && shown.push(subtitle());
  await savePick(pickOf([APP]));
  expect(shown).toEqual([expect.stringContaining('You have no minutes')]);
});
