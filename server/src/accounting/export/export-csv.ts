import type { Day } from '@shiftreel/core';
import Papa from 'papaparse';

/** One line of a report in force. */
export interface ExportRow {
  date: Day;
  email: string;
  name: string;
  project_code: string;
  project: string;
  hours: number;
  description: string;
  commits: string;
  revision: number;
  sent_at: string;
}

const COLUMNS: (keyof ExportRow)[] = [
  'date',
  'email',
  'name',
  'project_code',
  'project',
  'hours',
  'description',
  'commits',
  'revision',
  'sent_at',
];

export interface CsvDialect {
  delimiter: string;
  decimalMark: string;
}

export const COMMAS: CsvDialect = { delimiter: ',', decimalMark: '.' };
export const SEMICOLONS: CsvDialect = { delimiter: ';', decimalMark: ',' };

const NEWLINE = '\r\n';
// Papa Parse's own pattern misses a formula that has a line break in it.
const FORMULA = /^(\s*[=+\-@＝＋－＠]|[\t\r])/;

/** Without the byte order mark, Excel garbles every letter outside ASCII. */
export function csvHeader({ delimiter }: CsvDialect): string {
  return Papa.BYTE_ORDER_MARK + COLUMNS.join(delimiter) + NEWLINE;
}

export function csvRows(rows: readonly ExportRow[], { delimiter, decimalMark }: CsvDialect): string {
  const cells = rows.map((row) =>
    COLUMNS.map((column) => (column === 'hours' ? String(row.hours).replace('.', decimalMark) : row[column])),
  );
  return Papa.unparse(cells, { delimiter, newline: NEWLINE, escapeFormulae: FORMULA }) + NEWLINE;
}
