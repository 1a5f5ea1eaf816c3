import { CHUNK_BYTES, dayIn, MB } from '@shiftreel/core';
import { afterAll, describe, expect, test } from 'vitest';

import { paddedClip } from '../../../test/clips/clips.ts';
import { S3_SKIP_REASON, startS3Server } from '../../../test/support/s3Server.ts';
import { VideoStore } from '../../src/uploads/stores/video-store.ts';
import { testStore } from './store-suite.ts';
import { startTwoServers } from './two-servers.ts';
import { openUpload } from './upload-client.ts';

describe('on S3', async () => {
  if (S3_SKIP_REASON) return test('every test', ({ skip }) => skip(S3_SKIP_REASON));
  const s3 = await startS3Server();
  afterAll(s3.stop);
  const { first, second } = await startTwoServers(s3.env);

  testStore(first.app.get(VideoStore));

  test('admin check tries the bucket', async () => {
    expect((await first.admin('check')).stdout).toContain('Video store: works');
  });

  test('an upload alternates between servers, one is killed, and the video arrives whole with one mail', async () => {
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
});
