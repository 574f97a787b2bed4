import { act, screen } from 'expo-router/testing-library';

import { bankSession, RETRY_AFTER_MS } from '@/features/session/banking';

import {
  expectShown,
  expectText,
  flip,
  killApp,
  launchApp,
  pass,
  seedLedger,
  seedOnboarded,
  setAppState,
  tap,
} from '../support/app';
import { seedSelection, waitAndTap } from '../support/blocking';
import { fakeScreenTime } from '../support/fakeScreenTime';
import { fakeStorage } from '../support/fakeStorage';
import { fakeStoreKit } from '../support/fakeStoreKit';
import { seedHistory, sessionsUpTo } from '../support/history';
import { letSocketsRun, until, withStatsEndpoint } from '../support/statsEndpoint';

const AT = '2027-01-01T10:00:00.000Z';
const SESSION = {
  id: 'a',
  exercise: 'squat',
  startedAt: AT,
  reps: 3,
  heldSeconds: 0,
  rateTenths: 5,
};

const endpoint = withStatsEndpoint();
const fail = () => Promise.reject(new Error('refused'));

beforeEach(() => {
  seedOnboarded();
  seedLedger({ balanceTenths: 100 });
  seedSelection(['app:a']);
});

describe('launch', () => {
  const seedKilledSession = () =>
    seedLedger({ balanceTenths: 20, openSession: { ...SESSION, savedAt: AT } });

  test('reps that a kill left open are deposited, announced and counted once', async () => {
    seedKilledSession();
    await launchApp();
    expectShown('Balance: 3.5 min');
    expectText(/cut short. The 1.5 min you earned are in your balance/);
    await until(() => fakeStorage.get('stats').events.length === 0);
    await killApp();
    await launchApp();
    expectShown('Balance: 3.5 min');
    expect(screen.queryByText(/cut short/)).toBeNull();
    await until(() => fakeStorage.get('stats').events.length === 0);
    expect(endpoint.events().filter(({ name }) => name === 'session_completed')).toHaveLength(1);
  });

  test('full storage opens the app all the same, and keeps those reps for later', async () => {
    seedKilledSession();
    fakeStorage.beforeWrite = fail;
    await launchApp();
    expectShown('Balance: 2.0 min');
    expectText(/You are owed 1.5 min from earlier/);
    await killApp();
    fakeStorage.beforeWrite = () => {};
    await launchApp();
    expectShown('Balance: 3.5 min');
  });

  test('reps that could not be paid at launch are paid as soon as there is room', async () => {
    seedKilledSession();
    fakeStorage.beforeWrite = fail;
    await launchApp();
    fakeStorage.beforeWrite = () => {};
    await pass(RETRY_AFTER_MS);
    expectShown('Balance: 3.5 min');
    expect(screen.queryByText(/You are owed/)).toBeNull();
  });

  test('waits for neither the store nor the statistics host', async () => {
    endpoint.server.behaviour = 'hang';
    fakeStoreKit.setStatus('expired');
    fakeStoreKit.beforeRequest = () => new Promise(() => {});
    await launchApp();
    expectShown('Balance: 10.0 min');
  });

  test('an unknown link leads home, and is reported without its path', async () => {
    await launchApp('/private/words?name=x');
    expectText('Nothing here');
    await tap('Go to Home');
    expectShown('Balance: 10.0 min');
    await until(() => fakeStorage.get('stats').events.length === 0);
    expect(endpoint.events().map((event) => event.screen)).toEqual(['+not-found', 'home']);
  });

  test('a screen that throws takes no other screen with it', async () => {
    const quiet = jest.spyOn(console, 'error').mockImplementation(() => {});
    const wording = require('@/features/subscription/lib/wording');
    const broken = jest.spyOn(wording, 'describeStatus').mockImplementation(() => {
      throw new Error('broken');
    });
    await launchApp();
    await tap('Settings');
    expectText('This screen stopped working');
    await tap('Go to Home');
    expectShown('Balance: 10.0 min');
    await tap('Settings');
    broken.mockRestore();
    await tap('Try again');
    expectText('Exchange rates');
    quiet.mockRestore();
  });
});

