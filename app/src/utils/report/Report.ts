import type { Day, ReportInForce, ReportLine } from '@shiftreel/core';

/** What a group of commits was about: a ticket if they name one, otherwise their repository. */
export interface Topic {
  kind: 'ticket' | 'repository';
  name: string;
}

export interface DraftLine extends ReportLine {
  /** Null for a manual line, and for one that came back from the platform. */
  topic: Topic | null;
}

export type ReportStatus =
  | { state: 'Draft' | 'Ready' }
  | { state: 'Sent'; platformReportId: string; submittedAt: string }
  | { state: 'Failed'; message: string };

export interface ReportBody {
  lines: DraftLine[];
  /** The commits that it has taken into account, those of deleted lines included. Any others are news. */
  seenShas: string[];
}

export interface Report extends ReportBody {
  /** The platform stores each id once, so content that may have been sent never changes under its id. */
  id: string;
  date: Day;
  status: ReportStatus;
}

export function fromReportInForce(
  date: Day,
  { id, lines, platformReportId, submittedAt }: ReportInForce,
): Report {
  return {
    id,
    date,
    status: { state: 'Sent', platformReportId, submittedAt },
    lines: lines.map((line) => ({ ...line, topic: null })),
    seenShas: lines.flatMap((line) => line.commitShas),
  };
}
