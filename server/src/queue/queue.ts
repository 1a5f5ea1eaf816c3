import { Injectable, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';
import { type CronItem, parseCronItems, type TaskList, type TaskSpec } from 'graphile-worker';
import { DataSource, type EntityManager } from 'typeorm';

import { Log } from '../logging/log.ts';
import { Settings } from '../settings/settings.ts';
import type { JobContext, Task } from './task.ts';
import { Workers } from './workers.ts';

interface JobOptions extends Pick<TaskSpec, 'jobKey' | 'runAt' | 'maxAttempts' | 'priority'> {
  /** The job then exists only if this transaction commits. */
  transaction?: EntityManager;
}

/** Background jobs, kept in PostgreSQL and shared among all servers. A job that throws is retried with backoff. */
@Injectable()
export class Queue implements OnModuleInit, OnModuleDestroy {
  private readonly handlers: TaskList = {};
  private readonly schedules: CronItem[] = [];
  private workers?: Workers;

  constructor(
    private readonly database: DataSource,
    private readonly settings: Settings,
    private readonly log: Log,
  ) {}

  onModuleInit(): void {
    this.schedule('forget-failed-jobs', '53 3 * * *', () =>
      this.database.query(`
        SELECT FROM graphile_worker.complete_jobs(
          array(SELECT id FROM graphile_worker.jobs WHERE attempts >= max_attempts)
        )`),
    );
  }

  /** Call it from `onModuleInit`. */
  handle<Payload>(task: Task<Payload>, work: (payload: Payload, job: JobContext) => Promise<unknown>): void {
    this.handlers[task.name] = async (payload, { abortSignal }) => {
      await work(task.payload.parse(payload), { signal: abortSignal });
    };
  }

  /** Runs `work` on one of the servers whenever `cron` matches in UTC. Call it from `onModuleInit`. */
  schedule(name: string, cron: string, work: (job: JobContext) => Promise<unknown>): void {
    this.handlers[name] = async (_, { abortSignal }) => {
      await work({ signal: abortSignal });
    };
    // The next turn is the retry, and the key keeps turns from piling up.
    this.schedules.push({ task: name, match: cron, options: { maxAttempts: 1, jobKey: name } });
  }

  async add<Payload>(task: Task<Payload>, payload: Payload, options: JobOptions = {}): Promise<void> {
    const { transaction = this.database.manager, jobKey, runAt, maxAttempts, priority } = options;
    await transaction.query(
      'SELECT FROM graphile_worker.add_job($1, $2, job_key => $3, run_at => $4, max_attempts => $5, priority => $6)',
      [task.name, JSON.stringify(payload), jobKey, runAt, maxAttempts, priority],
    );
  }

  /** A server works on jobs; an admin command only adds them. */
  startWorking(): void {
    const work = {
      connectionString: this.settings.databaseUrl,
      taskList: this.handlers,
      parsedCronItems: parseCronItems(this.schedules),
    };
    this.workers = new Workers(work, this.database, this.log);
  }

  async onModuleDestroy(): Promise<void> {
    await this.workers?.stop();
  }
}
