import { descendants, ELEMENT, findSegment, KB, readBlock } from '@shiftreel/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { CLIP_POSITION, clipBytes, holdsPosition } from '../../../../test/clips/clips';
import { bufferFile } from '../../../../test/support/bufferFile';
import { mediaDigest } from '../../../../test/support/inspectVideo';
import { box, damagedFiles, fragments } from '../../../../test/support/mp4Boxes';
import { removeLocation } from './removeLocation';

const METADATA_CLIPS = ['gpsXyz', 'gpsLoci', 'gpsKeyed', 'gpsMatroska'] as const;
const SUBTITLE_CLIPS = ['gpsSubtitles', 'gpsSubtitlesFragmented', 'gpsSubtitlesMatroska'] as const;
const GPS_CLIPS = [...METADATA_CLIPS, ...SUBTITLE_CLIPS];

const position = box('udta', box('©xyz', '\0\x12\x15\xc7', CLIP_POSITION));
const value = (text: string) => box('data', '\0\0\0\x01\0\0\0\0', text);

function buildTable(type: string, ...integers: number[]) {
  return box(type, Buffer.from(Uint32Array.from(integers).buffer).swap32());
}

/** The lower-case letters are three samples of one track, interleaved with two video frames. */
const SAMPLE_DATA = 'abcdeFRAMEfghiFRAME';
const BLANKED_SAMPLE_DATA = '\0\0\0\0\0FRAME\0\0\0\0FRAME';

function buildMovieWithTrack(handlerType: string, sampleEntry: Buffer) {
  const sampleTable = box(
    'stbl',
    box('stsd', Buffer.alloc(8), sampleEntry),
    buildTable('stsc', 0, 2, ...[1, 2, 1], ...[2, 1, 1]),
    buildTable('stsz', 0, 0, 3, ...[2, 3, 4]),
    buildTable('stco', 0, 2, ...[8, 18]),
  );
  const media = box('mdia', box('hdlr', Buffer.alloc(8), handlerType), box('minf', sampleTable));
  return Buffer.concat([box('mdat', SAMPLE_DATA), box('moov', box('trak', media))]);
}

async function removeLocationFrom(...parts: Buffer[]) {
  const file = bufferFile(Buffer.concat(parts));
  await removeLocation(file);
  return file;
}

test.each(GPS_CLIPS)('%s loses its position, and keeps picture and sound bit for bit', async (name) => {
  const original = clipBytes(name);
  const { bytes, usage } = await removeLocationFrom(original);

  expect([holdsPosition(original), holdsPosition(bytes)]).toEqual([true, false]);
  expect(await mediaDigest(bytes)).toBe(await mediaDigest(original));
  expect(usage.writtenBytes).toBeLessThan(KB);
});

test.each(['ordinary', 'pcm', 'fragmented', 'noDuration', 'oddSize'] as const)(
  '%s has no position, and is not written to',
  async (name) => {
    expect((await removeLocationFrom(clipBytes(name))).usage.writtenBytes).toBe(0);
  },
);

test('only the location items of iPhone metadata are zeroed', async () => {
  const names = ['location.accuracy.horizontal', 'make', 'location.ISO6709'];
  const keys = names.map((name) => box('mdta', `com.apple.quicktime.${name}`));
  const movie = (...values: string[]) => {
    const items = values.map((text, index) => box(`\0\0\0${String.fromCharCode(index + 1)}`, value(text)));
    return box(
      'moov',
      box('meta', box('hdlr'), box('keys', Buffer.alloc(8), ...keys), box('ilst', ...items)),
    );
  };

  const { bytes } = await removeLocationFrom(movie('35', 'Apple', CLIP_POSITION));

  expect(bytes).toEqual(movie('\0\0', 'Apple', '\0'.repeat(CLIP_POSITION.length)));
});

const FILES_WITH_POSITION = {
  'in a track': box('moov', box('trak', position)),
  'in an item list': box(
    'moov',
    box('udta', box('meta', '\0\0\0\0', box('ilst', box('©xyz', value(CLIP_POSITION))))),
  ),
  'in a MOV’s XMP': box('moov', box('udta', box('XMP_', Buffer.alloc(200 * KB, ' '), CLIP_POSITION))),
  'in an MP4’s XMP': Buffer.concat([
    box('moov'),
    box('uuid', Buffer.from('be7acfcb97a942e89c71999491e3afac', 'hex'), CLIP_POSITION),
  ]),
  'in the Exif data of a Canon thumbnail': box('moov', box('udta', box('CNTH', box('CNDA', CLIP_POSITION)))),
  'in the Exif data of cover art': box(
    'moov',
    box('udta', box('meta', '\0\0\0\0', box('ilst', box('covr', value(CLIP_POSITION))))),
  ),
  'in the XML of a `meta` box': box('moov', box('meta', '\0\0\0\0', box('xml ', CLIP_POSITION))),
  'in padding that an editor left behind': box('moov', box('free', position)),
  'in a second `moov` box': Buffer.concat([box('moov'), box('moov', position)]),
  'between fragments': Buffer.concat([
    box('moov'),
    fragments(2, 100),
    box('free', CLIP_POSITION),
    fragments(2, 100),
  ]),
  'after the last fragment': Buffer.concat([box('moov'), fragments(2, 100), position]),
  'in a top-level vendor box': Buffer.concat([box('free', box('gps ', CLIP_POSITION)), box('moov')]),
  'in a trailer that parses as a box': Buffer.concat([
    clipBytes('tiny'),
    Buffer.from(`TRAILER ${CLIP_POSITION}`),
  ]),
  'in a trailer that is not a box': Buffer.concat([
    clipBytes('tiny'),
    Buffer.from(`\0\0\0\x02${CLIP_POSITION}`),
  ]),
  'in a dashcam’s record between frames': Buffer.concat([
    box('mdat', box('free', 'GPS ', CLIP_POSITION)),
    box('moov', buildTable('gps ', 0x101, 1, 8, 12 + CLIP_POSITION.length)),
  ]),
  'after media with a 64-bit size': Buffer.concat([
    Buffer.from('\0\0\0\x01mdat\0\0\0\0\0\0\0\x14....'),
    box('moov', position),
  ]),
  'in an index that runs to the end': Buffer.concat([Buffer.from('\0\0\0\0moov'), position]),
};

