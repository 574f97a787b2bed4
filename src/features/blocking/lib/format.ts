import moment from 'moment';

const HOUR_MS = 3_600_000;

/** "5:07", or "1:05:07". It reaches 0:00 only when the time is up. */
export function formatCountdown(remainingMs: number): string {
  const wholeSecondsMs = Math.ceil(remainingMs / 1000) * 1000;
  return moment.utc(wholeSecondsMs).format(wholeSecondsMs >= HOUR_MS ? 'H:mm:ss' : 'm:ss');
}
