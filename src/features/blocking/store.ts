import { create } from 'zustand';

import {
  type Guard,
  isBoolean,
  isCount,
  isIsoTime,
  isText,
  orNull,
  shape,
} from '@/shared/storage/guards';
import { createStoredValue } from '@/shared/storage/storedValue';

import type { AppPick, BlockSelection, ScreenTimeAccess } from './types';

interface Selections {
  current: BlockSelection | null;
  /** A pick over the free limit that the user has yet to pay for, trim or drop. */
  pending: AppPick | null;
}

const counts = { appCount: isCount, categoryCount: isCount, websiteCount: isCount };

// The native side crashes on tokens that are not base64.
const isTokens: Guard<string> = (value): value is string =>
  isText(value) && value.length % 4 === 0 && /^[A-Za-z0-9+/]+={0,2}$/.test(value);

export const selections = createStoredValue<Selections>({
  key: 'selection',
  initial: { current: null, pending: null },
  isValid: shape<Selections>({
    current: orNull(
      shape<BlockSelection>({
        ...counts,
        id: isText,
        tokens: isTokens,
        updatedAt: isIsoTime,
        voided: isBoolean,
      })
    ),
    pending: orNull(shape<AppPick>({ ...counts, tokens: isTokens })),
  }),
});

interface SystemState {
  access: ScreenTimeAccess;
  isShieldUp: boolean;
  /** The last try at raising the shield left it down. One yet to be raised has not failed. */
  didLockFail: boolean;
}

/** What the system last told us. */
export const useSystemState = create<SystemState>(() => ({
  access: 'unknown',
  isShieldUp: false,
  didLockFail: false,
}));
