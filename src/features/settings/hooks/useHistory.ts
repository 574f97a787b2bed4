import { useCallback, useEffect, useRef, useState } from 'react';

import { deleteHistoryEntry, readHistoryPage } from '@/features/balance/history';
import { ledger } from '@/features/balance/ledger';
import type { HistoryEntry } from '@/features/balance/types';
import { createQueue } from '@/shared/queue';

export interface HistoryItem {
  pageNumber: number;
  entry: HistoryEntry;
}

interface History {
  /** Newest first. Null until the first page is read. */
  items: HistoryItem[] | null;
  failure: string | null;
  loadMore: () => void;
  remove: (item: HistoryItem) => Promise<void>;
}

/** Reads backwards from a page, or from the newest, past any that deleting has emptied. */
async function readFrom(number?: number): Promise<{ items: HistoryItem[]; next: number }> {
  let page = await readHistoryPage(number);
  while (page.entries.length === 0 && page.number > 0) {
    page = await readHistoryPage(page.number - 1);
  }
  const items = page.entries.map((entry) => ({ pageNumber: page.number, entry }));
  return { items, next: page.number - 1 };
}

/** History, a page at a time as the list is scrolled. */
export function useHistory(): History {
  const [items, setItems] = useState<HistoryItem[] | null>(null);
  const [failure, setFailure] = useState<string | null>(null);
  const [inOrder] = useState(createQueue);
  const nextPage = useRef<number>(undefined);

  const load = useCallback(
    (fromNewest: boolean) =>
      inOrder(async () => {
        if (fromNewest) nextPage.current = undefined;
        const from = nextPage.current;
        if (from === -1) return;
        const read = await readFrom(from);
        nextPage.current = read.next;
        setItems((shown) => [...(from === undefined ? [] : (shown ?? [])), ...read.items]);
        setFailure(null);
      }).catch((error: Error) => setFailure(error.message)),
    [inOrder]
  );

  // An unlock that ends, or a session that is paid, adds an entry at the top.
  const newest = ledger.useValue((value) => `${value.unlock?.id} ${value.lastDeposit?.id}`);
  useEffect(() => void load(true), [load, newest]);

  async function remove({ pageNumber, entry }: HistoryItem) {
    await deleteHistoryEntry(pageNumber, entry.id);
    setItems((shown) => shown && shown.filter((item) => item.entry.id !== entry.id));
  }

  return { items, failure, remove, loadMore: () => void load(false) };
}
