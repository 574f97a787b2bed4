import { formatCount } from '@/shared/format';

import type { AppPick } from '../types';

/** Given more than this many apps, categories or websites, iOS shields none of that kind. */
export const MAX_OF_A_KIND = 50;

export const EMPTY_PICK: AppPick = { tokens: null, appCount: 0, categoryCount: 0, websiteCount: 0 };

export function countPicked({ appCount, categoryCount, websiteCount }: AppPick): number {
  return appCount + categoryCount + websiteCount;
}

/** "2 apps, 1 category". */
export function describeSelection({ appCount, categoryCount, websiteCount }: AppPick): string {
  return [
    appCount > 0 && formatCount(appCount, 'app'),
    categoryCount > 0 && formatCount(categoryCount, 'category', 'categories'),
    websiteCount > 0 && formatCount(websiteCount, 'website'),
  ]
    .filter(Boolean)
    .join(', ');
}

export function describeLimit(chosen: AppPick | null, limit: number): string {
  if (limit === Infinity) return 'Choose any apps, categories and websites.';
  if (chosen && countPicked(chosen) > limit) {
    return `Your subscription has ended. These stay blocked, but to change them you need to trim down to ${limit} or subscribe again.`;
  }
  return `Free use covers ${limit} app, category or website.`;
}

type PickChange = 'none' | 'tooMany' | 'adds' | 'removes';

/** A pick that both adds and removes counts as removing, because that is what needs confirming. */
export function classifyPick(
  current: AppPick,
  pick: AppPick,
  subtract: (tokens: string, otherTokens: string) => string | null
): PickChange {
  const exceeds = ({ tokens }: AppPick, other: AppPick) =>
    tokens !== null && (other.tokens === null || subtract(tokens, other.tokens) !== null);
  if (Math.max(pick.appCount, pick.categoryCount, pick.websiteCount) > MAX_OF_A_KIND) {
    return 'tooMany';
  }
  if (exceeds(current, pick)) return 'removes';
  return exceeds(pick, current) ? 'adds' : 'none';
}
