import { recoverSession } from '@/features/balance/deposits';
import { readHistoryPage } from '@/features/balance/history';
import { ledger } from '@/features/balance/ledger';
import { rates } from '@/features/balance/rates';
import { selections } from '@/features/blocking/store';
import { outbox } from '@/features/stats/outbox';
import { loadEntitlement, useEntitlement } from '@/features/subscription/entitlement';
import { preferences } from '@/shared/preferences';

import { expectText, launchApp, tap } from '../support/app';
import { fakeScreenTime } from '../support/fakeScreenTime';
import { fakeStorage } from '../support/fakeStorage';
import { fakeStoreKit } from '../support/fakeStoreKit';

// What release 0.1.0 leaves on a phone. Every later release must open it: never edit this to pass.
const FIRST_RELEASE = {
  ledger: `{"version":1,"value":{"balanceTenths":125,"updatedAt":"2027-01-04T08:00:00.000Z",
    "openSession":{"id":"s3","exercise":"plank","startedAt":"2027-01-04T08:01:00.000Z",
      "savedAt":"2027-01-04T08:01:40.000Z","reps":3,"heldSeconds":32,"rateTenths":5},
    "lastDeposit":{"kind":"session","id":"s2","exercise":"pushup",
      "startedAt":"2027-01-03T08:00:00.000Z","endedAt":"2027-01-03T08:01:00.000Z","reps":10,
      "heldSeconds":0,"rateTenths":15,"earnedTenths":150},
    "unlock":{"id":"u2","minutesSpent":6,"startedAt":"2027-01-04T08:00:00.000Z",
      "endsAt":"2027-01-04T08:06:00.000Z","remainingMs":300000,"uptimeMs":86400000},
    "unfiled":[{"kind":"session","id":"s2","exercise":"pushup",
      "startedAt":"2027-01-03T08:00:00.000Z","endedAt":"2027-01-03T08:01:00.000Z","reps":10,
      "heldSeconds":0,"rateTenths":15,"earnedTenths":150}]}}`,
  history: `{"version":1,"value":{"number":1,"entries":[{"kind":"unlock","id":"u1",
    "minutesSpent":4,"startedAt":"2027-01-02T08:00:00.000Z","endsAt":"2027-01-02T08:04:00.000Z",
    "endedEarlyAt":"2027-01-02T08:02:00.000Z","refundedMinutes":2}]}}`,
  'history.0': `{"version":1,"value":[{"kind":"session","id":"s1","exercise":"squat",
    "startedAt":"2027-01-01T08:00:00.000Z","endedAt":"2027-01-01T08:01:00.000Z","reps":5,
    "heldSeconds":0,"rateTenths":11,"earnedTenths":55}]}`,
  rates: `{"version":1,"value":{"squat":11,"pushup":15,"plank":5}}`,
  selection: `{"version":1,"value":{"current":{"id":"b1","tokens":"WyJhcHA6YSJd","appCount":1,
    "categoryCount":0,"websiteCount":0,"updatedAt":"2027-01-01T07:00:00.000Z","voided":false},
    "pending":{"tokens":"WyJhcHA6YSIsInNpdGU6YiJd","appCount":1,"categoryCount":0,
    "websiteCount":1}}}`,
  preferences: `{"version":1,"value":{"onboardingDone":true,"statsEnabled":false,
    "installId":"6f1c2a9e-0b7d-4c53-9a41-2e8d5f7b3c10","spokenCues":false}}`,
  entitlement: `{"version":1,"value":{"entitlement":{"status":"trial","plan":"yearly",
    "expiresAt":"2027-01-08T07:00:00.000Z","lastVerifiedAt":"2027-01-04T08:00:00.000Z"},
    "unverifiedMs":0,"countedAt":1799049600000}}`,
  stats: `{"version":1,"value":{"start":7,"events":[{"name":"screen_view","screen":"home",
    "ts":"2027-01-04T08:00:00.000Z"}]}}`,
};

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-05T08:00:00.000Z') });
  for (const [key, text] of Object.entries(FIRST_RELEASE)) {
    fakeStorage.values.set(key, text.padEnd(1025));
  }
});

test('data saved by the first release opens, with nothing lost', async () => {
  expect(await recoverSession()).toMatchObject({ exercise: 'plank', earnedTenths: 15 });
  expect(ledger.get()).toMatchObject({
    balanceTenths: 140,
    unlock: { minutesSpent: 6, remainingMs: 300_000 },
  });
  expect((await readHistoryPage()).entries).toMatchObject([
    { id: 's3', heldSeconds: 32 },
    { id: 's2', reps: 10 },
    { id: 'u1', refundedMinutes: 2 },
  ]);
  expect((await readHistoryPage(0)).entries).toMatchObject([{ id: 's1', earnedTenths: 55 }]);
  expect(await rates.load()).toEqual({ squat: 11, pushup: 15, plank: 5 });
  expect(await selections.load()).toMatchObject({
    current: { tokens: 'WyJhcHA6YSJd', appCount: 1 },
    pending: { websiteCount: 1 },
  });
  expect(await preferences.load()).toMatchObject({ onboardingDone: true, statsEnabled: false });
  expect((await outbox.load()).events).toMatchObject([{ screen: 'home' }]);
  await loadEntitlement();
  expect(useEntitlement.getState()).toMatchObject({ status: 'trial', plan: 'yearly' });
});

test('its screens show it all, and its waiting pick is offered but not applied', async () => {
  fakeStoreKit.setStatus('active');
  await launchApp();
  expectText('1 app blocked');
  await tap('Settings');
  await tap('All history');
  for (const title of ['Plank, 32 s', 'Pushups, 10 reps', 'Unlock, 4 min']) expectText(title);
  await tap('Back');
  await tap('Edit blocked apps: 1 app');
  expectText(/^You chose 1 app, 1 website/);
  expect(['app:a', 'site:b'].map(fakeScreenTime.isShielded)).toEqual([true, false]);
});
