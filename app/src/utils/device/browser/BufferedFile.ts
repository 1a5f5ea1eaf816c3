import { MB } from '@shiftreel/core';

import type { OpenFile } from '../Files';

/** Serves nearby reads and writes from one buffer, since each file access takes milliseconds. Calls must not overlap. */
export class BufferedFile implements OpenFile {
  readonly size: number;
  private buffer: Uint8Array = new Uint8Array();
  private bufferOffset = 0;
  private isDirty = false;

  constructor(
    private readonly file: OpenFile,
    private readonly bufferBytes = MB,
  ) {
    this.size = file.size;
  }

  async read(offset: number, length: number): Promise<Uint8Array> {
    return (await this.loadRange(offset, length)).slice();
  }

  async write(offset: number, bytes: Uint8Array): Promise<void> {
    (await this.loadRange(offset, bytes.length)).set(bytes);
    this.isDirty = true;
  }

  async close(): Promise<void> {
    await this.flushBuffer();
    await this.file.close();
  }

  /** Returns a view of the range within the buffer. */
  private async loadRange(offset: number, length: number): Promise<Uint8Array> {
    if (offset < this.bufferOffset || offset + length > this.bufferOffset + this.buffer.length) {
      await this.flushBuffer();
      const readLength = Math.min(Math.max(length, this.bufferBytes), this.size - offset);
      this.buffer = await this.file.read(offset, readLength);
      this.bufferOffset = offset;
    }
    const index = offset - this.bufferOffset;
    return this.buffer.subarray(index, index + length);
  }

  private async flushBuffer(): Promise<void> {
    if (this.isDirty) await this.file.write(this.bufferOffset, this.buffer);
    this.isDirty = false;
  }
}
