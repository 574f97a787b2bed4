import { randomUUID } from 'expo-crypto';
import {
  type CallbackName,
  cleanUpAfterActivity,
  configureActions,
  type DeviceActivitySchedule,
  getActivities,
  startMonitoring,
  stopMonitoring,
  userDefaultsClearWithPrefix,
} from 'react-native-device-activity';

import { backupSchedule, mainSchedule } from '../lib/schedules';

/** The name under which the monitor extension finds the selection. */
export const SELECTION_ID = 'blocked';

// The name holds the relock time, because iOS lists monitors by name alone.
const MAIN_MONITOR = /^main\.(\d+)\./;

/** The extension only ever blocks, so a late or repeated callback cannot open anything. */
function startMonitor(
  activityName: string,
  schedule: DeviceActivitySchedule,
  callbacks: CallbackName[],
  neverTriggerBefore?: Date
): Promise<void> {
  for (const callbackName of callbacks) {
    configureActions({
      activityName,
      callbackName,
      actions: [
        { type: 'blockSelection', familyActivitySelectionId: SELECTION_ID, neverTriggerBefore },
      ],
    });
  }
  return startMonitoring(activityName, schedule, []);
}

function retire(names: string[]): void {
  // Given no names, stopMonitoring would stop everything.
  if (names.length === 0) return;
  // Stopping a monitor fires its end, so its actions go first.
  names.forEach(cleanUpAfterActivity);
  stopMonitoring(names);
}

export async function scheduleRelock(atMs: number): Promise<void> {
  // Schedules are in whole seconds, and the user has paid for the last one.
  const relockMs = Math.ceil(atMs / 1000) * 1000;
  const suffix = `${relockMs}.${randomUUID()}`;
  const earlier = getActivities();
  await startMonitor(`main.${suffix}`, mainSchedule(Date.now(), relockMs), [
    'intervalWillEndWarning',
    'intervalDidEnd',
  ]);
  await startMonitor(
    `backup.${suffix}`,
    backupSchedule(relockMs),
    ['intervalDidStart', 'intervalDidEnd'],
    new Date(relockMs)
    // A refused backup is no reason to refuse the unlock: the main monitor is in place.
  ).catch(() => undefined);
  retire(earlier);
}

export function scheduledRelockMs(): number | null {
  const times = getActivities().flatMap((name) => MAIN_MONITOR.exec(name)?.[1] ?? []);
  return times.length > 0 ? Math.min(...times.map(Number)) : null;
}

export function cancelRelock(): void {
  // These prefixes also catch what a refused monitor, or the end of a stopped one, left behind.
  userDefaultsClearWithPrefix('actions_for_');
  userDefaultsClearWithPrefix('events_');
  retire(getActivities());
}
