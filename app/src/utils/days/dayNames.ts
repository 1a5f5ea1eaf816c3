import { addDays, type Day, daysBetween, formatDay, weekdayOf } from '@shiftreel/core';

const NEAR_DAYS = ['Today', 'Yesterday'];

/** "Today", "Yesterday" or "Mon, 4 Jan". */
export function dayName(date: Day, today: Day): string {
  return NEAR_DAYS[daysBetween(date, today)] ?? formatDay(date, 'short');
}

/** "Monday, 4 January", with the year unless it is this one. */
function spellDay(date: Day, today: Day): string {
  return formatDay(date, date.slice(0, 4) === today.slice(0, 4) ? 'long' : 'full');
}

/** "Today, 7 January" or "Monday, 4 January". */
export function datedName(date: Day, today: Day): string {
  return spellDay(date, today).replace(/^\w+/, (weekday) => NEAR_DAYS[daysBetween(date, today)] ?? weekday);
}

/** What a day's name leaves unsaid: the date of a near day, or how long ago another was. */
export function dayCaption(date: Day, today: Day): string {
  const daysAgo = daysBetween(date, today);
  return daysAgo >= NEAR_DAYS.length ? `${daysAgo} days ago` : spellDay(date, today);
}

/** For days listed newest first, the heading above each that starts a period: this week, last week or a month. */
export function periodHeadings(dates: readonly Day[], today: Day): Map<Day, string> {
  const thisMonday = addDays(today, 1 - weekdayOf(today));
  const lastMonday = addDays(thisMonday, -7);
  const weekOf = (date: Day): string | null => {
    if (date >= thisMonday) return 'This week';
    return date >= lastMonday ? 'Last week' : null;
  };
  const periods = dates.map((date) => weekOf(date) ?? date.slice(0, 7));
  return new Map(
    dates
      .filter((_, index) => periods[index] !== periods[index - 1])
      .map((date) => [date, weekOf(date) ?? formatDay(date, 'month')]),
  );
}
