import { useState } from 'react';

import { deleteHistoryEntry, type HistoryItem } from '@/features/balance/history';
import { forgetSession } from '@/features/session/banking';
import { attempt } from '@/shared/ui/attempt';
import { ConfirmDialog } from '@/shared/ui/ConfirmDialog';

import { describeEntry } from '../lib/historyWording';
import { HistoryRow } from './HistoryRow';

interface Props {
  item: HistoryItem;
  onDeleted?: (item: HistoryItem) => void;
}

/** A finished session or unlock, which can be deleted. */
export function EntryRow({ item, onDeleted }: Props) {
  const [isAsking, setIsAsking] = useState(false);
  const { pageNumber, entry } = item;
  const wording = describeEntry(entry);

  async function remove() {
    setIsAsking(false);
    await deleteHistoryEntry(pageNumber, entry.id);
    forgetSession(entry.id);
    onDeleted?.(item);
  }

  return (
    <>
      <HistoryRow
        {...wording}
        earned={entry.kind === 'session'}
        onDelete={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmDialog
          title="Delete this entry?"
          message={`${wording.title}. Your balance stays as it is.`}
          confirmLabel="Delete"
          onConfirm={() => attempt(remove())}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
