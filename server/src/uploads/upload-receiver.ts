import type { Readable } from 'node:stream';

import { type BeforeApplicationShutdown, Injectable } from '@nestjs/common';
import { type ByteRange, formatSize } from '@shiftreel/core';

import { BodyReader } from './body-reader.ts';
import { freeBuffers } from './free-buffers.ts';
import { VideoStore, type VideoWriter } from './stores/video-store.ts';
import { CHECKPOINT_MS, type HeldUpload, UploadFence } from './upload-fence.ts';
import { invalidRange, pastOffset } from './upload-refusals.ts';

export interface Chunk {
  range: ByteRange;
  body: Readable;
}

/** Streams request bodies into the store. An offset reaches the database only after its bytes are durable. */
@Injectable()
export class UploadReceiver implements BeforeApplicationShutdown {
  private readonly running = new Map<Readable, Promise<unknown>>();

  constructor(
    private readonly store: VideoStore,
    private readonly fence: UploadFence,
  ) {}

  /** Releases the session, and gives its new offset. Null when the session was lost before that could commit. */
  receive(upload: HeldUpload, chunk: Chunk): Promise<number | null> {
    const work = this.storeAndRelease(upload, chunk).finally(() => this.running.delete(chunk.body));
    this.running.set(chunk.body, work);
    return work;
  }

  /** Cuts every running request off, which keeps its bytes, while the database is still connected. */
  async beforeApplicationShutdown(): Promise<void> {
    for (const body of this.running.keys()) body.destroy();
    await Promise.allSettled(this.running.values());
  }

  private async storeAndRelease(upload: HeldUpload, chunk: Chunk): Promise<number | null> {
    const offset = await this.storeChunk(upload, chunk).catch(async (error: unknown) => {
      await this.fence.release(upload);
      throw error;
    });
    return (await this.fence.release(upload, offset)) ? offset : null;
  }

  private async storeChunk(upload: HeldUpload, { range, body }: Chunk): Promise<number> {
    this.checkRange(upload, range);
    if (range.end <= upload.storedBytes) return upload.storedBytes;

    const writer = await this.store.openWriter(upload.storeKey, upload.storedBytes, upload.sizeBytes);
    const reader = new BodyReader(body, range, upload.storedBytes);
    try {
      for (;;) {
        const offset = await copyUntilCheckpoint(reader, writer);
        if (reader.done) return offset;
        if (!(await this.fence.checkpoint(upload, offset))) {
          body.destroy();
          return offset;
        }
      }
    } finally {
      reader.close();
      await writer.close();
    }
  }

  private checkRange({ sizeBytes, storedBytes }: HeldUpload, { start, end, total }: ByteRange): void {
    if (total !== sizeBytes) throw invalidRange(`This upload has ${sizeBytes} bytes, not ${total}`);
    if (start > storedBytes) throw pastOffset(storedBytes);
    // Such a chunk would never move the offset, and its sender would repeat it for ever.
    if (end > storedBytes && end < Math.min(storedBytes + this.store.partBytes, total)) {
      throw invalidRange(`This server takes at least ${formatSize(this.store.partBytes)} at a time`);
    }
  }
}

async function copyUntilCheckpoint(reader: BodyReader, writer: VideoWriter): Promise<number> {
  const due = performance.now() + CHECKPOINT_MS;
  for (let leftMs = CHECKPOINT_MS; leftMs > 0 && !reader.done; leftMs = due - performance.now()) {
    const batch = await reader.take(leftMs);
    if (batch.length > 0) await writer.write(batch);
    freeBuffers(batch);
  }
  return writer.sync();
}
