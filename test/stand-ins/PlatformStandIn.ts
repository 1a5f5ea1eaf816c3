import {
  type Commit,
  localDay,
  type Profile,
  type Project,
  type ReportContent,
  reportFaults,
  type Session,
  type SubmittedItem,
  totalHours,
} from '@shiftreel/core';

import type { PlatformApi } from '../../app/src/utils/api/Backend.ts';
import type { Link } from './Link.ts';
import type { UploadStandIn } from './UploadStandIn.ts';

export interface Submission extends SubmittedItem {
  id: string;
  userId: string;
  date: string;
  report?: ReportContent;
}

/** Projects, commits and submissions in memory. */
export class PlatformStandIn {
  profile: Partial<Profile> = {};
  projects: Project[] = [
    { id: 'PAY', name: 'Payments', active: true },
    { id: 'SHOP', name: 'Storefront', active: true },
  ];
  commits: Commit[] = [];
  readonly submissions: Submission[] = [];

  constructor(private readonly uploads: UploadStandIn) {}

  apiFor({ userId, displayName, reportEnabled }: Session, carry: Link['carry']): PlatformApi {
    const own = () => this.submissions.filter((submission) => submission.userId === userId);
    const on = (date: string) => own().filter((submission) => submission.date === date);
    const itemsOn = (date: string) =>
      on(date).map(({ type, submittedAt, sizeBytes }) => ({ type, submittedAt, sizeBytes }));
    const inForceOn = (date: string) => {
      const reports = on(date).filter(({ report }) => report);
      const { id = '', report, submittedAt = '' } = reports.at(-1) ?? {};
      const lines = report?.lines ?? [];
      return {
        id,
        lines,
        platformReportId: id,
        revision: reports.length,
        totalHours: totalHours(lines),
        submittedAt,
      };
    };
    const account = { gitEmails: ['employee@example.com'], workingDays: [1, 2, 3, 4, 5], hasManager: true };

    return {
      profile: () =>
        carry('profile', () => ({
          userId,
          displayName,
          reportEnabled,
          joinedOn: localDay(),
          ...account,
          ...this.profile,
        })),
      projects: () => carry('projects', () => this.projects),
      commits: (date) =>
        carry('commits', () => ({
          commits: this.commits.filter(({ authoredAt }) => localDay(authoredAt) === date),
          staleRepositories: [],
        })),
      days: ({ from, to }) =>
        carry('days', () =>
          [...new Set(own().map(({ date }) => date))]
            .filter((date) => date >= from && date <= to)
            .map((date) => ({ date, items: itemsOn(date), totalHours: inForceOn(date).totalHours })),
        ),
      submitted: (date) => carry('submitted', () => itemsOn(date)),
      reportInForce: (date) => carry('reportInForce', () => inForceOn(date)),
      send: (date, { videoFileId, report }) =>
        carry('send', () => ({
          video: videoFileId ? this.acceptVideo(userId, date, videoFileId) : undefined,
          report: report && this.acceptReport(userId, date, report),
        })),
    };
  }

  acceptReport(userId: string, date: string, report: ReportContent) {
    const [fault] = reportFaults(report.lines, (id) => this.projects.find((project) => project.id === id));
    if (fault) return { ok: false as const, ...fault };
    const stored = this.storeOnce({ id: report.id, userId, date, type: 'Report', sizeBytes: 500, report });
    return { ...stored, platformReportId: report.id };
  }

  private acceptVideo(userId: string, date: string, id: string) {
    const upload = this.uploads.sessions.get(id);
    if (upload?.userId !== userId) {
      return { ok: false as const, code: 'video_not_found', message: 'The video is no longer on the server' };
    }
    upload.isSent = true;
    return this.storeOnce({ id, userId, date, type: 'Video', sizeBytes: upload.bytes.length });
  }

  private storeOnce(submission: Omit<Submission, 'submittedAt'>) {
    const earlier = this.submissions.find(({ id }) => id === submission.id);
    const submittedAt = earlier?.submittedAt ?? new Date(Date.now() + this.submissions.length).toISOString();
    if (!earlier) this.submissions.push({ ...submission, submittedAt });
    return { ok: true as const, submittedAt };
  }
}
