import { Injectable } from '@nestjs/common';
import { type Day, dayIn } from '@shiftreel/core';
import { DataSource } from 'typeorm';

import type { IndexedCommit } from './distinct-commits.ts';
import type { LoggedCommit } from './git/git-log.ts';

const FIELDS = ['email', 'sha', 'tree', 'parent', 'author', 'subject', 'authoredAt', 'committedAt'] as const;

// Sorted, so that two servers that index the same commits cannot deadlock.
const INSERT = `
  INSERT INTO commits (email, sha, tree, parent, author, subject, authored_at, committed_at, repo_id)
  SELECT *, $9 FROM unnest(
    $1::text[], $2::text[], $3::text[], $4::text[], $5::text[], $6::text[], $7::timestamptz[], $8::timestamptz[]
  ) AS batch (email, sha)
  ORDER BY email, sha
  ON CONFLICT DO NOTHING`;

// From the day's earliest start on Earth to its latest end.
const SELECT_AROUND_DAY = `
  SELECT repos.name AS repo, sha, tree, parent, author, subject,
    authored_at AS "authoredAt", committed_at AS "committedAt"
  FROM commits JOIN repos ON repos.id = repo_id
  WHERE email = ANY($1)
    AND authored_at >= $2::timestamptz - interval '14 hours' AND authored_at < $2::timestamptz + interval '36 hours'
  ORDER BY authored_at, committed_at, indexed_at, sha`;

/** Every commit ever fetched, once under its author's address and once under each co-author's. */
@Injectable()
export class CommitIndex {
  constructor(private readonly database: DataSource) {}

  /** Can be repeated: a commit that is there already is left alone. */
  async add(repoId: string, commits: readonly LoggedCommit[]): Promise<void> {
    const rows = commits.flatMap((commit) => commit.emails.map((email) => ({ ...commit, email })));
    await this.database.query(INSERT, [...FIELDS.map((field) => rows.map((row) => row[field])), repoId]);
  }

  /** By author date, then by commit date. */
  async authoredOn(day: Day, timeZone: string, emails: readonly string[]): Promise<IndexedCommit[]> {
    const around = await this.database.query<IndexedCommit[]>(SELECT_AROUND_DAY, [emails, `${day}T00:00Z`]);
    // Cut here, because PostgreSQL may not know every zone name that a device sends.
    return around.filter(({ authoredAt }) => dayIn(timeZone, authoredAt) === day);
  }
}
