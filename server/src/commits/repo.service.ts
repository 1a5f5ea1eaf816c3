import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { IsNull, Not, Raw, Repository } from 'typeorm';

import { describeError } from '../errors/describe-error.ts';
import { InputError } from '../errors/input-error.ts';
import { Repo } from './repo.entity.ts';
import { RepoIndexer } from './repo-indexer.ts';
import { RepoSyncService } from './repo-sync.service.ts';

@Injectable()
export class RepoService {
  constructor(
    @InjectRepository(Repo) private readonly repos: Repository<Repo>,
    private readonly indexer: RepoIndexer,
    private readonly syncs: RepoSyncService,
  ) {}

  list(): Promise<Repo[]> {
    return this.repos.find({ order: { name: 'ASC' } });
  }

  /** Names those whose last fetch failed, and those that were never fetched. */
  async staleNames(): Promise<string[]> {
    const where = [{ failure: Not(IsNull()) }, { fetchedAt: IsNull() }];
    return (await this.repos.find({ select: { name: true }, where })).map(({ name }) => name);
  }

  find(name: string): Promise<Repo | null> {
    return this.repos.findOneBy({ name: Raw((column) => `lower(${column}) = lower(:name)`, { name }) });
  }

  async get(name: string): Promise<Repo> {
    const repo = await this.find(name);
    if (!repo) throw new InputError(`There is no repository named ${name}.`);
    return repo;
  }

  add(name: string, address: string): Promise<Repo> {
    return this.repos.save(
      this.repos.create({ name, address, indexedTips: [], fetchedAt: null, failure: null }),
    );
  }

  /** Keeps the indexed commits. An address that does not work is refused, so a typo cannot replace one that does. */
  async changeAddress(repo: Repo, address: string): Promise<Repo> {
    if (address === repo.address) return repo;
    await this.syncs.reach(address).catch((error: unknown) => {
      throw new InputError(
        `${repo.name} keeps its address, because the new one failed: ${describeError(error)}`,
      );
    });
    await this.repos.update(repo.id, { address });
    return this.repos.merge(repo, { address });
  }

  async remove(repo: Repo): Promise<void> {
    await this.repos.delete(repo.id);
    await this.indexer.removeUnusedMirrors();
  }
}
