import { type Day, isDay, isFutureDay } from '@shiftreel/core';

/** What is wrong with a typed date, if anything. */
export function dateFault(text: string, today: Day): string | null {
  if (!isDay(text)) return 'Enter the day, month and year';
  return isFutureDay(text, today) ? 'Choose today or an earlier day' : null;
}
