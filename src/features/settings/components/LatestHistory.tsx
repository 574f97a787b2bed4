import { router } from 'expo-router';

import { type HistoryItem, readHistoryUntil } from '@/features/balance/history';
import { useFromHistory } from '@/features/balance/hooks/useFromHistory';
import { Button } from '@/shared/ui/Button';

import { EntryRow } from './EntryRow';
import { HistoryFault } from './HistoryFault';
import { HistoryLead } from './HistoryLead';

const SHOWN = 3;

const hasMore = (items: HistoryItem[]): boolean => items.length > SHOWN;
const readLatest = async (): Promise<HistoryItem[]> => (await readHistoryUntil(hasMore)).items;

export function LatestHistory() {
  const { value: items, failure, retry } = useFromHistory(readLatest);
  return (
    <>
      <HistoryLead isEmpty={items?.length === 0} />
      {items?.slice(0, SHOWN).map((item) => (
        <EntryRow key={item.entry.id} item={item} />
      ))}
      {failure && <HistoryFault error={failure} onRetry={retry} />}
      {(items ? hasMore(items) : failure) && (
        <Button label="All history" kind="plain" onPress={() => router.navigate('/history')} />
      )}
    </>
  );
}
