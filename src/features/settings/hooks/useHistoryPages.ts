import { useCallback, useEffect, useRef, useState } from 'react';

import { type HistoryItem, readHistoryUntil } from '@/features/balance/history';
import { ledger } from '@/features/balance/ledger';
import { createQueue } from '@/shared/queue';

interface HistoryPages {
  /** Newest first. Null until the first page is read. */
  items: HistoryItem[] | null;
  failure: Error | null;
  loadMore: () => void;
  reload: () => void;
  /** Takes a deleted entry off the list, which keeps its place. */
  drop: (item: HistoryItem) => void;
}

/** History, a page at a time as the list is scrolled. */
export function useHistoryPages(): HistoryPages {
  const [items, setItems] = useState<HistoryItem[] | null>(null);
  const [failure, setFailure] = useState<Error | null>(null);
  const [inOrder] = useState(createQueue);
  const nextPage = useRef<number>(undefined);

  const load = useCallback(
    (fromNewest: boolean) =>
      inOrder(async () => {
        if (fromNewest) nextPage.current = undefined;
        const from = nextPage.current;
        if (from === -1) return;
        // Deleting can leave a page empty.
        const read = await readHistoryUntil((found) => found.length > 0, from);
        nextPage.current = read.nextPage;
        setItems((shown) => [...(from === undefined ? [] : (shown ?? [])), ...read.items]);
        setFailure(null);
      }).catch(setFailure),
    [inOrder]
  );

  // An unlock that ends, or a session that is paid, adds an entry at the top.
  const newest = ledger.useValue(({ unlock, updatedAt }) => `${unlock?.id} ${updatedAt}`);
  useEffect(() => void load(true), [load, newest]);

  return {
    items,
    failure,
    loadMore: () => void load(false),
    reload: () => void load(true),
    drop: ({ entry }) => setItems((shown) => shown?.filter((it) => it.entry !== entry) ?? null),
  };
}
