import { addDays, dayRange, isWorkingDay, localDay } from '@shiftreel/core';
import moment from 'moment';

import { follow } from '../async/follow';
import { onAbort } from '../async/onAbort';
import type { Device } from '../device/Device';
import type { Reminder } from '../device/Reminders';
import type { Workspace } from '../services/Workspace';
import { dayFacts, dayFactSources } from './DayFacts';
import { dayStatus } from './dayStatus';

/** The system fires them without the app, so they are set well ahead and renewed whenever it runs. */
const DAYS_AHEAD = 28;

interface ReminderPlan {
  firstDay: string;
  minute: number | null;
  workingDays: number[];
}

function planOf(workspace: Workspace): ReminderPlan {
  const today = localDay();
  return {
    firstDay: dayStatus(dayFacts(workspace, today)) === 'Sent' ? addDays(today, 1) : today,
    minute: workspace.preferences.getState().reminderMinute,
    workingDays: workspace.profile.getState().workingDays,
  };
}

function remindersFor({ firstDay, minute, workingDays }: ReminderPlan): Reminder[] {
  if (minute === null) return [];
  return dayRange(firstDay, addDays(firstDay, DAYS_AHEAD))
    .filter((date) => isWorkingDay(date, workingDays))
    .map((date) => ({
      date,
      at: moment(date).minute(minute).toDate(),
      title: 'Time to close your day',
      text: "Today isn't sent yet",
    }))
    .filter(({ at }) => at.getTime() > Date.now());
}

export function remindOfUnsentDays(
  { reminders, onScreen }: Device,
  workspace: Workspace,
  signal: AbortSignal,
): void {
  if (!reminders) return;
  follow(
    {
      sources: [...dayFactSources(workspace), workspace.preferences, onScreen],
      derive: () => planOf(workspace),
      apply: (plan) => void reminders.replaceAll(remindersFor(plan)),
    },
    signal,
  );
  onAbort(signal, () => void reminders.replaceAll([]));
}
