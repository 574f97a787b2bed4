import { create } from 'zustand';

import { createQueue } from '@/shared/queue';
import { isCount, shape } from '@/shared/storage/guards';
import { readRecord, writeRecord } from '@/shared/storage/records';
import { createStoredValue, eraseStoredValues } from '@/shared/storage/storedValue';

import { ledger } from './ledger';
import { isHistoryEntries } from './lib/guards';
import type { HistoryEntry } from './types';

// History is kept in pages, so that filing an entry costs the same after ten years as on day one.
const PAGE_SIZE = 20;

interface HistoryPage {
  /** Pages count up from 0, the oldest. */
  number: number;
  /** Newest first. */
  entries: HistoryEntry[];
}

/** An entry, and the page to delete it from. */
export interface HistoryItem {
  pageNumber: number;
  entry: HistoryEntry;
}

/** Goes up whenever history changes, for what shows it to read it again. */
export const useHistoryRevision = create(() => 0);
const noteChange = (): void => useHistoryRevision.setState((revision) => revision + 1);

const newestPage = createStoredValue<HistoryPage>({
  key: 'history',
  initial: { number: 0, entries: [] },
  isValid: shape({ number: isCount, entries: isHistoryEntries }),
});

const inOrder = createQueue();
const pageKey = (number: number): string => `history.${number}`;

/** Each step can be repeated, so a kill between any two files the entry exactly once. */
async function fileEntry(entry: HistoryEntry): Promise<void> {
  const page = await newestPage.load();
  if (!page.entries.some(({ id }) => id === entry.id)) {
    const full = page.entries.length >= PAGE_SIZE;
    if (full) await writeRecord(pageKey(page.number), page.entries);
    await newestPage.update(({ number, entries }) =>
      full ? { number: number + 1, entries: [entry] } : { number, entries: [entry, ...entries] }
    );
  }
  await ledger.update((current) => ({
    ...current,
    unfiled: current.unfiled.filter(({ id }) => id !== entry.id),
  }));
  noteChange();
}

async function fileUnfiled(): Promise<void> {
  for (const entry of ledger.get().unfiled) await fileEntry(entry);
}

/** An entry that cannot be filed now stays safe in the ledger, and is filed with the next one. */
export function fileHistorySoon(): void {
  inOrder(fileUnfiled).catch(() => undefined);
}

async function readFullPage(number: number): Promise<HistoryEntry[]> {
  return (await readRecord(pageKey(number), isHistoryEntries)) ?? [];
}

/** Without a number, the newest page. */
export function readHistoryPage(number?: number): Promise<HistoryPage> {
  return inOrder(async () => {
    if (number !== undefined) return { number, entries: await readFullPage(number) };
    await fileUnfiled();
    return newestPage.load();
  });
}

/**
 * Reads whole pages, newest first, until there is enough or no more. `nextPage` is where to read on
 * from, and is -1 at the end.
 */
export async function readHistoryUntil(
  isEnough: (items: HistoryItem[]) => boolean,
  fromPage?: number
): Promise<{ items: HistoryItem[]; nextPage: number }> {
  const items: HistoryItem[] = [];
  let nextPage = fromPage;
  do {
    const { number, entries } = await readHistoryPage(nextPage);
    items.push(...entries.map((entry) => ({ pageNumber: number, entry })));
    nextPage = number - 1;
  } while (nextPage >= 0 && !isEnough(items));
  return { items, nextPage };
}

export function deleteHistoryEntry(pageNumber: number, id: string): Promise<void> {
  const without = (entries: HistoryEntry[]) => entries.filter((entry) => entry.id !== id);
  return inOrder(async () => {
    await ledger.update((current) =>
      current.lastDeposit?.id === id ? { ...current, lastDeposit: null } : current
    );
    if ((await newestPage.load()).number === pageNumber) {
      await newestPage.update((page) => ({ ...page, entries: without(page.entries) }));
    } else {
      await writeRecord(pageKey(pageNumber), without(await readFullPage(pageNumber)));
    }
    noteChange();
  });
}

/** Erases the pages, damaged or not. Entries that were waiting to be filed start the new history. */
export function resetHistory(): Promise<void> {
  return inOrder(async () => {
    await ledger.update((current) => ({ ...current, lastDeposit: null }));
    await eraseStoredValues((key) => key.split('.')[0] === 'history');
    noteChange();
  });
}
