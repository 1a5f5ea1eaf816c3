import { finished, type Readable } from 'node:stream';

import { KB, type Span } from '@shiftreel/core';

import { bodyTooLong } from './upload-refusals.ts';

/** With 1 MB, the buffers of 50 concurrent uploads trigger repeated major garbage collections. */
const BATCH_BYTES = 512 * KB;

/**
 * Reads a request's body in large batches, leaving out the bytes below `offset`.
 * Unlike a pipeline, it still hands over what had arrived when the connection broke.
 */
export class BodyReader {
  private batch: Buffer[] = [];
  private batchBytes = 0;
  private position: number;
  private ended = false;
  private wake?: () => void;

  constructor(
    private readonly body: Readable,
    private readonly span: Span,
    private readonly offset: number,
  ) {
    this.position = span.start;
    body.pause().on('data', this.gather);
    // A broken connection is no fault here: the body just ends early.
    finished(body, this.end);
  }

  get done(): boolean {
    return this.ended && this.batch.length === 0;
  }

  /** Gives a full batch, or else whatever has arrived at the body's end or after `waitMs`. */
  async take(waitMs: number): Promise<Buffer[]> {
    // A broken stream would drop what it has buffered if it flowed. `end` asks it for that instead.
    if (!this.body.destroyed) this.body.resume();
    if (!this.ended) await this.waitForBatch(waitMs);
    this.body.pause();
    if (this.position > this.span.end) throw bodyTooLong();
    const { batch } = this;
    this.batch = [];
    this.batchBytes = 0;
    return batch;
  }

  /** Lets the rest flow away unread, since most clients look at a reply only once they have sent everything. */
  close(): void {
    this.body.off('data', this.gather).resume();
  }

  private readonly gather = (chunk: Buffer): void => {
    const knownBytes = this.offset - this.position;
    this.position += chunk.length;
    if (knownBytes >= chunk.length) return;

    const fresh = knownBytes > 0 ? chunk.subarray(knownBytes) : chunk;
    this.batch.push(fresh);
    this.batchBytes += fresh.length;
    if (this.batchBytes >= BATCH_BYTES) {
      this.body.pause();
      this.wake?.();
    }
  };

  private readonly end = (): void => {
    const rest = this.body.off('data', this.gather).pause().read() as Buffer | null;
    if (rest) this.gather(rest);
    this.ended = true;
    this.wake?.();
  };

  private waitForBatch(waitMs: number): Promise<void> {
    return new Promise((resolve) => {
      const timer = setTimeout(resolve, waitMs);
      this.wake = () => {
        clearTimeout(timer);
        resolve();
      };
    });
  }
}
