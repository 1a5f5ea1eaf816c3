import { KB } from '@shiftreel/core';

export type ReadSpan = (start: number, end: number) => Promise<Buffer>;

/** How far the next element lies from the start of this header. Null where the container has ended. */
type Stride = (header: Buffer) => number | null;

const HEADER_BYTES = 16;
const WINDOW_BYTES = 256 * KB;

/**
 * Whether the file ends inside one of its container's elements. Stated and measured durations cannot tell:
 * they differ a little in whole files too, and screen recorders state none.
 */
export async function isCutOff(read: ReadSpan, sizeBytes: number, strideOf: Stride): Promise<boolean> {
  let position = 0;
  let window: Buffer = Buffer.alloc(0);
  while (position + HEADER_BYTES <= sizeBytes) {
    if (window.length < HEADER_BYTES) {
      window = await read(position, Math.min(position + WINDOW_BYTES, sizeBytes));
    }
    const stride = strideOf(window);
    if (stride === null) return false;
    position += stride;
    window = window.subarray(stride);
  }
  return position > sizeBytes;
}

/** An MP4 or QuickTime box. Size 0 runs to the end of the file, and some cameras append bytes that are no box. */
export const boxStride: Stride = (header) => {
  const shortSize = header.readUInt32BE(0);
  const size = shortSize === 1 ? Number(header.readBigUInt64BE(8)) : shortSize;
  return size >= 8 && /^[\w ]{4}$/.test(header.toString('latin1', 4, 8)) ? size : null;
};

/** A WebM or Matroska element. One of unknown size, as live recorders write them, is entered instead of skipped. */
export const ebmlStride: Stride = (header) => {
  const idBytes = varintBytes(header.readUInt8(0));
  const sizeBytes = varintBytes(header.readUInt8(idBytes));
  if (idBytes > 4 || sizeBytes > 8) return null;

  const unknownSize = (1n << BigInt(7 * sizeBytes)) - 1n;
  const size = (header.readBigUInt64BE(idBytes) >> BigInt(8 * (8 - sizeBytes))) & unknownSize;
  return idBytes + sizeBytes + (size === unknownSize ? 0 : Number(size));
};

/** An EBML number is one byte longer than its first byte has leading zeros. */
function varintBytes(firstByte: number): number {
  return Math.clz32(firstByte) - 24 + 1;
}
