import { formatHours, formatSize, totalHours } from '@shiftreel/core';

import type { VideoJob } from '../jobs/VideoJob';
import type { DayFacts } from './DayFacts';
import { type DayStatus, dayStatus, type ItemState, reportState } from './dayStatus';
import { lastSubmitted } from './submissions';

/** What a day's card shows. It is flat, so that a change to anything else redraws no card. */
export interface DaySummary {
  status: DayStatus;
  job: VideoJob | undefined;
  /** For a day without a job. */
  video: string;
  /** Null for a user without reports. */
  report: string | null;
}

const REPORT_WORDS: Record<ItemState, string> = {
  none: 'No report',
  draft: 'Draft',
  ready: 'Ready',
  working: 'Set to send',
  failed: 'Failed',
  sent: 'Sent',
};

function reportWords(day: DayFacts): string {
  const state = reportState(day);
  const sentHours = state === 'sent' ? day.submissions?.totalHours : null;
  const hours = sentHours ?? totalHours((day.intent?.report ?? day.report)?.lines ?? []);
  return hours > 0 ? `${REPORT_WORDS[state]} · ${formatHours(hours)}` : REPORT_WORDS[state];
}

export function summariseDay(day: DayFacts): DaySummary {
  const sentVideo = lastSubmitted(day.submissions, 'Video');
  return {
    status: dayStatus(day),
    job: day.job,
    video: sentVideo ? `Sent · ${formatSize(sentVideo.sizeBytes)}` : 'No video',
    report: day.reportEnabled ? reportWords(day) : null,
  };
}
