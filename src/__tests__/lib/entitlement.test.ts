import {
  loadEntitlement,
  refreshEntitlement,
  useEntitlement,
} from '@/features/subscription/entitlement';
import { selectionLimit } from '@/features/subscription/lib/freeLimit';
import { buyPlan } from '@/features/subscription/purchases';
import { appStoreService } from '@/features/subscription/services/appStoreService';
import { localService, setLocalEntitlement } from '@/features/subscription/services/localService';
import { eraseStoredValues } from '@/shared/storage/storedValue';

import { fakeStorage } from '../support/fakeStorage';
import { fakeStoreKit } from '../support/fakeStoreKit';
import { forgetMemory } from '../support/forgetfulZustand';

const DAY_MS = 24 * 60 * 60 * 1000;
const status = () => useEntitlement.getState().status;

async function relaunchAfter(ms) {
  jest.setSystemTime(Date.now() + ms);
  forgetMemory();
  await loadEntitlement();
  await refreshEntitlement();
}

/** Subscribed, and then offline past the renewal, so that StoreKit's cache shows an expiry. */
async function subscribeAndGoOffline() {
  fakeStoreKit.setStatus('active');
  await refreshEntitlement();
  fakeStoreKit.setStatus('expired');
  fakeStoreKit.online = false;
}

beforeEach(() => jest.useFakeTimers());

const LIMITS = [
  ['none', 1],
  ['trial', Infinity],
  ['active', Infinity],
  ['expired', 1],
];

describe('the App Store', () => {
  test.each(LIMITS)('"%s" allows %s', async (stored, limit) => {
    fakeStoreKit.setStatus(stored);
    await refreshEntitlement();
    expect([status(), selectionLimit(useEntitlement.getState())]).toEqual([stored, limit]);
  });

  test('a grace period stays active past its expiry date', async () => {
    fakeStoreKit.setStatus('active');
    await relaunchAfter(20 * DAY_MS);
    expect(status()).toBe('active');
  });

  test('another product, or one that fails verification, grants nothing', async () => {
    fakeStoreKit.setStatus('active', 'some.other.product');
    await refreshEntitlement();
    expect(selectionLimit(useEntitlement.getState())).toBe(1);
    fakeStoreKit.setStatus('active');
    fakeStoreKit.current[0].isVerified = false;
    await refreshEntitlement();
    expect(selectionLimit(useEntitlement.getState())).toBe(1);
  });

  test('a trial is offered only with a free offer and an eligible user', async () => {
    const trials = async () => (await appStoreService.getOffers()).map(({ trial }) => trial);
    expect(await trials()).toEqual(Array(2).fill({ count: 2, unit: 'week' }));
    fakeStoreKit.setStatus('expired');
    expect(await trials()).toEqual([null, null]);
    fakeStoreKit.setStatus('none');
    delete fakeStoreKit.products[0].intro;
    fakeStoreKit.products[1].intro.isFreeTrial = false;
    expect(await trials()).toEqual([null, null]);
  });

  test('a status read before a purchase does not undo it', async () => {
    fakeStoreKit.setStatus('expired');
    const answer = new Promise((resolve) => {
      fakeStoreKit.beforeRequest = () => new Promise((release) => resolve(release));
    });
    const refreshing = refreshEntitlement();
    const release = await answer;
    fakeStoreKit.beforeRequest = () => {};
    await buyPlan(appStoreService, 'yearly');
    release();
    await refreshing;
    expect(useEntitlement.getState()).toMatchObject({ status: 'active', plan: 'yearly' });
  });

  test('a purchase counts even when it cannot be saved', async () => {
    fakeStorage.beforeWrite = () => Promise.reject(new Error('full'));
    await buyPlan(appStoreService, 'monthly');
    expect(status()).toBe('trial');
  });
});

describe('while the store cannot be read', () => {
  test('the last answer is trusted for 7 days and no longer', async () => {
    await subscribeAndGoOffline();
    await relaunchAfter(7 * DAY_MS);
    expect(status()).toBe('active');
    await relaunchAfter(1);
    expect(status()).toBe('expired');
  });

  test('it is trusted too when the answer before it was damaged', async () => {
    fakeStorage.values.set('entitlement', 'damaged');
    await subscribeAndGoOffline();
    await relaunchAfter(DAY_MS);
    expect(status()).toBe('active');
  });

  test('setting the clock back gives no days back', async () => {
    await subscribeAndGoOffline();
    await relaunchAfter(6 * DAY_MS);
    await relaunchAfter(-30 * DAY_MS);
    expect(status()).toBe('active');
    await relaunchAfter(2 * DAY_MS);
    expect(status()).toBe('expired');
    await relaunchAfter(-30 * DAY_MS);
    expect(status()).toBe('expired');
  });

  test('its next answer wins at once, either way', async () => {
    await subscribeAndGoOffline();
    fakeStoreKit.online = true;
    await relaunchAfter(1);
    expect(status()).toBe('expired');

    await subscribeAndGoOffline();
    await relaunchAfter(8 * DAY_MS);
    fakeStoreKit.setStatus('active');
    await relaunchAfter(1);
    expect(status()).toBe('active');
  });
});

describe('the local store', () => {
  const setOnline = (onLine) =>
    Object.defineProperty(globalThis, 'navigator', { value: { onLine }, configurable: true });
  beforeEach(() => setOnline(true));

  test('sells nothing offline, and keeps its plan through a reset', async () => {
    setOnline(false);
    await expect(buyPlan(localService, 'yearly')).rejects.toThrow('Check your connection');
    setOnline(true);
    await buyPlan(localService, 'yearly');
    await eraseStoredValues();
    forgetMemory();
    expect((await localService.getEntitlement()).status).toBe('trial');
  });

  test.each(LIMITS)('can be set to "%s"', async (stored, limit) => {
    await setLocalEntitlement(stored);
    forgetMemory();
    const entitlement = await localService.getEntitlement();
    expect([entitlement.status, selectionLimit(entitlement)]).toEqual([stored, limit]);
  });

  test('gives one trial, which runs out', async () => {
    await buyPlan(localService, 'yearly');
    expect(status()).toBe('trial');
    jest.setSystemTime(Date.now() + 8 * DAY_MS);
    expect((await localService.restore()).status).toBe('expired');
    expect((await localService.getOffers())[0].trial).toBeNull();
    await buyPlan(localService, 'yearly');
    expect(status()).toBe('active');
  });
});
