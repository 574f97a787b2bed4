import { withEntryToFile } from '@/features/balance/lib/filing';
import { depositSession, recoverSession, saveProgress } from '@/features/balance/deposits';
import { deleteHistoryEntry, readHistoryPage } from '@/features/balance/history';
import { ledger } from '@/features/balance/ledger';
import { refundMinutes, spendableMinutes } from '@/features/balance/lib/spending';
import { rates, stepRate } from '@/features/balance/rates';

import { fakeStorage } from '../support/fakeStorage';
import { forgetMemory } from '../support/forgetfulZustand';
import { fillDisk, freeDisk, idle, killedAtStep } from '../support/process';

const AT = '2027-01-01T10:00:00.000Z';

const session = (id, reps = 1, rateTenths = 10) => ({
  id,
  exercise: 'squat',
  startedAt: AT,
  savedAt: AT,
  reps,
  heldSeconds: 0,
  rateTenths,
});

const storedTenths = () => fakeStorage.get('ledger').balanceTenths;
const idsDown = (from, to) => Array.from({ length: from - to + 1 }, (_, i) => `s${from - i}`);

async function depositMany(count) {
  for (let n = 1; n <= count; n++) await depositSession(session(`s${n}`));
  await idle();
}

async function historyIds() {
  const newest = await readHistoryPage();
  const entries = [...newest.entries];
  for (let n = newest.number - 1; n >= 0; n--) entries.push(...(await readHistoryPage(n)).entries);
  return entries.map(({ id }) => id);
}

afterEach(idle);

describe('deposits', () => {
  test('tenths add up exactly', async () => {
    for (const id of ['a', 'b', 'c']) await depositSession(session(id, 1, 1));
    expect(storedTenths()).toBe(3);
  });

  test('a session with no reps leaves no trace', async () => {
    expect(await depositSession(session('a', 0))).toBeNull();
    expect(fakeStorage.values.size).toBe(0);
  });

  test('a second Finish and a late save of the same session pay nothing more', async () => {
    await Promise.all([depositSession(session('a', 5)), depositSession(session('a', 5))]);
    await saveProgress(session('a', 5));
    expect(await recoverSession()).toBeNull();
    expect(storedTenths()).toBe(50);
    expect(await historyIds()).toEqual(['a']);
  });

  test('a session that was left open is paid when the next one starts', async () => {
    await saveProgress(session('a', 3, 5));
    await depositSession(session('b', 1));
    expect(storedTenths()).toBe(25);
    expect(await historyIds()).toEqual(['b', 'a']);
  });

  test('a Finish that could not be saved can be tried again, with every rep', async () => {
    await saveProgress(session('a', 3));
    fillDisk();
    await expect(saveProgress(session('a', 4))).rejects.toThrow('could not be saved');
    await expect(depositSession(session('a', 4))).rejects.toThrow('could not be saved');
    freeDisk();
    await depositSession(session('a', 4));
    expect(storedTenths()).toBe(40);
  });

  test('a failed read never saves a balance of 0', async () => {
    await depositSession(session('a', 7));
    await idle();
    forgetMemory();
    fakeStorage.beforeRead = () => {
      throw new Error('locked');
    };
    await expect(recoverSession()).rejects.toThrow('could not be read');
    await expect(depositSession(session('b', 1))).rejects.toThrow('could not be read');
    expect(storedTenths()).toBe(70);
  });

  // With 20 entries the page is full, so filing the next takes one more write.
  test.each([
    [0, 3],
    [20, 4],
  ])(
    'with %i entries, a kill at each of the %i writes of Finish and two relaunches pay once',
    async (earlier, writes) => {
      for (let step = 0; step <= writes; step++) {
        fakeStorage.wipe();
        forgetMemory();
        await depositMany(earlier);
        await saveProgress(session('last', 5));
        const killed = await killedAtStep(step, () => depositSession(session('last', 5)));
        expect(killed).toBe(step < writes);
        await killedAtStep(1, recoverSession);
        await recoverSession();
        expect(storedTenths()).toBe(earlier * 10 + 50);
        expect(await historyIds()).toEqual(['last', ...idsDown(earlier, 1)]);
      }
    }
  );
});

describe('history', () => {
  test('is read newest first, in pages of 20', async () => {
    await depositMany(45);
    expect(await readHistoryPage()).toMatchObject({ number: 2, entries: { length: 5 } });
    expect(await historyIds()).toEqual(idsDown(45, 1));
  });

  test('a deposit touches no older page', async () => {
    await depositMany(45);
    const touched = new Set();
    fakeStorage.beforeRead = fakeStorage.beforeWrite = (key) => touched.add(key);
    await depositSession(session('new'));
    await idle();
    expect([...touched]).toEqual(['ledger', 'history']);
  });

  test('deleting removes one entry, from any page, and leaves the balance alone', async () => {
    await depositMany(25);
    await deleteHistoryEntry(1, 's25');
    await deleteHistoryEntry(0, 's1');
    forgetMemory();
    expect(await historyIds()).toEqual(idsDown(24, 2));
    expect((await ledger.load()).balanceTenths).toBe(250);
  });

  test('an entry can be deleted after its page has filled up', async () => {
    await depositMany(20);
    const { number } = await readHistoryPage();
    await depositSession(session('s21'));
    await deleteHistoryEntry(number, 's1');
    expect(await historyIds()).toEqual(idsDown(21, 2));
  });

  test('a damaged history is kept, and does not stop deposits', async () => {
    fakeStorage.values.set('history', 'damaged');
    await depositMany(2);
    await expect(readHistoryPage()).rejects.toThrow('damaged');
    expect(fakeStorage.values.get('history')).toBe('damaged');
    expect(fakeStorage.get('ledger')).toMatchObject({ balanceTenths: 20, unfiled: { length: 2 } });
  });
});

test('rates start at 1.0 and stop at 0.1 and 5.0', async () => {
  expect(await rates.load()).toEqual({ squat: 10, pushup: 10, plank: 10 });
  fakeStorage.put('rates', { squat: 2, pushup: 49, plank: 10 });
  expect([await stepRate('squat', -1), await stepRate('squat', -1)]).toEqual([true, false]);
  expect([await stepRate('pushup', 1), await stepRate('pushup', 1)]).toEqual([true, false]);
  expect(fakeStorage.get('rates')).toEqual({ squat: 1, pushup: 50, plank: 10 });
});

test.each([
  [9, 0],
  [10, 1],
  [109, 10],
  [2400, 240],
  [99_999, 240],
])('a balance of %i tenths buys at most %i minutes', (tenths, minutes) => {
  expect(spendableMinutes(tenths)).toBe(minutes);
});

test.each([
  [6, 0, 5],
  [6, 70_000, 5],
  [6, 70_001, 4],
  [6, 130_000, 4],
  [6, 130_001, 3],
  [6, 310_001, 0],
  [6, 360_000, 0],
  [1, 0, 0],
])('%i minutes relocked after %i ms refund %i', (spent, elapsedMs, refund) => {
  expect(refundMinutes(spent, spent * 60_000 - elapsedMs)).toBe(refund);
});

test('a ledger that was stored with many entries waiting is not cut down by the next', () => {
  const unfiled = Array.from({ length: 90 }, (_, id) => ({ id }));
  expect(withEntryToFile({ unfiled }, { id: 90 }).unfiled).toEqual([
    ...unfiled.slice(1),
    { id: 90 },
  ]);
});
