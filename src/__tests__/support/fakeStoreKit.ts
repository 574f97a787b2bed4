// Stands in for the native StoreKit module, beneath the real App Store binding. Like the App Store,
// it outlasts a kill and a reset of the app.
const DAY_MS = 24 * 60 * 60 * 1000;

const product = (id, displayPrice) => ({
  id,
  displayPrice,
  isEligibleForIntro: true,
  intro: { isFreeTrial: true, count: 2, unit: 'week' },
});

function createFakeStoreKit() {
  const listeners = new Set();
  const needNetwork = async () => {
    await store.beforeRequest();
    if (!store.online) throw new Error('StoreKitError.networkError');
  };
  const store = {
    wipe() {
      listeners.clear();
      Object.assign(store, {
        online: true,
        products: [product('earnedtime.monthly', '€3,49'), product('earnedtime.yearly', '€24,99')],
        /** What StoreKit has cached on the phone, and answers with even when offline. */
        current: [],
        past: [],
        /** 'success', 'unverified', 'pending', 'cancelled' or 'refused'. */
        purchaseOutcome: 'success',
        /** False cancels the password prompt of a restore. */
        signsIn: true,
        /** Awaited by each call that needs the network: return a slow promise for a slow store. */
        beforeRequest: () => {},
        calls: [],
      });
    },
    /** 'none', 'trial', 'active' or 'expired'. A running app hears of it after `announce()`. */
    setStatus(status, productId = 'earnedtime.monthly') {
      const transaction = {
        productId,
        isVerified: true,
        isFreeTrial: status === 'trial',
        expiresAtMs: Date.now() + (status === 'expired' ? -1 : 14) * DAY_MS,
      };
      store.past = status === 'none' ? [] : [transaction];
      store.current = status === 'trial' || status === 'active' ? [transaction] : [];
    },
    announce: () => listeners.forEach((listener) => listener()),
    api: {
      async products(ids) {
        await needNetwork();
        const isEligibleForIntro = store.past.length === 0;
        return store.products
          .filter(({ id }) => ids.includes(id))
          .map((found) => ({ ...found, isEligibleForIntro }));
      },
      async purchase(productId) {
        store.calls.push(`purchase ${productId}`);
        await needNetwork();
        const outcome = store.purchaseOutcome;
        if (outcome !== 'success' && outcome !== 'unverified') return { outcome };
        store.setStatus(store.past.length === 0 ? 'trial' : 'active', productId);
        store.current[0].isVerified = outcome === 'success';
        return { outcome: 'success', transaction: store.current[0] };
      },
      currentEntitlements: async () => [...store.current],
      latestTransactions: async () => [...store.past],
      async sync() {
        store.calls.push('sync');
        await needNetwork();
        return store.signsIn;
      },
      async showManageSubscriptions() {
        store.calls.push('manage');
        await needNetwork();
      },
      addListener(_event, listener) {
        listeners.add(listener);
        return { remove: () => listeners.delete(listener) };
      },
    },
  };
  store.wipe();
  return store;
}

export const fakeStoreKit = (globalThis.fakeStoreKit ??= createFakeStoreKit());
