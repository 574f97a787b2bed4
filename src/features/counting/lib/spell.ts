/** Fed whether something is true at each time, returns for how long it has been: 0 when not. */
export type Spell = (isTrue: boolean, ts: number) => number;

export function createSpell(): Spell {
  let since: number | null = null;
  return (isTrue, ts) => {
    since = isTrue ? (since ?? ts) : null;
    return ts - (since ?? ts);
  };
}
