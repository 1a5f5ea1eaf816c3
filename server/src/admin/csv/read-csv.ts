import { isUtf8 } from 'node:buffer';
import { readFile, stat } from 'node:fs/promises';

import type { z } from 'zod';

import { InputError, refuseFaults } from '../../errors/input-error.ts';
import { findTable, type Table } from './find-table.ts';

const MAX_FILE_MB = 50;

export interface CsvFormat<Row> {
  /** Reads a row's cells, by column name. */
  row: z.ZodType<Row> & { shape: object };
  /** The column that tells rows apart, in any letter case. */
  key: keyof Row & string;
}

export interface Csv<Row> {
  rows: (Row & { rowNumber: number })[];
  ignoredColumns: string[];
}

/** Reads a table as a person or a spreadsheet saved it. Throws one error that names every faulty row. */
export async function readCsv<Row>(path: string, format: CsvFormat<Row>): Promise<Csv<Row>> {
  const columns = Object.keys(format.row.shape);
  const table = findTable(await readText(path), columns, format.key);
  const repeated = columns.find(
    (column) => table.header.indexOf(column) !== table.header.lastIndexOf(column),
  );
  if (repeated) throw new InputError(`The header names the column ${repeated} twice.`);
  return {
    rows: readRows(table, format),
    ignoredColumns: table.header.filter((title) => title && !columns.includes(title)),
  };
}

async function readText(path: string): Promise<string> {
  if ((await stat(path)).size > MAX_FILE_MB * 2 ** 20)
    throw new InputError(`${path} is larger than ${MAX_FILE_MB} MB.`);
  const bytes = await readFile(path);
  // Plain English in UTF-16 is valid UTF-8, apart from its zero bytes.
  if (!isUtf8(bytes) || bytes.includes(0)) {
    throw new InputError(`${path} is not UTF-8 text. In Excel, save it as "CSV UTF-8".`);
  }
  return new TextDecoder().decode(bytes);
}

function readRows<Row>({ header, rows }: Table, { row: schema, key }: CsvFormat<Row>): Csv<Row>['rows'] {
  const faults: string[] = [];
  const rowByKey = new Map<string, Csv<Row>['rows'][number]>();
  const width = header.findLastIndex(Boolean) + 1;

  for (const { number, cells } of rows) {
    const fault = (cause: string): number => faults.push(`Row ${number}: ${cause}`);
    const parsed = schema.safeParse(
      Object.fromEntries(header.map((column, index) => [column, cells[index] ?? ''])),
    );
    if (cells.slice(width).some((cell) => cell.trim())) {
      fault('it has more cells than the header. Put a cell that holds the separator in "quotation marks".');
    } else if (parsed.success) {
      const identity = String(parsed.data[key]).toLowerCase();
      const earlier = rowByKey.get(identity);
      if (earlier) fault(`${String(parsed.data[key])} is also in row ${earlier.rowNumber}`);
      else rowByKey.set(identity, { ...parsed.data, rowNumber: number });
    } else {
      for (const { path, message } of parsed.error.issues) fault(`${String(path[0])} ${message}`);
    }
  }
  refuseFaults(faults);
  return [...rowByKey.values()];
}
