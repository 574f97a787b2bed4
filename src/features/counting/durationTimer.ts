/** Fed whether something is true at each time, returns for how long it has been: 0 when not. */
export function createDurationTimer(): (isTrue: boolean, ts: number) => number {
  let since: number | null = null;
  return (isTrue, ts) => {
    since = isTrue ? (since ?? ts) : null;
    return ts - (since ?? ts);
  };
}
