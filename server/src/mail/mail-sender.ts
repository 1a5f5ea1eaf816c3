export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
  replyTo?: { name: string; address: string };
  /** Lets a mailbox recognise a mail that a retry has sent twice. */
  messageId?: string;
}

export abstract class MailSender {
  /** Resolves once the mail server has taken the mail. */
  abstract send(mail: Mail): Promise<void>;

  /** Rejects with the cause if mail cannot be sent now. */
  abstract check(): Promise<void>;
}
