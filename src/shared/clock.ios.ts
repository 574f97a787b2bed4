import { nativeClock } from '@modules/clock';

export function uptimeMs(): number {
  return Math.round(nativeClock.uptimeMs());
}
