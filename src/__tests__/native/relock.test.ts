import { readHistoryPage } from '@/features/balance/history';
import { ledger } from '@/features/balance/ledger';
import { blockingStatus } from '@/features/blocking/lib/status';
import { savePick } from '@/features/blocking/selection';
import { reconcileBlocking, resetBlocking } from '@/features/blocking/shield';
import { selections, useSystemState } from '@/features/blocking/store';
import { relockNow, startUnlock } from '@/features/blocking/unlock';
import { useEntitlement } from '@/features/subscription/entitlement';
import { eraseStoredValues } from '@/shared/storage/storedValue';

import { fakeScreenTime as phone } from '../support/fakeScreenTime';
import { fakeStorage } from '../support/fakeStorage';
import { forgetMemory } from '../support/forgetfulZustand';
import { APP, foreground, startLockedPhone, storedMinutes } from '../support/lockedPhone';
import { fillDisk, freeDisk, idle } from '../support/process';
import { pickOf } from '../support/selection';

const SECOND = 1000;
const MINUTE = 60 * SECOND;
const HOUR = 60 * MINUTE;

const dropCallbacks = (isDropped = (_callback) => true) => {
  phone.deliver = (callback) => (isDropped(callback) ? [] : [3 * SECOND]);
};

/** With no app code running, the app stays open for exactly this long, give or take 5 s. */
function expectRelockIn(ms) {
  phone.sleep(ms - SECOND);
  expect(phone.isShielded(APP)).toBe(false);
  phone.sleep(6 * SECOND);
  expect(phone.isShielded(APP)).toBe(true);
}

/** Puts both iOS and JavaScript's Date in a time zone. */
function setZone(zone) {
  phone.zone = zone;
  for (const part of ['Hours', 'Minutes']) {
    jest.spyOn(Date.prototype, `get${part}`).mockImplementation(function () {
      return new Date(this.getTime() + phone.zone(this.getTime()))[`getUTC${part}`]();
    });
  }
}

beforeEach(() => startLockedPhone({ minutes: 300 }));
afterEach(async () => {
  await idle();
  jest.restoreAllMocks();
});

describe('with the app closed', () => {
  test.each([1, 14, 15, 240])('a %i minute unlock relocks on time', async (minutes) => {
    await startUnlock(minutes);
    expectRelockIn(minutes * MINUTE);
  });

  test.each([
    ['15 min at 23:55', '2027-01-06T23:55:00Z', 15],
    ['1 min at 00:03', '2027-01-07T00:03:00Z', 1],
    ["15 min on New Year's Eve", '2027-12-31T23:55:00Z', 15],
  ])('midnight does not cut short %s', async (_name, at, minutes) => {
    await startLockedPhone({ minutes, at });
    setZone(() => 0);
    await startUnlock(minutes);
    expectRelockIn(minutes * MINUTE);
  });

  test.each([
    ['starts', -5, -4],
    ['ends', -4, -5],
  ])('an unlock keeps its length when daylight saving %s', async (_name, before, after) => {
    const change = Date.now() + 10 * MINUTE;
    setZone((ms) => (ms < change ? before : after) * HOUR);
    await startUnlock(90);
    expectRelockIn(90 * MINUTE);
  });

  test.each([-3, 1, 5.5])('an unlock keeps its length when the zone moves %d h', async (hours) => {
    setZone(() => 0);
    await startUnlock(90);
    phone.sleep(MINUTE);
    phone.zone = () => hours * HOUR;
    expectRelockIn(89 * MINUTE);
  });

  test('the end of the main monitor relocks when its warning is lost', async () => {
    dropCallbacks(({ callback }) => callback !== 'intervalDidEnd');
    await startUnlock(5);
    expectRelockIn(6 * MINUTE);
  });

  test('the backup relocks when the main monitor is silent', async () => {
    setZone(() => 5.5 * HOUR);
    dropCallbacks(({ activity }) => activity.startsWith('main'));
    await startUnlock(5);
    expectRelockIn(5 * MINUTE + 30 * SECOND);
  });

  test('the backup keeps trying every 12 hours', async () => {
    dropCallbacks();
    await startUnlock(5);
    phone.sleep(13 * HOUR);
    dropCallbacks(() => false);
    expectRelockIn(11 * HOUR + 5 * MINUTE + 30 * SECOND);
  });

  test("an earlier unlock's late and repeated callbacks do not end the next", async () => {
    phone.deliver = () => [2 * SECOND, 40 * SECOND];
    await startUnlock(1);
    phone.sleep(MINUTE + 5 * SECOND);
    await startUnlock(10);
    expectRelockIn(10 * MINUTE);
  });
});

