import { StoreKit, type StoreProduct, type StoreTransaction } from '@modules/store-kit';

import { PRODUCT_IDS } from '../storeConfig';
import { type Entitlement, type EntitlementService, type Offer, type Plan, PLANS } from '../types';

const OUR_IDS = Object.values(PRODUCT_IDS);

function planOf(productId: string): Plan | undefined {
  return PLANS.find((plan) => PRODUCT_IDS[plan] === productId);
}

function toEntitlement(status: Entitlement['status'], from?: StoreTransaction): Entitlement {
  return {
    status,
    plan: (from && planOf(from.productId)) ?? null,
    expiresAt: from?.expiresAtMs ? new Date(from.expiresAtMs).toISOString() : null,
    lastVerifiedAt: new Date().toISOString(),
  };
}

// The expiry date is not checked: in a billing grace period it is past, and access goes on.
function granted(transaction: StoreTransaction): Entitlement {
  return toEntitlement(transaction.isFreeTrial ? 'trial' : 'active', transaction);
}

function toOffer(plan: Plan, { displayPrice, intro, isEligibleForIntro }: StoreProduct): Offer {
  const hasTrial = isEligibleForIntro && intro?.isFreeTrial;
  return {
    plan,
    price: displayPrice,
    trial: hasTrial ? { count: intro.count, unit: intro.unit } : null,
  };
}

async function getOffers(): Promise<Offer[]> {
  const products = await StoreKit.products(OUR_IDS);
  const offers = PLANS.flatMap((plan) =>
    products.filter(({ id }) => id === PRODUCT_IDS[plan]).map((product) => toOffer(plan, product))
  );
  if (offers.length === 0) throw new Error('The App Store returned no plans.');
  return offers;
}

async function getEntitlement(): Promise<Entitlement> {
  const current = (await StoreKit.currentEntitlements()).filter(({ productId }) =>
    planOf(productId)
  );
  const verified = current.find(({ isVerified }) => isVerified);
  if (verified) return granted(verified);
  if (current.length > 0) throw new Error('The subscription could not be verified.');

  const past = await StoreKit.latestTransactions(OUR_IDS);
  if (past.length === 0) return toEntitlement('none');
  // StoreKit answers from its cache when offline, where a renewal that it has not heard of looks
  // like an expiry. Loading the plans rejects unless the store can be reached.
  await getOffers();
  const [last] = past.sort((a, b) => (b.expiresAtMs ?? 0) - (a.expiresAtMs ?? 0));
  return toEntitlement('expired', last);
}

export const appStoreService: EntitlementService = {
  getEntitlement,
  getOffers,
  async startPurchase(plan) {
    const result = await StoreKit.purchase(PRODUCT_IDS[plan]);
    if (result.outcome !== 'success') return { outcome: result.outcome };
    if (!result.transaction.isVerified) return { outcome: 'refused' };
    return { outcome: 'purchased', entitlement: granted(result.transaction) };
  },
  async restore() {
    return (await StoreKit.sync()) ? getEntitlement() : null;
  },
  manage: () => StoreKit.showManageSubscriptions(),
  onChange(listener) {
    const subscription = StoreKit.addListener('onTransaction', listener);
    return () => subscription.remove();
  },
  billingNote:
    'Billed to your Apple Account. A plan renews by itself unless you cancel at least 24 hours before it ends.',
};
