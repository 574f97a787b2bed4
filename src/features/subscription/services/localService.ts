import moment from 'moment';

import { createStoredValue, keepThroughReset } from '@/shared/storage/storedValue';

import { isEntitlement, isSubscribed, NO_ENTITLEMENT } from '../lib/entitlement';
import type { Entitlement, EntitlementService, Offer, Plan } from '../types';

// A pretend store for the browser preview and tests. On a phone it would be a way around paying.

const TRIAL = { count: 7, unit: 'day' } as const;

// A plan belongs to the store account, and not to the app's data.
const KEY = 'pretendStore';
keepThroughReset(KEY);

const record = createStoredValue<Entitlement>({
  key: KEY,
  initial: NO_ENTITLEMENT,
  isValid: isEntitlement,
});

export async function setLocalEntitlement(
  status: Entitlement['status'],
  plan: Plan = 'monthly'
): Promise<void> {
  const expiry = moment();
  if (status === 'trial') expiry.add(TRIAL.count, TRIAL.unit);
  if (status === 'active') expiry.add(1, plan === 'yearly' ? 'year' : 'month');
  await record.update(() =>
    status === 'none'
      ? NO_ENTITLEMENT
      : { status, plan, expiresAt: expiry.toISOString(), lastVerifiedAt: null }
  );
}

async function getEntitlement(): Promise<Entitlement> {
  const stored = await record.load();
  const lapsed = isSubscribed(stored) && moment().isAfter(stored.expiresAt);
  const status = lapsed ? 'expired' : stored.status;
  return { ...stored, status, lastVerifiedAt: new Date().toISOString() };
}

function needNetwork(): void {
  if (!navigator.onLine) throw new Error('The browser is offline.');
}

async function getOffers(): Promise<Offer[]> {
  needNetwork();
  const trial = (await record.load()).status === 'none' ? TRIAL : null;
  return [
    { plan: 'yearly', price: '$29.99', trial },
    { plan: 'monthly', price: '$4.99', trial },
  ];
}

export const localService: EntitlementService = {
  getEntitlement,
  getOffers,
  async restore() {
    needNetwork();
    return getEntitlement();
  },
  async startPurchase(plan) {
    needNetwork();
    await setLocalEntitlement((await record.load()).status === 'none' ? 'trial' : 'active', plan);
    return { outcome: 'purchased', entitlement: await getEntitlement() };
  },
  /** Stands for cancelling in the store, so that the preview can show an expiry. */
  async manage() {
    needNetwork();
    if (isSubscribed(await record.load())) await setLocalEntitlement('expired');
  },
  onChange: () => () => undefined,
  billingNote:
    'This preview has a pretend store with example prices. Nothing is charged, and Manage in Settings ends the plan.',
};
