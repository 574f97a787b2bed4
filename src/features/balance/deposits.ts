import { fileHistorySoon } from './history';
import { ledger } from './ledger';
import { withOpenSessionPaid, withProgress } from './lib/earning';
import type { OpenSession, SessionEntry } from './types';

export async function saveProgress(session: OpenSession): Promise<void> {
  await ledger.update((current) => withProgress(current, session));
}

/**
 * Pays a finished session in one write, and is safe to call again after a failure. It takes the
 * whole session, so that a rep whose own save failed is still paid. Null when it had no reps.
 */
export async function depositSession(session: OpenSession): Promise<SessionEntry | null> {
  if (session.reps === 0) return null;
  const { lastDeposit } = await ledger.update((current) =>
    withOpenSessionPaid(withProgress(current, session))
  );
  fileHistorySoon();
  return lastDeposit;
}

/** Pays the session that a kill left open, if there is one. */
export async function recoverSession(): Promise<SessionEntry | null> {
  const { openSession } = await ledger.load();
  return openSession && depositSession(openSession);
}
