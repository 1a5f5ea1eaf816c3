import { bigEndian, bytesOf, lastPlaceOf, type ReadableFile, readStart, skip, type Span } from './spans.ts';

/** Matroska, and so WebM, is a tree of elements as MP4 is one of boxes. */
export const ELEMENT = {
  signature: 0x1a45dfa3,
  segment: 0x18538067,
  seekHead: 0x114d9b74,
  seek: 0x4dbb,
  seekPosition: 0x53ac,
  tracks: 0x1654ae6b,
  trackEntry: 0xae,
  trackNumber: 0xd7,
  trackType: 0x83,
  cluster: 0x1f43b675,
  checksum: 0xbf,
  timestamp: 0xe7,
  simpleBlock: 0xa3,
  blockGroup: 0xa0,
  block: 0xa1,
  tags: 0x1254c367,
  tag: 0x7373,
  simpleTag: 0x67c8,
  tagName: 0x45a3,
  void: 0xec,
};

const CLUSTER_MARK = bytesOf('\x1f\x43\xb6\x75');
const MAX_ID_BYTES = 4;
const MAX_SIZE_BYTES = 8;
const BLOCK_TIMESTAMP_AND_FLAGS_BYTES = 3;

export interface Element {
  id: number;
  start: number;
  body: Span;
  /** True when the element claims more bytes than there are. `body` covers those that exist. */
  cutShort: boolean;
  /** True when it was written live and states no size. `body` then runs to the end of its parent. */
  openEnded: boolean;
}

/** The element that holds the whole recording. Null when the file is not Matroska. */
export async function findSegment(file: ReadableFile): Promise<Element | null> {
  const first = await firstElementIn(file, { start: 0, end: file.size });
  if (first?.id !== ELEMENT.signature) return null;
  const second = await firstElementIn(file, { start: first.body.end, end: file.size });
  return second?.id === ELEMENT.segment ? second : null;
}

/** Null when no cluster starts in the file's tail. */
export async function findLastCluster(file: ReadableFile): Promise<Element | null> {
  const start = await lastPlaceOf(file, CLUSTER_MARK);
  const cluster = start === null ? null : await firstElementIn(file, { start, end: file.size });
  // The same four bytes can occur in the picture by chance.
  const firstChild = cluster && (await firstElementIn(file, cluster.body));
  return firstChild?.id === ELEMENT.timestamp ? cluster : null;
}

/** The elements in a span, up to the first header that makes no sense. */
export async function* elementsIn(file: ReadableFile, { start, end }: Span): AsyncGenerator<Element> {
  let element = await firstElementIn(file, { start, end });
  while (element) {
    yield element;
    element = await firstElementIn(file, { start: element.body.end, end });
  }
}

/** The elements that a path of ids leads to from `parent`. */
export async function* descendants(
  file: ReadableFile,
  parent: Element,
  path: number[],
): AsyncGenerator<Element> {
  const [id, ...rest] = path;
  for await (const child of elementsIn(file, parent.body)) {
    if (child.id !== id) continue;
    if (rest.length === 0) yield child;
    else yield* descendants(file, child, rest);
  }
}

export async function readNumber(file: ReadableFile, { body }: Element): Promise<number> {
  return bigEndian(await readStart(file, body, MAX_SIZE_BYTES));
}

/** Parses the header of a Block or SimpleBlock element. Returns null if the header is invalid. */
export async function readBlock(
  file: ReadableFile,
  { body }: Element,
): Promise<{ trackNumber: number | null; payload: Span } | null> {
  const trackField = leadingField(await readStart(file, body, MAX_SIZE_BYTES), MAX_SIZE_BYTES);
  if (!trackField) return null;
  return {
    trackNumber: statedSize(trackField),
    payload: skip(body, trackField.length + BLOCK_TIMESTAMP_AND_FLAGS_BYTES),
  };
}

export async function firstElementIn(file: ReadableFile, { start, end }: Span): Promise<Element | null> {
  if (start >= end) return null;
  const header = await readStart(file, { start, end }, MAX_ID_BYTES + MAX_SIZE_BYTES);
  const id = leadingField(header, MAX_ID_BYTES);
  const size = id && leadingField(header.subarray(id.length), MAX_SIZE_BYTES);
  if (!size) return null;
  const bodyStart = start + id.length + size.length;
  const bodyBytes = statedSize(size);
  const claimedEnd = bodyBytes === null ? end : bodyStart + bodyBytes;
  return {
    id: bigEndian(id),
    start,
    body: { start: bodyStart, end: Math.min(claimedEnd, end) },
    cutShort: claimedEnd > end,
    openEnded: bodyBytes === null,
  };
}

/** The place of a field's first set bit is its length in bytes. */
function leadingField(bytes: Uint8Array, maxLength: number): Uint8Array | null {
  const length = Math.clz32(bytes[0] ?? 0) - 23;
  return length <= Math.min(maxLength, bytes.length) ? bytes.subarray(0, length) : null;
}

/** Null when all bits are set, which is how a live recorder says that it does not know yet. */
function statedSize(field: Uint8Array): number | null {
  const maskAt = (index: number): number => (index === 0 ? 0xff >> field.length : 0xff);
  const digits = field.map((byte, index) => byte & maskAt(index));
  return digits.every((digit, index) => digit === maskAt(index)) ? null : bigEndian(digits);
}
