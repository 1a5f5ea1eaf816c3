import { pipeline } from 'node:stream/promises';

import { type DayRange, daysBetween, MAX_RANGE_DAYS } from '@shiftreel/core';
import type { Command } from 'commander';

import type { Admin } from '../admin/admin.ts';
import { parseDay } from '../admin/parse-day.ts';
import { parsePath } from '../admin/parse-path.ts';
import { InputError } from '../errors/input-error.ts';
import { COMMAS, SEMICOLONS } from './export/export-csv.ts';
import { ExportService } from './export/export.service.ts';
import { replaceFile } from './export/replace-file.ts';
import { MissingService } from './missing/missing.service.ts';

interface ExportOptions extends DayRange {
  output?: string;
  semicolons?: true;
}

interface MissingOptions extends DayRange {
  mail?: true;
}

const EXPORT_EXAMPLES = `
To a file:
  npm run admin -- export --from 2027-01-01 --to 2027-01-31 --output january.csv

To standard output, where --silent keeps npm's own lines out of the CSV:
  npm run --silent admin -- export --from 2027-01-01 --to 2027-01-31`;

export function addAccountingCommands(program: Command, admin: Admin): void {
  rangeCommand(program, 'export')
    .description('write the lines of the reports in force as CSV')
    .option('--output <file>', 'write to this file instead of standard output', parsePath)
    .option('--semicolons', 'separate with semicolons and write decimal commas, for Excel in much of Europe')
    .addHelpText('after', EXPORT_EXAMPLES)
    .action((options: ExportOptions) => exportReports(admin, options));

  rangeCommand(program, 'missing')
    .description('list who has not sent what, by working day since they joined')
    .option('--mail', 'also tell each manager of their own people')
    .action((options: MissingOptions) => listMissing(admin, options));
}

function rangeCommand(program: Command, name: string): Command {
  return program
    .command(name)
    .requiredOption('--from <date>', 'the first day, like 2027-01-01', parseDay)
    .requiredOption('--to <date>', 'the last day, which is included', parseDay)
    .hook('preAction', (command) => {
      const { from, to } = command.opts<DayRange>();
      if (from > to) throw new InputError('--from may not come after --to.');
    });
}

async function exportReports(admin: Admin, { output, semicolons, ...range }: ExportOptions): Promise<void> {
  const service = await admin.get(ExportService);
  await service.writeCsv(range, semicolons ? SEMICOLONS : COMMAS, (chunks) =>
    output ? replaceFile(output, chunks) : print(chunks, admin),
  );
}

async function print(chunks: AsyncIterable<string>, { out }: Admin): Promise<void> {
  try {
    await pipeline(chunks, out, { end: false });
  } catch (error) {
    // A reader that has seen enough, such as `head`, is no fault.
    if ((error as NodeJS.ErrnoException).code !== 'EPIPE') throw error;
  }
}

async function listMissing(admin: Admin, { mail, ...range }: MissingOptions): Promise<void> {
  if (daysBetween(range.from, range.to) >= MAX_RANGE_DAYS) {
    throw new InputError(`Ask for ${MAX_RANGE_DAYS} days at most.`);
  }
  const service = await admin.get(MissingService);
  const gaps = await service.gaps(range);
  if (gaps.length === 0) {
    admin.print('Nothing is missing.');
    return;
  }
  const byDay = gaps.toSorted((first, second) => first.day.localeCompare(second.day));
  admin.printTable(
    ['date', 'email', 'name', 'missing'],
    byDay.map(({ day, user, missing }) => [day, user.email, user.name, missing]),
  );
  if (!mail) return;

  const { told, faults } = await service.tellManagers(gaps, range);
  admin.print(`\nMailed: ${told.join(', ') || 'nobody'}`);
  if (faults.length > 0) throw new InputError('These managers could not be mailed:', faults);
}
