import { Readable } from 'node:stream';

import fc from 'fast-check';
import { BufferSource, BufferTarget, Conversion, Input, MP4, Mp4OutputFormat, Output } from 'mediabunny';
import { expect, test } from 'vitest';

import { CLIP_FILES, clipBytes, type ClipName } from '../../../test/clips/clips.ts';
import { probeVideo } from './probe-video.ts';

const probe = (file: Buffer) =>
  probeVideo(
    { read: async (_, { start, end }) => Readable.from(file.subarray(start, end)) },
    'key',
    file.length,
  );

test.each([
  ['rotated', { contentType: 'video/mp4', width: 180, height: 320 }],
  ['hevc', { contentType: 'video/mp4', width: 320, height: 180 }],
  ['pcm', { contentType: 'video/quicktime', width: 320, height: 180 }],
  ['noDuration', { contentType: 'video/webm', width: 320, height: 180 }],
] as const)('describes the %s clip', async (name, details) => {
  expect(await probe(clipBytes(name))).toEqual({ ...details, durationSec: expect.closeTo(3, 1) });
});

test.each(Object.keys(CLIP_FILES) as ClipName[])(
  'accepts the %s clip only when it is whole',
  async (name) => {
    const clip = clipBytes(name);
    expect(await probe(clip)).not.toBeNull();
    for (const length of [1, 100, clip.length >> 1, clip.length - 1000]) {
      expect(await probe(clip.subarray(0, length)), `${length} bytes`).toBeNull();
    }
  },
);

test('accepts a video to which the camera appended data of its own', async () => {
  const trailer = Buffer.from('\0\0\x01\n\x0e\0\0\0Image_UTC_Data1799000000000SEFT');
  expect(await probe(Buffer.concat([clipBytes('tiny'), trailer]))).toMatchObject({ width: 160 });
});

test('refuses sound without a picture', async () => {
  const input = new Input({ formats: [MP4], source: new BufferSource(clipBytes('tiny')) });
  const output = new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() });
  await (await Conversion.init({ input, output, video: { discard: true } })).execute();

  expect(await probe(Buffer.from(output.target.buffer))).toBeNull();
});

test.each([
  ['a web page', '<!doctype html><h1>Hello</h1>'],
  ['a playlist', '#EXTM3U\n#EXT-X-TARGETDURATION:1\n#EXTINF:1,\ntiny.mp4\n#EXT-X-ENDLIST\n'],
])('refuses %s', async (_, content) => {
  expect(await probe(Buffer.from(content))).toBeNull();
});

test('a damaged file is either refused or described as a video with a length', async () => {
  const damage = fc.array(fc.tuple(fc.nat(2500), fc.nat(255)), { minLength: 1, maxLength: 20 });
  const clip = fc.constantFrom<ClipName>('tiny', 'fragmented', 'noDuration');
  const property = fc.asyncProperty(clip, damage, async (name, changes) => {
    const file = clipBytes(name);
    for (const [position, byte] of changes) file[position] = byte;
    const details = await probe(file);

    expect(
      details === null || (details.contentType.startsWith('video/') && Number.isFinite(details.durationSec)),
    ).toBe(true);
  });
  await fc.assert(property);
});
