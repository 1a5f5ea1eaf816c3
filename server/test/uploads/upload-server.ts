import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { startServer } from '../../../test/support/startServer.ts';
import { waitFor } from '../../../test/support/waitFor.ts';
import { openUpload, type UploadClient } from './upload-client.ts';

/** A server with ways to look at an upload that, unlike HEAD, do not take it over. */
export async function startUploadServer(options?: Parameters<typeof startServer>[0]) {
  const server = await startServer(options);

  const rowOf = async ({ id }: UploadClient) =>
    (await server.query('SELECT * FROM uploads WHERE id = $1', [id]))[0];
  const pathOf = async (upload: UploadClient) =>
    join(server.dataDir, 'videos', (await rowOf(upload)).store_key);
  return {
    ...server,
    rowOf,
    pathOf,
    open: async (file: Buffer) => openUpload(await server.signIn(), file),
    holds: async (upload: UploadClient, file: Buffer) => file.equals(await readFile(await pathOf(upload))),
    waitUntilWriting: (upload: UploadClient) =>
      waitFor('a writer', async () => (await rowOf(upload)).writer === 'writing'),
    waitUntilStored: (upload: UploadClient, bytes: number) =>
      waitFor(`${bytes} stored bytes`, async () => (await rowOf(upload)).stored_bytes === bytes),
    age: ({ id }: UploadClient, interval: string) =>
      server.query(
        'UPDATE uploads SET state_changed_at = now() - $2::interval, last_used_at = now() - $2::interval WHERE id = $1',
        [id, interval],
      ),
  };
}
