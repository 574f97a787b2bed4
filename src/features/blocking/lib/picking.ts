import type { AppPick, ScreenTime } from '../types';
import { countPicked } from './selection';

/** Given more than this many apps, categories or websites, iOS shields none of that kind. */
export const MAX_OF_A_KIND = 50;

type Tokens = AppPick['tokens'];
type Subtract = ScreenTime['subtract'];

function without(tokens: Tokens, others: Tokens, subtract: Subtract): Tokens {
  return tokens && others ? subtract(tokens, others) : tokens;
}

export function inBoth(tokens: Tokens, others: Tokens, subtract: Subtract): Tokens {
  return without(tokens, without(tokens, others, subtract), subtract);
}

interface BeforePick {
  current: AppPick;
  limit: number;
  /** The part of `current` that cannot be taken off without the wait. */
  guarded: Tokens;
}

type PickVerdict = 'tooMany' | 'unchanged' | 'overLimit' | 'notATrim' | 'needsWait' | 'allowed';

/** The first rule that a pick meets. The limit comes before the wait, so none is sat out in vain. */
export function judgePick(
  pick: AppPick,
  { current, limit, guarded }: BeforePick,
  subtract: Subtract
): PickVerdict {
  if (Math.max(pick.appCount, pick.categoryCount, pick.websiteCount) > MAX_OF_A_KIND) {
    return 'tooMany';
  }
  const adds = without(pick.tokens, current.tokens, subtract) !== null;
  const removes = without(current.tokens, pick.tokens, subtract) !== null;
  if (!adds && !removes) return 'unchanged';
  if (countPicked(pick) > limit) return 'overLimit';
  // Once a plan has ended, the only edit is to keep one of those already chosen.
  if (countPicked(current) > limit && (adds || pick.tokens === null)) return 'notATrim';
  return without(guarded, pick.tokens, subtract) === null ? 'allowed' : 'needsWait';
}
