import moment from 'moment';

import type { HistoryEntry } from '@/features/balance/types';
import { EXERCISE_NAMES } from '@/shared/exercises';
import { formatCount, formatTenths } from '@/shared/format';

export interface EntryWording {
  title: string;
  time: string;
  /** What it did to the balance. */
  change: string;
}

export function describeUnlock(startedAt: string, spent: number, refunded = 0): EntryWording {
  return {
    title: `Unlock, ${spent} min${refunded > 0 ? ` (${refunded} refunded)` : ''}`,
    time: moment(startedAt).format('lll'),
    change: `${spent > refunded ? '−' : ''}${formatTenths((spent - refunded) * 10)} min`,
  };
}

export function describeEntry(entry: HistoryEntry): EntryWording {
  if (entry.kind === 'unlock') {
    return describeUnlock(entry.startedAt, entry.minutesSpent, entry.refundedMinutes);
  }
  const done =
    entry.exercise === 'plank' ? `${entry.heldSeconds} s` : formatCount(entry.reps, 'rep');
  return {
    title: `${EXERCISE_NAMES[entry.exercise]}, ${done}`,
    time: moment(entry.startedAt).format('lll'),
    change: `+${formatTenths(entry.earnedTenths)} min`,
  };
}
