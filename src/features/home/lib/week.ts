import moment from 'moment';

import { TENTHS_PER_MINUTE } from '@/features/balance/lib/spending';
import type { ActiveUnlock, HistoryEntry } from '@/features/balance/types';

const DAYS_SHOWN = 7;

export interface Day {
  startMs: number;
  earnedTenths: number;
  spentTenths: number;
}

/** The midnights, by the phone's time zone, that start each of the last seven days and end today. */
export function weekBounds(todayMs: number): number[] {
  return Array.from({ length: DAYS_SHOWN + 1 }, (_, index) =>
    moment(todayMs)
      .add(index + 1 - DAYS_SHOWN, 'days')
      .valueOf()
  );
}

/** The day on which it began, counted from the oldest, or -1 for one outside the week. */
export function dayOf({ startedAt }: HistoryEntry | ActiveUnlock, bounds: number[]): number {
  const ms = Date.parse(startedAt);
  return Math.max(-1, bounds.findIndex((bound) => ms < bound) - 1);
}

/** Oldest first. The unlock under way counts in full, as it does in the balance. */
export function totalByDay(
  entries: HistoryEntry[],
  unlock: ActiveUnlock | null,
  bounds: number[]
): Day[] {
  const days = bounds.slice(0, -1).map((startMs) => ({ startMs, earnedTenths: 0, spentTenths: 0 }));
  for (const entry of unlock ? [unlock, ...entries] : entries) {
    const day = days[dayOf(entry, bounds)];
    if (!day) continue;
    if ('earnedTenths' in entry) {
      day.earnedTenths += entry.earnedTenths;
    } else {
      const refunded = 'refundedMinutes' in entry ? entry.refundedMinutes : 0;
      day.spentTenths += (entry.minutesSpent - refunded) * TENTHS_PER_MINUTE;
    }
  }
  return days;
}
