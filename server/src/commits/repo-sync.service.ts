import { setMaxListeners } from 'node:events';
import { setTimeout } from 'node:timers/promises';

import { Injectable, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { Repository } from 'typeorm';

import { describeError } from '../errors/describe-error.ts';
import { Log } from '../logging/log.ts';
import { Queue } from '../queue/queue.ts';
import { sourceTips } from './git/mirror.ts';
import { Pacer } from './pacer.ts';
import { Repo } from './repo.entity.ts';
import { RepoIndexer } from './repo-indexer.ts';

// OpenSSH starts to drop connections when ten are signing in at once.
const FETCHES_AT_ONCE = 8;
const SLOW_FETCH_MS = 500;
// Leaves time to answer within the 10 s that a refresh may take.
const REFRESH_WAIT_MS = 9000;

interface Sync {
  /** Gives null on success. */
  failure: Promise<string | null>;
  /** Counted from the sync's start, so that a hanging repository does not keep each new caller waiting in turn. */
  succeededInTime: Promise<boolean>;
}

/** Decides when repositories are fetched, and records how it went. */
@Injectable()
export class RepoSyncService implements OnModuleInit, OnModuleDestroy {
  private readonly running = new Map<string, Sync>();
  private readonly pacer = new Pacer(FETCHES_AT_ONCE, SLOW_FETCH_MS);
  private readonly shutdown = new AbortController();

  constructor(
    @InjectRepository(Repo) private readonly repos: Repository<Repo>,
    private readonly indexer: RepoIndexer,
    private readonly queue: Queue,
    private readonly log: Log,
  ) {
    setMaxListeners(Infinity, this.shutdown.signal);
  }

  onModuleInit(): void {
    this.queue.schedule('sync-repos', '*/5 * * * *', async () => {
      await this.indexer.removeUnusedMirrors();
      // Like a refresh, it leaves slow fetches to run on, and frees its worker.
      await this.refresh();
    });
  }

  async onModuleDestroy(): Promise<void> {
    this.shutdown.abort();
    await Promise.all([...this.running.values()].map(({ failure }) => failure));
  }

  /** Syncs one repository to the end. Gives the cause if that fails, and otherwise null. */
  sync(repo: Repo): Promise<string | null> {
    return this.join(repo).failure;
  }

  /** Syncs all for a person who is waiting, and names those that failed or are taking too long. */
  async refresh(): Promise<string[]> {
    const repos = await this.repos.find({ order: { failure: { direction: 'ASC', nulls: 'FIRST' } } });
    const fresh = await Promise.all(repos.map((repo) => this.join(repo).succeededInTime));
    return repos.filter((_, index) => !fresh[index]).map(({ name }) => name);
  }

  /** Rejects with the cause unless git can read `address` now. */
  async reach(address: string): Promise<void> {
    await this.pacer.run(() => sourceTips(address, this.shutdown.signal));
  }

  private join(repo: Repo): Sync {
    const sync = this.running.get(repo.id) ?? this.start(repo);
    this.running.set(repo.id, sync);
    return sync;
  }

  private start(repo: Repo): Sync {
    const failure = this.pacer.run(() => this.attempt(repo)).finally(() => this.running.delete(repo.id));
    const tooLate = setTimeout(REFRESH_WAIT_MS, false, { ref: false });
    return { failure, succeededInTime: Promise.race([failure.then((cause) => cause === null), tooLate]) };
  }

  private async attempt(repo: Repo): Promise<string | null> {
    try {
      await this.indexer.catchUp(repo, this.shutdown.signal);
      await this.repos.update(repo.id, { fetchedAt: new Date(), failure: null });
      return null;
    } catch (error) {
      const failure = describeError(error);
      if (!this.shutdown.signal.aborted) await this.recordFailure(repo, failure);
      return failure;
    }
  }

  private async recordFailure(repo: Repo, failure: string): Promise<void> {
    if (repo.failure === null) this.log.warn({ repo: repo.name, failure }, 'Could not fetch a repository');
    await this.repos
      .update(repo.id, { failure })
      .catch((err: unknown) => this.log.error({ err, repo: repo.name }, 'Could not record a failed fetch'));
  }
}
