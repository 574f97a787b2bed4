import { create } from 'zustand';

import { depositSession, saveProgress } from '@/features/balance/deposits';
import type { OpenSession } from '@/features/balance/types';
import { createQueue } from '@/shared/queue';

export const RETRY_AFTER_MS = 10_000;

interface FinishedSession extends OpenSession {
  /** True when it ended by itself, with nobody in sight. */
  unattended: boolean;
}

interface Banking {
  /** The session that finished last, for the Summary. */
  finished: FinishedSession | null;
  /** Finished sessions that are not in the balance yet, oldest first. */
  unpaid: OpenSession[];
  /** Why the last write failed. Null once one succeeds. */
  failure: string | null;
}

export const useBanking = create<Banking>(() => ({ finished: null, unpaid: [], failure: null }));

const inOrder = createQueue();
let retryTimer: ReturnType<typeof setTimeout> | undefined;

/**
 * The ledger only remembers its last deposit, so an older session must be paid before anything of
 * a newer one is written. Otherwise a late retry could pay it twice.
 */
function writeAfter(sessions: OpenSession[], write?: () => Promise<void>): Promise<void> {
  return inOrder(async () => {
    clearTimeout(retryTimer);
    try {
      for (const session of sessions) {
        if (!useBanking.getState().unpaid.includes(session)) continue;
        await depositSession(session);
        useBanking.setState(({ unpaid }) => ({ unpaid: unpaid.filter((it) => it !== session) }));
      }
      await write?.();
      useBanking.setState({ failure: null });
    } catch (error) {
      useBanking.setState({ failure: (error as Error).message });
      if (useBanking.getState().unpaid.length > 0) {
        retryTimer = setTimeout(payUnpaid, RETRY_AFTER_MS);
      }
    }
  });
}

/** Never rejects: a failure shows in the store, and is tried again until it succeeds. */
export function payUnpaid(): Promise<void> {
  return writeAfter(useBanking.getState().unpaid);
}

export function saveRep(session: OpenSession): Promise<void> {
  return writeAfter(useBanking.getState().unpaid, () => saveProgress(session));
}

/** Owes a session its minutes until they are in the balance. */
export function oweSession(session: OpenSession): Promise<void> {
  if (session.reps > 0) useBanking.setState(({ unpaid }) => ({ unpaid: [...unpaid, session] }));
  return payUnpaid();
}

export function bankSession(session: OpenSession, unattended: boolean): Promise<void> {
  useBanking.setState({ finished: { ...session, unattended }, failure: null });
  return oweSession(session);
}

/** For a session deleted from history, which was paid and must not be shown or paid again. */
export function forgetSession(id: string): void {
  useBanking.setState(({ finished, unpaid }) => ({
    finished: finished?.id === id ? null : finished,
    unpaid: unpaid.filter((session) => session.id !== id),
  }));
}

/** For a reset, which a deposit that is still being retried must not outlive. */
export function forgetSessions(): void {
  useBanking.setState(useBanking.getInitialState());
}
