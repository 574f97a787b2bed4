import { preferences } from '@/shared/preferences';

import {
  changePhone,
  clearPhone,
  readPhone,
  shieldedNames,
  toNames,
  toTokens,
} from '../preview/pretendPhone';
import { askForAccess } from '../preview/PretendPrompt';
import type { ScreenTime } from '../types';

export const screenTime: ScreenTime = {
  // Release 0.1.0 granted access with no prompt, so whoever got through its onboarding has it.
  readAccess: async () =>
    readPhone().access ?? ((await preferences.load()).onboardingDone ? 'approved' : 'notAsked'),
  requestAccess: askForAccess,
  subtract: (tokens, otherTokens) =>
    toTokens(toNames(tokens).filter((name) => !toNames(otherTokens).includes(name))),
  setSelection: (tokens) => changePhone({ tokens }),
  raiseShield: () => changePhone({ isRaised: true }),
  liftShield: () => changePhone({ isRaised: false }),
  isShieldUp: () => shieldedNames().length > 0,
  async scheduleRelock(relockMs) {
    if (readPhone().access === 'denied') throw new Error('There is no Screen Time access.');
    changePhone({ relockMs });
  },
  scheduledRelockMs: () => readPhone().relockMs,
  cancelRelock: () => changePhone({ relockMs: null }),
  readNote: () => readPhone().note,
  writeNote: (note) => changePhone({ note }),
  reset: clearPhone,
};
