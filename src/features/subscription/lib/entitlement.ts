import { isIsoTime, oneOf, orNull, shape } from '@/shared/storage/guards';

import { type Entitlement, PLANS } from '../types';

export const NO_ENTITLEMENT: Entitlement = {
  status: 'none',
  plan: null,
  expiresAt: null,
  lastVerifiedAt: null,
};

export const isEntitlement = shape<Entitlement>({
  status: oneOf('none', 'trial', 'active', 'expired'),
  plan: orNull(oneOf(...PLANS)),
  expiresAt: orNull(isIsoTime),
  lastVerifiedAt: orNull(isIsoTime),
});

export function isSubscribed({ status }: Entitlement): boolean {
  return status === 'trial' || status === 'active';
}
