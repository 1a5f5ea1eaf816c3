import { Injectable, type OnModuleInit } from '@nestjs/common';
import { DataSource } from 'typeorm';

import { Queue } from '../queue/queue.ts';
import { FORWARD_SUBMISSIONS } from '../submissions/sending/forward-submissions.task.ts';
import { Submission } from '../submissions/submission.entity.ts';
import { Delivery } from './delivery.entity.ts';
import { Outbox } from './outbox.ts';

const ADDRESS_TO_MANAGERS = `
  WITH ready AS (
    UPDATE submissions SET forwarded = true FROM users
    WHERE users.id = $1 AND user_id = $1 AND NOT forwarded AND cardinality(managers) > 0
    RETURNING submissions.id, managers
  )
  INSERT INTO deliveries (submission_id, recipient)
  SELECT id, unnest(managers) FROM ready ORDER BY id
  ON CONFLICT DO NOTHING
  RETURNING recipient`;

const USERS_WITH_A_NEW_MANAGER = `
  SELECT id FROM users
  WHERE cardinality(managers) > 0 AND id IN (SELECT user_id FROM submissions WHERE NOT forwarded)`;

/** Decides who is told of a submission. That of someone without a manager waits until they have one. */
@Injectable()
export class Forwarder implements OnModuleInit {
  constructor(
    private readonly database: DataSource,
    private readonly queue: Queue,
    private readonly outbox: Outbox,
  ) {}

  onModuleInit(): void {
    this.queue.handle(FORWARD_SUBMISSIONS, ({ userId }) => this.forward(userId));
    this.queue.schedule('forward-waiting-submissions', '* * * * *', () => this.forwardWaiting());
  }

  /** Takes an unsent delivery from a former manager, or a mistyped address, and gives it to the current ones. */
  async readdress({ id, submission }: Delivery): Promise<void> {
    await this.database.transaction(async (transaction) => {
      await transaction.update(Submission, submission.id, { forwarded: false });
      await transaction.delete(Delivery, id);
      await this.queue.add(FORWARD_SUBMISSIONS, { userId: submission.userId }, { transaction });
    });
  }

  private async forward(userId: string): Promise<void> {
    await this.database.transaction(async (transaction) => {
      const deliveries = await transaction.query<{ recipient: string }[]>(ADDRESS_TO_MANAGERS, [userId]);
      for (const { recipient } of deliveries) await this.outbox.wake(recipient, { transaction });
    });
  }

  private async forwardWaiting(): Promise<void> {
    const users = await this.database.query<{ id: string }[]>(USERS_WITH_A_NEW_MANAGER);
    for (const { id } of users) await this.forward(id);
  }
}
