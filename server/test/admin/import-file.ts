import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { TestServer } from '../../../test/support/startServer.ts';

export async function importFile(server: TestServer, group: string, content: string | Buffer) {
  const path = join(server.dataDir, `${randomUUID()}.csv`);
  await writeFile(path, content);
  return server.admin(group, 'import', path);
}
