import { nativeClock } from '@modules/clock';
import * as DeviceActivity from 'react-native-device-activity';

import type { ScreenTime, ShieldNote } from '../types';
import { cancelRelock, scheduledRelockMs, scheduleRelock, SELECTION_ID } from './monitors';
import { updateShieldLook } from './shieldLook';

const NOTE_KEY = 'earnedTimeNote';
const SELECTIONS_KEY = 'familyActivitySelectionIds';

const ACCESS_BY_STATUS = {
  [DeviceActivity.AuthorizationStatus.notDetermined]: 'notAsked',
  [DeviceActivity.AuthorizationStatus.denied]: 'denied',
  [DeviceActivity.AuthorizationStatus.approved]: 'approved',
} as const;

export const screenTime: ScreenTime = {
  async readAccess() {
    if (!DeviceActivity.isAvailable()) return 'unsupported';
    // At every launch the status reads "not determined" for a moment.
    return ACCESS_BY_STATUS[await DeviceActivity.pollAuthorizationStatus()];
  },

  requestAccess: () => DeviceActivity.requestAuthorization('individual'),

  subtract(tokens, otherTokens) {
    const extra = DeviceActivity.difference(
      { activitySelectionToken: tokens },
      { activitySelectionToken: otherTokens }
    );
    // Here the native side spells one count differently from the library's types.
    const { webdomainCount } = extra as unknown as { webdomainCount: number };
    const isEmpty = !(extra?.applicationCount || extra?.categoryCount || webdomainCount);
    return isEmpty ? null : (extra?.familyActivitySelection ?? null);
  },

  setSelection(tokens) {
    if (tokens === null) {
      DeviceActivity.userDefaultsRemove(SELECTIONS_KEY);
    } else {
      DeviceActivity.setFamilyActivitySelectionId({
        id: SELECTION_ID,
        familyActivitySelection: tokens,
      });
      updateShieldLook();
    }
    // Schedules follow the wall clock, so setting it back would postpone a relock.
    nativeClock.requireAutomaticTime(tokens !== null);
  },

  raiseShield() {
    const selection = { activitySelectionId: SELECTION_ID };
    // Blocking only adds. Dropping the leftovers first leaves no gap for what stays blocked.
    const leftovers = DeviceActivity.difference({ currentBlocklist: true }, selection);
    if (leftovers?.familyActivitySelection) {
      DeviceActivity.unblockSelection({
        activitySelectionToken: leftovers.familyActivitySelection,
      });
    }
    DeviceActivity.blockSelection(selection);
  },

  liftShield: () => DeviceActivity.resetBlocks(),
  isShieldUp: DeviceActivity.isShieldActive,
  scheduleRelock,
  scheduledRelockMs,
  cancelRelock,
  readNote: () => DeviceActivity.userDefaultsGet<ShieldNote>(NOTE_KEY) ?? null,
  writeNote: (note) => DeviceActivity.userDefaultsSet(NOTE_KEY, note),

  reset() {
    DeviceActivity.userDefaultsClear();
    DeviceActivity.stopMonitoring();
    DeviceActivity.resetBlocks();
    DeviceActivity.clearAllManagedSettingsStoreSettings();
    nativeClock.requireAutomaticTime(false);
  },
};
