import { mkdir, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';

import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { Repository } from 'typeorm';
import { z } from 'zod';

import { Settings } from '../settings/settings.ts';
import { CommitIndex } from './commit-index.ts';
import { Mirror, sourceTips } from './git/mirror.ts';
import { GitError } from './git/run-git.ts';
import { Repo } from './repo.entity.ts';

const SHA256_LENGTH = 64;

/** A mirror is named after its repository's id. Whatever else is in their folder belongs to somebody else. */
const isMirror = (name: string): boolean => z.regexes.guid.test(name);

/**
 * The second try is for a passing fault, such as another process fetching into the same mirror. The third starts
 * from nothing, because a crash can leave a mirror locked or damaged.
 */
async function withRepair<Result>(mirror: Mirror, work: () => Promise<Result>): Promise<Result> {
  for (let tries = 1; ; tries++) {
    try {
      return await work();
    } catch (error) {
      if (!(error instanceof GitError) || tries === 3) throw error;
      if (tries === 2) await mirror.discard();
    }
  }
}

/** Brings a repository's new commits into the index, by way of this server's mirror, which is only a cache. */
@Injectable()
export class RepoIndexer {
  private readonly mirrorsDir: string;

  constructor(
    @InjectRepository(Repo) private readonly repos: Repository<Repo>,
    private readonly commits: CommitIndex,
    settings: Settings,
  ) {
    this.mirrorsDir = join(settings.dataDir, 'mirrors');
  }

  async catchUp(repo: Repo, signal: AbortSignal): Promise<void> {
    const advertised = await sourceTips(repo.address, signal);
    if (advertised.join() === repo.indexedTips.join()) return;

    const mirror = new Mirror(join(this.mirrorsDir, repo.id), signal);
    await withRepair(mirror, async () => {
      const tips = await mirror.fetch(
        repo.address,
        advertised[0]?.length === SHA256_LENGTH ? 'sha256' : 'sha1',
      );
      for await (const batch of mirror.commits(tips, repo.indexedTips))
        await this.commits.add(repo.id, batch);
      // Stored last, so that a crash repeats work and never skips it.
      await this.repos.update(repo.id, { indexedTips: tips });
      await mirror.tidy();
    });
  }

  async removeUnusedMirrors(): Promise<void> {
    await mkdir(this.mirrorsDir, { recursive: true });
    // Folders first: a repository that is added meanwhile must not look unused.
    const unused = new Set((await readdir(this.mirrorsDir)).filter(isMirror));
    for (const { id } of await this.repos.find({ select: { id: true } })) unused.delete(id);
    for (const folder of unused) await rm(join(this.mirrorsDir, folder), { recursive: true, force: true });
  }
}
