import { screen } from 'expo-router/testing-library';

import { squat, stand } from '@/features/pose/scripted/moves';

import {
  expectShown,
  flip,
  killApp,
  launchApp,
  pass,
  seedOnboarded,
  setAppState,
  tap,
} from '../support/app';
import { pickInSystemPicker, seedSelection } from '../support/blocking';
import { fakeCamera } from '../support/fakeCamera';
import { fakeScreenTime } from '../support/fakeScreenTime';
import { fakeStorage } from '../support/fakeStorage';
import { READY_MS } from '../support/session';
import { letSocketsRun, until, withStatsEndpoint } from '../support/statsEndpoint';

const endpoint = withStatsEndpoint();
const queueIsEmpty = () => fakeStorage.get('stats')?.events.length === 0;

async function completeSession() {
  await tap('Earn minutes');
  await tap('Squats');
  await fakeCamera.play([stand(READY_MS), squat({ reps: 2 }), stand(500)]);
  await tap('Finish');
  await tap('Done');
  expectShown('Balance: 2.0 min');
}

test('check 5: a rate stays clamped at 0.1 and at 5.0', async () => {
  seedOnboarded();
  await launchApp();
  await tap('Settings');

  for (let i = 0; i < 11; i++) await tap('Lower squat rate');
  expectShown('Squats: 0.1 min / rep');
  expect(screen.getByText('The lowest rate is 0.1 min / rep.')).toBeOnTheScreen();

  for (let i = 0; i < 42; i++) await tap('Raise plank rate');
  expectShown('Plank: 5.0 min / 10 s');
  expect(screen.getByText('The highest rate is 5.0 min / 10 s.')).toBeOnTheScreen();
  expect(fakeStorage.get('rates')).toEqual({ squat: 1, pushup: 10, plank: 50 });
});

test('check 9: a free user who selects a second app gets the paywall', async () => {
  seedOnboarded();
  seedSelection(['app:a']);
  await launchApp();
  await tap('Settings');
  await tap('Edit blocked apps: 1 app');
  await pickInSystemPicker(['app:a', 'app:b']);

  const shielded = () => ['app:a', 'app:b'].map((app) => fakeScreenTime.isShielded(app));
  expect(screen).toHavePathname('/paywall');
  expect(shielded()).toEqual([true, false]);

  await tap('Start free trial');
  expect(screen).toHavePathname('/apps');
  expect(shielded()).toEqual([true, true]);
});

test('check 10: a session completed offline is sent once, with no personal fields', async () => {
  endpoint.server.behaviour = 'offline';
  seedOnboarded();
  await launchApp();
  await completeSession();
  await letSocketsRun();
  expect(endpoint.server.connections).toBeGreaterThan(0);
  expect(endpoint.events()).toEqual([]);

  endpoint.server.behaviour = 'accept';
  for (let seconds = 0; seconds < 30 && endpoint.events().length === 0; seconds++) {
    await pass(1000);
    await letSocketsRun();
  }
  await until(queueIsEmpty);
  await killApp();
  await launchApp();
  await until(queueIsEmpty);

  const ts = expect.stringMatching(/^\d{4}-.*Z$/);
  const view = (name) => ({ name: 'screen_view', screen: name, ts });
  const named = (name) => endpoint.events().filter((event) => event.name === name);
  expect(named('session_completed')).toEqual([{ name: 'session_completed', screen: null, ts }]);
  expect(named('screen_view')).toEqual(
    ['home', 'earn', 'session', 'summary', 'home', 'home'].map(view)
  );
  for (const batch of endpoint.batches()) {
    expect(Object.keys(batch)).toEqual(['installId', 'events']);
  }
});

test('check 11: with statistics off the stand-in receives no requests', async () => {
  seedOnboarded();
  await launchApp();
  await tap('Settings');
  await until(queueIsEmpty);
  const connectionsWhileOn = endpoint.server.connections;
  expect(connectionsWhileOn).toBeGreaterThan(0);

  await flip('Usage statistics');
  await tap('Back');
  await completeSession();
  await setAppState('background');
  await setAppState('active');
  await killApp();
  await launchApp();
  await pass(60_000);
  await letSocketsRun();

  expect(endpoint.server.connections).toBe(connectionsWhileOn);
  expect(queueIsEmpty()).toBe(true);
});

test('check 12: a session leaves no image, video or keypoint in storage or logs', async () => {
  const logs = ['log', 'info', 'debug', 'warn', 'error'].map((level) => jest.spyOn(console, level));
  const written = [];
  fakeStorage.beforeWrite = (_key, text) => written.push(text.trim());
  seedOnboarded();
  await launchApp();
  await completeSession();
  await until(queueIsEmpty);

  expect(written.length).toBeGreaterThan(2);
  const traces = /keypoint|confidence|shoulder|knee|"[xyz]"|data:|\.(jpe?g|png|heic|mp4|mov)/i;
  // Pixels would be a long run of characters or numbers, and coordinates would be fractions.
  const measurements = /[\w+/]{64}|(\d+,){4}|(":|,|\[)-?\d+\.\d/;
  for (const text of [...written, ...endpoint.server.bodies]) {
    expect(text).not.toMatch(traces);
    expect(text).not.toMatch(measurements);
  }
  expect([...fakeStorage.values.keys()].sort()).toEqual([
    'entitlement',
    'history',
    'ledger',
    'preferences',
    'stats',
  ]);
  expect(logs.flatMap((log) => log.mock.calls)).toEqual([]);
});

test('check 12: the app has no way to write a file', () => {
  const { readdirSync, readFileSync } = require('node:fs');
  const sources = ['src', 'modules']
    .flatMap((root) => readdirSync(root, { recursive: true }).map((file) => `${root}/${file}`))
    .filter((file) => /\.(tsx?|swift)$/.test(file) && !file.includes('__tests__'));
  const saving = /expo-file-system|takePhoto|takeSnapshot|startRecording|MediaRecorder|FileManager/;
  expect(sources.length).toBeGreaterThan(100);
  expect(sources.filter((file) => saving.test(readFileSync(file, 'utf8')))).toEqual([]);
});
