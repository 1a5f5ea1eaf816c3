import { dayIn, daysBetween, formatDay, formatResolution, formatSize } from '@shiftreel/core';

import type { VideoFile } from '../../uploads/video-file.service.ts';
import type { Briefing } from './briefing.ts';
import type { WorkLine } from './hours-by-project.ts';

/** Something that a manager should know before reading on. */
export interface Notice {
  label: string;
  detail: string;
  tone: 'tonal' | 'warning';
}

const NO_BREAK_SPACE = '\u00a0';

export function countOf(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

function formatInstant(instant: Date, timeZone: string): string {
  const time = instant.toLocaleTimeString('en-GB', {
    timeZone,
    hour: '2-digit',
    minute: '2-digit',
    timeZoneName: 'short',
  });
  return `${formatDay(dayIn(timeZone, instant), 'short')} at ${time}`;
}

export function describeSending({ submission }: Briefing): string {
  return `Sent on ${formatInstant(submission.submittedAt, submission.timeZone)}`;
}

export function describeVideo(video: VideoFile): string {
  const seconds = Math.max(1, Math.round(video.durationSec));
  const length = seconds < 90 ? `${seconds} s` : `${Math.round(seconds / 60)} min`;
  const facts = [length, formatResolution(video), formatSize(video.sizeBytes)];
  return facts.map((fact) => fact.replaceAll(' ', NO_BREAK_SPACE)).join(' · ');
}

export function describeWork({ description }: WorkLine): string {
  return description.trim() || 'No description';
}

export function describeCommits({ commitShas }: WorkLine): string | null {
  return commitShas.length > 0 ? countOf(commitShas.length, 'commit') : null;
}

export function noticesFor(briefing: Briefing): Notice[] {
  return [revisionNotice(briefing), lateNotice(briefing)].filter((notice) => notice !== null);
}

function revisionNotice({ submission, report }: Briefing): Notice | null {
  if (report?.supersededAt) {
    const when = formatInstant(report.supersededAt, submission.timeZone);
    return {
      label: 'Replaced',
      detail: `This report was corrected on ${when} and no longer counts.`,
      tone: 'warning',
    };
  }
  if (!report || report.revision === 1) return null;
  return {
    label: 'Correction',
    detail: `Revision ${report.revision} replaces the earlier report.`,
    tone: 'tonal',
  };
}

function lateNotice({ submission, report }: Briefing): Notice | null {
  const daysLate = daysBetween(submission.day, dayIn(submission.timeZone, submission.submittedAt));
  const onlyCorrects = !submission.videoId && report?.revision !== 1;
  if (daysLate < 1 || onlyCorrects) return null;
  return {
    label: 'Late',
    detail: `Sent ${countOf(daysLate, 'day')} after that day.`,
    tone: 'warning',
  };
}