describe('data that cannot be used', () => {
  test.each([
    ['ledger', '{"version":1,"value":{"balanceTenths":-1}}', /is damaged/],
    ['ledger', '{"version":99,"value":{}}', /newer version.*Update the app/],
    ['preferences', '{"vers', /is damaged/],
    ['rates', '[]', /is damaged/],
    ['selection', 'null', /is damaged/],
  ])('%s as %s is explained and kept', async (key, text, explanation) => {
    fakeStorage.values.set(key, text);
    await launchApp();
    await tap('Try again');
    expectText(explanation);
    expect(screen.queryByLabelText(/^Balance/)).toBeNull();
    expect(fakeStorage.values.get(key)).toBe(text);
    await letSocketsRun();
    expect(endpoint.server.connections).toBe(0);
  });

  test.each(['ledger', 'preferences'])('an overdue unlock relocks with %s damaged', async (key) => {
    await launchApp('/spend');
    await tap('Unlock');
    await killApp();
    fakeScreenTime.deliver = () => [];
    await pass(10 * 60_000);
    expect(fakeScreenTime.isShielded('app:a')).toBe(false);
    fakeStorage.values.set(key, 'damaged');
    await launchApp();
    expect(fakeScreenTime.isShielded('app:a')).toBe(true);
  });

  test('a read that failed is tried again on foreground', async () => {
    fakeStorage.beforeRead = fail;
    await launchApp('/settings');
    expectText(/could not be read/);
    fakeStorage.beforeRead = () => {};
    await setAppState('active');
    await tap('Back');
    expectShown('Balance: 10.0 min');
  });

  test('it is erased only after a confirmation', async () => {
    fakeStorage.values.set('ledger', 'damaged');
    await launchApp();
    expect(screen.queryByText(/Reset only/)).toBeNull();
    await tap('Reset all data');
    await tap('Cancel');
    expect(fakeStorage.values.get('ledger')).toBe('damaged');
    await tap('Reset all data');
    await waitAndTap('Erase everything');
    expectText('Step 1 of 7');
  });

  test.each([
    ['rates', 'exchange rates'],
    ['selection', 'choice of apps'],
    ['preferences', 'preferences'],
  ])('damaged %s can be reset alone, and the balance is kept', async (key, name) => {
    fakeStorage.values.set(key, 'damaged');
    await launchApp();
    await tap(`Reset only ${name}`);
    expectText(key === 'preferences' ? 'Step 1 of 7' : 'Earn minutes');
    expect(fakeStorage.get('ledger').balanceTenths).toBe(100);
  });

  test('damaged statistics and entitlement are replaced, and damaged history is kept', async () => {
    for (const key of ['stats', 'entitlement', 'history']) fakeStorage.values.set(key, 'damaged');
    fakeStoreKit.setStatus('active');
    await launchApp();
    expectShown('Balance: 10.0 min');
    await tap('Settings');
    expect(screen.queryByText(/No statistics are being sent/)).toBeNull();
    expectText('Some history cannot be shown');
    expect(fakeStorage.get('entitlement').entitlement.status).toBe('active');
    expect(fakeStorage.values.get('history')).toBe('damaged');
  });

  test('statistics, entitlement and history from a newer version lock nobody out', async () => {
    const keys = ['stats', 'entitlement', 'history'];
    const newer = '{"version":2}';
    keys.forEach((key) => fakeStorage.values.set(key, newer));
    fakeStoreKit.setStatus('active');
    await launchApp();
    expectShown('Balance: 10.0 min');
    await tap('Settings');
    expectText('Monthly plan');
    expectText(/No statistics are being sent/);
    expectText('Some history cannot be shown');
    expect(keys.map((key) => fakeStorage.values.get(key))).toEqual(Array(3).fill(newer));
  });
});

describe('Settings', () => {
  test('a change that cannot be saved is reported and not shown', async () => {
    await launchApp('/settings');
    await flip('Spoken cues');
    expect(fakeStorage.get('preferences').spokenCues).toBe(false);
    fakeStorage.beforeWrite = fail;
    await flip('Spoken cues');
    await tap('Raise squat rate');
    expectText(/could not be saved/);
    expect(screen.getByRole('switch', { name: 'Spoken cues' })).not.toBeChecked();
    expectShown('Squats: 1.0 min / rep');
  });

  test('a reset clears every record, the shield, the monitors and the clock setting', async () => {
    seedHistory(sessionsUpTo(45));
    await launchApp('/spend');
    await tap('Unlock');
    await tap('Settings');
    await until(() => fakeStorage.get('stats').events.length === 0);
    const { connections } = endpoint.server;
    expect(fakeScreenTime.clockIsAutomatic).toBe(true);
    await tap('Reset all data');
    expectText(/Your balance of 5.0 min will be lost/);
    await waitAndTap('Erase everything');
    await pass(20 * 60_000);
    await letSocketsRun();

    expectText('Step 1 of 7');
    expect([...fakeStorage.values.keys()].sort()).toEqual(['entitlement', 'stats']);
    expect(fakeScreenTime.isShielded('app:a')).toBe(false);
    expect([...fakeScreenTime.monitors]).toEqual([]);
    expect(fakeScreenTime.clockIsAutomatic).toBe(false);
    expect(endpoint.server.connections).toBe(connections);

    for (let i = 0; i < 5; i++) await tap('Continue');
    await tap('Choose later');
    await tap('Not now');
    expectShown('Balance: 0.0 min');
    await until(() => fakeStorage.get('stats').events.length === 0);
    expect(new Set(endpoint.batches().map(({ installId }) => installId)).size).toBe(2);
  });

  test('a deposit that was still failing does not outlive a reset', async () => {
    await launchApp('/settings');
    fakeStorage.beforeWrite = fail;
    await act(() => bankSession({ ...SESSION, savedAt: AT }, false));
    await tap('Reset all data');
    await pass(30_000);
    fakeStorage.beforeWrite = () => {};
    await tap('Erase everything');
    await pass(60_000);
    expect(fakeStorage.get('ledger')).toBeUndefined();
  });

  test('a reset that fails says so, and the shield comes back', async () => {
    await launchApp('/settings');
    fakeStorage.beforeWrite = fail;
    await tap('Reset all data');
    await waitAndTap('Erase everything');
    await pass(2000);
    expectText('The reset did not finish. Try again.');
    expect(fakeScreenTime.isShielded('app:a')).toBe(true);
  });
});
