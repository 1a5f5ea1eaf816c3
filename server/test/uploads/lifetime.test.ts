import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';

import { DataSource } from 'typeorm';
import { afterAll, describe, expect, test, vi } from 'vitest';

import { clipBytes } from '../../../test/clips/clips.ts';
import { Settings } from '../../src/settings/settings.ts';
import { VideoStore } from '../../src/uploads/stores/video-store.ts';
import { VideoFileService } from '../../src/uploads/video-file.service.ts';
import { openUpload, type UploadClient } from './upload-client.ts';
import { startUploadServer } from './upload-server.ts';

const server = await startUploadServer({ env: { VIDEO_RETENTION_DAYS: '30' } });
afterAll(server.stop);
const files = server.app.get(VideoFileService);
const video = clipBytes('tiny');
const sweep = () => server.runScheduled('sweep-uploads');

const claim = (ownerId: string, id: string) =>
  server.app.get(DataSource).transaction((transaction) => files.claim(transaction, ownerId, id));

async function uploadThatIs(state: 'open' | 'finished' | 'sent', age = '0') {
  const client = await server.signIn();
  const upload = await openUpload(client, video);
  await upload.put(0, state === 'open' ? 100 : video.length);
  if (state === 'sent') await claim(client.user.id, upload.id);
  await server.age(upload, age);
  return { ...upload, ownerId: client.user.id, path: await server.pathOf(upload) };
}

describe('claiming', () => {
  test('gives the owner the video, as often as asked', async () => {
    const { ownerId, id } = await uploadThatIs('finished');
    const file = {
      id,
      sizeBytes: video.length,
      contentType: 'video/mp4',
      width: 160,
      height: 90,
    };

    expect([await claim(ownerId, id), await claim(ownerId, id)]).toMatchObject([file, file]);
  });

  test("finds nothing for an unfinished upload, another user's file or a made-up id", async () => {
    const [open, finished] = [await uploadThatIs('open'), await uploadThatIs('finished')];

    for (const id of [open.id, finished.id, 'no-such-id']) expect(await claim(open.ownerId, id)).toBeNull();
  });
});

describe('cancelling', () => {
  test.each(['open', 'finished'] as const)('frees the space of an upload that is %s', async (state) => {
    const upload = await uploadThatIs(state);

    expect((await upload.cancel()).status).toBe(204);
    expect(existsSync(upload.path)).toBe(false);
    expect((await upload.head()).status).toBe(404);
    expect(await claim(upload.ownerId, upload.id)).toBeNull();
  });

  test('leaves a sent video alone', async () => {
    const upload = await uploadThatIs('sent');

    expect((await upload.cancel()).status).toBe(204);
    expect(await server.holds(upload, video)).toBe(true);
    expect(await files.findSent(upload.id)).toMatchObject({ removedAt: null });
  });

  test('while the store is away is completed by the next sweep', async () => {
    const upload = await uploadThatIs('open');
    vi.spyOn(server.app.get(VideoStore), 'remove').mockRejectedValueOnce(new Error('EIO'));

    expect((await upload.cancel()).status).toBe(204);
    expect((await upload.head()).status).toBe(404);
    await sweep();
    expect(existsSync(upload.path)).toBe(false);
  });
});

describe('the sweep', () => {
  test.each([
    ['open', '6 days 22 hours', true],
    ['open', '7 days 2 hours', false],
    ['finished', '6 days 22 hours', true],
    ['finished', '7 days 2 hours', false],
    ['sent', '29 days', true],
  ] as const)('an upload that has been %s for %s is kept: %s', async (state, age, kept) => {
    const upload = await uploadThatIs(state, age);

    expect((await upload.head()).status).toBe(kept ? 204 : 404);
    await sweep();
    expect([existsSync(upload.path), Boolean(await server.rowOf(upload))]).toEqual([kept, kept]);
  });

  test('takes the bytes of a sent video after the retention period, and keeps its record', async () => {
    const upload = await uploadThatIs('sent', '31 days');
    await sweep();

    expect(existsSync(upload.path)).toBe(false);
    expect(await files.findSent(upload.id)).toMatchObject({
      sizeBytes: video.length,
      removedAt: expect.any(Date),
    });
  });

  test('keeps sent videos for ever when no retention period is set', async () => {
    vi.spyOn(server.app.get(Settings), 'videoRetentionDays', 'get').mockReturnValue(null);
    const upload = await uploadThatIs('sent', '10 years');
    await sweep();

    expect(existsSync(upload.path)).toBe(true);
  });
});

describe('the limit of 20 open uploads', () => {
  test('holds when requests race, and a refusal leaves no file behind', async () => {
    const client = await server.signIn();
    await openUpload(client, video);
    const countFiles = async () => (await readdir(join(server.dataDir, 'videos'))).length;
    const filesBefore = await countFiles();
    const replies = await Promise.all(
      Array.from({ length: 22 }, () => client.post('/uploads', { sizeBytes: 1 })),
    );

    expect(replies.filter(({ status }) => status !== 201)).toMatchObject(
      Array(3).fill({ status: 429, headers: { 'retry-after': expect.stringMatching(/^\d+$/) } }),
    );
    expect(await countFiles()).toBe(filesBefore + 19);
  });

  test('gives way by dropping an abandoned session, an empty one before one with bytes', async () => {
    const client = await server.signIn();
    const uploads: UploadClient[] = await Promise.all(
      Array.from({ length: 20 }, () => openUpload(client, video)),
    );
    const [paused, empty] = uploads;
    await paused.put(0, 100);
    await server.age(paused, '2 days');
    await server.age(empty, '3 minutes');

    expect((await client.post('/uploads', { sizeBytes: 1 })).status).toBe(201);
    expect((await empty.head()).status).toBe(404);
    expect(await paused.offset()).toBe(100);
  });
});
