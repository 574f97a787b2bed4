import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { bankSession, RETRY_AFTER_MS } from '@/features/session/banking';

import { expectShown, expectText, pass, tap } from '../support/app';
import { APP, launchWith } from '../support/blocking';
import { fakeScreenTime } from '../support/fakeScreenTime';
import { finishedSession } from '../support/history';
import { fillDisk, freeDisk } from '../support/process';

async function finish(session) {
  await act(() => bankSession(session, false));
  act(() => router.push('/summary'));
  await pass();
}

test('leads straight to spending what was earned', async () => {
  await launchWith({ tenths: 0 });
  await finish(finishedSession(5));
  await tap('Spend minutes');
  await tap('Unlock');
  expect(screen).toHavePathname('/');
  expect(fakeScreenTime.isShielded(APP)).toBe(false);
});

test.each([
  ['under a minute', [APP], 9],
  ['nothing locked', [], 10],
])('offers only Done with %s', async (_, items, rateTenths) => {
  await launchWith({ tenths: 0, items });
  await finish(finishedSession(1, { rateTenths }));
  expect(screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel)).toEqual([
    'Done',
  ]);
});

test.each([
  [1, 38, '10 s paid. The other 28 s did not, because a rep is 10 s without a break.'],
  [0, 27, 'A rep is 10 s without a break'],
  [3, 30, null],
])('a plank of %i reps in %i s says: %s', async (reps, heldSeconds, words) => {
  await launchWith();
  await finish(finishedSession(reps, { exercise: 'plank', heldSeconds }));
  if (words) expectText(words);
  else expect(screen.queryByText(/without a break/)).toBeNull();
});

test('what a failed deposit owes is named on Home and on each Summary until it is paid', async () => {
  await launchWith({ tenths: 0 });
  fillDisk();
  await finish(finishedSession(3));
  expectText(/^You are owed 3.0 min, /);
  expectShown('Earned: 3.0 min');
  await tap('Done');
  expectText(/^You are owed 3.0 min/);

  await finish(finishedSession(0));
  expectText(/^You are owed 3.0 min from earlier/);
  expectShown('Deposited: 0.0 min');
  await tap('Done');
  await finish(finishedSession(2));
  expectText(/^You are owed 5.0 min/);
  await tap('Done');

  freeDisk();
  await pass(RETRY_AFTER_MS);
  expectShown('Balance: 5.0 min');
  expect(screen.queryByText(/You are owed/)).toBeNull();
});
