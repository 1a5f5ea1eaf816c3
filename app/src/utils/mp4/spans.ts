import { KB } from '@shiftreel/core';

import type { OpenFile } from '../device/Files';

const BLOCK_BYTES = 64 * KB;

/** The bytes of a file from `start` up to, but not including, `end`. */
export interface Span {
  start: number;
  end: number;
}

export function skip({ start, end }: Span, bytes: number): Span {
  return { start: Math.min(start + bytes, end), end };
}

/** Reads no more than `limit` bytes, whatever length a damaged file claims for the span. */
export function readStart(file: OpenFile, { start, end }: Span, limit: number): Promise<Uint8Array> {
  return file.read(start, Math.min(limit, end - start));
}

/** Zeros the span, apart from a `header` at its start. A small span takes one write, so it is never half done. */
export async function blank(file: OpenFile, { start, end }: Span, header: number[] = []): Promise<void> {
  for (let offset = start; offset < end; offset += BLOCK_BYTES) {
    const block = new Uint8Array(Math.min(BLOCK_BYTES, end - offset));
    if (offset === start) block.set(header);
    await file.write(offset, block);
  }
}

export function latin1(bytes: Uint8Array): string {
  return String.fromCharCode(...bytes);
}

export function bytesOf(latin1Text: string): Uint8Array {
  return Uint8Array.from(latin1Text, (letter) => letter.charCodeAt(0));
}

export function bigEndian(bytes: Uint8Array): number {
  return bytes.reduce((value, byte) => value * 256 + byte, 0);
}

/** Whether the span holds a name like `com.apple.quicktime.location.ISO6709`. */
export async function namesLocation(file: OpenFile, name: Span): Promise<boolean> {
  return /location|gps/i.test(latin1(await readStart(file, name, 256)));
}
