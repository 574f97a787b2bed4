import { act, screen } from 'expo-router/testing-library';

import {
  expectText,
  killApp,
  launchApp,
  leaveAndReturn,
  pass,
  setAppState,
  tap,
} from '../support/app';
import {
  APP,
  launchWith,
  pickInSystemPicker,
  tickedInSystemPicker,
  waitAndTap,
} from '../support/blocking';
import { fakeScreenTime as phone } from '../support/fakeScreenTime';
import { fakeStorage } from '../support/fakeStorage';
import { fakeStoreKit } from '../support/fakeStoreKit';

const [B, C] = ['app:b', 'site:c'];
const shielded = () => [APP, B, C].filter(phone.isShielded);
const button = (name) => screen.queryByRole('button', { name });

async function change(items) {
  await tap(/^(Change|Choose) apps$/);
  await pickInSystemPicker(items);
}

async function arriveAndPick(items, { from = [APP], plan = 'none' } = {}) {
  fakeStoreKit.setStatus(plan);
  await launchWith({ items: from, url: '/apps' });
  await pickInSystemPicker(items);
}

async function subscribeElsewhere() {
  fakeStoreKit.setStatus('active');
  act(() => fakeStoreKit.announce());
  await pass();
}

test("Home's empty card opens the selector at once, and a first pick is shielded", async () => {
  await launchWith({ items: [] });
  expectText('No apps blocked yet');
  await tap('Choose apps');
  await pickInSystemPicker(['category:social']);
  expectText('1 category blocked');
  expect(phone.isShielded('category:social')).toBe(true);
});

test('a cancelled selector changes nothing', async () => {
  await arriveAndPick(undefined);
  expect(fakeStorage.get('selection').current.id).toBe('seeded');
  expect(button('Stop blocking')).toBeNull();
  expect(phone.picker).toBeNull();
});

test('51 apps are refused and can be trimmed to 50', async () => {
  const apps = Array.from({ length: 51 }, (_, n) => (n === 0 ? APP : `app:${n}`));
  await arriveAndPick(apps, { plan: 'active' });
  expectText(/at most 50 apps.*Choose whole categories/);
  expect(phone.isShielded(APP)).toBe(true);

  await tap('Change apps');
  expect(tickedInSystemPicker()).toEqual(apps);
  await pickInSystemPicker(apps.slice(0, 50));
  expectText('50 apps blocked');
  expect(phone.isShielded('app:49')).toBe(true);
});

describe('the wait', () => {
  test.each([APP, C])('holds %s for 30 s, and until it is confirmed', async (item) => {
    await arriveAndPick([B], { from: [item] });
    await pass(29_000);
    expectText('Stay here 1 s to confirm');
    await tap('Stop blocking');
    await pass(1000);
    await tap('Cancel');
    expect(shielded()).toEqual([item]);

    await change([B]);
    expect(button('Stop blocking')).toBeDisabled();
    await waitAndTap('Stop blocking');
    expect(shielded()).toEqual([B]);
  });

  test('does not run while the user is away, starts again, and ignores the clock', async () => {
    await arriveAndPick([]);
    await pass(25_000);
    await setAppState('background');
    await pass(60_000);
    await setAppState('active');
    phone.moveClock(3_600_000);
    await pass(1000);
    expectText('Stay here 29 s to confirm');
  });

  test('offers earning instead', async () => {
    await arriveAndPick([]);
    await tap('Earn minutes');
    expect(screen).toHavePathname('/earn');
    await tap('Back');
    expect(button('Stop blocking')).toBeNull();
    expect(shielded()).toEqual([APP]);
  });

  test('is the same during an unlock, for unticking and for a reset', async () => {
    await launchWith({ url: '/spend' });
    await tap('Unlock');
    await tap('Settings');
    await tap('Reset all data');
    expect(button('Erase everything')).toBeDisabled();
    await tap('Cancel');
    await tap('Edit blocked apps: 1 app');
    await pickInSystemPicker([]);
    expect(button('Stop blocking')).toBeDisabled();
  });

  test('holds a reset only while something is blocked', async () => {
    await launchWith({ url: '/settings' });
    await tap('Reset all data');
    expect(button('Erase everything')).toBeDisabled();
    expect(button('Earn minutes')).toBeEnabled();
    await tap('Cancel');
    await leaveAndReturn(phone.revokeAccess);
    await tap('Reset all data');
    expect(button('Erase everything')).toBeEnabled();
  });

  test('does not hold what was added in this visit, even after a wait for something else', async () => {
    await arriveAndPick([APP, B], { plan: 'active' });
    await change([APP]);
    expect(shielded()).toEqual([APP]);

    await change([C]);
    await waitAndTap('Stop blocking');
    await change([APP]);
    await change([]);
    expect(shielded()).toEqual([]);
  });

  test.each([
    ['the app', leaveAndReturn],
    [
      'the screen',
      () =>
        tap('Back')
          .then(() => tap('Settings'))
          .then(() => tap(/^Edit blocked/)),
    ],
  ])('holds what was added before leaving %s', async (_, leave) => {
    await arriveAndPick([APP], { from: [] });
    await leave();
    await change([]);
    expect(button('Stop blocking')).toBeDisabled();
  });
});

