import type { Entitlement } from '../types';
import { isSubscribed } from './entitlement';

/** How many apps, categories and websites may be chosen, in all. The one thing that is paid for. */
export function selectionLimit(entitlement: Entitlement): number {
  return isSubscribed(entitlement) ? Infinity : 1;
}
