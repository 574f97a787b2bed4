import { randomUUID } from 'expo-crypto';

import { settle, withShield } from './settle';
import { selections } from './store';
import type { AppPick, BlockSelection } from './types';

export function useSelection(): BlockSelection | null {
  return selections.useValue(({ current }) => current);
}

/** Null also when its tokens are void, so that it blocks nothing. */
export function useValidSelection(): BlockSelection | null {
  return selections.useValue(({ current }) => (current?.voided ? null : current));
}

export function savePick({ tokens, ...counts }: AppPick): Promise<void> {
  return withShield(async () => {
    const updatedAt = new Date().toISOString();
    const current =
      tokens === null ? null : { ...counts, id: randomUUID(), tokens, updatedAt, voided: false };
    await selections.update(() => ({ current, pending: null }));
    await settle();
  });
}

export function usePendingPick(): AppPick | null {
  return selections.useValue(({ pending }) => pending);
}

/** Keeps a pick that is over the limit while the user decides. Null drops it. */
export async function setPendingPick(pending: AppPick | null): Promise<void> {
  await selections.update((saved) => (saved.pending === pending ? saved : { ...saved, pending }));
}

/** The old tokens are kept and still applied, in case the system honours them after all. */
export async function voidSelection(): Promise<void> {
  await selections.update((saved) => {
    const { current, pending } = saved;
    if (!pending && (!current || current.voided)) return saved;
    return { current: current && { ...current, voided: true }, pending: null };
  });
}
