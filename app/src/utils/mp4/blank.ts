import { KB, type Span } from '@shiftreel/core';

import type { OpenFile } from '../device/Files';

const BLOCK_BYTES = 64 * KB;

/** Zeros the span, apart from a `header` at its start. A small span takes one write, so it is never half done. */
export async function blank(file: OpenFile, { start, end }: Span, header: number[] = []): Promise<void> {
  for (let offset = start; offset < end; offset += BLOCK_BYTES) {
    const block = new Uint8Array(Math.min(BLOCK_BYTES, end - offset));
    if (offset === start) block.set(header);
    await file.write(offset, block);
  }
}
