import moment from 'moment';

/** A calendar day, `YYYY-MM-DD`. Days compare and sort as plain strings. */
export type Day = string;

/** ISO weekday: 1 is Monday, 7 is Sunday. */
export type Weekday = number;

const DAY_FORMAT = 'YYYY-MM-DD';
export const EARLIEST_DAY: Day = '1970-01-01';

// Calendar arithmetic runs in UTC, where no day has 23 or 25 hours.
const calendar = (day: Day): moment.Moment => moment.utc(day, DAY_FORMAT, true);

export function isDay(text: string): boolean {
  return calendar(text).isValid() && text >= EARLIEST_DAY;
}

/** The day that `instant` falls on where this code runs. */
export function localDay(instant: Date | number | string = Date.now()): Day {
  return moment(instant).format(DAY_FORMAT);
}

// Building a format costs far more than using it.
const formatsByZone = new Map<string, Intl.DateTimeFormat>();

/** The day that `instant` falls on in an IANA time zone. Throws a RangeError for an unknown zone. */
export function dayIn(timeZone: string, instant: Date | number = Date.now()): Day {
  // Swedish writes dates as ISO 8601 does.
  const format = formatsByZone.get(timeZone) ?? new Intl.DateTimeFormat('sv-SE', { timeZone });
  formatsByZone.set(timeZone, format);
  return format.format(instant);
}

export function isFutureDay(day: Day, today: Day): boolean {
  return calendar(day).isAfter(calendar(today));
}

export function addDays(day: Day, count: number): Day {
  return calendar(day).add(count, 'days').format(DAY_FORMAT);
}

/** Negative when `to` comes before `from`. */
export function daysBetween(from: Day, to: Day): number {
  return calendar(to).diff(calendar(from), 'days');
}

/** Every day from `from` to `to`, both included, oldest first. */
export function dayRange(from: Day, to: Day): Day[] {
  return Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => addDays(from, index));
}

export function weekdayOf(day: Day): Weekday {
  return calendar(day).isoWeekday();
}

export function isWorkingDay(day: Day, workingDays: readonly Weekday[]): boolean {
  return workingDays.includes(weekdayOf(day));
}

const DAY_STYLES = {
  short: 'ddd, D MMM',
  long: 'dddd, D MMMM',
  full: 'dddd, D MMMM YYYY',
  month: 'MMMM YYYY',
};

export function formatDay(day: Day, style: keyof typeof DAY_STYLES): string {
  return calendar(day).format(DAY_STYLES[style]);
}
