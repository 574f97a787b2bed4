import * as fc from 'fast-check';

import { endpointFault, statsEndpoint } from '@/features/stats/lib/endpoint';
import { endOf, withEvent, withoutEventsBefore } from '@/features/stats/lib/outbox';
import { setStatsEnabled, statsService, trackEvent } from '@/features/stats/stats';
import { setPreferences } from '@/shared/preferences';

import { fakeStorage } from '../support/fakeStorage';
import { letSocketsRun, until, withStatsEndpoint } from '../support/statsEndpoint';

const { track, flush } = statsService;
const endpoint = withStatsEndpoint();
const queued = () => (fakeStorage.get('stats')?.events ?? []).map(({ screen }) => screen);
const sent = () => endpoint.batches().map(({ events }) => events.map(({ screen }) => screen));

beforeEach(async () => {
  jest.useFakeTimers();
  await setPreferences({ onboardingDone: true });
});
afterEach(() => jest.useRealTimers());

test('a batch holds the install id and each name, screen and time, and nothing else', async () => {
  await track('screen_view', 'home');
  await track('session_completed');
  await flush();
  const ts = new Date().toISOString();
  expect(endpoint.batches()).toEqual([
    {
      installId: fakeStorage.get('preferences').installId,
      events: [
        { name: 'screen_view', screen: 'home', ts },
        { name: 'session_completed', screen: null, ts },
      ],
    },
  ]);
  expect(endpoint.batches()[0].installId).toMatch(/^[0-9a-f-]{36}$/);
  expect(queued()).toEqual([]);
});

test('a damaged queue starts afresh', async () => {
  fakeStorage.values.set('stats', 'damaged');
  await track('screen_view', 'home');
  await flush();
  expect(sent()).toEqual([['home']]);
});

test('the queue keeps the newest 500 events', async () => {
  for (let i = 0; i < 503; i++) await track('screen_view', `s${i}`);
  expect(queued()).toHaveLength(500);
  expect([queued()[0], queued().at(-1)]).toEqual(['s3', 's502']);
});

test.each(['error', 'drop', 'hang'])('after "%s" the same batch is sent again', async (mode) => {
  endpoint.server.behaviour = mode;
  await track('screen_view', 'home');
  const flushing = flush();
  await until(() => sent().length === 1);
  if (mode === 'hang') await jest.advanceTimersByTimeAsync(10_000);
  await flushing;
  expect(queued()).toEqual(['home']);

  endpoint.server.behaviour = 'accept';
  await jest.advanceTimersByTimeAsync(2000);
  await until(() => queued().length === 0);
  const [first, ...others] = endpoint.server.bodies;
  expect(others).toEqual([first]);
});

test('retries back off to 30 s, and new events do not hurry them', async () => {
  endpoint.server.behaviour = 'error';
  const timers = jest.spyOn(globalThis, 'setTimeout');
  await track('screen_view', 'home');
  for (let i = 0; i < 6; i++) await flush();
  const waits = timers.mock.calls.filter(([task]) => task === flush).map(([, ms]) => ms);
  timers.mockRestore();
  expect(waits).toEqual([2000, 4000, 8000, 16_000, 30_000, 30_000]);

  trackEvent('screen_view', 'earn');
  await letSocketsRun();
  expect(sent()).toHaveLength(6);
});

test('an event tracked during a flush is sent once, after it', async () => {
  endpoint.server.behaviour = 'hang';
  await track('screen_view', 'home');
  const flushing = flush();
  await until(() => sent().length === 1);
  await track('screen_view', 'earn');
  await flush();
  endpoint.server.behaviour = 'accept';
  endpoint.server.release();
  await flushing;
  expect(sent()).toEqual([['home'], ['earn']]);
  expect(queued()).toEqual([]);
});

test('turning statistics off aborts a send, empties the queue and plans no retry', async () => {
  endpoint.server.behaviour = 'hang';
  await track('screen_view', 'home');
  const flushing = flush();
  await until(() => sent().length === 1);
  await setStatsEnabled(false);
  await flushing;
  await track('screen_view', 'earn');
  expect(queued()).toEqual([]);

  await setStatsEnabled(true);
  await jest.advanceTimersByTimeAsync(60_000);
  await letSocketsRun();
  expect(endpoint.server.connections).toBe(1);
});

test('with no address nothing is queued', async () => {
  delete process.env.EXPO_PUBLIC_STATS_URL;
  await track('screen_view', 'home');
  expect(fakeStorage.values.has('stats')).toBe(false);
});

test.each([
  ['https://stats.example/v1', true],
  ['http://127.0.0.1:8787/', true],
  ['http://localhost', true],
  ['http://stats.example/', false],
  ['http://localhost.example/', false],
  ['stats.example', false],
])('the address %s is accepted: %s', (url, accepted) => {
  process.env.EXPO_PUBLIC_STATS_URL = url;
  expect(statsEndpoint()).toBe(accepted ? url : null);
  expect(endpointFault() === null).toBe(accepted);
});

test('a late answer never removes an event that came after its batch', () => {
  const grow = (outbox, count, screen) =>
    Array.from({ length: count }).reduce((grown) => withEvent(grown, { screen }), outbox);
  fc.assert(
    fc.property(fc.nat(600), fc.nat(600), (before, during) => {
      const batch = grow({ start: 0, events: [] }, before, 'sent');
      const { events } = withoutEventsBefore(grow(batch, during, 'new'), endOf(batch));
      expect(events).toEqual(Array(Math.min(during, 500)).fill({ screen: 'new' }));
    }),
    { numRuns: 30 }
  );
});
