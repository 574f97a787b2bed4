import { createStoredValue } from '@/shared/storage/storedValue';

import { isLedger } from './lib/guards';
import type { Ledger } from './types';

export const ledger = createStoredValue<Ledger>({
  key: 'ledger',
  initial: {
    balanceTenths: 0,
    updatedAt: null,
    openSession: null,
    lastDeposit: null,
    unlock: null,
    unfiled: [],
  },
  isValid: isLedger,
});
