import { type Day, formatDay } from '@shiftreel/core';

import { follow } from '../async/follow';
import { onAbort } from '../async/onAbort';
import type { Activity } from '../device/Background';
import type { Device } from '../device/Device';
import { describeJob } from './describeJob';
import type { Outbox } from './Outbox';
import type { Progress, ProgressBoard } from './ProgressBoard';
import { watchesTransfers } from './Task';
import { isUnderWay, type VideoJob } from './VideoJob';

const joined = (...parts: (string | null | undefined)[]): string => parts.filter(Boolean).join(' · ');

/** A suspended app runs no backoff, so a transfer that waits there would wait for ever. */
const isStuck = (device: Device, progress: Progress): boolean =>
  progress.waitingFor !== null && !watchesTransfers(device);

function jobActivity(device: Device, job: VideoJob, progress: Progress): Activity {
  const { title, size, note, percent } = describeJob(job, progress);
  const isEncoding = job.plan.encoding !== null && !('output' in job.stage);
  return {
    date: job.date,
    stage: isEncoding ? 'Compressing' : 'Uploading',
    percent,
    needsUser: isEncoding
      ? device.encoder.needsScreen && !device.onScreen.getState()
      : isStuck(device, progress),
    title,
    text: joined(formatDay(job.date, 'short'), size, note),
  };
}

function sendActivity(device: Device, date: Day, progress: Progress): Activity {
  return {
    date,
    stage: 'Sending',
    percent: null,
    needsUser: isStuck(device, progress),
    title: progress.waitingFor?.title ?? 'Sending',
    text: joined(formatDay(date, 'short'), progress.waitingFor?.detail),
  };
}

function currentActivity(device: Device, outbox: Outbox, board: ProgressBoard): Activity | null {
  const jobs = outbox.jobs.all().filter(isUnderWay);
  const job = jobs.find(({ id }) => !board.get(id).waitingFor) ?? jobs[0];
  const [date] = outbox.dueDates();
  if (job) return jobActivity(device, job, board.get(job.id));
  return date ? sendActivity(device, date, board.get(date)) : null;
}

function worded(activity: Activity): Activity {
  const { stage, title, percent, needsUser } = activity;
  if (needsUser) return { ...activity, title: `${stage} is paused`, text: 'Open Shiftreel to carry on' };
  return { ...activity, title: joined(title, percent === null ? null : `${percent}%`) };
}

/** Keeps the notification, and with it the app, alive from the first tap until nothing is left to do. */
export function showActivity(
  device: Device,
  outbox: Outbox,
  board: ProgressBoard,
  signal: AbortSignal,
): void {
  follow(
    {
      sources: [outbox.jobs, outbox.intents, board.state, device.onScreen],
      derive: () => currentActivity(device, outbox, board),
      apply: (activity) => device.background.show(activity && worded(activity)),
    },
    signal,
  );
  onAbort(signal, () => device.background.show(null));
}
