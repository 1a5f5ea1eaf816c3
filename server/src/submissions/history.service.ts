import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import type { Day, DayRange, ReportInForce, SubmittedDay } from '@shiftreel/core';
import { type FindOptionsWhere, IsNull, Repository } from 'typeorm';

import { Upload } from '../uploads/upload.entity.ts';
import { Report } from './report.entity.ts';
import { Submission } from './submission.entity.ts';

interface SubmissionRow {
  date: Day;
  submittedAt: Date;
  videoBytes: number | null;
  reportBytes: number | null;
  totalHours: number | null;
}

/** Reads what has been sent. */
@Injectable()
export class HistoryService {
  constructor(
    @InjectRepository(Submission) private readonly submissions: Repository<Submission>,
    @InjectRepository(Report) private readonly reports: Repository<Report>,
  ) {}

  /** Days and their items come oldest first. */
  async submittedDays(userId: string, { from, to }: DayRange): Promise<SubmittedDay[]> {
    const rows = await this.submissions
      .createQueryBuilder('submission')
      .leftJoin(Upload, 'video', 'video.id = submission.videoId')
      .leftJoin(Report, 'report', 'report.submissionId = submission.id')
      .select("to_char(submission.day, 'YYYY-MM-DD')", 'date')
      .addSelect('submission.submittedAt', 'submittedAt')
      .addSelect('video.sizeBytes', 'videoBytes')
      .addSelect('report.sizeBytes', 'reportBytes')
      .addSelect('report.totalHours', 'totalHours')
      .where('submission.userId = :userId AND submission.day BETWEEN :from AND :to', { userId, from, to })
      .orderBy({ 'submission.day': 'ASC', 'submission.id': 'ASC' })
      .getRawMany<SubmissionRow>();
    return groupByDay(rows);
  }

  async reportInForce(userId: string, day: Day): Promise<ReportInForce | null> {
    const report = await this.findReport({ userId, day, supersededAt: IsNull() });
    return report && toReportInForce(report);
  }

  /** With its submission, and its lines in order with their projects. */
  async findReport(where: FindOptionsWhere<Report>): Promise<Report | null> {
    // With relations, `findOne` would ask the database twice.
    const [report] = await this.reports.find({
      where,
      relations: { submission: true, lines: { project: true } },
      order: { lines: { position: 'ASC' } },
    });
    return report ?? null;
  }
}

function groupByDay(rows: readonly SubmissionRow[]): SubmittedDay[] {
  const days = new Map<Day, SubmittedDay>();
  for (const { date, videoBytes, reportBytes, totalHours, ...row } of rows) {
    const day = days.get(date) ?? { date, items: [], totalHours: 0 };
    const submittedAt = row.submittedAt.toISOString();
    if (videoBytes !== null) day.items.push({ type: 'Video', submittedAt, sizeBytes: videoBytes });
    if (reportBytes !== null) day.items.push({ type: 'Report', submittedAt, sizeBytes: reportBytes });
    // The day's last report is the one in force.
    day.totalHours = totalHours ?? day.totalHours;
    days.set(date, day);
  }
  return [...days.values()];
}

function toReportInForce({ id, clientId, revision, totalHours, submission, lines }: Report): ReportInForce {
  return {
    id: clientId,
    platformReportId: String(id),
    revision,
    totalHours,
    submittedAt: submission.submittedAt.toISOString(),
    lines: lines.map((line) => ({
      id: line.clientId,
      source: line.source,
      commitShas: line.commitShas,
      projectId: line.projectCode,
      hours: line.hours,
      description: line.description,
    })),
  };
}
