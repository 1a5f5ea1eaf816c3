import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Commits1799000000003 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE repos (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        name text NOT NULL,
        address text NOT NULL,
        indexed_tips text[] NOT NULL DEFAULT '{}',
        fetched_at timestamptz,
        failure text
      );
      CREATE UNIQUE INDEX ON repos (lower(name));

      CREATE TABLE commits (
        email text COLLATE "C" NOT NULL,
        authored_at timestamptz NOT NULL,
        repo_id uuid NOT NULL REFERENCES repos ON DELETE CASCADE,
        sha text COLLATE "C" NOT NULL,
        tree text NOT NULL,
        parent text NOT NULL,
        author text NOT NULL,
        subject text NOT NULL,
        committed_at timestamptz NOT NULL,
        indexed_at timestamptz NOT NULL DEFAULT now(),
        -- In this order the key also finds a person's day.
        PRIMARY KEY (email, authored_at, repo_id, sha)
      );
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query('DROP TABLE commits, repos');
  }
}
