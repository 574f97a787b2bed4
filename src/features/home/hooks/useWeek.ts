import { useCallback, useMemo } from 'react';

import { type HistoryItem, readHistoryUntil } from '@/features/balance/history';
import { useFromHistory } from '@/features/balance/hooks/useFromHistory';
import { ledger } from '@/features/balance/ledger';

import { type Day, dayOf, totalByDay, weekBounds } from '../lib/week';
import { useToday } from './useToday';

/** The last seven days, oldest first. Reads no page from before them, however long history is. */
export function useWeek(): { days: Day[]; state: 'loading' | 'ready' | 'failed' } {
  const todayMs = useToday();
  const bounds = useMemo(() => weekBounds(todayMs), [todayMs]);
  const read = useCallback(async () => {
    const leavesTheWeek = (items: HistoryItem[]) =>
      items.length > 0 && dayOf(items[items.length - 1].entry, bounds) === -1;
    return (await readHistoryUntil(leavesTheWeek)).items.map(({ entry }) => entry);
  }, [bounds]);
  const { value: entries, failure } = useFromHistory(read);
  const unlock = ledger.useValue((value) => value.unlock);

  const days = useMemo(() => totalByDay(entries ?? [], unlock, bounds), [entries, unlock, bounds]);
  return { days, state: entries ? 'ready' : failure ? 'failed' : 'loading' };
}
