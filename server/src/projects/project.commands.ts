import { MAX_ID_LENGTH } from '@shiftreel/core';
import type { Command } from 'commander';
import { z } from 'zod';

import type { Admin } from '../admin/admin.ts';
import { lineCell, yesNoCell } from '../admin/csv/cells.ts';
import { addImportCommand } from '../admin/csv/import-command.ts';
import { parseWith } from '../admin/parse-with.ts';
import { ProjectService } from './project.service.ts';

const cells = { code: lineCell(MAX_ID_LENGTH), name: lineCell(200), active: yesNoCell.optional() };

export function addProjectCommands(program: Command, admin: Admin): void {
  const group = program.command('projects').description('the accounting projects that hours are booked on');
  const projects = (): Promise<ProjectService> => admin.get(ProjectService);
  const forOne = (name: string, description: string): Command =>
    group
      .command(name)
      .description(description)
      .argument('<code>', 'its accounting code', parseWith(cells.code));

  addImportCommand(group, admin, { row: z.object(cells), key: 'code' }, async (rows) =>
    (await projects()).save(rows),
  );

  group
    .command('list')
    .description('show every project')
    .action(async () => {
      const all = await (await projects()).list();
      admin.printTable(
        Object.keys(cells),
        all.map(({ code, name, active }) => [code, name, active ? 'yes' : 'no']),
      );
    });

  forOne('add', 'add a project')
    .option('--name <name>', 'as people see it; the code unless given', parseWith(cells.name))
    .action(async (code: string, { name = code }: { name?: string }) => {
      await (await projects()).add({ code, name });
      admin.print(`Added ${code}.`);
    });

  forOne('activate', 'reopen a project').action(async (code: string) => {
    await (await projects()).setActive(code, true);
    admin.print(`Activated ${code}.`);
  });

  forOne('deactivate', 'close a project to new hours, and keep its history').action(async (code: string) => {
    await (await projects()).setActive(code, false);
    admin.print(`Deactivated ${code}.`);
  });
}
