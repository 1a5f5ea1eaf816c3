import { randomUUID } from 'node:crypto';
import { appendFile, readFile } from 'node:fs/promises';

import { type Mail, MailSender, type Sms, SmsSender } from '@shiftreel/server';

export type Message = (Mail | Sms) & { id: string; sentAt: string };

/** Keeps mail and text messages in a file, so that they outlast the server's reloads. */
export class Mailbox {
  constructor(private readonly file: string) {}

  keep(content: Mail | Sms): Promise<void> {
    const message: Message = { ...content, id: randomUUID(), sentAt: new Date().toISOString() };
    return appendFile(this.file, `${JSON.stringify(message)}\n`);
  }

  async newestFirst(): Promise<Message[]> {
    const text = await readFile(this.file, { encoding: 'utf8', flag: 'a+' });
    const finishedLines = text.split('\n').slice(0, -1);
    return finishedLines.map((line) => JSON.parse(line) as Message).reverse();
  }
}

export class MailboxMailSender extends MailSender {
  constructor(private readonly mailbox: Mailbox) {
    super();
  }

  send(mail: Mail): Promise<void> {
    return this.mailbox.keep(mail);
  }

  async check(): Promise<void> {
    await this.mailbox.newestFirst();
  }
}

export class MailboxSmsSender extends SmsSender {
  constructor(private readonly mailbox: Mailbox) {
    super();
  }

  send(sms: Sms): Promise<void> {
    return this.mailbox.keep(sms);
  }
}
