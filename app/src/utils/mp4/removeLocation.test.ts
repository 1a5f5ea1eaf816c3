import { KB, MB } from '@shiftreel/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { CLIP_POSITION, clipBytes, holdsPosition } from '../../../../test/clips/clips';
import { bufferFile } from '../../../../test/support/bufferFile';
import { mediaDigest } from '../../../../test/support/inspectVideo';
import { box, damagedFiles, fragments } from '../../../../test/support/mp4Boxes';
import { removeLocation } from './removeLocation';

const LOCATED = ['gpsXyz', 'gpsLoci', 'gpsKeyed', 'gpsMatroska'] as const;

const position = box('udta', box('©xyz', '\0\x12\x15\xc7', CLIP_POSITION));
const value = (text: string) => box('data', '\0\0\0\x01\0\0\0\0', text);

const table = (type: string, ...numbers: number[]) =>
  box(type, Buffer.from(Uint32Array.of(0, ...numbers).buffer).swap32());

/** Two samples of a log, a frame, one more sample and another frame. */
const withTrack = (description: Buffer) =>
  Buffer.concat([
    box('mdat', 'ab', 'cde', 'FRAME', 'fghi', 'FRAME'),
    ['stbl', 'minf', 'mdia', 'trak', 'moov'].reduce(
      (content, type) => box(type, content),
      Buffer.concat([
        box('stsd', Buffer.alloc(8), description),
        table('stsc', 2, ...[1, 2, 1], ...[2, 1, 1]),
        table('stsz', 0, 3, ...[2, 3, 4]),
        table('stco', 2, ...[8, 18]),
      ]),
    ),
  ]);

async function cleaned(...parts: Buffer[]) {
  const file = bufferFile(Buffer.concat(parts));
  await removeLocation(file);
  return file;
}

test.each(LOCATED)('%s loses its position, and keeps picture and sound bit for bit', async (name) => {
  const original = clipBytes(name);
  const { bytes, usage } = await cleaned(original);

  expect([holdsPosition(original), holdsPosition(bytes)]).toEqual([true, false]);
  expect(await mediaDigest(bytes)).toBe(await mediaDigest(original));
  expect(usage.writtenBytes).toBeLessThan(KB);
});

test.each(['ordinary', 'pcm', 'fragmented', 'noDuration', 'oddSize'] as const)(
  '%s has no position, and is not written to',
  async (name) => {
    expect((await cleaned(clipBytes(name))).usage.writtenBytes).toBe(0);
  },
);

test('of an iPhone’s entries, only those about the place are emptied', async () => {
  const names = ['location.accuracy.horizontal', 'make', 'location.ISO6709'];
  const keys = names.map((name) => box('mdta', `com.apple.quicktime.${name}`));
  const movie = (...values: string[]) => {
    const items = values.map((text, index) => box(`\0\0\0${String.fromCharCode(index + 1)}`, value(text)));
    return box(
      'moov',
      box('meta', box('hdlr'), box('keys', Buffer.alloc(8), ...keys), box('ilst', ...items)),
    );
  };

  const { bytes } = await cleaned(movie('35', 'Apple', CLIP_POSITION));

  expect(bytes).toEqual(movie('\0\0', 'Apple', '\0'.repeat(CLIP_POSITION.length)));
});

const HIDING_PLACES = {
  'in a track': box('moov', box('trak', position)),
  'in an item list': box(
    'moov',
    box('udta', box('meta', '\0\0\0\0', box('ilst', box('©xyz', value(CLIP_POSITION))))),
  ),
  'in a MOV’s XMP': box('moov', box('udta', box('XMP_', Buffer.alloc(200 * KB, ' '), CLIP_POSITION))),
  'in an MP4’s XMP': box('uuid', Buffer.from('be7acfcb97a942e89c71999491e3afac', 'hex'), CLIP_POSITION),
  'after media with a 64-bit size': Buffer.concat([
    Buffer.from('\0\0\0\x01mdat\0\0\0\0\0\0\0\x14....'),
    box('moov', position),
  ]),
  'in an index that runs to the end': Buffer.concat([Buffer.from('\0\0\0\0moov'), position]),
};

test.each(Object.entries(HIDING_PLACES))('a position %s is removed', async (_, original) => {
  expect(holdsPosition((await cleaned(original)).bytes)).toBe(false);
});

test.each([
  ['GoPro’s sensor log is blanked', box('gpmd'), '\0\0\0\0\0FRAME\0\0\0\0FRAME'],
  [
    'Apple’s timed location is blanked',
    box('mebx', 'com.apple.quicktime.location.ISO6709'),
    '\0\0\0\0\0FRAME\0\0\0\0FRAME',
  ],
  [
    'Apple’s orientation is kept',
    box('mebx', 'com.apple.quicktime.video-orientation'),
    'abcdeFRAMEfghiFRAME',
  ],
])('a track of %s, with no harm to the frames around it', async (_, description, media) => {
  const { bytes } = await cleaned(withTrack(description));

  expect(bytes.toString('latin1', 8, 8 + media.length)).toBe(media);
});

test('an hour of one fragment per frame takes a few reads of bounded size', async () => {
  const { bytes, usage } = await cleaned(box('moov', position), fragments(108_000, 100), position);

  expect(holdsPosition(bytes)).toBe(false);
  expect(usage.reads).toBeLessThan(20);
  expect(usage.largestRead).toBe(4 * MB);
});

test('any damaged file is handled within its bounds, in few reads, and a second run changes nothing', () =>
  fc.assert(
    fc.asyncProperty(damagedFiles(...LOCATED.map(clipBytes), withTrack(box('gpmd'))), async (damaged) => {
      const once = await cleaned(damaged);
      const twice = await cleaned(once.bytes);

      expect(once.usage.reads).toBeLessThan(200);
      expect(twice.bytes.equals(once.bytes)).toBe(true);
    }),
    { numRuns: 1000 },
  ));

test('without a sensor log, damage inside the index never leads to a write outside it', () => {
  const clip = clipBytes('gpsKeyed');
  const media = clip.subarray(0, clip.lastIndexOf('moov') - 4);
  const withIndexFirst = (damaged: Buffer) => [box('moov', damaged.subarray(media.length + 8)), media];

  return fc.assert(
    fc.asyncProperty(damagedFiles(clip), async (damaged) => {
      const { bytes } = await cleaned(...withIndexFirst(damaged));

      expect(bytes.subarray(-media.length).equals(media)).toBe(true);
    }),
    { numRuns: 500 },
  );
});
