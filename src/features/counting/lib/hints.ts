const SHOW_HINT_MS = 2500;

/** Holds one hint for long enough to be read from across a room. */
export interface HintSlot {
  show(hint: string, ts: number): void;
  clear(): void;
  at(ts: number): string | null;
}

export function createHintSlot(): HintSlot {
  let current: { hint: string; shownAt: number } | null = null;
  return {
    show(hint, ts) {
      current = { hint, shownAt: ts };
    },
    clear() {
      current = null;
    },
    at: (ts) => (current && ts - current.shownAt < SHOW_HINT_MS ? current.hint : null),
  };
}
