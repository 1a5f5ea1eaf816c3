import { EventEmitter, once } from 'node:events';
import { setTimeout } from 'node:timers/promises';

import { run, type RunnerOptions, type WorkerEvents } from 'graphile-worker';
import type { DataSource } from 'typeorm';

import type { Log } from '../logging/log.ts';
import { queueLogger } from './queue-logger.ts';

const CONCURRENT_JOBS = 4;
const RESTART_DELAY_MS = 2000;

type Work = Pick<RunnerOptions, 'connectionString' | 'taskList' | 'parsedCronItems'>;

/** Keeps graphile-worker running. It gives up when a job ends while PostgreSQL is away. */
export class Workers {
  private readonly stopping = new AbortController();
  private readonly stopRequested = once(this.stopping.signal, 'abort');
  private readonly endedPools: string[] = [];
  private readonly finished: Promise<void>;

  constructor(
    private readonly work: Work,
    private readonly database: DataSource,
    private readonly log: Log,
  ) {
    this.finished = this.keepRunning();
  }

  async stop(): Promise<void> {
    this.stopping.abort();
    await this.finished;
  }

  private async keepRunning(): Promise<void> {
    while (!this.stopping.signal.aborted) {
      try {
        await this.unlockAbandonedJobs();
        await this.runPool();
      } catch (err) {
        this.log.warn({ err }, 'Background jobs are waiting for the database');
        await Promise.race([setTimeout(RESTART_DELAY_MS), this.stopRequested]);
      }
    }
  }

  /** They would otherwise stay locked for four hours. */
  private async unlockAbandonedJobs(): Promise<void> {
    await this.database.query('SELECT graphile_worker.force_unlock_workers($1)', [this.endedPools]);
    this.endedPools.length = 0;
  }

  private async runPool(): Promise<void> {
    const events: WorkerEvents = new EventEmitter();
    events.on('pool:fatalError', ({ workerPool }) => this.endedPools.push(workerPool.id));
    const gaveUp = once(events, 'stop').then(() => true);
    const runner = await run({
      ...this.work,
      events,
      concurrency: CONCURRENT_JOBS,
      maxPoolSize: CONCURRENT_JOBS,
      noHandleSignals: true,
      gracefulShutdownAbortTimeout: 0,
      logger: queueLogger(this.log),
      // Without batching, a result that cannot be stored is an unhandled rejection, which ends the process.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    });
    if (!(await Promise.race([gaveUp, this.stopRequested.then(() => false)]))) await runner.stop();
  }
}
