import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { reservePort } from './reservePort.ts';
import { waitFor } from './waitFor.ts';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  html: string;
  messageId: string;
  replyTo?: { name: string; address?: string };
}

export type Inbox = Awaited<ReturnType<typeof startInbox>>;

/** A real SMTP server on loopback. After `stop`, `start` brings it back on the same port. */
export async function startInbox() {
  const port = await reservePort();
  const mails: ReceivedMail[] = [];
  /** Addresses that the server turns down. */
  const refused = new Set<string>();
  let server: SMTPServer;

  async function start() {
    server = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 1,
      onRcptTo: ({ address }, _, done) => done(refused.has(address) ? new Error('No such mailbox') : null),
      onData(stream, { envelope }, done) {
        simpleParser(stream).then(({ subject = '', text = '', html, messageId = '', replyTo }) => {
          for (const { address } of envelope.rcptTo) {
            mails.push({
              to: address,
              subject,
              text,
              html: html || '',
              messageId,
              replyTo: replyTo?.value[0],
            });
          }
          done();
        }, done);
      },
    });
    // A sender that a test kills resets its connection.
    server.on('error', () => {});
    await once(server.listen(port, '127.0.0.1'), 'listening');
  }

  const mailsTo = (address: string) => mails.filter(({ to }) => to === address);
  const taken = new Set<ReceivedMail>();

  /** Waits for the oldest mail to `address` that no earlier call has given. */
  const next = (address: string) =>
    waitFor(`a mail to ${address}`, () => {
      const mail = mailsTo(address).find((candidate) => !taken.has(candidate));
      if (mail) taken.add(mail);
      return mail;
    });

  await start();
  const stop = () => new Promise<void>((resolve) => server.close(resolve));
  return { url: `smtp://127.0.0.1:${port}`, mails, mailsTo, next, refused, start, stop };
}
