import { Injectable } from '@nestjs/common';
import { type Day, dayIn } from '@shiftreel/core';
import { DataSource } from 'typeorm';

import type { IndexedCommit } from './distinct-commits.ts';
import type { LoggedCommit } from './git/git-log.ts';

// Sorted, so that two servers that index the same commits cannot deadlock.
const INSERT = `
  INSERT INTO commits (repo_id, email, sha, tree, parent, author, subject, authored_at, committed_at)
  SELECT $1, email, sha, tree, parent, author, subject, to_timestamp(authored), to_timestamp(committed)
  FROM unnest($2::text[], $3::text[], $4::text[], $5::text[], $6::text[], $7::text[], $8::int8[], $9::int8[])
    AS batch (email, sha, tree, parent, author, subject, authored, committed)
  ORDER BY email COLLATE "C", authored, sha
  ON CONFLICT DO NOTHING`;

const TEXTS = ['sha', 'tree', 'parent', 'author', 'subject'] as const;
const DATES = ['authoredAt', 'committedAt'] as const;

// From the day's earliest start on Earth to its latest end.
const SELECT_AROUND_DAY = `
  SELECT repos.name AS repo, sha, tree, parent, author, subject,
    authored_at AS "authoredAt", committed_at AS "committedAt", indexed_at AS "indexedAt"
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
    const rows = commits.flatMap((commit) => commit.emails.map((email) => ({ email, commit })));
    await this.database.query(INSERT, [
      repoId,
      rows.map(({ email }) => email),
      ...TEXTS.map((field) => rows.map(({ commit }) => commit[field])),
      ...DATES.map((field) => rows.map(({ commit }) => commit[field].getTime() / 1000)),
    ]);
  }

  /** By author date, then by commit date. */
  async authoredOn(day: Day, timeZone: string, emails: readonly string[]): Promise<IndexedCommit[]> {
    const around = await this.database.query<IndexedCommit[]>(SELECT_AROUND_DAY, [emails, `${day}T00:00Z`]);
    // Cut here, because PostgreSQL may not know every zone name that a device sends.
    return around.filter(({ authoredAt }) => dayIn(timeZone, authoredAt) === day);
  }
}
