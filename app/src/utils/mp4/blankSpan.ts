import { KB, type Span } from '@shiftreel/core';

import type { OpenFile } from '../device/Files';

const BLOCK_BYTES = 64 * KB;

/** Zeroes the span, except for `header` at its start. A span of up to `BLOCK_BYTES` takes a single write. */
export async function blankSpan(file: OpenFile, { start, end }: Span, header: number[] = []): Promise<void> {
  for (let offset = start; offset < end; offset += BLOCK_BYTES) {
    const block = new Uint8Array(Math.min(BLOCK_BYTES, end - offset));
    if (offset === start) block.set(header);
    await file.write(offset, block);
  }
}
