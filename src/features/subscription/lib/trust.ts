import type { Entitlement } from '../types';
import { isSubscribed } from './entitlement';

const TRUST_MS = 7 * 24 * 60 * 60 * 1000;

/** The store's last answer, and how long the app has gone without another. */
export interface Trust {
  entitlement: Entitlement;
  unverifiedMs: number;
  /** The wall clock when `unverifiedMs` was last added to. */
  countedAt: number;
}

/** Adds up forward steps of the clock only, so that setting it back gives no time back. */
export function aged(trust: Trust, now: number): Trust {
  if (!isSubscribed(trust.entitlement)) return trust;
  const unverifiedMs = trust.unverifiedMs + Math.max(0, now - trust.countedAt);
  return { ...trust, unverifiedMs, countedAt: now };
}

export function trustedEntitlement({ entitlement, unverifiedMs }: Trust): Entitlement {
  return unverifiedMs > TRUST_MS ? { ...entitlement, status: 'expired' } : entitlement;
}
