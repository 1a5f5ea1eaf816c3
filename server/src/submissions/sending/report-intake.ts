import {
  type ReportContent,
  reportFaults,
  type ReportLine,
  type ReportResult,
  totalHours,
} from '@shiftreel/core';
import { type EntityManager, In, IsNull } from 'typeorm';

import { Project } from '../../projects/project.entity.ts';
import { sha256 } from '../../secrets/secrets.ts';
import { StoredLine } from '../report-line.entity.ts';
import { Report } from '../report.entity.ts';
import { Submission } from '../submission.entity.ts';
import { refused, type Sending, type Verdict } from './verdict.ts';

type ReportVerdict = Verdict<ReportContent, ReportResult>;

// Validation has put every line's keys in the schema's order, so equal content gives equal text.
const serialise = ({ lines }: ReportContent): string => JSON.stringify(lines);

function stored(report: Report, { submittedAt }: Submission): ReportResult {
  return { ok: true, submittedAt: submittedAt.toISOString(), platformReportId: String(report.id) };
}

/** A repeat is recognised before any rule applies, because the rules may have changed since it was stored. */
export async function judgeReport(sending: Sending, content: ReportContent): Promise<ReportVerdict> {
  const { transaction, user, day } = sending;
  const earlier = await transaction.findOneBy(Report, { userId: user.id, clientId: content.id });
  if (!earlier) return judgeNewReport(sending, content);

  if (earlier.day !== day || earlier.contentHash !== sha256(serialise(content))) {
    return refused('report_conflict', 'This report was already sent with other content or for another day');
  }
  const submission = await transaction.findOneByOrFail(Submission, { id: earlier.submissionId });
  return { answer: stored(earlier, submission) };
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

/** Stores an accepted report as the one in force. The one that it replaces stays as history. */
export async function storeReport(
  transaction: EntityManager,
  submission: Submission,
  content: ReportContent,
): Promise<ReportResult> {
  const { id: submissionId, userId, day, submittedAt } = submission;
  const replaced = await transaction.findOneBy(Report, { userId, day, supersededAt: IsNull() });
  if (replaced) await transaction.update(Report, replaced.id, { supersededAt: submittedAt });

  const text = serialise(content);
  const report = transaction.create(Report, {
    submissionId,
    userId,
    day,
    clientId: content.id,
    contentHash: sha256(text),
    revision: (replaced?.revision ?? 0) + 1,
    totalHours: totalHours(content.lines),
    sizeBytes: Buffer.byteLength(text),
  });
  await transaction.insert(Report, report);
  await transaction.insert(StoredLine, toStoredLines(report.id, content.lines));
  return stored(report, submission);
}

function toStoredLines(reportId: number, lines: readonly ReportLine[]): Partial<StoredLine>[] {
  return lines.map(({ id, projectId, ...line }, position) => ({
    ...line,
    reportId,
    position,
    clientId: id,
    projectCode: projectId ?? undefined,
  }));
}
