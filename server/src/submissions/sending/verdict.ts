import type { Day, ItemFailed, ReportResult, VideoResult } from '@shiftreel/core';
import type { EntityManager } from 'typeorm';

import type { User } from '../../users/user.entity.ts';
import type { Submission } from '../submission.entity.ts';

/** One Send in progress. Its transaction holds the user's lock, so what it reads stays true. */
export interface Sending {
  transaction: EntityManager;
  user: User;
  day: Day;
  timeZone: string;
}

/** An item either has its answer already, as a repeat or a refusal, or is accepted and still to be stored. */
export type Verdict<Item, Result> = { answer: Result; accepted?: never } | { accepted: Item; answer?: never };

export function refused(code: string, message: string): { answer: ItemFailed } {
  return { answer: { ok: false, code, message } };
}

export function videoStored({ submittedAt }: Submission): VideoResult {
  return { ok: true, submittedAt: submittedAt.toISOString() };
}

export function reportStored(reportId: number, { submittedAt }: Submission): ReportResult {
  return { ok: true, submittedAt: submittedAt.toISOString(), platformReportId: String(reportId) };
}
