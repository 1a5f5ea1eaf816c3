import { Command, CommanderError } from 'commander';

import { addAccountingCommands } from '../accounting/accounting.commands.ts';
import { addRepoCommands } from '../commits/repo.commands.ts';
import { describeError } from '../errors/describe-error.ts';
import { addProjectCommands } from '../projects/project.commands.ts';
import { addUserCommands } from '../users/user.commands.ts';
import type { Admin } from './admin.ts';
import { addCheckCommand } from './check.commands.ts';

const COMMANDS = [
  addUserCommands,
  addProjectCommands,
  addRepoCommands,
  addAccountingCommands,
  addCheckCommand,
];

/** Runs one command line and gives its exit code. */
export async function runAdmin(args: readonly string[], admin: Admin): Promise<number> {
  const program = new Command('npm run admin --')
    .description("Administers Shiftreel. It takes the server's settings from the environment.")
    .configureOutput({ writeOut: (text) => admin.out.write(text), writeErr: (text) => admin.err.write(text) })
    .showHelpAfterError('Add --help to see how it is used.')
    .exitOverride();
  for (const addCommands of COMMANDS) addCommands(program, admin);

  try {
    await program.parseAsync(args, { from: 'user' });
    return 0;
  } catch (error) {
    // Commander has printed its own message by now.
    if (error instanceof CommanderError) return error.exitCode;
    admin.err.write(`${describeError(error)}\n`);
    return 1;
  }
}
