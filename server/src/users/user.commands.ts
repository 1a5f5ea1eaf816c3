import type { Command } from 'commander';

import type { Admin } from '../admin/admin.ts';
import { addImportCommand } from '../admin/csv/import-command.ts';
import type { Finding } from '../admin/finding.ts';
import { parseWith } from '../admin/parse-with.ts';
import { InputError } from '../errors/input-error.ts';
import { userRowSchema } from './user-cells.ts';
import type { UserChange } from './user-changes.ts';
import type { User } from './user.entity.ts';
import { UserService } from './user.service.ts';

const cells = userRowSchema.shape;
type Details = Omit<UserChange, 'email'>;

function withDetails(command: Command): Command {
  return command
    .option('--name <name>', 'as managers see it', parseWith(cells.name))
    .option(
      '--messenger <account>',
      'the e-mail address, +phone number or provider:id that signs them in; "" for none',
      parseWith(cells.messenger),
    )
    .option('--git-emails <list>', 'other addresses that their commits carry', parseWith(cells.git_emails))
    .option(
      '--report-enabled <yes|no>',
      'whether they send a daily report; yes for a new person',
      parseWith(cells.report_enabled),
    )
    .option('--managers <list>', 'the addresses that get their submissions', parseWith(cells.managers));
}

function toCells(user: User): string[] {
  return [
    user.email,
    user.name,
    user.messenger ?? 'not linked',
    user.gitEmails.filter((address) => address !== user.email).join(' '),
    user.reportEnabled ? 'yes' : 'no',
    user.managers.join(' '),
    user.active ? 'yes' : 'no',
  ];
}

export function addUserCommands(program: Command, admin: Admin): void {
  const group = program.command('users').description('the people who sign in');
  const users = (): Promise<UserService> => admin.get(UserService);
  const forOne = (name: string, description: string): Command =>
    group
      .command(name)
      .description(description)
      .argument('<email>', "the person's address", parseWith(cells.email));

  addImportCommand(group, admin, { row: userRowSchema, key: 'email' }, async (rows) =>
    (await users()).save(
      rows.map((row) => ({ ...row, gitEmails: row.git_emails, reportEnabled: row.report_enabled })),
    ),
  );

  group
    .command('list')
    .description('show everybody')
    .action(async () => {
      admin.printTable([...Object.keys(cells), 'active'], (await (await users()).list()).map(toCells));
    });

  withDetails(forOne('add', 'add a person')).action(async (email: string, details: Details) => {
    await (await users()).add({ email, ...details });
    admin.print(`Added ${email}.`);
    if (!details.messenger)
      admin.print('They cannot sign in until "users update --messenger" links an account.');
  });

  withDetails(forOne('update', "change a person's details")).action(
    async (email: string, details: Details) => {
      if (Object.keys(details).length === 0)
        throw new InputError('Say what to change. See "users update --help".');
      await (await users()).update({ email, ...details });
      admin.print(`Updated ${email}.`);
    },
  );

  forOne('activate', 'let a deactivated person sign in again').action(async (email: string) => {
    await (await users()).setActive(email, true);
    admin.print(`Activated ${email}.`);
  });

  forOne('deactivate', 'sign a person out for good, and keep their history').action(async (email: string) => {
    await (await users()).setActive(email, false);
    admin.print(`Deactivated ${email}.`);
  });

  forOne('sign-out', "end all of a person's sessions, as for a lost phone").action(async (email: string) => {
    await (await users()).signOut(email);
    admin.print(`Signed ${email} out everywhere.`);
  });
}

export async function checkManagers(admin: Admin): Promise<Finding[]> {
  const everybody = await (await admin.get(UserService)).list();
  const unmanaged = everybody.filter(({ active, managers }) => active && managers.length === 0);
  if (unmanaged.length === 0) return [{ ok: true, subject: 'Managers', detail: 'everybody has one' }];
  return unmanaged.map(({ email }) => ({ ok: false, subject: 'Managers', detail: `${email} has none` }));
}
