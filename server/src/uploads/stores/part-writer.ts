import type { Span } from '@shiftreel/core';

import type { VideoWriter } from './video-store.ts';

/** Stores one part, numbered from 1. */
type StorePart = (partNumber: number, bytes: Buffer) => Promise<unknown>;

/** Writes a span that starts on a part's edge as whole parts. It holds one part in memory, which a close drops. */
export class PartWriter implements VideoWriter {
  private readonly part: Buffer;
  private filled = 0;
  private partStart: number;

  constructor(
    private readonly span: Span,
    partBytes: number,
    private readonly storePart: StorePart,
  ) {
    this.part = Buffer.alloc(partBytes);
    this.partStart = span.start;
  }

  async write(buffers: readonly Buffer[]): Promise<void> {
    for (let rest of buffers) {
      while (rest.length > 0) {
        const copied = rest.copy(this.part, this.filled);
        this.filled += copied;
        rest = rest.subarray(copied);
        if (this.filled === this.part.length || this.partStart + this.filled === this.span.end)
          await this.flush();
      }
    }
  }

  sync(): Promise<number> {
    return Promise.resolve(this.partStart);
  }

  close(): Promise<void> {
    return Promise.resolve();
  }

  private async flush(): Promise<void> {
    await this.storePart(this.partStart / this.part.length + 1, this.part.subarray(0, this.filled));
    this.partStart += this.filled;
    this.filled = 0;
  }
}
