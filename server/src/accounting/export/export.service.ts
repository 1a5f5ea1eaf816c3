import { Readable } from 'node:stream';

import { Injectable } from '@nestjs/common';
import type { DayRange } from '@shiftreel/core';
import { DataSource, type EntityManager } from 'typeorm';

import { type CsvDialect, csvHeader, csvRows, type ExportRow } from './export-csv.ts';

const OPEN_LINES_IN_FORCE = `
  DECLARE lines_in_force NO SCROLL CURSOR FOR
  SELECT to_char(reports.day, 'YYYY-MM-DD') AS date, email, users.name, project_code, projects.name AS project,
    hours, description, array_to_string(commit_shas, ' ') AS commits, revision,
    to_char(submitted_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS"Z"') AS sent_at
  FROM reports
  JOIN users ON users.id = reports.user_id
  JOIN submissions ON submissions.id = submission_id
  JOIN report_lines ON report_id = reports.id
  JOIN projects ON code = project_code
  WHERE superseded_at IS NULL AND reports.day BETWEEN $1 AND $2
  ORDER BY reports.day, email, position`;

const NEXT_LINES = 'FETCH 500 FROM lines_in_force';

type WriteChunks = (chunks: AsyncIterable<string>) => Promise<void>;

@Injectable()
export class ExportService {
  constructor(private readonly database: DataSource) {}

  /** The cursor keeps memory flat, and reads one snapshot even while people send corrections. */
  async writeCsv({ from, to }: DayRange, dialect: CsvDialect, write: WriteChunks): Promise<void> {
    await this.database.transaction(async (transaction) => {
      await transaction.query(OPEN_LINES_IN_FORCE, [from, to]);
      await write(csvChunks(transaction, dialect));
    });
  }
}

async function* csvChunks(transaction: EntityManager, dialect: CsvDialect): AsyncGenerator<string> {
  yield csvHeader(dialect);
  // Reading ahead lets the database prepare the next batch while this one is written.
  const readAhead: AsyncIterable<ExportRow[]> = Readable.from(batches(transaction), { highWaterMark: 2 });
  for await (const rows of readAhead) yield csvRows(rows, dialect);
}

async function* batches(transaction: EntityManager): AsyncGenerator<ExportRow[]> {
  // The driver's array lingers until a full garbage collection. Moving the rows out lets them go at once.
  const fetchBatch = async (): Promise<ExportRow[]> =>
    (await transaction.query<ExportRow[]>(NEXT_LINES)).splice(0);
  for (let rows = await fetchBatch(); rows.length > 0; rows = await fetchBatch()) yield rows;
}
