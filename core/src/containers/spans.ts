import { MB } from '../sizes.ts';

const TAIL_BYTES = 4 * MB;

export interface ReadableFile {
  size: number;
  read: (offset: number, length: number) => Promise<Uint8Array>;
}

/** The bytes of a file from `start` up to, but not including, `end`. */
export interface Span {
  start: number;
  end: number;
}

export function skip({ start, end }: Span, bytes: number): Span {
  return { start: Math.min(start + bytes, end), end };
}

/** Reads no more than `limit` bytes, whatever length a damaged file claims for the span. */
export function readStart(file: ReadableFile, { start, end }: Span, limit: number): Promise<Uint8Array> {
  return file.read(start, Math.min(limit, end - start));
}

/** Where `mark` last occurs. Only the file's tail is searched. */
export async function lastPlaceOf(file: ReadableFile, mark: Uint8Array): Promise<number | null> {
  const tailStart = Math.max(0, file.size - TAIL_BYTES);
  const tail = await file.read(tailStart, file.size - tailStart);
  const [initial = 0] = mark;
  for (let at = tail.lastIndexOf(initial); at > 0; at = tail.lastIndexOf(initial, at - 1)) {
    if (mark.every((byte, index) => tail[at + index] === byte)) return tailStart + at;
  }
  return null;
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
