import type { DateComponents, DeviceActivitySchedule } from 'react-native-device-activity';

import { MINUTE_MS } from '@/features/balance/lib/spending';

// iOS refuses a schedule shorter than 15 minutes, so a short unlock's has to start in the past.
const BACKDATING_MS = 16 * MINUTE_MS;
const BACKUP_DELAY_MS = 30_000;
const BACKUP_LENGTH_MS = 12 * 60 * MINUTE_MS;

/** In UTC, so that midnight, daylight saving and travel do not move it. */
function fullDate(ms: number): DateComponents {
  const date = new Date(ms);
  return {
    year: date.getUTCFullYear(),
    month: date.getUTCMonth() + 1,
    day: date.getUTCDate(),
    hour: date.getUTCHours(),
    minute: date.getUTCMinutes(),
    second: date.getUTCSeconds(),
    timeZoneOffsetInSeconds: 0,
  };
}

function timeOfDay(ms: number): DateComponents {
  const date = new Date(ms);
  return { hour: date.getHours(), minute: date.getMinutes(), second: date.getSeconds() };
}

/** Its warning comes at the relock time, and its end a minute later is a second chance. */
export function mainSchedule(nowMs: number, relockMs: number): DeviceActivitySchedule {
  return {
    intervalStart: fullDate(nowMs - BACKDATING_MS),
    intervalEnd: fullDate(relockMs + MINUTE_MS),
    warningTime: { minute: 1 },
    repeats: false,
  };
}

/** Calls back twice a day until it is stopped, in case iOS drops the main schedule's calls. */
export function backupSchedule(relockMs: number): DeviceActivitySchedule {
  const startMs = relockMs + BACKUP_DELAY_MS;
  return {
    intervalStart: timeOfDay(startMs),
    intervalEnd: timeOfDay(startMs + BACKUP_LENGTH_MS),
    repeats: true,
  };
}