describe('on the next foreground', () => {
  test('an unlock whose monitors never fired is relocked, with no refund', async () => {
    dropCallbacks();
    await startUnlock(5);
    phone.sleep(5 * MINUTE);
    forgetMemory();
    expect(phone.isShielded(APP)).toBe(false);
    await foreground();
    expect(phone.isShielded(APP)).toBe(true);
    expect(phone.monitors.size).toBe(0);
    expect(storedMinutes()).toBe(295);
    expect((await readHistoryPage()).entries).toMatchObject([
      { kind: 'unlock', minutesSpent: 5, endedEarlyAt: null, refundedMinutes: 0 },
    ]);
  });

  test('time asleep has counted', async () => {
    await startUnlock(10);
    phone.sleep(7 * MINUTE);
    await foreground();
    expect(ledger.get().unlock.remainingMs).toBe(3 * MINUTE);
    expectRelockIn(3 * MINUTE);
  });

  test('a clock set back an hour has not extended the unlock', async () => {
    await startUnlock(10);
    phone.sleep(3 * MINUTE);
    phone.moveClock(-HOUR);
    await foreground();
    expect(ledger.get().unlock.remainingMs).toBe(7 * MINUTE);
    expect(phone.monitors.size).toBe(2);
    expectRelockIn(7 * MINUTE);
  });

  test('a clock set forward an hour has ended the unlock', async () => {
    dropCallbacks();
    await startUnlock(10);
    phone.sleep(3 * MINUTE);
    phone.moveClock(HOUR);
    await foreground();
    expect(phone.isShielded(APP)).toBe(true);
    expect(storedMinutes()).toBe(290);
  });

  test('a reboot has counted the time switched off', async () => {
    await startUnlock(10);
    phone.sleep(2 * MINUTE);
    phone.reboot(3 * MINUTE);
    forgetMemory();
    await foreground();
    expectRelockIn(5 * MINUTE);
  });

  test.each([
    ['to before the last check', -HOUR],
    ['to just after it, but too soon for the time since the reboot', -2 * MINUTE],
  ])('a reboot with the clock set back %s has ended the unlock', async (_name, ms) => {
    await startUnlock(10);
    phone.sleep(MINUTE);
    phone.reboot();
    forgetMemory();
    phone.sleep(2 * MINUTE);
    phone.moveClock(ms);
    await foreground();
    expect(phone.isShielded(APP)).toBe(true);
    expect(storedMinutes()).toBe(290);
  });

  test('so has a reboot that left uptime higher than at the last check', async () => {
    phone.reboot();
    phone.sleep(30 * SECOND);
    await startUnlock(10);
    phone.sleep(9 * MINUTE);
    phone.moveClock(-HOUR);
    phone.reboot();
    forgetMemory();
    phone.sleep(MINUTE);
    await foreground();
    expect(phone.isShielded(APP)).toBe(true);
    expect(storedMinutes()).toBe(290);
  });

  test.each([
    ['the app has run throughout', () => phone.reboot(), () => {}],
    ['the phone has been on for long', () => {}, forgetMemory],
  ])('a clock set back has cost nothing when %s', async (_name, before, after) => {
    before();
    await startUnlock(10);
    phone.sleep(3 * MINUTE);
    phone.moveClock(-HOUR);
    after();
    await foreground();
    expectRelockIn(7 * MINUTE);
  });

  test('a clock that has only drifted over a reboot has cost nothing', async () => {
    await startUnlock(10);
    phone.reboot();
    forgetMemory();
    phone.sleep(2 * MINUTE);
    phone.moveClock(-3 * SECOND);
    await foreground();
    expectRelockIn(8 * MINUTE);
  });

  test('lost monitors are registered again, for the time that is left', async () => {
    await startUnlock(10);
    phone.sleep(4 * MINUTE);
    phone.monitors.clear();
    await foreground();
    expectRelockIn(6 * MINUTE);
  });

  test('an unlock that cannot be scheduled again is ended and refunded', async () => {
    await startUnlock(10);
    phone.sleep(4 * MINUTE);
    phone.monitors.clear();
    phone.refuses = () => true;
    await foreground();
    expect(phone.isShielded(APP)).toBe(true);
    expect(storedMinutes()).toBe(296);
  });

  test('an unlock that the system has relocked is not refunded, whatever the clocks say', async () => {
    await startUnlock(10);
    phone.sleep(11 * MINUTE);
    phone.moveClock(-10 * MINUTE);
    phone.reboot();
    forgetMemory();
    await foreground();
    expect(ledger.get().unlock).toBeNull();
    expect(storedMinutes()).toBe(290);
  });

  test('unreadable data leaves paid time open, and relocks after it', async () => {
    dropCallbacks();
    await startUnlock(5);
    forgetMemory();
    fakeStorage.values.set('ledger', 'damaged');
    await expect(reconcileBlocking()).rejects.toThrow('damaged');
    expect(phone.isShielded(APP)).toBe(false);
    phone.sleep(6 * MINUTE);
    await expect(reconcileBlocking()).rejects.toThrow('damaged');
    expect(phone.isShielded(APP)).toBe(true);
  });
});

