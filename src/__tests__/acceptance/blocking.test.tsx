import { act, fireEvent, screen } from 'expo-router/testing-library';

import {
  expectShown,
  expectText,
  killApp,
  launchApp,
  pass,
  seedLedger,
  seedOnboarded,
  setAppState,
  tap,
} from '../support/app';
import { pickInSystemPicker, seedSelection, tickedInSystemPicker } from '../support/blocking';
import { fakeScreenTime as phone } from '../support/fakeScreenTime';
import { fakeStorage } from '../support/fakeStorage';
import { fakeStoreKit } from '../support/fakeStoreKit';
import { fillDisk } from '../support/process';

const APP = 'app:feed';
const MINUTE = 60_000;

async function launchWith({ tenths = 100, items = [APP], url = '/' } = {}) {
  seedOnboarded();
  seedLedger({ balanceTenths: tenths });
  if (items.length > 0) seedSelection(items);
  await launchApp(url);
}

async function slideTo(minutes) {
  const slider = screen.getByTestId('minutes-slider', { includeHiddenElements: true });
  fireEvent(slider, 'valueChange', minutes);
  await pass();
}

async function unlockFor(minutes) {
  await tap('Spend minutes');
  await slideTo(minutes);
  await tap('Unlock');
}

async function leaveAndReturn(whileAway) {
  await setAppState('background');
  whileAway();
  await setAppState('active');
}

const unlockButton = () => screen.getByRole('button', { name: 'Unlock' });

describe('spending', () => {
  test('check 6: unlocking for 6 of 10 minutes and relocking after 2 leaves 8', async () => {
    await launchWith();
    expectText('1 app blocked');
    expect(phone.isShielded(APP)).toBe(true);

    await unlockFor(6);
    expect(phone.isShielded(APP)).toBe(false);
    expectShown('Balance: 4.0 min');
    expectText('Unlocked');
    expectShown('Time left: 6:00');

    await leaveAndReturn(() => phone.sleep(2 * MINUTE));
    await pass(3000);
    expectShown('Time left: 3:57');
    expectText('Relock now to get 4 min back');
    await tap('Relock now');
    expectShown('Balance: 8.0 min');
    expectText('Locked');
    expect(screen.queryByText('Relock now')).toBeNull();
    expect(phone.isShielded(APP)).toBe(true);
    expect(fakeStorage.get('history').entries).toMatchObject([
      { kind: 'unlock', minutesSpent: 6, refundedMinutes: 4, endedEarlyAt: expect.any(String) },
    ]);
  });

  test('check 7: a 1 minute unlock relocks within 65 s with the app closed', async () => {
    await launchWith();
    await unlockFor(1);
    await killApp();
    const appCalls = [];
    phone.beforeCall = (name) => appCalls.push(name);

    await pass(59_000);
    expect(phone.isShielded(APP)).toBe(false);
    await pass(6000);
    expect(phone.isShielded(APP)).toBe(true);
    expect(appCalls).toEqual([]);

    await launchApp();
    expectText('Locked');
    expectShown('Balance: 9.0 min');
  });

  test('check 8: with a balance of 0.4, Unlock is disabled', async () => {
    await launchWith({ tenths: 4 });
    await tap('Spend minutes');
    expect(unlockButton()).toBeDisabled();
    expectText(/at least 1 minute/);
    await tap('Unlock');
    expect(phone.isShielded(APP)).toBe(true);
  });

  test('the countdown relocks at zero, even if the system never calls', async () => {
    phone.deliver = () => [];
    await launchWith();
    await unlockFor(1);
    await pass(59_000);
    expectShown('Time left: 0:01');
    await pass(1000);
    expectText('Locked');
    expect(phone.isShielded(APP)).toBe(true);
  });

  test('a double tap spends once', async () => {
    await launchWith();
    await tap('Spend minutes');
    const button = unlockButton();
    act(() => [1, 2].forEach(() => fireEvent.press(button)));
    await pass();
    expectShown('Balance: 5.0 min');
  });

  test('a refused schedule leaves the apps locked and the balance whole, and says so', async () => {
    await launchWith();
    phone.refuses = () => true;
    await unlockFor(6);
    expectText(/stay locked and no minutes were spent/);
    expect(phone.isShielded(APP)).toBe(true);
    expect(fakeStorage.get('ledger')).toMatchObject({ balanceTenths: 100, unlock: null });

    phone.refuses = () => false;
    await tap('Unlock');
    expectShown('Balance: 4.0 min');
  });

  test('a full disk is reported, and opens nothing', async () => {
    await launchWith();
    fillDisk();
    await unlockFor(6);
    expectText(/could not be saved/);
    expect(phone.isShielded(APP)).toBe(true);
  });

  test('the slider can be worked by its buttons and by a screen reader, within its limits', async () => {
    await launchWith({ tenths: 69, url: '/spend' });
    const slider = () => screen.getByRole('adjustable', { name: 'Minutes to spend' });
    const swipe = (actionName) =>
      fireEvent(slider(), 'accessibilityAction', { nativeEvent: { actionName } });
    swipe('increment');
    swipe('increment');
    expect(slider()).toHaveAccessibilityValue({ min: 1, max: 6, now: 6, text: '6 minutes' });
    expect(screen.getByRole('button', { name: 'One minute more' })).toBeDisabled();
    expectText(/Leaves 0\.9 min/);

    await slideTo(2);
    await tap('One minute less');
    swipe('decrement');
    expect(slider()).toHaveAccessibilityValue({ now: 1, text: '1 minute' });
  });

  test('Unlock is disabled during another unlock', async () => {
    await launchWith();
    await unlockFor(2);
    await tap('Spend minutes');
    expect(unlockButton()).toBeDisabled();
    expectText('Your apps are already unlocked.');
  });

  test('Unlock is disabled with nothing chosen', async () => {
    await launchWith({ items: [], url: '/spend' });
    expect(unlockButton()).toBeDisabled();
    expectText(/No apps are blocked yet/);
  });
});

