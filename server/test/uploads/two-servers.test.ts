import { CHUNK_BYTES, dayIn, MB } from '@shiftreel/core';
import { expect, onTestFinished, test } from 'vitest';

import { paddedClip } from '../../../test/clips/clips.ts';
import type { Env } from '../../../test/support/environment.ts';
import { freePort } from '../../../test/support/freePort.ts';
import { S3_SKIP_REASON, startS3Server } from '../../../test/support/s3Server.ts';
import { spawnServer } from '../../../test/support/serverProcess.ts';
import { waitFor } from '../../../test/support/waitFor.ts';
import { openUpload } from './upload-client.ts';
import { startUploadServer } from './upload-server.ts';

/** One server in this process and one in a process of its own, on the same database and store. */
async function startTwoServers(env?: Env) {
  const first = await startUploadServer({ env });
  onTestFinished(first.stop);
  const second = await spawnServer({ ...first.env, PORT: String(await freePort()) });
  onTestFinished(() => second.stop('SIGKILL'));
  return { first, second };
}

test('on a shared disk, a server takes over from another, which then shuts down mid-upload and loses nothing', async () => {
  const { first, second } = await startTwoServers();
  const video = paddedClip('tiny', MB);
  const upload = await first.open(video);

  const halfOpen = upload.beginPut();
  await halfOpen.sendUpTo(1000);
  await first.waitUntilStored(upload, 1000);
  const running = upload.via(second.url).beginPut(1000);
  await running.sendUpTo(2000);
  expect(await halfOpen.status).toBeNull();

  await waitFor('the takeover', async () => (await first.rowOf(upload)).epoch === 2);
  expect(await second.stop()).toBe(0);
  expect(await running.status).toBeNull();
  expect(second.output()).not.toContain('"level":"error"');
  expect(await first.rowOf(upload)).toMatchObject({ stored_bytes: 2000, writer: 'none' });

  expect((await upload.put(2000)).status).toBe(200);
  expect(await first.holds(upload, video)).toBe(true);
});

test('on S3, an upload alternates between servers, one is killed, and the video arrives whole with one mail', async ({
  skip,
}) => {
  if (S3_SKIP_REASON) skip(S3_SKIP_REASON);
  const s3 = await startS3Server();
  onTestFinished(s3.stop);
  const { first, second } = await startTwoServers(s3.env);
  const video = paddedClip('tiny', 3 * CHUNK_BYTES + 1);
  const client = await first.signIn({ managers: ['manager@example.com'] });
  const upload = await openUpload(client, video);

  expect(await upload.put(0, MB)).toMatchObject({
    status: 400,
    body: { message: 'This server takes at least 8 MB at a time' },
  });
  expect((await upload.via(second.url).put(0, CHUNK_BYTES)).status).toBe(204);
  expect((await upload.put(CHUNK_BYTES, 2 * CHUNK_BYTES)).status).toBe(204);
  const doomed = upload.via(second.url).beginPut(2 * CHUNK_BYTES);
  await doomed.sendUpTo(2 * CHUNK_BYTES + MB);
  await first.waitUntilWriting(upload);
  await second.stop('SIGKILL');

  expect(await upload.offset()).toBe(2 * CHUNK_BYTES);
  expect((await upload.put(2 * CHUNK_BYTES)).body).toEqual({ platformFileId: upload.id });
  await client.post(`/days/${dayIn('UTC')}/send`, { videoFileId: upload.id });
  const [watchUrl] = /\S+\/watch\/\S+/.exec((await first.inbox.next('manager@example.com')).text);
  const played = await fetch(`${watchUrl}/video`);

  expect(video.equals(Buffer.from(await played.arrayBuffer()))).toBe(true);
  expect(first.inbox.mails).toHaveLength(1);
});
