import { localDay } from '@shiftreel/core';
import moment from 'moment';

/** "14:05", in the device's time zone. */
export function formatTime(instant: string | number): string {
  return moment(instant).format('HH:mm');
}

/** "14:05" for today, otherwise "4 Jan, 14:05". */
export function formatMoment(instant: string | number): string {
  return localDay(instant) === localDay() ? formatTime(instant) : moment(instant).format('D MMM, HH:mm');
}
