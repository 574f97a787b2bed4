import { useEffect, useState } from 'react';

import { loadOffers } from '../purchases';
import type { EntitlementService, Offer } from '../types';

interface Offers {
  offers?: Offer[];
  failure?: string;
}

/** Neither `offers` nor `failure` while the store is being asked. */
export function useOffers(store: EntitlementService): Offers & { retry: () => void } {
  const [answer, setAnswer] = useState<Offers | null>(null);
  useEffect(() => {
    if (answer) return;
    loadOffers(store).then(
      (offers) => setAnswer({ offers }),
      (error: Error) => setAnswer({ failure: error.message })
    );
  }, [store, answer]);
  return { ...answer, retry: () => setAnswer(null) };
}
