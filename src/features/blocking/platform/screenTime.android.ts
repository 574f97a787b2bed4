import type { ScreenTime } from '../types';

const nothing = () => undefined;

/** Android gives ordinary apps no way to shield other apps, so there the app only keeps a balance. */
export const screenTime: ScreenTime = {
  readAccess: async () => 'unsupported',
  requestAccess: async () => undefined,
  subtract: () => null,
  setSelection: nothing,
  raiseShield: nothing,
  liftShield: nothing,
  isShieldUp: () => false,
  scheduleRelock: () => Promise.reject(new Error('Android has no Screen Time.')),
  scheduledRelockMs: () => null,
  cancelRelock: nothing,
  readNote: () => null,
  writeNote: nothing,
  reset: nothing,
};
