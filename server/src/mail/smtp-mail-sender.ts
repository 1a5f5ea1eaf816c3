import { createTransport, type Transporter } from 'nodemailer';

import type { Settings } from '../settings/settings.ts';
import type { Mail, MailSender } from './mail-sender.ts';

export class SmtpMailSender implements MailSender {
  private readonly transport: Transporter;

  constructor({ smtpUrl, mailFrom }: Settings) {
    this.transport = createTransport(
      { url: smtpUrl, connectionTimeout: 10_000, greetingTimeout: 15_000, socketTimeout: 60_000 },
      { from: mailFrom, headers: { 'Auto-Submitted': 'auto-generated' } },
    );
  }

  async send({ to, ...mail }: Mail): Promise<void> {
    // As an object, the address is never parsed as a list of recipients.
    await this.transport.sendMail({ ...mail, to: { name: '', address: to } });
  }

  async check(): Promise<void> {
    await this.transport.verify();
  }
}
