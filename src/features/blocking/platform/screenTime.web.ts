import {
  changePhone,
  erasePhone,
  readPhone,
  shieldedNames,
  toNames,
  toTokens,
} from '../preview/pretendPhone';
import type { ScreenTime } from '../types';

export const screenTime: ScreenTime = {
  readAccess: async () => 'approved',
  requestAccess: async () => undefined,
  subtract: (tokens, otherTokens) =>
    toTokens(toNames(tokens).filter((name) => !toNames(otherTokens).includes(name))),
  setSelection: (tokens) => changePhone({ tokens }),
  raiseShield: () => changePhone({ isRaised: true }),
  liftShield: () => changePhone({ isRaised: false }),
  isShieldUp: () => shieldedNames().length > 0,
  scheduleRelock: async (relockMs) => changePhone({ relockMs }),
  scheduledRelockMs: () => readPhone().relockMs,
  cancelRelock: () => changePhone({ relockMs: null }),
  readNote: () => readPhone().note,
  writeNote: (note) => changePhone({ note }),
  reset: erasePhone,
};
