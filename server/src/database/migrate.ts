import { runMigrations } from 'graphile-worker';
import type { DataSource } from 'typeorm';

import type { Log } from '../logging/log.ts';
import { queueLogger } from '../queue/queue-logger.ts';

/** Brings the schema up to date. Of servers that start together, one migrates while the others wait. */
export async function migrate(database: DataSource, connectionString: string, log: Log): Promise<void> {
  await database.transaction(async (lockHolder) => {
    await lockHolder.query(`SELECT pg_advisory_xact_lock(hashtext('shiftreel:migrations'))`);
    await runMigrations({ connectionString, logger: queueLogger(log) });
    for (const { name } of await database.runMigrations()) log.info({ migration: name }, 'Migrated');
  });
}
