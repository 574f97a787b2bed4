const WINDOW_MS = 600;
const WINNING_SHARE = 0.7;
/** Long enough to read a line from across the room. */
export const MIN_SHOWN_MS = 1500;

/**
 * Turns a jittery reading into one that can be shown. A new value must fill most of the last
 * moments, and then stays for a while. Values are compared by content.
 */
export function createSteady<T>(initial: T): (value: T, now: number) => T {
  let shown = { value: initial, key: JSON.stringify(initial), at: -Infinity };
  let recent: { key: string; at: number }[] = [];

  return (value, now) => {
    const key = JSON.stringify(value);
    recent = [...recent.filter(({ at }) => now - at <= WINDOW_MS), { key, at: now }];
    const share = (of: string) =>
      recent.filter((sample) => sample.key === of).length / recent.length;
    const wins = share(key) >= WINNING_SHARE || share(shown.key) === 0;
    const hasBeenRead = shown.value === null || now - shown.at >= MIN_SHOWN_MS;
    if (key !== shown.key && wins && hasBeenRead) shown = { value, key, at: now };
    return shown.value;
  };
}
