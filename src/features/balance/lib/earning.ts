import type { Ledger, OpenSession, SessionEntry } from '../types';
import { withEntryToFile } from './filing';

export function earnedTenths({
  reps,
  rateTenths,
}: Pick<OpenSession, 'reps' | 'rateTenths'>): number {
  return reps * rateTenths;
}

/** Pays the open session and closes it. One with no reps leaves no trace. */
export function withOpenSessionPaid(ledger: Ledger): Ledger {
  if (!ledger.openSession) return ledger;
  const { savedAt, ...session } = ledger.openSession;
  if (session.reps === 0) return { ...ledger, openSession: null };
  const entry: SessionEntry = {
    ...session,
    kind: 'session',
    endedAt: savedAt,
    earnedTenths: earnedTenths(session),
  };
  return {
    ...withEntryToFile(ledger, entry),
    balanceTenths: ledger.balanceTenths + entry.earnedTenths,
    updatedAt: savedAt,
    openSession: null,
    lastDeposit: entry,
  };
}

/** Records a session's count so far. An earlier session that is still open is paid first. */
export function withProgress(ledger: Ledger, session: OpenSession): Ledger {
  if (ledger.lastDeposit?.id === session.id) return ledger;
  const settled = ledger.openSession?.id === session.id ? ledger : withOpenSessionPaid(ledger);
  return { ...settled, openSession: session };
}
