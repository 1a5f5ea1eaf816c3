import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { type EntityManager, IsNull, LessThan, Repository } from 'typeorm';
import { z } from 'zod';

import { describeError } from '../errors/describe-error.ts';
import { Queue } from '../queue/queue.ts';
import type { Task } from '../queue/task.ts';
import { Delivery } from './delivery.entity.ts';
import { retryDelayMs } from './retry-delay.ts';

export const DELIVER: Task<{ recipient: string }> = {
  name: 'deliver',
  payload: z.object({ recipient: z.string() }),
};

export const RENEWAL_GAP_MS = 60 * 60 * 1000;
/** Longer than the mail sender's timeouts allow an attempt to last. */
const LEASE_MS = 5 * 60 * 1000;

const LEASE_NEXT = `
  UPDATE deliveries SET due_at = $2 WHERE id = (
    SELECT id FROM deliveries WHERE recipient = $1 AND due_at <= now()
    ORDER BY due_at, submission_id LIMIT 1 FOR UPDATE SKIP LOCKED
  )
  RETURNING id`;

const NOTHING_OWED = { dueAt: null, failures: 0, lastError: null };

const fromNow = (ms: number): Date => new Date(Date.now() + ms);

/** The mails that are owed. A delivery's row is the record; a job only wakes a server to look at it. */
@Injectable()
export class Outbox {
  constructor(
    @InjectRepository(Delivery) private readonly deliveries: Repository<Delivery>,
    private readonly queue: Queue,
  ) {}

  wake(recipient: string, options: { transaction?: EntityManager; runAt?: Date } = {}): Promise<void> {
    return this.queue.add(DELIVER, { recipient }, options);
  }

  /** However often it is called, one job waits. */
  wakeSoon(recipient: string): Promise<void> {
    return this.queue.add(DELIVER, { recipient }, { runAt: fromNow(1000), jobKey: `deliver:${recipient}` });
  }

  /** Picks up what a server left behind when it died in mid-attempt. */
  async wakeOverdue(): Promise<void> {
    const overdue = await this.deliveries.query<{ recipient: string }[]>(
      'SELECT DISTINCT recipient FROM deliveries WHERE due_at <= now()',
    );
    for (const { recipient } of overdue) await this.wakeSoon(recipient);
  }

  /** Takes the recipient's longest-waiting delivery for one attempt. Null when none is due. */
  async leaseNext(recipient: string): Promise<Delivery | null> {
    const [[leased]] = await this.deliveries.query<[{ id: string }[]]>(LEASE_NEXT, [
      recipient,
      fromNow(LEASE_MS),
    ]);
    if (!leased) return null;
    const [delivery] = await this.deliveries.find({
      where: leased,
      relations: { submission: { user: true } },
    });
    return delivery ?? null;
  }

  async markMailed({ id }: Delivery): Promise<void> {
    await this.deliveries.update(id, { ...NOTHING_OWED, mailedAt: new Date() });
  }

  async withdraw({ id }: Delivery): Promise<void> {
    await this.deliveries.update(id, NOTHING_OWED);
  }

  async retryLater({ id, recipient, failures }: Delivery, cause: unknown): Promise<void> {
    const dueAt = fromNow(retryDelayMs(failures));
    await this.deliveries.update(id, { dueAt, failures: failures + 1, lastError: describeError(cause) });
    await this.wake(recipient, { runAt: dueAt });
  }

  /** Owes the recipient a fresh link. False when one is owed already, or the last mail is too recent. */
  async renew({ id, recipient }: Delivery): Promise<boolean> {
    const { affected } = await this.deliveries.update(
      { id, dueAt: IsNull(), mailedAt: LessThan(fromNow(-RENEWAL_GAP_MS)) },
      { dueAt: () => 'now()' },
    );
    if (!affected) return false;
    await this.wake(recipient);
    return true;
  }
}
