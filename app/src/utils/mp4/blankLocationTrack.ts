import { bigEndian, type Box, boxesIn, KB, latin1, MB, readStart, skip, type Span } from '@shiftreel/core';

import type { OpenFile } from '../device/Files';
import { blank } from './blank';

/** The sensor logs of GoPro, of 360° cameras, of DJI and of Sony. */
const LOG_FORMATS = ['gpmd', 'camm', 'djmd', 'rtmd'];
const APPLE_LOCATION_KEY = 'com.apple.quicktime.location';

const VERSION_BYTES = 4;
const VERSION_AND_COUNT_BYTES = 8;
/** A million samples: over an hour of the fastest log. */
const MAX_TABLE_BYTES = 4 * MB;

type Children = Partial<Record<string, Span>>;

/** Some cameras log their route in a track of its own, between the frames. Its samples become zeros. */
export async function blankLocationTrack(file: OpenFile, media: Box): Promise<void> {
  const { minf } = await childrenOf(file, media.body);
  const { stbl } = await childrenOf(file, minf);
  const tables = await childrenOf(file, stbl);
  if (!tables.stsd || !(await describesLog(file, tables.stsd))) return;

  for (const chunk of await chunksOf(file, tables)) {
    if (chunk.end <= file.size) await blank(file, chunk);
  }
}

async function childrenOf(file: OpenFile, parent: Span | undefined): Promise<Children> {
  const children: Children = {};
  if (parent) for await (const { type, body } of boxesIn(file, parent)) children[type] = body;
  return children;
}

async function describesLog(file: OpenFile, descriptions: Span): Promise<boolean> {
  const first = latin1(await readStart(file, skip(descriptions, VERSION_AND_COUNT_BYTES), 4 * KB));
  return LOG_FORMATS.includes(first.slice(4, 8)) || first.includes(APPLE_LOCATION_KEY);
}

/** Samples lie in chunks. The tables give each chunk's start, where the samples per chunk change, and each size. */
async function chunksOf(file: OpenFile, { stco, co64, stsc, stsz }: Children): Promise<Span[]> {
  const starts = await readNumbers(file, co64 ?? stco, VERSION_AND_COUNT_BYTES, co64 ? 8 : 4);
  const changes = await readNumbers(file, stsc, VERSION_AND_COUNT_BYTES);
  const [commonSize, , ...sizes] = await readNumbers(file, stsz, VERSION_BYTES);

  const samplesFromChunk = new Map<number | undefined, number | undefined>();
  for (let at = 0; at < changes.length; at += 3) samplesFromChunk.set(changes[at], changes[at + 1]);

  let [samples, samplesSoFar] = [0, 0];
  return starts.map((start, index) => {
    samples = samplesFromChunk.get(index + 1) ?? samples;
    samplesSoFar += samples;
    const ownSizes = commonSize ? [commonSize * samples] : sizes.slice(samplesSoFar - samples, samplesSoFar);
    return { start, end: ownSizes.reduce((end, size) => end + size, start) };
  });
}

async function readNumbers(
  file: OpenFile,
  table: Span | undefined,
  headerBytes: number,
  width = 4,
): Promise<number[]> {
  if (!table) return [];
  const bytes = await readStart(file, skip(table, headerBytes), MAX_TABLE_BYTES);
  return Array.from({ length: Math.floor(bytes.length / width) }, (_, index) =>
    bigEndian(bytes.subarray(index * width, (index + 1) * width)),
  );
}
