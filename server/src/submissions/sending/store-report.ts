import { type ReportContent, totalHours } from '@shiftreel/core';
import type { EntityManager } from 'typeorm';

import { sha256 } from '../../secrets/secrets.ts';
import { StoredLine } from '../report-line.entity.ts';
import type { Submission } from '../submission.entity.ts';

/** Validation has put every line's keys in the schema's order, so equal content gives equal text. */
export function fingerprint({ lines }: ReportContent): { hash: string; sizeBytes: number } {
  const text = JSON.stringify(lines);
  return { hash: sha256(text), sizeBytes: Buffer.byteLength(text) };
}

/** Stores a report as the one in force, and gives its id. The one that it replaces stays as history. */
export async function storeReport(
  transaction: EntityManager,
  { id: submissionId, userId, day, submittedAt }: Submission,
  content: ReportContent,
): Promise<number> {
  const { hash, sizeBytes } = fingerprint(content);
  const [{ reportId }] = await transaction.sql<[{ reportId: number }]>`
    WITH replaced AS (
      UPDATE reports SET superseded_at = ${submittedAt}
      WHERE user_id = ${userId} AND day = ${day} AND superseded_at IS NULL
      RETURNING revision
    )
    INSERT INTO reports (submission_id, user_id, day, client_id, content_hash, size_bytes, total_hours, revision)
    VALUES (${submissionId}, ${userId}, ${day}, ${content.id}, ${hash}, ${sizeBytes},
      ${totalHours(content.lines)}, 1 + coalesce((SELECT revision FROM replaced), 0))
    RETURNING id AS "reportId"`;

  const lines = content.lines.map(({ id, projectId, ...line }, position) => ({
    ...line,
    reportId,
    position,
    clientId: id,
    projectCode: projectId ?? undefined,
  }));
  await transaction.insert(StoredLine, lines);
  return reportId;
}
