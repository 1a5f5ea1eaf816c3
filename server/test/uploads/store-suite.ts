import { buffer } from 'node:stream/consumers';

import { CHUNK_BYTES } from '@shiftreel/core';
import { expect, test } from 'vitest';

import { paddedClip } from '../../../test/clips/clips.ts';
import { VideoMissingError, type VideoStore } from '../../src/uploads/stores/video-store.ts';

const large = paddedClip('tiny', CHUNK_BYTES + 5000);
const small = large.subarray(0, 1000);

/** What every store must do. */
export function testStore(store: VideoStore) {
  async function write(key: string, file: Buffer, start = 0, end = file.length) {
    const writer = await store.openWriter(key, start, file.length);
    await writer.write([file.subarray(start, start + 7), file.subarray(start + 7, end)]);
    return writer.sync().finally(() => writer.close());
  }

  const read = async (key: string, start: number, end: number) =>
    buffer(await store.read(key, { start, end }));

  test('continues from the offset that it called durable, and reads any span back', async () => {
    const key = await store.create();
    const offset = await write(key, large, 0, CHUNK_BYTES + 100);
    expect(offset).toBe(Math.floor((CHUNK_BYTES + 100) / store.partBytes) * store.partBytes);
    expect(await write(key, large, offset)).toBe(large.length);
    await store.finish(key);

    for (const [start, end] of [
      [0, large.length],
      [0, 1],
      [CHUNK_BYTES - 3, CHUNK_BYTES + 3],
    ]) {
      expect((await read(key, start, end)).equals(large.subarray(start, end))).toBe(true);
    }
  });

  test('a late writer that repeats earlier bytes does no harm', async () => {
    const key = await store.create();
    await write(key, large);
    await write(key, large, 0, CHUNK_BYTES + 100);
    await store.finish(key);

    expect((await read(key, 0, large.length)).equals(large)).toBe(true);
  });

  test('finishing twice keeps the video', async () => {
    const key = await store.create();
    await write(key, small);
    await store.finish(key);
    await store.finish(key);

    expect(await read(key, 0, small.length)).toEqual(small);
  });

  test.for(['an unfinished', 'a finished'])(
    '%s video can be removed, twice too, and stays gone',
    async (state) => {
      const key = await store.create();
      await write(key, small);
      if (state === 'a finished') await store.finish(key);
      await store.remove(key);
      await store.remove(key);

      await expect(read(key, 0, 1)).rejects.toThrow(VideoMissingError);
      await expect(write(key, small)).rejects.toThrow(VideoMissingError);
    },
  );
}
