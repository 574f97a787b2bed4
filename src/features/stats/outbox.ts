import { isCount, isIsoTime, isText, listOf, oneOf, orNull, shape } from '@/shared/storage/guards';
import { createStoredValue } from '@/shared/storage/storedValue';

import type { Outbox } from './lib/outbox';
import type { StatEvent } from './types';

const isEvent = shape<StatEvent>({
  name: oneOf('screen_view', 'session_completed'),
  screen: orNull(isText),
  ts: isIsoTime,
});

export const outbox = createStoredValue<Outbox>({
  key: 'stats',
  initial: { start: 0, events: [] },
  isValid: shape({ start: isCount, events: listOf(isEvent) }),
  isDisposable: true,
});
