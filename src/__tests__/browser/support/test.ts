import { test as base, expect } from '@playwright/test';

export { expect };

/** Collects the page's uncaught errors, and refuses and collects requests to any other host. */
export async function watchForFaults(context, baseURL) {
  const faults = [];
  context.on('weberror', (fault) => faults.push(`Uncaught: ${fault.error().message}`));
  await context.route(
    (url) => url.protocol.startsWith('http') && url.origin !== baseURL,
    (route) => {
      faults.push(`Request to another host: ${route.request().url()}`);
      return route.abort();
    }
  );
  return faults;
}

/** Playwright's test, which also fails on any of those faults. */
export const test = base.extend({
  async context({ context, baseURL }, run) {
    const faults = await watchForFaults(context, baseURL);
    await run(context);
    expect(faults).toEqual([]);
  },
});

/** Call before the first `goto`. A reload keeps what the app has saved since. */
export async function seedStorage(page, records) {
  await page.addInitScript((entries) => {
    for (const [key, value] of entries) {
      const mark = `seeded:${key}`;
      if (sessionStorage.getItem(mark)) continue;
      sessionStorage.setItem(mark, 'yes');
      localStorage.setItem(key, JSON.stringify({ version: 1, value }));
    }
  }, Object.entries(records));
}

export function seedOnboarded(page, changes = {}) {
  const preferences = { onboardingDone: true, statsEnabled: true, installId: null };
  return seedStorage(page, { preferences: { ...preferences, spokenCues: true, ...changes } });
}

export function seedLedger(page, changes) {
  const idle = { updatedAt: null, openSession: null, lastDeposit: null, unlock: null, unfiled: [] };
  return seedStorage(page, { ledger: { ...idle, ...changes } });
}

/** Blocks these pretend apps. */
export function seedSelection(page, names) {
  const current = {
    id: 'seeded',
    tokens: btoa(names.join(',')),
    appCount: names.length,
    categoryCount: 0,
    websiteCount: 0,
    updatedAt: '2027-01-01T10:00:00.000Z',
    voided: false,
  };
  return seedStorage(page, { selection: { current, pending: null } });
}
