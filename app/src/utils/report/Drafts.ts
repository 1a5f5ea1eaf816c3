import {
  type Day,
  MAX_COMMITS_PER_LINE,
  type ReportContent,
  type ReportInForce,
  type ReportResult,
  type ReportLine,
} from '@shiftreel/core';
import { replaceEqualDeep } from '@tanstack/react-query';

import type { RecordStore } from '../storage/RecordStore';
import { fromReportInForce, type Report, type ReportBody, type ReportStatus } from './Report';

function linesToSend({ lines }: ReportBody): ReportLine[] {
  return lines.map(({ topic: _topic, ...line }) => ({
    ...line,
    commitShas: line.commitShas.slice(0, MAX_COMMITS_PER_LINE),
  }));
}

function saysTheSame(before: ReportBody, after: ReportBody): boolean {
  const lines = linesToSend(before);
  return replaceEqualDeep(lines, linesToSend(after)) === lines;
}

/**
 * The reports that the user has touched. An untouched one is never stored, which is how it follows new
 * commits. Callers pass the report on screen, which stands in until the first change stores it.
 */
export class Drafts {
  constructor(
    readonly reports: RecordStore<Report>,
    private readonly newId: () => string,
  ) {}

  latest(shown: Report): Report {
    return this.reports.get(shown.date) ?? shown;
  }

  /** A Ready or Sent report becomes a new draft only if what it says has changed. */
  edit(shown: Report, change: (body: ReportBody) => Partial<ReportBody>): Report {
    const before = this.latest(shown);
    const after = { ...before, ...change(before) };
    if (before.status.state === 'Draft' || saysTheSame(before, after)) return this.save(after);
    return this.save({ ...after, id: this.newId(), status: { state: 'Draft' } });
  }

  keep(shown: Report): void {
    this.save(this.latest(shown));
  }

  markReady(shown: Report): void {
    const report = this.latest(shown);
    if (report.status.state !== 'Sent') this.save({ ...report, status: { state: 'Ready' } });
  }

  /** What Send hands to the outbox. A report sent again on purpose gets a new id, which makes it a correction. */
  freeze(shown: Report): ReportContent {
    const report = this.latest(shown);
    const id = report.status.state === 'Sent' ? this.newId() : report.id;
    this.save({ ...report, id, status: { state: 'Ready' } });
    return { id, lines: linesToSend(report) };
  }

  /** The answer for a report that has been edited since leaves the newer draft alone. */
  async settle(date: Day, reportId: string, result: ReportResult): Promise<void> {
    const report = this.reports.get(date);
    if (report?.id !== reportId) return;
    const status: ReportStatus = result.ok
      ? { state: 'Sent', platformReportId: result.platformReportId, submittedAt: result.submittedAt }
      : { state: 'Failed', message: result.message };
    await this.reports.put(date, { ...report, status });
  }

  /** Learns of a send whose answer never came, or of a correction from another device. Unsent work stays. */
  reconcile(date: Day, inForce: ReportInForce): void {
    const report = this.reports.get(date);
    const sent = fromReportInForce(date, inForce);
    if (report?.id === inForce.id) this.save({ ...report, status: sent.status });
    else if (report?.status.state === 'Sent' && report.status.submittedAt < inForce.submittedAt)
      this.save(sent);
  }

  /** Goes back to the report in force or, without one, to the one generated from commits. */
  discard(date: Day): void {
    void this.reports.remove(date);
  }

  private save(report: Report): Report {
    void this.reports.put(report.date, report);
    return report;
  }
}
