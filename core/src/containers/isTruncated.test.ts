import fc from 'fast-check';
import { expect, test } from 'vitest';

import { CLIP_FILES, clipBytes, type ClipName } from '../../../test/clips/clips.ts';
import { bufferFile } from '../../../test/support/bufferFile.ts';
import { box, damagedFiles, fragments } from '../../../test/support/mp4Boxes.ts';
import { MB } from '../sizes.ts';
import { isTruncated } from './isTruncated.ts';

const truncated = (bytes: Buffer) => isTruncated(bufferFile(bytes));

test.each(Object.keys(CLIP_FILES) as ClipName[])('%s is whole', async (name) => {
  expect(await truncated(clipBytes(name))).toBe(false);
});

test.each(['tiny', 'gpsXyz', 'gpsMatroska'] as const)('%s is truncated wherever it is cut', (name) => {
  const clip = clipBytes(name);
  return fc.assert(
    fc.asyncProperty(fc.integer({ min: 64, max: clip.length - 1 }), async (length) => {
      expect(await truncated(clip.subarray(0, length))).toBe(true);
    }),
  );
});

test('a live recording is truncated when it ends within a frame, but not between two', async () => {
  const clip = clipBytes('noDuration');
  // As Chrome writes it: a cluster of no stated size, and at the end the id of a frame that never came.
  const cluster = Buffer.from('1f43b675' + 'ff' + 'e78100' + 'a3858100008000' + 'a3', 'hex');
  const fromChrome = Buffer.concat([clip, cluster]);

  expect(await truncated(clip.subarray(0, -1))).toBe(true);
  expect(await truncated(fromChrome)).toBe(false);
  expect(await truncated(fromChrome.subarray(0, -2))).toBe(true);
});

test('a file that ends right after its index is truncated', async () => {
  const clip = clipBytes('tiny');

  expect(await truncated(clip.subarray(0, clip.indexOf('mdat') - 4))).toBe(true);
});

test('padding, and what a camera appends, do not count', async () => {
  expect(
    await truncated(Buffer.concat([clipBytes('tiny'), box('free', Buffer.alloc(MB))]).subarray(0, -1)),
  ).toBe(false);
  expect(await truncated(Buffer.concat([clipBytes('tiny'), Buffer.from('camera trailer')]))).toBe(false);
});

test('what is not a video is not a truncated one', async () => {
  expect(await truncated(Buffer.alloc(0))).toBe(false);
  expect(await truncated(Buffer.from('Minutes of the morning meeting'))).toBe(false);
});

test.each([
  { count: 108_000, mediaBytes: 100 },
  { count: 3, mediaBytes: 5 * MB },
])('$count fragments are checked in a few reads', async ({ count, mediaBytes }) => {
  const whole = Buffer.concat([box('moov'), fragments(count, mediaBytes)]);
  const cut = bufferFile(whole.subarray(0, -1));

  expect(await truncated(whole)).toBe(false);
  expect(await truncated(whole.subarray(0, -mediaBytes - 8))).toBe(true);
  expect(await isTruncated(cut)).toBe(true);
  expect(cut.usage.reads).toBeLessThan(20);
});

test('any damaged file gets an answer within its bounds, in few reads and no write', () =>
  fc.assert(
    fc.asyncProperty(
      damagedFiles(...['tiny', 'fragmented', 'gpsMatroska'].map(clipBytes)),
      async (damaged) => {
        const file = bufferFile(damaged);
        await isTruncated(file);

        expect(file.usage.reads).toBeLessThan(30);
        expect(file.usage.writtenBytes).toBe(0);
      },
    ),
    { numRuns: 500 },
  ));
