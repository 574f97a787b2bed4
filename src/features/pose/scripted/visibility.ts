import type { KeypointName, LimbJoint } from '../types';
import type { Filming } from './types';

const CLEAR_CONFIDENCE = 0.95;

/** From 0 to 1, and the same for the same keys, so that any frame can be made on its own. */
function chance(...keys: number[]): number {
  let hash = 0x9e3779b9;
  for (const key of keys) {
    hash = Math.imul(hash ^ Math.round(key), 0x85ebca6b);
    hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
    hash ^= hash >>> 16;
  }
  return ((hash >>> 0) + 0.5) / 2 ** 32;
}

/** Normally distributed, with a standard deviation of 1. */
export function jitter(...keys: number[]): number {
  return Math.sqrt(-2 * Math.log(chance(...keys, 0))) * Math.cos(2 * Math.PI * chance(...keys, 1));
}

/** One burst falls in each cycle, in its first half, so that two never join into a longer one. */
export function isDroppedOut({ dropouts, seed }: Filming, ms: number): boolean {
  if (!dropouts || dropouts.share === 0) return false;
  const cycleMs = dropouts.burstMs / dropouts.share;
  const startMs = (chance(seed, Math.floor(ms / cycleMs)) * (cycleMs - dropouts.burstMs)) / 2;
  const sinceStartMs = (ms % cycleMs) - startMs;
  return sinceStartMs >= 0 && sinceStartMs < dropouts.burstMs;
}

export function confidenceIn({ confidence }: Filming, name: KeypointName, ms: number): number {
  if (typeof confidence === 'number') return confidence;
  if (typeof confidence === 'function') return confidence(name, ms);
  return confidence[name] ?? confidence[name.split('_')[1] as LimbJoint] ?? CLEAR_CONFIDENCE;
}
