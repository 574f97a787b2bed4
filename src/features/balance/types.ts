import type { Exercise } from '@/shared/exercises';

// Minutes and rates are whole tenths of a minute, so that sums are exact. Times are ISO strings.

/** A session under way, saved on every rep. */
export interface OpenSession {
  id: string;
  exercise: Exercise;
  startedAt: string;
  savedAt: string;
  reps: number;
  heldSeconds: number;
  rateTenths: number;
}

export interface SessionEntry extends Omit<OpenSession, 'savedAt'> {
  kind: 'session';
  endedAt: string;
  earnedTenths: number;
}

export interface ActiveUnlock {
  id: string;
  minutesSpent: number;
  startedAt: string;
  /** By the wall clock as it was set at the last check. */
  endsAt: string;
  /** The time that was left at the last check, and the phone's uptime then. */
  remainingMs: number;
  uptimeMs: number;
}

export interface UnlockEntry {
  kind: 'unlock';
  id: string;
  minutesSpent: number;
  startedAt: string;
  endsAt: string;
  endedEarlyAt: string | null;
  refundedMinutes: number;
}

export type HistoryEntry = SessionEntry | UnlockEntry;

/** Everything that must change together, and so is stored as one value. */
export interface Ledger {
  balanceTenths: number;
  updatedAt: string | null;
  openSession: OpenSession | null;
  /** Keeps a session from being paid twice, and feeds the Summary screen. */
  lastDeposit: SessionEntry | null;
  unlock: ActiveUnlock | null;
  /** Entries on their way to the history pages. */
  unfiled: HistoryEntry[];
}