test.each(Object.entries(FILES_WITH_POSITION))('a position %s is removed', async (_, original) => {
  expect(holdsPosition((await removeLocationFrom(original)).bytes)).toBe(false);
});

test.each([
  ['a GoPro sensor track', 'meta', box('gpmd')],
  ['a dashcam text track', 'text', box('text')],
  ['an Apple location track', 'meta', box('mebx', 'com.apple.quicktime.location.ISO6709')],
])(
  'the samples of %s are zeroed, and the frames between them are unchanged',
  async (_, handlerType, sampleEntry) => {
    const { bytes } = await removeLocationFrom(buildMovieWithTrack(handlerType, sampleEntry));

    expect(bytes.toString('latin1')).toContain(BLANKED_SAMPLE_DATA);
  },
);

test.each([
  ['a timecode track', 'tmcd', box('tmcd')],
  ['an Apple orientation track', 'meta', box('mebx', 'com.apple.quicktime.video-orientation')],
])('%s is unchanged', async (_, handlerType, sampleEntry) => {
  const original = buildMovieWithTrack(handlerType, sampleEntry);

  expect((await removeLocationFrom(original)).bytes).toEqual(original);
});

test('frames outside an `mdat` box with a wrong size are unchanged', async () => {
  const original = clipBytes('tiny');
  original.writeUInt32BE(8, original.indexOf('mdat') - 4);

  expect((await removeLocationFrom(original)).usage.writtenBytes).toBe(0);
});

test('GPS subtitles outside an `mdat` box with a wrong size are zeroed', async () => {
  const original = clipBytes('gpsSubtitles');
  // Shrinks `mdat` to its header. Its former body then parses as a box of an unknown type.
  const mdatOffset = original.indexOf('mdat') - 4;
  original.writeUInt32BE(original.readUInt32BE(mdatOffset) - 8, mdatOffset + 8);
  original.writeUInt32BE(8, mdatOffset);

  expect(holdsPosition((await removeLocationFrom(original)).bytes)).toBe(false);
});

test('a GPS index that points at frames causes no write', async () => {
  const gpsIndex = buildTable('gps ', 0x101, 1, 8, SAMPLE_DATA.length);

  const { usage } = await removeLocationFrom(box('mdat', SAMPLE_DATA), box('moov', gpsIndex));

  expect(usage.writtenBytes).toBe(0);
});

test('the subtitle blocks of a Matroska file become Void elements', async () => {
  const file = await removeLocationFrom(clipBytes('gpsSubtitlesMatroska'));

  const trackNumbers = new Set();
  const blockPath = [ELEMENT.cluster, ELEMENT.blockGroup, ELEMENT.block];
  for await (const block of descendants(file, await findSegment(file), blockPath)) {
    trackNumbers.add((await readBlock(file, block)).trackNumber);
  }
  const subtitleTrackNumber = 3;
  expect(trackNumbers).not.toContain(subtitleTrackNumber);
});

test('a fragmented file takes one 16-byte read per top-level box', async () => {
  const fragmentCount = 10_000;

  const { usage } = await removeLocationFrom(box('moov', position), fragments(fragmentCount, 100));

  expect(usage.reads).toBeLessThan(2 * fragmentCount + 20);
  expect(usage.largestRead).toBe(16);
});

const sensorMovie = buildMovieWithTrack('meta', box('gpmd'));

test('a corrupt file without subtitles takes fewer than 200 reads', () =>
  fc.assert(
    fc.asyncProperty(damagedFiles(...METADATA_CLIPS.map(clipBytes), sensorMovie), async (corruptBytes) => {
      const { usage } = await removeLocationFrom(corruptBytes);

      expect(usage.reads).toBeLessThan(200);
    }),
    { numRuns: 1000 },
  ));

test('a second call on a corrupt file changes nothing', () =>
  fc.assert(
    fc.asyncProperty(damagedFiles(...GPS_CLIPS.map(clipBytes), sensorMovie), async (corruptBytes) => {
      const firstResult = await removeLocationFrom(corruptBytes);
      const secondResult = await removeLocationFrom(firstResult.bytes);

      expect(secondResult.bytes.equals(firstResult.bytes)).toBe(true);
    }),
    { numRuns: 1000 },
  ));

test('without a location track, a corrupt `moov` box causes no write outside it', () => {
  const clip = clipBytes('gpsKeyed');
  const media = clip.subarray(0, clip.lastIndexOf('moov') - 4);
  const withIndexFirst = (damaged: Buffer) => [box('moov', damaged.subarray(media.length + 8)), media];

  return fc.assert(
    fc.asyncProperty(damagedFiles(clip), async (damaged) => {
      const { bytes } = await removeLocationFrom(...withIndexFirst(damaged));

      expect(bytes.subarray(-media.length).equals(media)).toBe(true);
    }),
    { numRuns: 500 },
  );
});
