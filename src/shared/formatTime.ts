import moment from 'moment';

import { uses24HourClock } from './clock';

/** "2:05 PM" or "14:05", as the phone is set. */
export function formatTimeOfDay(time: number | string): string {
  return moment(time).format(uses24HourClock() ? 'HH:mm' : 'LT');
}

export function formatDateAndTime(time: string): string {
  return `${moment(time).format('ll')} ${formatTimeOfDay(time)}`;
}