describe('a pick over the free limit', () => {
  test('opens a paywall that says why, and sells only what is not free', async () => {
    await arriveAndPick([APP, B, C]);
    expectText(/^You chose 3, but free use blocks 1 app/);
    expect(screen.queryByText(/exercises/)).toBeNull();
    expect(shielded()).toEqual([APP]);
  });

  test('can be trimmed after "Not now", with no second paywall', async () => {
    await arriveAndPick([B, C], { from: [] });
    await tap('Not now');
    for (const items of [undefined, [C]]) {
      await tap('Choose which to keep');
      expect(tickedInSystemPicker()).toEqual([B, C]);
      await pickInSystemPicker(items);
      expect(screen).toHavePathname('/apps');
    }
    expectText('1 website blocked');
    expect(shielded()).toEqual([C]);
  });

  test.each(['Discard', 'Back'])('is dropped by %s', async (name) => {
    await arriveAndPick([APP, B]);
    await tap('Not now');
    await tap(name);
    expect(fakeStorage.get('selection').pending).toBeNull();
    await subscribeElsewhere();
    expect(shielded()).toEqual([APP]);
  });

  test('that a kill left behind is shown, and never applied by itself', async () => {
    await arriveAndPick([APP, B]);
    await killApp();
    await launchApp();
    await subscribeElsewhere();
    await tap('Settings');
    await tap('Edit blocked apps: 1 app');
    expect(shielded()).toEqual([APP]);

    await tap('Look it over');
    await pickInSystemPicker();
    expect(shielded()).toEqual([APP, B]);
  });

  test('that also frees an app meets the paywall first, and then the wait', async () => {
    await arriveAndPick([B, C]);
    expect(button('Stop blocking')).toBeNull();
    await tap('Start free trial');
    expect(shielded()).toEqual([APP]);
    await waitAndTap('Stop blocking');
    expect(shielded()).toEqual([B, C]);
  });
});

describe('after a plan has ended', () => {
  const expired = { from: [APP, B, C], plan: 'expired' };

  test('a trim to two promises nothing, offers no trial, and can go on to one', async () => {
    await arriveAndPick([APP, B], expired);
    expectText(/^You chose 2, but/);
    expect(screen.queryByText(/open freely|trial/i)).toBeNull();
    await tap('Not now');
    expect(screen.queryByText(/trial/i)).toBeNull();
    expect(shielded()).toEqual([APP, B, C]);

    await tap('Choose which to keep');
    await pickInSystemPicker([B]);
    await waitAndTap('Stop blocking');
    expect(shielded()).toEqual([B]);
  });

  test.each([[['app:unrelated']], [[]]])('%j is refused, since it keeps none', async (items) => {
    await arriveAndPick(items, expired);
    expectText(/subscription has ended/);
    expectText(/only keep one of those already chosen/);
    expect(button('Stop blocking')).toBeNull();
    expect(shielded()).toEqual([APP, B, C]);
  });
});
