import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createDatabase } from './database.ts';
import { reservePort } from './reservePort.ts';
import { startInbox } from './inbox.ts';

export type Env = Record<string, string>;
export type TestEnvironment = Awaited<ReturnType<typeof createEnvironment>>;

/** What a server needs around it, all of it throw-away, and the settings that point there. */
export async function createEnvironment(overrides: Env = {}) {
  const [database, inbox, dataDir, port] = await Promise.all([
    createDatabase(),
    startInbox(),
    mkdtemp(join(tmpdir(), 'shiftreel-')),
    reservePort(),
  ]);
  const env: Env = {
    DATABASE_URL: database.url,
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    SMTP_URL: inbox.url,
    MAIL_FROM: 'Shiftreel <shiftreel@example.com>',
    HOST: '127.0.0.1',
    PORT: String(port),
    DATA_DIR: dataDir,
    ...overrides,
  };
  async function remove() {
    await Promise.all([database.drop(), inbox.stop(), rm(dataDir, { recursive: true, force: true })]);
  }
  return { env, database, inbox, dataDir, remove };
}
