import { isUnderWay } from '../jobs/VideoJob';
import type { DayFacts } from './DayFacts';
import { lastSubmitted } from './submissions';

export type DayStatus = 'NotStarted' | 'Draft' | 'InProgress' | 'Sent' | 'PartlySent' | 'Failed';

export type ItemState = 'none' | 'draft' | 'ready' | 'working' | 'failed' | 'sent';

export function videoState({ job, intent, submissions }: DayFacts): ItemState {
  if (!job) return lastSubmitted(submissions, 'Video') ? 'sent' : 'none';
  if (job.stage.state === 'Attached') return 'sent';
  if (job.stage.state === 'Failed') return 'failed';
  return isUnderWay(job) || intent?.jobId === job.id ? 'working' : 'ready';
}

const REPORT_STATES = { Draft: 'draft', Ready: 'ready', Sent: 'sent', Failed: 'failed' } as const;

export function reportState({ reportEnabled, report, intent, submissions }: DayFacts): ItemState {
  if (!reportEnabled) return 'none';
  if (intent?.report) return 'working';
  if (report) return REPORT_STATES[report.status.state];
  return lastSubmitted(submissions, 'Report') ? 'sent' : 'none';
}

export function hasUnsentCorrection(day: DayFacts): boolean {
  return (
    lastSubmitted(day.submissions, 'Report') !== undefined && !['sent', 'working'].includes(reportState(day))
  );
}

export function dayStatus(day: DayFacts): DayStatus {
  const items = [
    { state: videoState(day), on: day.switches.sendVideo, went: lastSubmitted(day.submissions, 'Video') },
    {
      state: reportState(day),
      on: day.reportEnabled && day.switches.sendReport,
      went: lastSubmitted(day.submissions, 'Report'),
    },
  ];
  const wanted = items.filter(({ on }) => on);
  const somethingWent = items.some(({ went }) => went);

  if (items.some(({ state }) => state === 'working')) return 'InProgress';
  if (wanted.some(({ state }) => state === 'failed')) return somethingWent ? 'PartlySent' : 'Failed';
  if (!somethingWent) return items.every(({ state }) => state === 'none') ? 'NotStarted' : 'Draft';
  if (wanted.some(({ went }) => !went)) return 'PartlySent';
  // All that was wanted has gone. What is not sent now is a correction or a second video.
  return wanted.every(({ state }) => state === 'sent') ? 'Sent' : 'Draft';
}
