import { randomUUID } from 'expo-crypto';

import { useEntitlement } from '@/features/subscription/entitlement';
import { selectionLimit } from '@/features/subscription/lib/freeLimit';

import { countPicked } from './lib/selection';
import { settle, withShield } from './settle';
import { selections } from './store';
import type { AppPick, BlockSelection } from './types';

export function useSelection(): BlockSelection | null {
  return selections.useValue(({ current }) => current);
}

const isWithinLimit = (pick: AppPick): boolean =>
  countPicked(pick) <= selectionLimit(useEntitlement.getState());

async function applyPick({ tokens, ...counts }: AppPick): Promise<void> {
  const updatedAt = new Date().toISOString();
  const current =
    tokens === null ? null : { ...counts, id: randomUUID(), tokens, updatedAt, voided: false };
  await selections.update(() => ({ current, pending: null }));
  await settle();
}

/** A pick over the limit waits for a subscription, and meanwhile the old one stays shielded. */
export function savePick(pick: AppPick): Promise<'applied' | 'overLimit'> {
  return withShield(async () => {
    if (isWithinLimit(pick)) {
      await applyPick(pick);
      return 'applied';
    }
    await selections.update((saved) => ({ ...saved, pending: pick }));
    return 'overLimit';
  });
}

export function commitPendingPick(): Promise<void> {
  return withShield(async () => {
    const { pending } = selections.get();
    if (pending && isWithinLimit(pending)) await applyPick(pending);
  });
}

export async function discardPendingPick(): Promise<void> {
  await selections.update((saved) => ({ ...saved, pending: null }));
}

/** The old tokens are kept and still applied, in case the system honours them after all. */
export async function voidSelection(): Promise<void> {
  await selections.update((saved) => {
    const { current, pending } = saved;
    if (!pending && (!current || current.voided)) return saved;
    return { current: current && { ...current, voided: true }, pending: null };
  });
}
