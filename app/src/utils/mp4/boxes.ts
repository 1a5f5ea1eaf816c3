import { MB } from '@shiftreel/core';

import type { OpenFile } from '../device/Files';
import { bigEndian, bytesOf, latin1, readStart, type Span } from './spans';

const HEADER_BYTES = 8;
const LONG_HEADER_BYTES = 16;
/** Sizes that stand for something else. */
const RUNS_TO_END = 0;
const LONG_SIZE_FOLLOWS = 1;

/** What follows the size of every fragment: its type, and the header of its first child. */
const FRAGMENT_MARK = bytesOf('moof\0\0\0\x10mfhd');
const TAIL_BYTES = 4 * MB;

export interface Box {
  type: string;
  start: number;
  body: Span;
  /** True when the box claims more bytes than there are. `body` covers those that exist. */
  cutShort: boolean;
}

/** The boxes in a span, up to the first header that makes no sense. */
export async function* boxesIn(file: OpenFile, { start, end }: Span): AsyncGenerator<Box> {
  let box = await firstBoxIn(file, { start, end });
  while (box) {
    yield box;
    box = await firstBoxIn(file, { start: box.body.end, end });
  }
}

/** The file's own boxes. A long recording can have thousands of small fragments: the middle ones are left out. */
export async function* outerBoxes(file: OpenFile): AsyncGenerator<Box> {
  for await (const box of boxesIn(file, { start: 0, end: file.size })) {
    if (box.type === 'moof') {
      const start = (await lastFragmentStart(file, box.start)) ?? box.start;
      yield* boxesIn(file, { start, end: file.size });
      return;
    }
    yield box;
  }
}

async function firstBoxIn(file: OpenFile, { start, end }: Span): Promise<Box | null> {
  if (end - start < HEADER_BYTES) return null;
  const header = await readStart(file, { start, end }, LONG_HEADER_BYTES);
  const isLong = bigEndian(header.subarray(0, 4)) === LONG_SIZE_FOLLOWS;
  const size = bigEndian(isLong ? header.subarray(8) : header.subarray(0, 4));
  const claimedEnd = size === RUNS_TO_END ? end : start + size;
  const body = { start: start + (isLong ? LONG_HEADER_BYTES : HEADER_BYTES), end: Math.min(claimedEnd, end) };
  if (body.end < body.start) return null;
  return { type: latin1(header.subarray(4, 8)), start, body, cutShort: claimedEnd > end };
}

/** Null when the file's tail holds no fragment's start, in which case fragments are large and few. */
async function lastFragmentStart(file: OpenFile, firstFragmentStart: number): Promise<number | null> {
  const tailStart = Math.max(firstFragmentStart, file.size - TAIL_BYTES);
  const tail = await file.read(tailStart, file.size - tailStart);
  const [initial = 0] = FRAGMENT_MARK;
  for (let at = tail.lastIndexOf(initial); at >= 4; at = tail.lastIndexOf(initial, at - 1)) {
    if (FRAGMENT_MARK.every((byte, index) => tail[at + index] === byte)) return tailStart + at - 4;
  }
  return null;
}
