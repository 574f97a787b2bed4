import type { HistoryEntry, Ledger } from '../types';

// The ledger is saved on every rep, so it must stay small even while history cannot be written.
export const MAX_UNFILED = 40;

export function withEntryToFile(ledger: Ledger, entry: HistoryEntry): Ledger {
  // One that was stored longer than that is not cut down: it only stops growing.
  const room = Math.max(MAX_UNFILED, ledger.unfiled.length);
  return { ...ledger, unfiled: [...ledger.unfiled, entry].slice(-room) };
}
