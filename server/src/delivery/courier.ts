import { Injectable, type OnModuleInit } from '@nestjs/common';

import { Log } from '../logging/log.ts';
import { type Mail, MailSender } from '../mail/mail-sender.ts';
import { Queue } from '../queue/queue.ts';
import { BriefingService } from './briefing/briefing.service.ts';
import type { Delivery } from './delivery.entity.ts';
import { Forwarder } from './forwarder.ts';
import { freshLinkMail } from './mail/fresh-link-mail.ts';
import { submissionMail } from './mail/submission-mail.ts';
import { DELIVER, Outbox } from './outbox.ts';
import { WatchLinkService } from './watch/watch-link.service.ts';

/** Mails what the outbox owes. */
@Injectable()
export class Courier implements OnModuleInit {
  private readonly busyRecipients = new Set<string>();

  constructor(
    private readonly queue: Queue,
    private readonly outbox: Outbox,
    private readonly forwarder: Forwarder,
    private readonly briefings: BriefingService,
    private readonly links: WatchLinkService,
    private readonly mail: MailSender,
    private readonly log: Log,
  ) {}

  onModuleInit(): void {
    this.queue.handle(DELIVER, ({ recipient }, { signal }) => this.deliverTo(recipient, signal));
    this.queue.schedule('wake-overdue-deliveries', '* * * * *', () => this.outbox.wakeOverdue());
  }

  /** A recipient takes one worker at most, so an address whose mails hang holds up no other. */
  private async deliverTo(recipient: string, shutdown: AbortSignal): Promise<void> {
    if (this.busyRecipients.has(recipient)) return this.outbox.wakeSoon(recipient);
    this.busyRecipients.add(recipient);
    try {
      while (!shutdown.aborted) {
        const delivery = await this.outbox.leaseNext(recipient);
        if (!delivery) return;
        await this.attempt(delivery);
      }
    } finally {
      this.busyRecipients.delete(recipient);
    }
  }

  private async attempt(delivery: Delivery): Promise<void> {
    if (!delivery.isToCurrentManager) {
      return delivery.mailedAt ? this.outbox.withdraw(delivery) : this.forwarder.readdress(delivery);
    }
    try {
      await this.mail.send(await this.compose(delivery));
    } catch (err) {
      this.log.warn({ err, deliveryId: delivery.id }, 'Could not mail a manager, and will try again');
      return this.outbox.retryLater(delivery, err);
    }
    await this.outbox.markMailed(delivery);
  }

  private async compose(delivery: Delivery): Promise<Mail> {
    const { id, recipient: to, submission } = delivery;
    // Each attempt gets a link of its own and keeps it, since a mail can arrive although its attempt failed.
    const url = await this.links.issue(delivery);
    if (delivery.mailedAt) return { to, ...freshLinkMail(submission, url) };
    return {
      to,
      replyTo: { name: submission.user.name, address: submission.user.email },
      messageId: `<${id}@${new URL(url).hostname}>`,
      ...submissionMail(await this.briefings.ofSubmission(submission), url),
    };
  }
}
