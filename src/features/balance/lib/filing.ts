import type { HistoryEntry, Ledger } from '../types';

// The ledger is saved on every rep, so it must stay small even while history cannot be written.
export const MAX_UNFILED = 40;

export function withEntryToFile(ledger: Ledger, entry: HistoryEntry): Ledger {
  return { ...ledger, unfiled: [...ledger.unfiled, entry].slice(-MAX_UNFILED) };
}
