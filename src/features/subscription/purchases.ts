import { acceptEntitlement, refreshEntitlement } from './entitlement';
import { isSubscribed } from './lib/entitlement';
import type { EntitlementService, Offer, Plan, Purchase } from './types';

const LOAD_PATIENCE_MS = 10_000;
// Long enough to confirm a payment or type a password in the store's own sheet.
const SHEET_PATIENCE_MS = 60_000;

const RETRY_MESSAGE = 'The store did not answer. Check your connection and try again.';

/** Stops waiting for a slow store without stopping the request, so a late success still counts. */
function orRetryMessage<T>(request: Promise<T>, patienceMs: number): Promise<T> {
  return new Promise((resolve, reject) => {
    const giveUp = () => reject(new Error(RETRY_MESSAGE));
    const timer = setTimeout(giveUp, patienceMs);
    request.then(resolve, giveUp).finally(() => clearTimeout(timer));
  });
}

export function loadOffers(store: EntitlementService): Promise<Offer[]> {
  return orRetryMessage(store.getOffers(), LOAD_PATIENCE_MS);
}

export function buyPlan(store: EntitlementService, plan: Plan): Promise<Purchase['outcome']> {
  const request = store.startPurchase(plan).then(async (purchase) => {
    if (purchase.outcome === 'purchased') await acceptEntitlement(purchase.entitlement);
    return purchase.outcome;
  });
  return orRetryMessage(request, SHEET_PATIENCE_MS);
}

/** Resolves with what to tell the user. */
export function restorePurchases(store: EntitlementService): Promise<string> {
  const request = store.restore().then(async (entitlement) => {
    if (!entitlement) return 'Restore was cancelled. Your plan has not changed.';
    await acceptEntitlement(entitlement);
    return isSubscribed(entitlement)
      ? 'Your subscription is restored.'
      : 'There is no subscription to restore.';
  });
  return orRetryMessage(request, SHEET_PATIENCE_MS);
}

export async function manageSubscription(store: EntitlementService): Promise<void> {
  await store.manage().catch(() => Promise.reject(new Error(RETRY_MESSAGE)));
  void refreshEntitlement();
}
