import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { rename, rm, symlink } from 'node:fs/promises';

import { MB } from '@shiftreel/core';
import { DataSource } from 'typeorm';
import { afterAll, describe, expect, test, vi } from 'vitest';

import { paddedClip } from '../../../test/clips/clips.ts';
import { FaultyProxy } from '../../../test/support/faultyProxy.ts';
import { VideoStore } from '../../src/uploads/stores/video-store.ts';
import { startUploadServer } from './upload-server.ts';

const server = await startUploadServer();
afterAll(server.stop);
const proxy = await FaultyProxy.start();
proxy.targetPort = Number(server.env.PORT);
afterAll(() => proxy.close());

const video = paddedClip('tiny', 3 * MB);
const PART_WAY = MB + 12_345;

describe.concurrent('a broken connection', () => {
  test.for([100, PART_WAY])('keeps all %d bytes that arrived before a cut', async (bytes) => {
    const upload = await server.open(video);
    const put = upload.beginPut();
    await put.sendUpTo(bytes);
    put.cut();

    await server.waitUntilStored(upload, bytes);
    expect((await upload.put(bytes)).status).toBe(200);
    expect(await server.holds(upload, video)).toBe(true);
  });

  test('HEAD takes over from a half-open request, keeps its bytes and closes it', async () => {
    const upload = await server.open(video);
    const halfOpen = upload.beginPut();
    await halfOpen.sendUpTo(PART_WAY);
    await server.waitUntilStored(upload, PART_WAY);

    expect(await upload.offset()).toBe(PART_WAY);
    expect(await halfOpen.status).toBeNull();
  });

  test('a PUT that repeats a half-open one from its start takes over', async () => {
    const upload = await server.open(video);
    const halfOpen = upload.beginPut();
    await halfOpen.sendUpTo(PART_WAY);
    await server.waitUntilWriting(upload);

    expect((await upload.put()).status).toBe(200);
    expect(await halfOpen.status).toBeNull();
    expect(await server.holds(upload, video)).toBe(true);
  });

  test('a request of an earlier epoch cannot move the offset', async () => {
    const upload = await server.open(video);
    const fenced = upload.beginPut(0, 2000);
    await fenced.sendUpTo(1000);
    await server.waitUntilStored(upload, 1000);
    await server.query(`UPDATE uploads SET epoch = epoch + 1, writer = 'none' WHERE id = $1`, [upload.id]);
    await fenced.sendUpTo(2000);
    fenced.end();
    await fenced.status;

    expect(await upload.offset()).toBe(1000);
  });

  test('a cancel ends the running request and removes its file', async () => {
    const upload = await server.open(video);
    const path = await server.pathOf(upload);
    const running = upload.beginPut();
    await running.sendUpTo(PART_WAY);
    await server.waitUntilWriting(upload);

    expect((await upload.cancel()).status).toBe(204);
    expect(await running.status).toBeNull();
    expect(existsSync(path)).toBe(false);
  });

  test('more requests can stream at once than the database pool has connections', async () => {
    const file = paddedClip('tiny', 20_000);
    const uploads = await Promise.all(Array.from({ length: 15 }, () => server.open(file)));
    const puts = uploads.map((upload) => upload.beginPut());
    await Promise.all(puts.map((put) => put.sendUpTo(100)));
    for (const upload of uploads) await server.waitUntilStored(upload, 100);
    await Promise.all(puts.map((put) => put.sendUpTo(file.length).then(put.end)));

    expect(await Promise.all(puts.map((put) => put.status))).toEqual(Array(15).fill(200));
  });
});

test('a request has no deadline, but a minute of silence ends it and keeps its bytes', async () => {
  const upload = await server.open(video);
  const arrived = once(server.app.getHttpServer(), 'request');
  const put = upload.beginPut();
  await put.sendUpTo(100);
  const [{ socket }] = await arrived;

  expect([server.app.getHttpServer().requestTimeout, socket.timeout]).toEqual([0, 60_000]);
  await server.waitUntilWriting(upload);
  socket.setTimeout(1);
  expect(await put.status).toBeNull();
  expect(await upload.offset()).toBe(100);
});

test('no byte is sent twice through a proxy that cuts, hangs, answers in HTML and loses the last reply', async () => {
  const upload = (await server.open(video)).via(proxy.url);

  proxy.failNext('PUT', { kind: 'cut', afterBytes: PART_WAY });
  await expect(upload.put()).rejects.toThrow('fetch failed');
  await server.waitUntilStored(upload, PART_WAY);

  proxy.failNext('PUT', { kind: 'halfOpen', afterBytes: 777 });
  const hanging = upload.beginPut(PART_WAY);
  await hanging.sendUpTo(PART_WAY + 1000);
  await server.waitUntilStored(upload, PART_WAY + 777);
  hanging.cut();

  proxy.failNext('PUT', { kind: 'html', status: 502 });
  proxy.failNext('PUT', { kind: 'throttle', bytesPerSecond: 20 * MB });
  proxy.failNext('PUT', { kind: 'loseReply' });
  expect((await upload.put(await upload.offset())).status).toBe(502);
  expect((await upload.put(await upload.offset(), 2 * MB)).status).toBe(204);
  await expect(upload.put(2 * MB)).rejects.toThrow('fetch failed');

  expect((await upload.head()).headers['upload-file-id']).toBe(upload.id);
  expect(proxy.requests.reduce((sum, { bodyBytes }) => sum + bodyBytes, 0)).toBe(video.length);
  expect(await server.holds(upload, video)).toBe(true);
});

test('a request that loses the database fails, and the upload continues from its last checkpoint', async () => {
  const upload = await server.open(video);
  const put = upload.beginPut(0, 2000);
  await put.sendUpTo(1000);
  await server.waitUntilStored(upload, 1000);
  const outage = vi.spyOn(server.app.get(DataSource), 'query').mockRejectedValue(new Error('ECONNREFUSED'));
  await put.sendUpTo(2000);
  put.end();
  expect(await put.status).toBe(500);
  outage.mockRestore();

  expect(await upload.offset()).toBe(1000);
  expect((await upload.put(1000)).status).toBe(200);
});

describe('a failing store', () => {
  // Linux's /dev/full answers every write as a full disk does.
  test.runIf(existsSync('/dev/full'))('a full disk gives 507 and loses nothing', async () => {
    const upload = await server.open(video);
    await upload.put(0, PART_WAY);
    const path = await server.pathOf(upload);
    await rename(path, `${path}.aside`);
    await symlink('/dev/full', path);

    expect(await upload.put(PART_WAY)).toMatchObject({ status: 507, body: { code: 'storage_full' } });
    expect(await upload.offset()).toBe(PART_WAY);

    await rename(`${path}.aside`, path);
    expect((await upload.put(PART_WAY)).status).toBe(200);
    expect(await server.holds(upload, video)).toBe(true);
  });

  test('a fault while checking the video is not held against it', async () => {
    const upload = await server.open(video);
    vi.spyOn(server.app.get(VideoStore), 'read').mockRejectedValueOnce(new Error('EIO'));

    expect((await upload.put()).status).toBe(500);
    expect(await upload.offset()).toBe(video.length - 1);
    expect((await upload.put(video.length - 1)).status).toBe(200);
  });

  test('a session whose file has vanished is gone, so that the client starts over', async () => {
    const upload = await server.open(video);
    await upload.put(0, PART_WAY);
    await rm(await server.pathOf(upload));

    expect((await upload.put(PART_WAY)).status).toBe(404);
    expect((await upload.head()).status).toBe(404);
  });
});
