import { TENTHS_PER_MINUTE } from '@/features/balance/lib/spending';
import type { ActiveUnlock, HistoryEntry } from '@/features/balance/types';
import { EXERCISE_NAMES, isHeld } from '@/shared/exercises';
import { formatCount, formatTenths } from '@/shared/format';
import { formatDateAndTime } from '@/shared/formatTime';

export interface EntryWording {
  title: string;
  time: string;
  note?: string;
  /** What it did to the balance. */
  change: string;
}

function describeUnlock(startedAt: string, spent: number, refunded: number): EntryWording {
  return {
    title: `Unlock, ${spent} min`,
    time: formatDateAndTime(startedAt),
    note: refunded > 0 ? `Relocked early, ${refunded} min refunded` : undefined,
    change: `${spent > refunded ? '−' : ''}${formatTenths((spent - refunded) * TENTHS_PER_MINUTE)} min`,
  };
}

export function describeActiveUnlock({ startedAt, minutesSpent }: ActiveUnlock): EntryWording {
  return {
    ...describeUnlock(startedAt, minutesSpent, 0),
    note: 'Under way, so it cannot be deleted yet',
  };
}

export function describeEntry(entry: HistoryEntry): EntryWording {
  if (entry.kind === 'unlock') {
    return describeUnlock(entry.startedAt, entry.minutesSpent, entry.refundedMinutes);
  }
  const done = isHeld(entry.exercise) ? `${entry.heldSeconds} s` : formatCount(entry.reps, 'rep');
  return {
    title: `${EXERCISE_NAMES[entry.exercise]}, ${done}`,
    time: formatDateAndTime(entry.startedAt),
    change: `+${formatTenths(entry.earnedTenths)} min`,
  };
}
