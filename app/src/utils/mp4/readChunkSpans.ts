import type { ReadableFile, Span } from '@shiftreel/core';

import { findBox } from './findBox';
import { VERSION_AND_COUNT_BYTES, VERSION_BYTES } from './headerSizes';
import { readIntegers } from './readIntegers';
import type { Track } from './readMovie';

/** An `stsc` entry is the first chunk's number, its sample count and a sample description index. */
const STSC_FIELD_COUNT = 3;

/** Returns the byte range of each chunk of samples that the track's sample table lists. */
export async function readChunkSpans(file: ReadableFile, { sampleTable }: Track): Promise<Span[]> {
  const chunkOffsets = await readChunkOffsets(file, sampleTable);
  const sampleCountByFirstChunk = await readSampleCounts(file, sampleTable);
  const stsz = await findBox(file, sampleTable, 'stsz');
  const [fixedSize, , ...sampleSizes] = await readIntegers(file, stsz, { headerBytes: VERSION_BYTES });

  let samplesPerChunk = 0;
  let sampleIndex = 0;
  return chunkOffsets.map((start, chunkIndex) => {
    samplesPerChunk = sampleCountByFirstChunk.get(chunkIndex + 1) ?? samplesPerChunk;
    const chunkBytes = fixedSize
      ? fixedSize * samplesPerChunk
      : sampleSizes
          .slice(sampleIndex, sampleIndex + samplesPerChunk)
          .reduce((total, size) => total + size, 0);
    sampleIndex += samplesPerChunk;
    return { start, end: start + chunkBytes };
  });
}

async function readChunkOffsets(file: ReadableFile, sampleTable: Span): Promise<number[]> {
  const stco = await findBox(file, sampleTable, 'stco');
  if (stco) return readIntegers(file, stco, { headerBytes: VERSION_AND_COUNT_BYTES });
  const co64 = await findBox(file, sampleTable, 'co64');
  return readIntegers(file, co64, { headerBytes: VERSION_AND_COUNT_BYTES, integerBytes: 8 });
}

/** Maps a 1-based chunk number to the samples per chunk from that chunk onwards. */
async function readSampleCounts(file: ReadableFile, sampleTable: Span): Promise<Map<number, number>> {
  const stsc = await findBox(file, sampleTable, 'stsc');
  const fields = await readIntegers(file, stsc, { headerBytes: VERSION_AND_COUNT_BYTES });
  const sampleCounts = new Map<number, number>();
  for (let index = 0; index < fields.length; index += STSC_FIELD_COUNT) {
    const [firstChunk = 0, samplesPerChunk = 0] = fields.slice(index, index + STSC_FIELD_COUNT);
    sampleCounts.set(firstChunk, samplesPerChunk);
  }
  return sampleCounts;
}
