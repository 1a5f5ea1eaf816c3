import { afterAll } from 'vitest';

import type { Env } from '../../../test/support/environment.ts';
import { reservePort } from '../../../test/support/reservePort.ts';
import { spawnServer } from '../../../test/support/serverProcess.ts';
import { startUploadServer } from './upload-server.ts';

/** One server in this process and one in a process of its own, on the same database and store. */
export async function startTwoServers(env?: Env) {
  const first = await startUploadServer({ env });
  afterAll(first.stop);
  const second = await spawnServer({ ...first.env, PORT: String(await reservePort()) });
  afterAll(() => second.stop('SIGKILL'));
  return { first, second };
}
