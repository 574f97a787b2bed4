import { ledger } from '@/features/balance/ledger';
import { Notice } from '@/shared/ui/Notice';

import { describeActiveUnlock } from '../lib/historyWording';
import { HistoryRow } from './HistoryRow';

/** What stands above the entries: the unlock under way, or that there is nothing to list. */
export function HistoryLead({ isEmpty }: { isEmpty: boolean }) {
  const unlock = ledger.useValue((value) => value.unlock);
  if (unlock) return <HistoryRow {...describeActiveUnlock(unlock)} />;
  return (
    isEmpty && (
      <Notice
        icon="history"
        title="No history yet"
        message="Earn or spend some minutes and they will be listed here."
      />
    )
  );
}
