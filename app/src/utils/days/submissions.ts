import type { SubmittedItem } from '@shiftreel/core';

/** What the platform holds for a day, as far as this device has heard. */
export interface DaySubmissions {
  /** Oldest first. */
  items: SubmittedItem[];
  /** Of the report in force. Null until an answer has named it. */
  totalHours: number | null;
}

export function lastSubmitted(
  day: DaySubmissions | undefined,
  type: SubmittedItem['type'],
): SubmittedItem | undefined {
  return day?.items.findLast((item) => item.type === type);
}

/** Submissions are never taken back, so answers can be joined in whatever order they arrive. */
export function mergeSubmissions(known: DaySubmissions | undefined, heard: DaySubmissions): DaySubmissions {
  const all = [...(known?.items ?? []), ...heard.items];
  const items = [...new Map(all.map((item) => [item.type + item.submittedAt, item])).values()].sort(
    (a, b) => Date.parse(a.submittedAt) - Date.parse(b.submittedAt),
  );
  const inForceSince = lastSubmitted({ items, totalHours: null }, 'Report')?.submittedAt;
  const hoursIn = (day: DaySubmissions | undefined): number | null =>
    day && lastSubmitted(day, 'Report')?.submittedAt === inForceSince ? day.totalHours : null;
  return { items, totalHours: hoursIn(heard) ?? hoursIn(known) };
}
