import { create } from 'zustand';

import { isNumber, shape } from '@/shared/storage/guards';
import { createStoredValue } from '@/shared/storage/storedValue';

import { isEntitlement, NO_ENTITLEMENT } from './lib/entitlement';
import { aged, type Trust, trustedEntitlement } from './lib/trust';
import { entitlementService } from './services/entitlementService';
import type { Entitlement } from './types';

/** What the user is entitled to now. Held in memory, so a purchase counts even if saving fails. */
export const useEntitlement = create<Entitlement>(() => NO_ENTITLEMENT);

const savedTrust = createStoredValue<Trust>({
  key: 'entitlement',
  initial: { entitlement: NO_ENTITLEMENT, unverifiedMs: 0, countedAt: 0 },
  isValid: shape({ entitlement: isEntitlement, unverifiedMs: isNumber, countedAt: isNumber }),
  isDisposable: true,
});

// Answers can arrive out of order: a status read before a purchase must not undo that purchase.
let newestQuestion = 0;

export async function acceptEntitlement(entitlement: Entitlement): Promise<void> {
  newestQuestion += 1;
  useEntitlement.setState(entitlement);
  await savedTrust
    .update(() => ({ entitlement, unverifiedMs: 0, countedAt: Date.now() }))
    .catch(() => undefined);
}

/** Takes up the saved answer, for as long as it is trusted. Needs no store and never rejects. */
export async function loadEntitlement(): Promise<void> {
  const question = newestQuestion;
  await savedTrust
    .update((saved) => {
      const trust = aged(saved, Date.now());
      if (question === newestQuestion) useEntitlement.setState(trustedEntitlement(trust));
      return trust;
    })
    .catch(() => undefined);
}

/** Asks the store. One that cannot be read changes nothing. */
export async function refreshEntitlement(): Promise<void> {
  const question = ++newestQuestion;
  const answer = await entitlementService?.getEntitlement().catch(() => null);
  if (answer && question === newestQuestion) await acceptEntitlement(answer);
}

export function watchEntitlement(): () => void {
  return entitlementService?.onChange(refreshEntitlement) ?? (() => undefined);
}
