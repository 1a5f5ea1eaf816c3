import { bigEndian, bytesOf, lastPlaceOf, latin1, type ReadableFile, readStart, type Span } from './spans.ts';

const SIZE_BYTES = 4;
const HEADER_BYTES = 8;
const LONG_HEADER_BYTES = 16;
/** Sizes that stand for something else. */
const RUNS_TO_END = 0;
const LONG_SIZE_FOLLOWS = 1;

/** What follows the size of every fragment: its type, and the header of its first child. */
const FRAGMENT_MARK = bytesOf('moof\0\0\0\x10mfhd');

export interface Box {
  type: string;
  start: number;
  body: Span;
  /** True when the box claims more bytes than there are. `body` covers those that exist. */
  cutShort: boolean;
}

/** The boxes in a span, up to the first header that makes no sense. */
export async function* boxesIn(file: ReadableFile, { start, end }: Span): AsyncGenerator<Box> {
  let box = await firstBoxIn(file, { start, end });
  while (box) {
    yield box;
    box = await firstBoxIn(file, { start: box.body.end, end });
  }
}

/** The file's own boxes. A long recording can have thousands of small fragments: the middle ones are left out. */
export async function* outerBoxes(file: ReadableFile): AsyncGenerator<Box> {
  for await (const box of boxesIn(file, { start: 0, end: file.size })) {
    if (box.type === 'moof') {
      // With no fragment's start in the file's tail, fragments are large and few.
      const mark = await lastPlaceOf(file, FRAGMENT_MARK);
      const start = Math.max(box.start, (mark ?? 0) - SIZE_BYTES);
      yield* boxesIn(file, { start, end: file.size });
      return;
    }
    yield box;
  }
}

async function firstBoxIn(file: ReadableFile, { start, end }: Span): Promise<Box | null> {
  if (end - start < HEADER_BYTES) return null;
  const header = await readStart(file, { start, end }, LONG_HEADER_BYTES);
  const isLong = bigEndian(header.subarray(0, 4)) === LONG_SIZE_FOLLOWS;
  const size = bigEndian(isLong ? header.subarray(8) : header.subarray(0, 4));
  const claimedEnd = size === RUNS_TO_END ? end : start + size;
  const body = { start: start + (isLong ? LONG_HEADER_BYTES : HEADER_BYTES), end: Math.min(claimedEnd, end) };
  if (body.end < body.start) return null;
  return { type: latin1(header.subarray(4, 8)), start, body, cutShort: claimedEnd > end };
}
