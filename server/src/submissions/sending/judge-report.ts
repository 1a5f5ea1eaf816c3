import { type ReportContent, reportFaults, type ReportResult } from '@shiftreel/core';
import { In } from 'typeorm';

import { Project } from '../../projects/project.entity.ts';
import { Report } from '../report.entity.ts';
import { Submission } from '../submission.entity.ts';
import { fingerprint } from './store-report.ts';
import { refused, reportStored, type Sending, type Verdict } from './verdict.ts';

type ReportVerdict = Verdict<ReportContent, ReportResult>;

/** A repeat is recognised before any rule applies, because the rules may have changed since it was stored. */
export async function judgeReport(sending: Sending, content: ReportContent): Promise<ReportVerdict> {
  const { transaction, user, day } = sending;
  const earlier = await transaction.findOneBy(Report, { userId: user.id, clientId: content.id });
  if (!earlier) return judgeNewReport(sending, content);

  if (earlier.day !== day || earlier.contentHash !== fingerprint(content).hash) {
    return refused('report_conflict', 'This report was already sent with other content or for another day');
  }
  const submission = await transaction.findOneByOrFail(Submission, { id: earlier.submissionId });
  return { answer: reportStored(earlier.id, submission) };
}

async function judgeNewReport(
  { transaction, user }: Sending,
  content: ReportContent,
): Promise<ReportVerdict> {
  if (!user.reportEnabled)
    return refused('reports_disabled', 'Daily reports are switched off for your account');

  const projects = await transaction.findBy(Project, {
    code: In(content.lines.map((line) => line.projectId)),
  });
  const numberedLines = content.lines.map((line, index) => ({ ...line, id: String(index + 1) }));
  const [fault] = reportFaults(numberedLines, (id) => projects.find(({ code }) => code === id));
  if (!fault) return { accepted: content };
  return refused(fault.code, fault.lineId ? `Line ${fault.lineId}: ${fault.message}` : fault.message);
}
