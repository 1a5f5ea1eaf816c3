import { Injectable } from '@nestjs/common';
import type { Commit, CommitQuery } from '@shiftreel/core';

import type { User } from '../users/user.entity.ts';
import { CommitIndex } from './commit-index.ts';
import { distinctCommits } from './distinct-commits.ts';
import { RepoService } from './repo.service.ts';
import { RepoSyncService } from './repo-sync.service.ts';

interface DayOfCommits {
  commits: Commit[];
  /** The repositories that may hold more. */
  staleRepos: string[];
}

@Injectable()
export class CommitService {
  constructor(
    private readonly index: CommitIndex,
    private readonly repos: RepoService,
    private readonly syncs: RepoSyncService,
  ) {}

  async ofDay(user: User, { date, refresh }: CommitQuery, timeZone: string): Promise<DayOfCommits> {
    const staleRepos = await (refresh ? this.syncs.refresh() : this.repos.staleNames());
    const indexed = await this.index.authoredOn(date, timeZone, user.gitEmails);
    const commits = distinctCommits(indexed).map(({ sha, repo, subject, authoredAt }) => ({
      sha,
      repo,
      message: subject,
      authoredAt: authoredAt.toISOString(),
    }));
    return { commits, staleRepos: staleRepos.sort() };
  }
}
