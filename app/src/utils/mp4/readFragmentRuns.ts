import type { Box, ReadableFile, Span } from '@shiftreel/core';

import { findBox } from './findBox';
import { findBoxes } from './findBoxes';
import { readIntegers } from './readIntegers';
import type { Movie } from './readMovie';

// Flags of the `tfhd` and `trun` boxes (ISO/IEC 14496-12), in the order of the optional fields that they enable.
const TFHD = {
  baseOffset: 0x1,
  descriptionIndex: 0x2,
  sampleDuration: 0x8,
  sampleSize: 0x10,
  baseIsMoof: 0x20000,
};
const TRUN = {
  dataOffset: 0x1,
  firstSampleFlags: 0x4,
  sampleDuration: 0x100,
  sampleSize: 0x200,
  sampleFlags: 0x400,
  timeOffset: 0x800,
};
const TRUN_SAMPLE_FLAGS = [TRUN.sampleDuration, TRUN.sampleSize, TRUN.sampleFlags, TRUN.timeOffset];

/** The byte range of consecutive samples of one track. */
interface SampleRun extends Span {
  trackId: number;
}

interface FragmentHeader {
  trackId: number;
  baseOffset?: number;
  sampleSize?: number;
}

/** Returns the sample runs that the `moof` box of a fragmented MP4 lists. */
export async function readFragmentRuns(file: ReadableFile, movie: Movie, moof: Box): Promise<SampleRun[]> {
  const runs: SampleRun[] = [];
  let previousEnd = moof.start;
  for (const traf of await findBoxes(file, moof.body, ['traf'])) {
    const header = await readFragmentHeader(file, moof, traf);
    const baseOffset = header.baseOffset ?? previousEnd;
    const sampleSize = header.sampleSize ?? movie.defaultSampleSizes.get(header.trackId) ?? 0;
    previousEnd = baseOffset;
    for (const trun of await findBoxes(file, traf.body, ['trun'])) {
      const { dataOffset, byteCount } = await readRun(file, trun, sampleSize);
      const start = dataOffset === null ? previousEnd : baseOffset + dataOffset;
      previousEnd = start + byteCount;
      runs.push({ trackId: header.trackId, start, end: previousEnd });
    }
  }
  return runs;
}

async function readFragmentHeader(file: ReadableFile, moof: Box, traf: Box): Promise<FragmentHeader> {
  const tfhd = await findBox(file, traf.body, 'tfhd');
  const [flags = 0, trackId = 0, ...fields] = await readIntegers(file, tfhd);
  const header: FragmentHeader = { trackId };
  if (flags & TFHD.baseIsMoof) header.baseOffset = moof.start;
  if (flags & TFHD.baseOffset) {
    const [highBits = 0, lowBits = 0] = fields.splice(0, 2);
    header.baseOffset = highBits * 2 ** 32 + lowBits;
  }
  if (flags & TFHD.descriptionIndex) fields.shift();
  if (flags & TFHD.sampleDuration) fields.shift();
  if (flags & TFHD.sampleSize) header.sampleSize = fields.shift();
  return header;
}

async function readRun(
  file: ReadableFile,
  trun: Box,
  defaultSampleSize: number,
): Promise<{ dataOffset: number | null; byteCount: number }> {
  const [flags = 0, sampleCount = 0, ...fields] = await readIntegers(file, trun);
  // `| 0` converts the field to the signed integer that it is.
  const dataOffset = flags & TRUN.dataOffset ? (fields.shift() ?? 0) | 0 : null;
  if (flags & TRUN.firstSampleFlags) fields.shift();
  if (!(flags & TRUN.sampleSize)) return { dataOffset, byteCount: sampleCount * defaultSampleSize };

  const sampleFields = TRUN_SAMPLE_FLAGS.filter((flag) => flags & flag);
  const sampleSizes = fields.filter(
    (_, index) => sampleFields[index % sampleFields.length] === TRUN.sampleSize,
  );
  return { dataOffset, byteCount: sampleSizes.reduce((total, size) => total + size, 0) };
}
