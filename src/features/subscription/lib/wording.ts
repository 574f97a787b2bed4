import moment from 'moment';

import { formatCount } from '@/shared/format';

import type { Entitlement, Offer, Plan } from '../types';
import { FREE_LIMIT } from './freeLimit';

export const PLAN_NAMES: Record<Plan, string> = { yearly: 'Yearly', monthly: 'Monthly' };

const PERIODS: Record<Plan, string> = { yearly: 'year', monthly: 'month' };

/** The count can come from a link, so one that makes no sense is left out. */
export function describePitch(chosenCount = 0): string {
  const isOver = Number.isSafeInteger(chosenCount) && chosenCount > FREE_LIMIT;
  const limit = `blocks ${FREE_LIMIT} app, category or website. A plan blocks as many as you like.`;
  return isOver ? `You chose ${chosenCount}, but free use ${limit}` : `Free use ${limit}`;
}

export function describePrice({ plan, price }: Offer): string {
  return `${price} / ${PERIODS[plan]}`;
}

/** "2 weeks free, then $4.99 / month". */
export function describeTerms(offer: Offer): string {
  if (!offer.trial) return `Renews every ${PERIODS[offer.plan]}`;
  return `${formatCount(offer.trial.count, offer.trial.unit)} free, then ${describePrice(offer)}`;
}

export function describeStatus({ status, plan, expiresAt }: Entitlement): {
  title: string;
  detail: string;
} {
  // In a billing grace period the date is past and access goes on, so it would only confuse.
  const ahead = expiresAt && moment().isBefore(expiresAt);
  const detail = `Unlimited blocking${ahead ? ` until ${moment(expiresAt).format('LL')}` : ''}.`;
  switch (status) {
    case 'trial':
      return { title: 'Free trial', detail };
    case 'active':
      return { title: plan ? `${PLAN_NAMES[plan]} plan` : 'Subscribed', detail };
    case 'expired':
      return { title: 'Subscription ended', detail: 'The apps you chose stay blocked.' };
    case 'none':
      return { title: 'Free', detail: 'One blocked app or category, and all three exercises.' };
  }
}
