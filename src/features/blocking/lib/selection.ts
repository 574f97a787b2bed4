import { formatCount } from '@/shared/format';

import type { AppPick } from '../types';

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
    return `Your subscription has ended. You can keep all of these or just ${limit} of them. Any other change needs a plan.`;
  }
  return `Free use covers ${limit} app, category or website.`;
}
