import { descendants, type Element, ELEMENT, firstElementIn, readBlock, readNumber } from '@shiftreel/core';

import type { OpenFile } from '../device/Files';
import { blankSpan } from './blankSpan';

const SUBTITLE_TRACK_TYPE = 0x11;

/** Zeroes the subtitles of a Matroska file, because converters copy a drone's GPS subtitles into it. */
export async function blankSubtitleBlocks(
  file: OpenFile,
  segment: Element,
  headerElements: Element[],
): Promise<void> {
  const trackNumbers = await findSubtitleTrackNumbers(file, headerElements);
  if (trackNumbers.length === 0) return;

  for await (const element of walkClusters(file, segment)) {
    if (element.id === ELEMENT.cluster) await removeChecksum(file, element);
    const blockElement = await findBlockElement(file, element);
    const block = blockElement && (await readBlock(file, blockElement));
    if (!block?.trackNumber || !trackNumbers.includes(block.trackNumber)) continue;
    await blankSpan(file, block.payload);
    // ffmpeg skips the rest of a cluster after a zero-filled WebVTT block.
    await convertToVoid(file, element);
  }
}

/** Returns `element` if it is a SimpleBlock, or its Block child if it is a BlockGroup. */
async function findBlockElement(file: OpenFile, element: Element): Promise<Element | null> {
  if (element.id === ELEMENT.blockGroup) return findChild(file, element, ELEMENT.block);
  return element.id === ELEMENT.simpleBlock ? element : null;
}

async function findChild(file: OpenFile, parent: Element, id: number): Promise<Element | null> {
  for await (const child of descendants(file, parent, [id])) return child;
  return null;
}

async function findSubtitleTrackNumbers(file: OpenFile, headerElements: Element[]): Promise<number[]> {
  const trackNumbers: number[] = [];
  for (const element of headerElements) {
    if (element.id !== ELEMENT.tracks) continue;
    for await (const entry of descendants(file, element, [ELEMENT.trackEntry])) {
      if ((await readIntegerChild(file, entry, ELEMENT.trackType)) !== SUBTITLE_TRACK_TYPE) continue;
      trackNumbers.push(await readIntegerChild(file, entry, ELEMENT.trackNumber));
    }
  }
  return trackNumbers;
}

/** Returns 0 if `parent` has no child with `id`. */
async function readIntegerChild(file: OpenFile, parent: Element, id: number): Promise<number> {
  const child = await findChild(file, parent, id);
  return child ? readNumber(file, child) : 0;
}

/** Iterates in file order without recursion, because a cluster of unknown size would nest all later ones. */
async function* walkClusters(file: OpenFile, segment: Element): AsyncGenerator<Element> {
  let element = await firstElementIn(file, segment.body);
  while (element) {
    yield element;
    const start = element.id === ELEMENT.cluster ? element.body.start : element.body.end;
    element = await firstElementIn(file, { start, end: segment.body.end });
  }
}

/** Removes the optional CRC-32 element of `cluster`, since blanking invalidates it. */
async function removeChecksum(file: OpenFile, cluster: Element): Promise<void> {
  const firstChild = await firstElementIn(file, cluster.body);
  if (firstChild?.id === ELEMENT.checksum) await convertToVoid(file, firstChild);
}

/** `element` must have a 1-byte id. */
function convertToVoid(file: OpenFile, element: Element): Promise<void> {
  return file.write(element.start, Uint8Array.of(ELEMENT.void));
}