describe('spending', () => {
  test.each([0, -1, 1.5, NaN, 241])('%d minutes is refused', async (minutes) => {
    await expect(startUnlock(minutes)).rejects.toThrow(/whole number|240 min at most/);
    expect(phone.isShielded(APP)).toBe(true);
    expect(storedMinutes()).toBe(300);
  });

  test('a refused backup does not stop the unlock', async () => {
    phone.refuses = (activity) => activity.startsWith('backup');
    await startUnlock(2);
    expectRelockIn(2 * MINUTE);
  });

  test('a debit that cannot be saved opens nothing', async () => {
    fillDisk();
    await expect(startUnlock(5)).rejects.toThrow('could not be saved');
    expect(phone.isShielded(APP)).toBe(true);
    expect(phone.monitors.size).toBe(0);
  });

  test('a refund that cannot be saved is paid in full later', async () => {
    await startUnlock(10);
    phone.sleep(2 * MINUTE);
    fillDisk();
    await expect(relockNow()).rejects.toThrow('could not be saved');
    expect(phone.isShielded(APP)).toBe(true);
    phone.sleep(HOUR);
    freeDisk();
    forgetMemory();
    await foreground();
    expect(storedMinutes()).toBe(298);
  });

  test('a shield that will not go up refunds nothing, and the unlock goes on', async () => {
    await startUnlock(10);
    phone.ignoresShieldChanges = true;
    await expect(relockNow()).rejects.toThrow('the unlock goes on');
    phone.ignoresShieldChanges = false;
    expectRelockIn(10 * MINUTE);
    await foreground();
    expect(storedMinutes()).toBe(290);
  });

  test('thirty unlocks leave no monitors or actions behind', async () => {
    for (let n = 0; n < 30; n++) {
      await startUnlock(2);
      await relockNow();
      phone.sleep(5 * SECOND);
    }
    await foreground();
    expect(storedMinutes()).toBe(270);
    expect(phone.monitors.size).toBe(0);
    expect([...phone.defaults.keys()].filter((key) => /^(actions|events)_/.test(key))).toEqual([]);
  });
});

describe('changing the selection', () => {
  beforeEach(() => useEntitlement.setState({ status: 'active' }));

  test('never uncovers an app that stays', async () => {
    phone.shieldHistory = [];
    await savePick(pickOf([APP, 'app:old']));
    await savePick(pickOf([APP, 'site:new']));
    expect(['app:old', 'site:new'].map(phone.isShielded)).toEqual([false, true]);
    expect(phone.shieldHistory.filter((items) => !items.includes(APP))).toEqual([]);
  });

  test('during an unlock takes effect at the relock', async () => {
    await startUnlock(5);
    await savePick(pickOf(['app:other']));
    expect(phone.isShielded('app:other')).toBe(false);
    phone.sleep(6 * MINUTE);
    expect([APP, 'app:other'].map(phone.isShielded)).toEqual([false, true]);
  });

  test('to nothing lifts the shield and frees the clock', async () => {
    expect(phone.clockIsAutomatic).toBe(true);
    await savePick(pickOf([]));
    expect(phone.isShielded(APP)).toBe(false);
    expect(phone.clockIsAutomatic).toBe(false);
    await expect(startUnlock(1)).rejects.toThrow('nothing was spent');
  });
});

// Even for one render, "Blocking is off" would take down an open selector or a wait.
test('a working shield is never reported as failed on its way up', async () => {
  const statuses = [];
  function noteStatus() {
    const facts = { selection: selections.get().current, hasUnlock: ledger.get().unlock !== null };
    const status = blockingStatus({ ...useSystemState.getState(), ...facts });
    if (status !== statuses.at(-1)) statuses.push(status);
  }
  await savePick(pickOf([]));
  const stops = [ledger, selections, useSystemState].map((store) => store.subscribe(noteStatus));
  await savePick(pickOf([APP]));
  await startUnlock(1);
  phone.sleep(MINUTE + SECOND);
  await foreground();
  stops.forEach((stop) => stop());
  expect(statuses).toEqual(['locked', 'unlocked', 'locked']);
});

describe('reset', () => {
  test('removes the shield, the monitors and the clock setting, for good', async () => {
    await startUnlock(1);
    await resetBlocking();
    await eraseStoredValues();
    // A callback that had read its actions before they were cleared.
    phone.deviceActivity.blockSelection({ activitySelectionToken: pickOf([APP]).tokens });
    await jest.advanceTimersByTimeAsync(SECOND);
    phone.sleep(24 * HOUR);
    expect(phone.isShielded(APP)).toBe(false);
    expect(phone.monitors.size).toBe(0);
    expect(phone.clockIsAutomatic).toBe(false);
    expect(fakeStorage.values.size).toBe(0);
  });

  test('puts the shield back if the data is not erased after all', async () => {
    await resetBlocking();
    await jest.advanceTimersByTimeAsync(SECOND);
    expect(phone.isShielded(APP)).toBe(true);
    expect(fakeStorage.get('selection').current.voided).toBe(false);
  });
});
