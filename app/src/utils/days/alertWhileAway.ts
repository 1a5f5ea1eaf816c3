import { type Day, formatDay } from '@shiftreel/core';

import { follow } from '../async/follow';
import { onAbort } from '../async/onAbort';
import type { Device } from '../device/Device';
import type { Workspace } from '../services/Workspace';
import { type DayFacts, dayFacts } from './DayFacts';
import { dayStatus, reportState, videoState } from './dayStatus';

function datesInProgress(workspace: Workspace): Day[] {
  const { jobs, intents } = workspace.outbox;
  const dates = new Set([...jobs.all(), ...intents.all()].map(({ date }) => date));
  return [...dates].filter((date) => dayStatus(dayFacts(workspace, date)) === 'InProgress');
}

function whatIsLeft(day: DayFacts): string | null {
  if (videoState(day) === 'failed') return "Your video wasn't sent";
  if (reportState(day) === 'failed') return "Your report wasn't sent";
  return videoState(day) === 'ready' && day.switches.sendVideo ? 'Your video is ready to send' : null;
}

/** A progress notification that just goes away reads as success, so any other end of the work is told. */
export function alertWhileAway(
  { reminders, onScreen }: Device,
  workspace: Workspace,
  signal: AbortSignal,
): void {
  const alert = (date: Day, title: string | null): void => {
    if (title && !onScreen.getState())
      void reminders?.showNow({ date, title, text: formatDay(date, 'long') });
  };

  let inProgress: Day[] = [];
  follow(
    {
      sources: [workspace.outbox.jobs, workspace.outbox.intents],
      derive: () => datesInProgress(workspace),
      apply(dates) {
        const ended = inProgress.filter((date) => !dates.includes(date));
        inProgress = dates;
        for (const date of ended) alert(date, whatIsLeft(dayFacts(workspace, date)));
      },
    },
    signal,
  );
  onAbort(signal, () => inProgress.forEach((date) => alert(date, 'Sign in again to finish sending')));
}