describe('access', () => {
  test('the banner does not flash while the status is still on its way', async () => {
    phone.statusKnownAt = Date.now() + 60_000;
    await launchWith();
    phone.statusKnownAt = Date.now() + 1000;
    for (let ms = 0; ms < 3000; ms += 250) {
      expect(screen.queryByText('Blocking is off')).toBeNull();
      await pass(250);
    }
    expectText('Locked');
  });

  test.each([
    ['denied', 1],
    ['not asked', 0],
  ])('access that goes back to "%s" shows the banner, and then the picker', async (_, status) => {
    await launchWith();
    await leaveAndReturn(() => phone.revokeAccess(status));
    await pass(3000);
    expectText('Blocking is off');
    await tap('Spend minutes');
    expect(unlockButton()).toBeDisabled();
    await tap('Close');

    await tap('Allow Screen Time');
    expect(screen).toHavePathname('/apps');
    await tap('Choose apps');
    expect(tickedInSystemPicker()).toEqual([]);
    await pickInSystemPicker(['app:new-token']);
    expect(phone.isShielded('app:new-token')).toBe(true);
    expect(phone.clockIsAutomatic).toBe(true);
  });

  test('access lost during an unlock refunds what was left', async () => {
    await launchWith();
    await unlockFor(6);
    await leaveAndReturn(() => phone.revokeAccess());
    expectText('Blocking is off');
    expectShown('Balance: 9.0 min');
  });

  test('a shield that does not go up is not shown as Locked', async () => {
    phone.ignoresShieldChanges = true;
    await launchWith();
    expectText('Blocking is off');
  });
});

describe('choosing apps', () => {
  async function change(items) {
    await tap('Change apps');
    await pickInSystemPicker(items);
  }

  test('the empty card leads to the picker, and a first pick is shielded at once', async () => {
    await launchWith({ items: [] });
    expectText('No apps blocked yet');
    await tap('Choose apps');
    await tap('Choose apps');
    await pickInSystemPicker(['category:social']);
    expectText('1 category blocked');
    expect(phone.isShielded('category:social')).toBe(true);
    expect(phone.defaults.get('shieldConfiguration').subtitle).toContain('Earned Time');
  });

  test('a cancelled picker changes nothing', async () => {
    await launchWith({ url: '/apps' });
    await change();
    expect(fakeStorage.get('selection').current.id).toBe('seeded');
    expect(screen.queryByText('Stop blocking')).toBeNull();
  });

  test.each([[APP], ['site:news']])(
    '%s stays shielded until its removal is confirmed',
    async (item) => {
      await launchWith({ items: [item], url: '/apps' });
      await change(['app:other']);
      await tap('Cancel');
      expect([item, 'app:other'].map(phone.isShielded)).toEqual([true, false]);

      await change(['app:other']);
      expect(phone.isShielded(item)).toBe(true);
      await tap('Stop blocking');
      expect([item, 'app:other'].map(phone.isShielded)).toEqual([false, true]);
    }
  );

  test('a pick over the free limit waits, across a restart, until there is a subscription', async () => {
    await launchWith({ url: '/apps' });
    await change([APP, 'site:news']);
    expect(screen).toHavePathname('/paywall');
    expect([APP, 'site:news'].map(phone.isShielded)).toEqual([true, false]);

    await killApp();
    await launchApp('/apps');
    expectText('1 app, 1 website waiting');
    fakeStoreKit.setStatus('trial');
    act(() => fakeStoreKit.announce());
    await pass();
    expectText('1 app, 1 website blocked');
    expect(phone.isShielded('site:news')).toBe(true);
  });

  test('after expiry everything stays shielded, and can only be trimmed to one', async () => {
    const three = [APP, 'app:b', 'app:c'];
    fakeStoreKit.setStatus('expired');
    await launchWith({ items: three, url: '/apps' });
    expectText(/subscription has ended/);

    await change([APP, 'app:b']);
    await tap('Stop blocking');
    expect(screen).toHavePathname('/paywall');
    await tap('Not now');
    await tap('Discard');
    expect(fakeStorage.get('selection').pending).toBeNull();
    expect(three.map(phone.isShielded)).toEqual([true, true, true]);

    await change([APP]);
    await tap('Stop blocking');
    expect(three.map(phone.isShielded)).toEqual([true, false, false]);
  });

  test('51 apps are refused and can be trimmed to 50', async () => {
    const apps = Array.from({ length: 51 }, (_, n) => (n === 0 ? APP : `app:${n}`));
    fakeStoreKit.setStatus('active');
    await launchWith({ url: '/apps' });
    await change(apps);
    expectText(/at most 50 apps.*Choose whole categories/);
    expect(phone.isShielded(APP)).toBe(true);

    await tap('Change apps');
    expect(tickedInSystemPicker()).toEqual(apps);
    await pickInSystemPicker(apps.slice(0, 50));
    expectText('50 apps blocked');
    expect(phone.isShielded('app:49')).toBe(true);
  });
});
