import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Submissions1799000000004 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE submissions (
        id integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
        user_id uuid NOT NULL REFERENCES users,
        day date NOT NULL,
        video_id uuid UNIQUE REFERENCES uploads,
        submitted_at timestamptz NOT NULL,
        time_zone text NOT NULL,
        forwarded boolean NOT NULL DEFAULT false
      );
      CREATE INDEX ON submissions (user_id, day);
      CREATE INDEX ON submissions (user_id) WHERE NOT forwarded;

      CREATE TABLE reports (
        id integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
        submission_id integer NOT NULL UNIQUE REFERENCES submissions,
        user_id uuid NOT NULL REFERENCES users,
        day date NOT NULL,
        client_id text NOT NULL,
        content_hash text NOT NULL,
        revision integer NOT NULL,
        superseded_at timestamptz,
        total_hours real NOT NULL,
        size_bytes integer NOT NULL,
        UNIQUE (user_id, client_id)
      );
      CREATE UNIQUE INDEX reports_in_force ON reports (day, user_id) WHERE superseded_at IS NULL;

      CREATE TABLE report_lines (
        report_id integer REFERENCES reports,
        position integer,
        client_id text NOT NULL,
        source text NOT NULL,
        commit_shas text[] NOT NULL,
        project_code text NOT NULL REFERENCES projects,
        hours real NOT NULL,
        description text NOT NULL,
        PRIMARY KEY (report_id, position)
      );

      CREATE TABLE deliveries (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        submission_id integer NOT NULL REFERENCES submissions,
        recipient text NOT NULL,
        due_at timestamptz DEFAULT now(),
        failures integer NOT NULL DEFAULT 0,
        last_error text,
        mailed_at timestamptz,
        UNIQUE (submission_id, recipient)
      );
      CREATE INDEX ON deliveries (due_at) WHERE due_at IS NOT NULL;

      CREATE TABLE watch_links (
        token_hash text PRIMARY KEY,
        delivery_id uuid NOT NULL REFERENCES deliveries ON DELETE CASCADE,
        expires_at timestamptz NOT NULL
      );
      CREATE INDEX ON watch_links (delivery_id);
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query('DROP TABLE watch_links, deliveries, report_lines, reports, submissions');
  }
}
