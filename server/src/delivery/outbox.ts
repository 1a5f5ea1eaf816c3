import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { type EntityManager, IsNull, LessThan, Raw, Repository } from 'typeorm';
import { z } from 'zod';

import { describeError } from '../errors/describe-error.ts';
import { Queue } from '../queue/queue.ts';
import type { Task } from '../queue/task.ts';
import { Delivery } from './delivery.entity.ts';
import { retryDelayMs } from './retry-delay.ts';

export const DELIVER: Task<{ deliveryId: string }> = {
  name: 'deliver',
  payload: z.object({ deliveryId: z.string() }),
};

export const RENEWAL_GAP_MS = 60 * 60 * 1000;
/** Longer than the mail sender's timeouts allow an attempt to last. */
const LEASE_MS = 5 * 60 * 1000;

const NOTHING_OWED = { dueAt: null, failures: 0, lastError: null };

const isDue = Raw((dueAt) => `${dueAt} <= now()`);
const fromNow = (ms: number): Date => new Date(Date.now() + ms);

/** The mails that are owed. A delivery's row is the record; a job only wakes a server to look at it. */
@Injectable()
export class Outbox {
  constructor(
    @InjectRepository(Delivery) private readonly deliveries: Repository<Delivery>,
    private readonly queue: Queue,
  ) {}

  wake(deliveryId: string, options: { transaction?: EntityManager; runAt?: Date } = {}): Promise<void> {
    return this.queue.add(DELIVER, { deliveryId }, { ...options, jobKey: deliveryId });
  }

  /** Picks up what a server left behind when it died in mid-attempt. */
  async wakeOverdue(): Promise<void> {
    for (const { id } of await this.deliveries.findBy({ dueAt: isDue })) await this.wake(id);
  }

  /** Takes a due delivery for one attempt. Null when it is not due, or another attempt has it. */
  async lease(id: string): Promise<Delivery | null> {
    const { affected } = await this.deliveries.update({ id, dueAt: isDue }, { dueAt: fromNow(LEASE_MS) });
    if (!affected) return null;
    const [delivery] = await this.deliveries.find({
      where: { id },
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

  async retryLater({ id, failures }: Delivery, cause: unknown): Promise<void> {
    const dueAt = fromNow(retryDelayMs(failures));
    await this.deliveries.update(id, { dueAt, failures: failures + 1, lastError: describeError(cause) });
    await this.wake(id, { runAt: dueAt });
  }

  /** Owes the recipient a fresh link. False when one is owed already, or the last mail is too recent. */
  async renew({ id }: Delivery): Promise<boolean> {
    const { affected } = await this.deliveries.update(
      { id, dueAt: IsNull(), mailedAt: LessThan(fromNow(-RENEWAL_GAP_MS)) },
      { dueAt: () => 'now()' },
    );
    if (!affected) return false;
    await this.wake(id);
    return true;
  }
}
