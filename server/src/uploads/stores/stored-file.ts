import { KB, MB, type ReadableFile } from '@shiftreel/core';

import type { VideoStore } from './video-store.ts';

const FIRST_READ_BYTES = 16 * KB;
const MAX_READ_AHEAD_BYTES = 4 * MB;

/**
 * Random access to a finished video. It reads further ahead each time, so an indexed file costs a few small reads
 * and a walk through one without an index still takes few requests.
 */
export class StoredFile implements ReadableFile {
  /** What the store has thrown, for a caller whose parser would hide the cause. */
  readonly faults: unknown[] = [];
  private readAheadBytes = FIRST_READ_BYTES;
  private ahead = { start: 0, bytes: Buffer.alloc(0) };

  constructor(
    private readonly store: Pick<VideoStore, 'read'>,
    private readonly key: string,
    readonly size: number,
  ) {}

  async read(offset: number, length: number): Promise<Uint8Array> {
    if (length === 0) return new Uint8Array();
    let { ahead } = this;
    if (offset < ahead.start || offset + length > ahead.start + ahead.bytes.length) {
      const end = Math.min(offset + Math.max(length, this.readAheadBytes), this.size);
      this.readAheadBytes = Math.min(2 * this.readAheadBytes, MAX_READ_AHEAD_BYTES);
      this.ahead = ahead = { start: offset, bytes: await this.fetch(offset, end) };
    }
    return ahead.bytes.subarray(offset - ahead.start, offset - ahead.start + length);
  }

  private async fetch(start: number, end: number): Promise<Buffer<ArrayBuffer>> {
    try {
      const stream = await this.store.read(this.key, { start, end });
      return Buffer.concat((await stream.toArray()) as Buffer[]);
    } catch (error) {
      this.faults.push(error);
      throw error;
    }
  }
}
