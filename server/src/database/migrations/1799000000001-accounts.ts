import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Accounts1799000000001 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE users (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        email text NOT NULL UNIQUE,
        name text NOT NULL,
        -- Deferred, so that one import can move an account from one person to another.
        messenger text UNIQUE DEFERRABLE INITIALLY DEFERRED,
        git_emails text[] NOT NULL,
        report_enabled boolean NOT NULL,
        managers text[] NOT NULL,
        active boolean NOT NULL DEFAULT true,
        created_at timestamptz NOT NULL DEFAULT now()
      );

      CREATE TABLE projects (
        code text PRIMARY KEY,
        name text NOT NULL,
        active boolean NOT NULL DEFAULT true
      );
      CREATE UNIQUE INDEX ON projects (lower(code));

      CREATE TABLE sessions (
        token_hash text PRIMARY KEY,
        user_id uuid NOT NULL REFERENCES users,
        expires_at timestamptz NOT NULL
      );
      CREATE INDEX ON sessions (user_id);

      CREATE TABLE sign_in_codes (
        code_hash text PRIMARY KEY,
        account text NOT NULL,
        challenge text,
        expires_at timestamptz NOT NULL
      );

      CREATE TABLE rate_limits (
        key text PRIMARY KEY,
        hits integer NOT NULL,
        expires_at timestamptz NOT NULL
      );
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query('DROP TABLE rate_limits, sign_in_codes, sessions, projects, users');
  }
}
