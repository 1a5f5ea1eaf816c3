import { CHUNK_BYTES, PLATFORM_LIMIT_BYTES } from '@shiftreel/core';
import fc from 'fast-check';
import { afterAll, describe, expect, test } from 'vitest';

import { clipBytes, paddedClip } from '../../../test/clips/clips.ts';
import { uploadClient } from './upload-client.ts';
import { startUploadServer } from './upload-server.ts';

const server = await startUploadServer();
afterAll(server.stop);
const video = clipBytes('tiny');

describe('opening a session', () => {
  test('gives an address under PUBLIC_URL, at offset 0', async () => {
    const upload = await server.open(video);
    const { status, headers } = await upload.head();

    expect(upload.url).toBe(`${server.env.PUBLIC_URL}/uploads/${upload.id}`);
    expect(status).toBe(204);
    expect(headers).toMatchObject({ 'upload-offset': '0', 'cache-control': 'no-store' });
    expect(headers).not.toHaveProperty('upload-file-id');
  });

  test.each([
    [PLATFORM_LIMIT_BYTES, 201],
    [PLATFORM_LIMIT_BYTES + 1, 413],
    [0, 400],
    [1.5, 400],
  ])('for %d bytes answers %d', async (sizeBytes, status) => {
    const client = await server.signIn();
    expect((await client.post('/uploads', { sizeBytes })).status).toBe(status);
  });
});

describe('sending bytes', () => {
  test.each([
    [CHUNK_BYTES - 1, [200]],
    [CHUNK_BYTES, [200]],
    [CHUNK_BYTES + 1, [204, 200]],
    [2 * CHUNK_BYTES, [204, 200]],
  ])('stores a video of %d bytes whole', async (size, statuses) => {
    const file = paddedClip('tiny', size);
    const upload = await server.open(file);
    const replies = await upload.putInChunks();

    expect(replies.map(({ status }) => status)).toEqual(statuses);
    expect(replies[0].headers['upload-offset']).toBe(String(Math.min(size, CHUNK_BYTES)));
    expect(replies.at(-1).body).toEqual({ platformFileId: upload.id });
    expect((await upload.head()).headers).toMatchObject({
      'upload-offset': String(size),
      'upload-file-id': upload.id,
    });
    expect(await server.holds(upload, file)).toBe(true);
  });

  test('in any order of ranges, a gap is a 409, the offset never goes down, and the video ends whole', async () => {
    const position = fc.nat(video.length - 1);
    const range = fc
      .tuple(fc.oneof(fc.constant(0), position), position)
      .filter(([start, end]) => start < end);
    const property = fc.asyncProperty(fc.array(range, { maxLength: 8 }), async (ranges) => {
      const upload = await server.open(video);
      let offset = 0;
      for (const [start, end] of ranges) {
        const { status, headers } = await upload.put(start, end);
        expect(status).toBe(start > offset ? 409 : 204);
        if (status === 204) offset = Math.max(offset, end);
        expect(headers['upload-offset']).toBe(String(offset));
      }
      expect((await upload.put(offset)).status).toBe(200);
      expect(await server.holds(upload, video)).toBe(true);
    });
    await fc.assert(property, { numRuns: 15 });
  });

  test('bytes below the offset are skipped, not written again', async () => {
    const upload = await server.open(video);
    await upload.put(0, 5000);
    const body = Buffer.from(video).fill(0, 0, 5000);
    const { status } = await server.nobody.request(
      'PUT',
      upload.url,
      body,
      upload.headersFor(0, body.length),
    );

    expect(status).toBe(200);
    expect(await server.holds(upload, video)).toBe(true);
  });

  test('racing and repeated requests all get the same file id', async () => {
    const upload = await server.open(video);
    const replies = [
      ...(await Promise.all([upload.put(), upload.put(), upload.put()])),
      await upload.put(0, 100),
    ];

    expect(replies).toMatchObject(Array(4).fill({ status: 200, body: { platformFileId: upload.id } }));
    expect(await server.holds(upload, video)).toBe(true);
  });

  test.each([
    ['no range', { 'content-range': '' }, 400],
    ['another total', { 'content-range': 'bytes 0-99/100' }, 400],
    ['a body longer than its range', { 'content-range': `bytes 0-98/${video.length}` }, 400],
    ['text', { 'content-type': 'text/plain' }, 415],
  ])('a request with %s is refused and stores nothing', async (_, headers, status) => {
    const upload = await server.open(video);
    const reply = await server.nobody.request('PUT', upload.url, Buffer.alloc(100), {
      ...upload.headersFor(0, 100),
      ...headers,
    });

    expect(reply.status).toBe(status);
    expect(await upload.offset()).toBe(0);
  });

  test('a body of unstated length may not outgrow its range either', async () => {
    const upload = await server.open(video);
    const put = upload.beginPut(0, 100);
    await put.sendUpTo(101);
    put.end();

    expect(await put.status).toBe(400);
    expect(await upload.offset()).toBe(0);
  });
});

describe('what is not a whole video', () => {
  test('is refused, and a client that missed the refusal is led back to it', async () => {
    const upload = await server.open(video.subarray(0, 9000));
    const refusal = { status: 422, body: { code: 'not_a_video' } };

    expect(await upload.put()).toMatchObject(refusal);
    expect(await upload.offset()).toBe(8999);
    expect(await upload.put(8999)).toMatchObject(refusal);
    await expect(server.holds(upload, video)).rejects.toThrow('ENOENT');
  });
});

test("another user's session answers as one that does not exist", async () => {
  const upload = await server.open(video);
  await upload.put(0, 100);
  const stranger = await server.signIn();

  for (const id of [upload.id, crypto.randomUUID(), 'no-such-id']) {
    const other = uploadClient(stranger, `${server.url}/uploads/${id}`, video);
    const gone = { status: 404, body: { code: 'upload_not_found' } };
    expect([await other.put(), await other.cancel(), await other.head()]).toMatchObject([
      gone,
      gone,
      { status: 404 },
    ]);
  }
  expect(await server.rowOf(upload)).toMatchObject({ state: 'open', stored_bytes: 100, epoch: 1 });
});

test('admin check tries the video store', async () => {
  expect((await server.admin('check')).stdout).toContain('Video store: works');
});
