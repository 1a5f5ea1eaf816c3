import {
  descendants,
  type Element,
  ELEMENT,
  elementsIn,
  firstElementIn,
  readBlock,
  readNumber,
} from '@shiftreel/core';

import type { OpenFile } from '../device/Files';
import { blankSpan } from './blankSpan';

const SUBTITLE_TRACK_TYPE = 0x11;
const BLOCK_CONTAINER_IDS = [ELEMENT.cluster, ELEMENT.blockGroup];
const BLOCK_IDS = [ELEMENT.simpleBlock, ELEMENT.block];

/** Zeroes the subtitles of a Matroska file, because converters copy a drone's GPS subtitles into it. */
export async function blankSubtitleBlocks(file: OpenFile, segment: Element): Promise<void> {
  const trackNumbers = await findSubtitleTrackNumbers(file, segment);
  if (trackNumbers.length === 0) return;

  for await (const element of walkClusters(file, segment)) {
    if (element.id === ELEMENT.cluster) await removeChecksum(file, element);
    if (!BLOCK_IDS.includes(element.id)) continue;
    const block = await readBlock(file, element);
    if (block?.trackNumber && trackNumbers.includes(block.trackNumber)) await blankSpan(file, block.payload);
  }
}

async function findSubtitleTrackNumbers(file: OpenFile, segment: Element): Promise<number[]> {
  const trackNumbers: number[] = [];
  for await (const element of elementsIn(file, segment.body)) {
    if (element.id === ELEMENT.cluster) break;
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
  for await (const child of descendants(file, parent, [id])) return readNumber(file, child);
  return 0;
}

/** Iterates in file order without recursion, because a cluster of unknown size would nest all later ones. */
async function* walkClusters(file: OpenFile, segment: Element): AsyncGenerator<Element> {
  let element = await firstElementIn(file, segment.body);
  while (element) {
    yield element;
    const start = BLOCK_CONTAINER_IDS.includes(element.id) ? element.body.start : element.body.end;
    element = await firstElementIn(file, { start, end: segment.body.end });
  }
}

/** Converts the optional CRC-32 element of `cluster` to a Void element, since blanking invalidates it. */
async function removeChecksum(file: OpenFile, cluster: Element): Promise<void> {
  const firstChild = await firstElementIn(file, cluster.body);
  if (firstChild?.id === ELEMENT.checksum) await file.write(cluster.body.start, Uint8Array.of(ELEMENT.void));
}
