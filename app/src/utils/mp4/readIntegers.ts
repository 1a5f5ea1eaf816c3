import { bigEndian, type Box, MB, type ReadableFile, readStart, skip } from '@shiftreel/core';

/** One million 32-bit entries: over 4 hours of samples at 60 per second. */
const MAX_TABLE_BYTES = 4 * MB;

/** Reads the body of `box` after `headerBytes` as big-endian unsigned integers. A missing box has none. */
export async function readIntegers(
  file: ReadableFile,
  box: Box | undefined,
  { headerBytes = 0, integerBytes = 4 } = {},
): Promise<number[]> {
  if (!box) return [];
  const bytes = await readStart(file, skip(box.body, headerBytes), MAX_TABLE_BYTES);
  return Array.from({ length: Math.floor(bytes.length / integerBytes) }, (_, index) =>
    bigEndian(bytes.subarray(index * integerBytes, (index + 1) * integerBytes)),
  );
}
