import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Uploads1799000000002 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE uploads (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        owner_id uuid NOT NULL REFERENCES users,
        state text NOT NULL DEFAULT 'open',
        store_key text NOT NULL,
        size_bytes integer NOT NULL,
        stored_bytes integer NOT NULL DEFAULT 0 CHECK (stored_bytes BETWEEN 0 AND size_bytes),
        epoch integer NOT NULL DEFAULT 0,
        writer text NOT NULL DEFAULT 'none',
        video jsonb,
        state_changed_at timestamptz NOT NULL DEFAULT now(),
        last_used_at timestamptz NOT NULL DEFAULT now(),
        removed_at timestamptz
      );
      CREATE INDEX ON uploads (owner_id) WHERE state = 'open';
      CREATE INDEX ON uploads (state, state_changed_at);
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query('DROP TABLE uploads');
  }
}
