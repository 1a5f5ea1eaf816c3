import assert from 'node:assert';

/** A copy of `original` as the app's `OpenFile`. It counts what is done to it, and fails on access out of bounds. */
export function bufferFile(original: Uint8Array) {
  const bytes = Buffer.from(original);
  const usage = { reads: 0, largestRead: 0, writtenBytes: 0 };
  const assertInside = (offset: number, length: number) =>
    assert(offset >= 0 && length >= 0 && offset + length <= bytes.length, `${length} bytes at ${offset}`);

  return {
    bytes,
    usage,
    size: bytes.length,
    async read(offset: number, length: number) {
      assertInside(offset, length);
      usage.reads += 1;
      usage.largestRead = Math.max(usage.largestRead, length);
      return new Uint8Array(bytes.subarray(offset, offset + length));
    },
    async write(offset: number, data: Uint8Array) {
      assertInside(offset, data.length);
      usage.writtenBytes += data.length;
      bytes.set(data, offset);
    },
    async close() {},
  };
}
