import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';

import { createLog, createServer, createServices, readSettings, type Settings } from '@shiftreel/server';

import { Mailbox, MailboxMailSender, MailboxSmsSender } from './stand-ins/mailbox.ts';
import { mailboxPages } from './stand-ins/mailboxPages.ts';
import { DemoMessenger, messengerPages } from './stand-ins/messenger.ts';

export type DevServer = Awaited<ReturnType<typeof createServer>>;

function devSettings({ PUBLIC_URL, ...env }: NodeJS.ProcessEnv): Settings {
  const settings = readSettings({
    PUBLIC_URL: 'http://localhost',
    SMTP_URL: 'smtp://unused.invalid',
    MAIL_FROM: 'Shiftreel <shiftreel@example.com>',
    DATA_DIR: join(import.meta.dirname, '.data'),
    // Metro serves the app's pages and scripts. The server is left with the files beside them.
    APP_DIR: join(import.meta.dirname, '../app/public'),
    ...env,
  });
  // Production insists on HTTPS off localhost, but a phone reaches this machine over plain HTTP.
  return Object.assign(settings, { publicUrl: PUBLIC_URL ?? settings.publicUrl });
}

/** The real server, handed a mailbox and a messenger that live on its own pages. */
export async function createDevServer(env: NodeJS.ProcessEnv): Promise<DevServer> {
  const settings = devSettings(env);
  await mkdir(settings.dataDir, { recursive: true });
  const mailbox = new Mailbox(join(settings.dataDir, 'mailbox.jsonl'));
  const server = await createServer({
    ...createServices(settings, createLog('warn')),
    mail: new MailboxMailSender(mailbox),
    sms: new MailboxSmsSender(mailbox),
    messenger: new DemoMessenger(),
  });
  await server.register(mailboxPages, { mailbox });
  await server.register(messengerPages);
  return server;
}
