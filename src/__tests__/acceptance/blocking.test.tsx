import { act, fireEvent, screen } from 'expo-router/testing-library';

import {
  expectShown,
  expectText,
  killApp,
  launchApp,
  leaveAndReturn,
  pass,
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
import { fillDisk } from '../support/process';

const MINUTE = 60_000;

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

  test('with too little to spend, the sheet leads to earning', async () => {
    await launchWith({ tenths: 4 });
    await tap('Spend minutes');
    await tap('Earn minutes');
    expect(screen).toHavePathname('/earn');
    await tap('Back');
    expect(screen).toHavePathname('/');
  });

  test.each([
    [false, /Locks again at \d?\d:\d\d [AP]M/, /, \d{4} \d?\d:\d\d [AP]M$/],
    [true, /Locks again at \d\d:\d\d\s+Leaves/, /, \d{4} \d\d:\d\d$/],
  ])('times follow a 24-hour setting of %s', async (setting, inSheet, inHistory) => {
    phone.uses24HourClock = setting;
    await launchWith({ url: '/spend' });
    expectText(inSheet);
    await tap('Unlock');
    await tap('Settings');
    expectText(inHistory);
  });

  test.each([
    ['all used', 11 * MINUTE],
    ['under way', 9 * MINUTE],
  ])('setting the clock back and restarting wins nothing from an unlock %s', async (_, usedMs) => {
    await launchWith();
    await unlockFor(10);
    await killApp();
    phone.sleep(usedMs);
    phone.moveClock(-120 * MINUTE);
    phone.reboot();
    await launchApp();
    expectText('Locked');
    expectShown('Balance: 0.0 min');
    expect(phone.isShielded(APP)).toBe(true);
  });

  test('removing the last app ends the unlock with its refund', async () => {
    await launchWith();
    await unlockFor(6);
    await tap('Settings');
    await tap('Edit blocked apps: 1 app');
    expectText('1 app open for now');
    await pickInSystemPicker([]);
    await waitAndTap('Stop blocking');
    await tap('Back');
    await tap('Back');
    expectText('No apps blocked yet');
    expectShown('Balance: 9.0 min');
    expect(phone.monitors.size).toBe(0);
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
    expect(tickedInSystemPicker()).toEqual([]);
    await pickInSystemPicker(['app:new-token']);
    expect(phone.isShielded('app:new-token')).toBe(true);
    expect(phone.clockIsAutomatic).toBe(true);
  });

  test('Settings counts no apps that are not blocked, and sells no plan without access', async () => {
    await launchWith({ url: '/settings' });
    expectText('See plans');
    await leaveAndReturn(() => phone.revokeAccess());
    expectShown('Edit blocked apps: Blocking is off');
    expect(screen.queryByText('See plans')).toBeNull();
    await leaveAndReturn(() => (phone.authorization = 2));
    expectShown('Edit blocked apps: Blocking is off');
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
