import { isExercise } from '@/shared/exercises';
import {
  type Guard,
  isCount,
  isIsoTime,
  isText,
  listOf,
  oneOf,
  orNull,
  shape,
} from '@/shared/storage/guards';

import type {
  ActiveUnlock,
  HistoryEntry,
  Ledger,
  OpenSession,
  SessionEntry,
  UnlockEntry,
} from '../types';

const sessionFields = {
  id: isText,
  exercise: isExercise,
  startedAt: isIsoTime,
  reps: isCount,
  heldSeconds: isCount,
  rateTenths: isCount,
};

const unlockFields = { id: isText, minutesSpent: isCount, startedAt: isIsoTime, endsAt: isIsoTime };

const isSessionEntry = shape<SessionEntry>({
  ...sessionFields,
  kind: oneOf('session'),
  endedAt: isIsoTime,
  earnedTenths: isCount,
});

const isUnlockEntry = shape<UnlockEntry>({
  ...unlockFields,
  kind: oneOf('unlock'),
  endedEarlyAt: orNull(isIsoTime),
  refundedMinutes: isCount,
});

export const isHistoryEntries: Guard<HistoryEntry[]> = listOf(
  (value) => isSessionEntry(value) || isUnlockEntry(value)
);

export const isLedger = shape<Ledger>({
  balanceTenths: isCount,
  updatedAt: orNull(isIsoTime),
  openSession: orNull(shape<OpenSession>({ ...sessionFields, savedAt: isIsoTime })),
  lastDeposit: orNull(isSessionEntry),
  unlock: orNull(shape<ActiveUnlock>({ ...unlockFields, remainingMs: isCount, uptimeMs: isCount })),
  unfiled: isHistoryEntries,
});
