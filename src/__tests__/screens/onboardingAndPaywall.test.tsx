import { act, fireEvent, screen } from 'expo-router/testing-library';
import { BackHandler } from 'react-native';

import { PRIVACY_URL } from '@/features/subscription/storeConfig';

import {
  expectText,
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
import { fakeStoreKit } from '../support/fakeStoreKit';
import { letSocketsRun, until, withStatsEndpoint } from '../support/statsEndpoint';

const endpoint = withStatsEndpoint();
const savedStatus = () => fakeStorage.get('entitlement').entitlement.status;
const RETRY = /did not answer. Check your connection and try again/;

describe('onboarding', () => {
  async function readPanels() {
    fakeScreenTime.authorization = 0;
    fakeCamera.permission = 'undetermined';
    await launchApp();
    await pass(3000);
    expectText(/maps and banking/);
    await tap('Continue');
    await tap('Continue');
    expect(screen.getByRole('switch', { name: 'Usage statistics' })).toBeChecked();
  }

  test('asks for Screen Time, the camera and apps, then shows one paywall', async () => {
    await readPanels();
    await tap('Continue');
    expectText(/date and time stay automatic/);
    expect(fakeScreenTime.authorization).toBe(0);
    await tap('Continue');
    expect([fakeScreenTime.authorization, fakeCamera.permission]).toEqual([2, 'undetermined']);
    await tap('Continue');
    expect(fakeCamera.permission).toBe('granted');
    await tap('Choose apps');
    await pickInSystemPicker(['app:a', 'app:b']);
    await pass(400);
    await letSocketsRun();
    expect(endpoint.server.connections).toBe(0);

    await tap('Start free trial');
    expect(screen).toHavePathname('/');
    expect(fakeScreenTime.isShielded('app:b')).toBe(true);
    await until(() => endpoint.events().length === 2);
    expect(endpoint.events().map((event) => event.screen)).toEqual(['onboarding', 'home']);
    await killApp();
    await launchApp('/onboarding');
    expect(screen).toHavePathname('/');
  });

  test('refusing everything still leads to Home, and nothing is ever sent', async () => {
    const settings = jest.spyOn(require('expo-linking'), 'openSettings').mockResolvedValue();
    fakeScreenTime.answer = 1;
    fakeCamera.answer = false;
    await readPanels();
    await flip('Usage statistics');
    await tap('Continue');
    await tap('Continue');
    expectText('Blocking is off');
    await tap('Open Settings');
    await tap('Continue without blocking');
    await tap('Continue');
    expectText('Camera access is off');
    await tap('Open Settings');
    expect(settings).toHaveBeenCalledTimes(2);
    expectText('Step 5 of 5');
    await tap('Continue without the camera');
    expect(screen).toHavePathname('/');
    expectText('Blocking is off');
    await letSocketsRun();
    expect(endpoint.server.connections).toBe(0);
  });

  test("Back and Android's Back return a step, and only the first step lets the app go", async () => {
    const handlers = new Set();
    const listening = jest
      .spyOn(BackHandler, 'addEventListener')
      .mockImplementation((_, handler) => {
        handlers.add(handler);
        return { remove: () => handlers.delete(handler) };
      });
    const systemBack = () => [...handlers].reverse().some((handler) => handler());
    await launchApp();
    await tap('Continue');
    await tap('Continue');
    await tap('Back');
    expectText('Step 2 of 7');
    act(() => expect(systemBack()).toBe(true));
    expectText('Step 1 of 7');
    expect(systemBack()).toBe(false);
    listening.mockRestore();
  });

  async function pickTwoAndDecline() {
    await launchApp();
    for (let i = 0; i < 5; i++) await tap('Continue');
    await tap('Choose apps');
    await pickInSystemPicker(['app:a', 'app:b']);
    expectText(/^You chose 2, but free use blocks 1/);
    await tap('Not now');
  }

  test('two apps and "Not now" lead to a choice of which to keep, with no wait', async () => {
    await pickTwoAndDecline();
    await tap('Choose which to keep');
    await pickInSystemPicker(['app:b']);
    await tap('Change apps');
    await pickInSystemPicker(['app:a']);
    await tap('Continue');
    expect(screen).toHavePathname('/');
    expect(['app:a', 'app:b'].map(fakeScreenTime.isShielded)).toEqual([true, false]);
  });

  test('a pick that is not trimmed is dropped', async () => {
    await pickTwoAndDecline();
    await tap('Choose later');
    expectText('No apps blocked yet');
    expect(fakeStorage.get('selection').pending).toBeNull();
  });

  test('a prompt that is dismissed leads to no picker and no paywall', async () => {
    fakeScreenTime.answer = 0;
    await readPanels();
    await tap('Continue');
    await tap('Continue');
    await pass(3000);
    await tap('Continue without blocking');
    await tap('Continue');
    expect(screen).toHavePathname('/');
  });

  test('goes on from where the app was closed', async () => {
    await launchApp();
    for (let i = 0; i < 5; i++) await tap('Continue');
    await tap('Choose apps');
    await pickInSystemPicker(['app:a']);
    await killApp();
    await launchApp();
    expectText('Step 6 of 7');
    expectText('1 app blocked');
  });

  test('someone who already subscribes sees no paywall', async () => {
    fakeStoreKit.setStatus('active');
    await launchApp();
    for (let i = 0; i < 5; i++) await tap('Continue');
    await tap('Choose later');
    expect(screen).toHavePathname('/');
  });

  test.each(['/settings', '/session?exercise=squat', '/spend', '/paywall', '/apps', '/no/such'])(
    'a new user who opens %s starts here',
    async (url) => {
      await launchApp(url);
      expectText('Step 1 of 7');
      expect(screen).toHavePathname('/onboarding');
      await until(() => fakeStorage.get('stats'));
      expect(fakeStorage.get('stats').events.map((event) => event.screen)).toEqual(['onboarding']);
    }
  );
});

describe.each(['accept', 'offline', 'hang'])('buying, with statistics on "%s"', (behaviour) => {
  beforeEach(async () => {
    endpoint.server.behaviour = behaviour;
    seedOnboarded();
    await launchApp('/settings');
    await tap('See plans');
  });

  test('each outcome that is not a purchase leaves the status as it was', async () => {
    const outcomes = {
      pending: /Waiting for approval/,
      refused: /did not accept/,
      unverified: /did not accept/,
    };
    for (const [outcome, message] of Object.entries(outcomes)) {
      fakeStoreKit.purchaseOutcome = outcome;
      await tap('Start free trial');
      expectText(message);
    }
    fakeStoreKit.purchaseOutcome = 'cancelled';
    await tap('Start free trial');
    expect(screen.queryByRole('alert')).toBeNull();
    fakeStoreKit.online = false;
    await tap('Start free trial');
    expectText(RETRY);
    expect(screen).toHavePathname('/paywall');
    expect(savedStatus()).toBe('none');
  });

  test('a double tap buys the chosen plan once', async () => {
    fireEvent.press(screen.getByRole('radio', { name: /^Monthly/ }));
    const button = screen.getByRole('button', { name: 'Start free trial' });
    fireEvent.press(button);
    fireEvent.press(button);
    await pass();
    expect(fakeStoreKit.calls).toEqual(['purchase earnedtime.monthly']);
    expect(screen).toHavePathname('/settings');
    expectText('Free trial');
  });

  test('Restore says what it found, and changes nothing when offline or cancelled', async () => {
    await tap('Restore');
    expectText('There is no subscription to restore.');
    fakeStoreKit.setStatus('active', 'earnedtime.yearly');
    fakeStoreKit.online = false;
    await tap('Restore');
    expectText(RETRY);
    expect(savedStatus()).toBe('none');
    fakeStoreKit.online = true;
    fakeStoreKit.signsIn = false;
    await tap('Restore');
    expectText(/Restore was cancelled/);
    fakeStoreKit.signsIn = true;
    await tap('Restore');
    expectText('Yearly plan');
  });
});

describe('the paywall', () => {
  beforeEach(() => seedOnboarded());

  test("shows the store's prices and trial, and links to the privacy policy", async () => {
    const open = jest.spyOn(require('expo-linking'), 'openURL').mockResolvedValue(true);
    await launchApp('/paywall');
    expectText('2 weeks free, then €24,99 / year');
    expectText('2 weeks free, then €3,49 / month');
    expect(screen.getByRole('link', { name: 'Terms of use' })).toBeOnTheScreen();
    fireEvent.press(screen.getByRole('link', { name: 'Privacy policy' }));
    expect(open).toHaveBeenCalledWith(PRIVACY_URL);
    await tap('Not now');
    expect(screen).toHavePathname('/');
  });

  test.each([
    ['unreachable', { online: false }],
    ['silent', { beforeRequest: () => new Promise(() => {}) }],
    ['empty', { products: [] }],
  ])('offers a retry when the store is %s', async (_, fault) => {
    Object.assign(fakeStoreKit, fault);
    await launchApp('/paywall');
    await pass(10_000);
    expectText(RETRY);
    fakeStoreKit.wipe();
    await tap('Try again');
    expectText('€24,99 / year');
  });

  test('keeps a purchase that succeeds after the retry message', async () => {
    await launchApp('/paywall');
    fakeStoreKit.beforeRequest = () => new Promise((resolve) => setTimeout(resolve, 90_000));
    await tap('Start free trial');
    await pass(60_000);
    expectText(RETRY);
    expect(savedStatus()).toBe('none');
    await pass(30_000);
    expect(savedStatus()).toBe('trial');
    expect(screen).toHavePathname('/');
  });

  test('closes when a pending purchase is approved', async () => {
    fakeStoreKit.purchaseOutcome = 'pending';
    await launchApp('/paywall');
    await tap('Start free trial');
    fakeStoreKit.setStatus('trial');
    fakeStoreKit.announce();
    await pass();
    expect(screen).toHavePathname('/');
  });
});

test('an expiry is noticed on foreground, and every app stays shielded', async () => {
  fakeStoreKit.setStatus('active');
  seedOnboarded();
  seedSelection(['app:a', 'app:b']);
  await launchApp('/settings');
  await tap('Manage');
  expect(fakeStoreKit.calls).toEqual(['manage']);
  await setAppState('background');
  fakeStoreKit.setStatus('expired');
  await setAppState('active');
  expectText('Subscription ended');
  expect(['app:a', 'app:b'].every((app) => fakeScreenTime.isShielded(app))).toBe(true);
});
