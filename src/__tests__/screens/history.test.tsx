import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { bankSession } from '@/features/session/banking';

import {
  expectShown,
  expectText,
  killApp,
  launchApp,
  leaveAndReturn,
  pass,
  tap,
} from '../support/app';
import { launchWith } from '../support/blocking';
import { fakeScreenTime } from '../support/fakeScreenTime';
import { fakeStorage } from '../support/fakeStorage';
import {
  finishedSession,
  seedHistory,
  sessionEntry,
  sessionsUpTo,
  unlockEntry,
} from '../support/history';

const HOUR = 3_600_000;
const DAY = 24 * HOUR;

const deletable = () => screen.queryAllByRole('button', { name: /^Delete \w/ });
const list = () => screen.getByTestId('history-list');
const listedReps = () => list().props.data.map(({ entry }) => entry.reps);
const scrollToEnd = () => act(async () => void fireEvent(list(), 'endReached'));

async function deleteSquats(reps) {
  await tap(new RegExp(`^Delete Squats, ${reps} rep`));
  await tap('Delete');
}

describe('Home', () => {
  const wednesday = new Date(2027, 0, 13).getTime();
  const week = () =>
    screen.getAllByLabelText(/day: earned/).map(({ props }) => props['aria-label']);

  async function launchAtNoon() {
    await launchWith();
    await leaveAndReturn(() => fakeScreenTime.moveClock(wednesday + 12 * HOUR - Date.now()));
  }

  test('totals today and each of the last seven days, from midnight to midnight', async () => {
    seedHistory([
      sessionEntry(99, wednesday - 6 * DAY - 1),
      sessionEntry(7, wednesday - 6 * DAY),
      unlockEntry(9, wednesday - 1),
      ...Array.from({ length: 25 }, (_, n) => sessionEntry(1, wednesday + n)),
      unlockEntry(6, wednesday + HOUR, 4),
    ]);
    await launchAtNoon();
    expectShown('Earned today: 25.0 min');
    expectShown('Spent today: 2.0 min');
    expect(week()).toEqual([
      'Thursday: earned 7.0 min, spent 0.0 min',
      ...['Friday', 'Saturday', 'Sunday', 'Monday'].map(
        (day) => `${day}: earned 0.0 min, spent 0.0 min`
      ),
      'Tuesday: earned 0.0 min, spent 9.0 min',
      'Wednesday: earned 25.0 min, spent 2.0 min',
    ]);
  });

  test('follows a deposit, an unlock, its refund and midnight', async () => {
    await launchAtNoon();
    expectShown('Earned today: 0.0 min');
    await act(() => bankSession(finishedSession(3), false));
    await tap('Spend minutes');
    await tap('Unlock');
    expectShown('Earned today: 3.0 min');
    expectShown('Spent today: 5.0 min');
    await tap('Relock now');
    expectShown('Spent today: 1.0 min');

    await pass(12 * HOUR);
    expectShown('Earned today: 0.0 min');
    expect(week().at(-2)).toBe('Wednesday: earned 3.0 min, spent 1.0 min');
  });
});

test('Home, Settings and History read two pages at most of ten years', async () => {
  seedHistory(sessionsUpTo(10_002));
  const read = new Set();
  fakeStorage.beforeRead = (key) => key.startsWith('history') && read.add(key);
  await launchWith();
  await tap('Settings');
  await tap('All history');
  expect([...read]).toEqual(['history', 'history.499']);
});

describe('Settings', () => {
  test('lists the latest three above Reset, and deleting one brings up the next', async () => {
    seedHistory(sessionsUpTo(21));
    await launchWith({ url: '/settings' });
    const order = () =>
      screen
        .getAllByText(/^Squats, |^All history|^Reset all|^Terms/)
        .map(({ props }) => props.children);
    const rest = ['All history', 'Reset all data', 'Terms of use'];
    expect(order()).toEqual(['Squats, 21 reps', 'Squats, 20 reps', 'Squats, 19 reps', ...rest]);
    await deleteSquats(20);
    expect(order()).toEqual(['Squats, 21 reps', 'Squats, 19 reps', 'Squats, 18 reps', ...rest]);
  });

  test('lists an unlock at once, which can be deleted only once it has ended', async () => {
    await launchWith({ url: '/spend' });
    await tap('Unlock');
    await tap('Settings');
    expectText('Unlock, 5 min');
    expect(deletable()).toHaveLength(0);
    await pass(5 * 60_000 + 1000);
    expect(screen.getAllByText('Unlock, 5 min')).toHaveLength(1);
    expect(deletable()).toHaveLength(1);
  });

  test('a deleted session is gone from storage, from Home and from Summary', async () => {
    await launchWith({ url: '/settings' });
    const session = finishedSession(3);
    await act(() => bankSession(session, false));
    await pass();
    await deleteSquats(3);
    expectText('No history yet');
    expect([...fakeStorage.values.values()].join()).not.toContain(session.id);

    act(() => router.push('/summary'));
    await pass();
    expect(screen).toHavePathname('/');
    expectShown('Balance: 13.0 min');
    expectShown('Earned today: 0.0 min');
  });
});

describe('History', () => {
  test('scrolling reads older pages once each, past emptied ones', async () => {
    seedHistory(sessionsUpTo(42));
    fakeStorage.put('history.1', []);
    await launchWith({ url: '/history' });
    await scrollToEnd();
    await scrollToEnd();
    expect(listedReps()).toEqual([42, 41, ...Array.from({ length: 20 }, (_, i) => 20 - i)]);
  });

  test('deleting an entry lasts, and leaves the balance alone', async () => {
    seedHistory(sessionsUpTo(22));
    await launchWith({ url: '/history' });
    await scrollToEnd();
    await deleteSquats(22);
    await deleteSquats(20);
    expect(listedReps().slice(0, 2)).toEqual([21, 19]);
    await killApp();
    await launchApp('/history');
    await scrollToEnd();
    expect(listedReps().slice(0, 2)).toEqual([21, 19]);
    await tap('Back');
    expectShown('Balance: 10.0 min');
  });
});

describe('damaged history', () => {
  test('cannot grow the ledger past 40 entries, and can be reset alone', async () => {
    seedHistory(sessionsUpTo(45));
    fakeStorage.values.set('history', 'damaged');
    await launchWith();
    expectText(/last seven days cannot be shown/);
    for (let n = 1; n <= 50; n++) {
      await act(() => bankSession(finishedSession(1, { id: `new-${n}` }), false));
    }
    expect(fakeStorage.get('ledger').unfiled).toHaveLength(40);

    await tap('Settings');
    await tap('Reset only history');
    await tap('Erase history');
    expect(deletable()).toHaveLength(3);
    expect(fakeStorage.get('ledger').unfiled).toEqual([]);
    await tap('Back');
    expectShown('Balance: 60.0 min');
    expectShown('Earned today: 40.0 min');
    expectText('1 app blocked');
  });

  test('in an older page is reported where the list reaches it, and can be reset there', async () => {
    seedHistory(sessionsUpTo(60));
    fakeStorage.values.set('history.1', 'damaged');
    await launchWith({ url: '/history' });
    await scrollToEnd();
    expect(listedReps()).toHaveLength(20);
    await tap('Reset only history');
    await tap('Erase history');
    expectText('No history yet');
    expect([...fakeStorage.values.keys()].filter((key) => key.startsWith('history'))).toEqual([]);
  });
});
