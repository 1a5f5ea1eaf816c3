import type { Day } from '@shiftreel/core';

export interface Reminder {
  /** The day that a tap opens. */
  date: Day;
  at: Date;
  title: string;
  text: string;
}

export interface Reminders {
  /** Asks if it must. False when notifications are denied. */
  allow: () => Promise<boolean>;
  showNow: (reminder: Omit<Reminder, 'at'>) => Promise<void>;
  replaceAll: (reminders: Reminder[]) => Promise<void>;
}
