import type { Command } from 'commander';

import type { Admin } from '../admin.ts';
import { parsePath } from '../parse-path.ts';
import { type Csv, type CsvFormat, readCsv } from './read-csv.ts';

export interface Tally {
  added: number;
  updated: number;
}

/** Adds `import FILE` to a group of commands. `save` stores all of the rows or none. */
export function addImportCommand<Row>(
  group: Command,
  admin: Admin,
  format: CsvFormat<Row>,
  save: (rows: Csv<Row>['rows']) => Promise<Tally>,
): Command {
  return group
    .command('import')
    .description(`add and update from a CSV file, matched by ${format.key}; all rows or none`)
    .argument('<file>', `with the columns ${Object.keys(format.row.shape).join(',')}`, parsePath)
    .action(async (file: string) => {
      const { rows, ignoredColumns } = await readCsv(file, format);
      const { added, updated } = await save(rows);
      if (ignoredColumns.length > 0) admin.print(`Ignored columns: ${ignoredColumns.join(', ')}`);
      admin.print(`${added} added, ${updated} updated, ${rows.length - added - updated} unchanged.`);
    });
}
