import type { Entitlement } from '../types';
import { isSubscribed } from './entitlement';

export const FREE_LIMIT = 1;

/** How many apps, categories and websites may be chosen, in all. The one thing that is paid for. */
export function selectionLimit(entitlement: Entitlement): number {
  return isSubscribed(entitlement) ? Infinity : FREE_LIMIT;
}
