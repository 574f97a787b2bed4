import { nativeClock } from '@modules/clock';

export function uptimeMs(): number {
  return Math.round(nativeClock.uptimeMs());
}

/** Hermes's Intl goes by the language alone, and ignores the phone's "24-Hour Time" switch. */
export function uses24HourClock(): boolean {
  return nativeClock.uses24HourClock();
}
