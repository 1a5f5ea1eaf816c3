import type { Command } from 'commander';
import { DataSource } from 'typeorm';

import { checkRepos } from '../commits/repo.commands.ts';
import { checkDeliveries } from '../delivery/delivery.check.ts';
import { Messenger } from '../auth/messenger/messenger.ts';
import { InputError } from '../errors/input-error.ts';
import { MailSender } from '../mail/mail-sender.ts';
import { Settings } from '../settings/settings.ts';
import { checkVideoStore } from '../uploads/stores/check-video-store.ts';
import { checkManagers } from '../users/user.commands.ts';
import type { Admin } from './admin.ts';
import { type Finding, tryOut } from './finding.ts';

async function checkConnections(admin: Admin): Promise<Finding[]> {
  const [database, mail] = await Promise.all([admin.get(DataSource), admin.get(MailSender)]);
  return Promise.all([
    tryOut('Database', () => database.query('SELECT 1')),
    tryOut('Mail', () => mail.check()),
  ]);
}

async function checkMessenger(admin: Admin): Promise<Finding[]> {
  const [messenger, { publicUrl }] = await Promise.all([
    admin.get<Messenger | null>(Messenger),
    admin.get(Settings),
  ]);
  if (!messenger) return [];
  const trial = { callbackUrl: publicUrl, state: 'check', verifier: 'check' };
  return [await tryOut(`Reaching ${messenger.name}`, () => messenger.confirmationUrl(trial))];
}

const CHECKS: ((admin: Admin) => Promise<Finding[]>)[] = [
  checkConnections,
  checkMessenger,
  checkManagers,
  checkRepos,
  checkVideoStore,
  checkDeliveries,
];

export function addCheckCommand(program: Command, admin: Admin): void {
  program
    .command('check')
    .description('try everything that the server depends on, and list what needs attention')
    .action(async () => {
      const findings = (await Promise.all(CHECKS.map((check) => check(admin)))).flat();
      for (const { ok, subject, detail } of findings)
        admin.print(`${ok ? 'ok     ' : 'PROBLEM'}  ${subject}: ${detail}`);
      if (findings.some(({ ok }) => !ok)) throw new InputError('Some checks found a problem.');
    });
}
