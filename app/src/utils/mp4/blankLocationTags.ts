import { descendants, type Element, ELEMENT, firstElementIn, readNumber, skip } from '@shiftreel/core';

import type { OpenFile } from '../device/Files';
import { blankSpan } from './blankSpan';
import { namesLocation } from './namesLocation';

const VOID_HEADER_BYTES = 5;
const FOUR_BYTE_SIZE = 0x10;

/** No recorder puts a position into Matroska, but converters copy a phone's position into its tags. */
export async function blankLocationTags(
  file: OpenFile,
  segment: Element,
  headerElements: Element[],
): Promise<void> {
  for await (const tags of findTagsElements(file, segment, headerElements)) {
    if (await hasLocation(file, tags)) await empty(file, tags);
  }
}

/** A Tags element is either one of `headerElements` or listed in their SeekHead. */
async function* findTagsElements(
  file: OpenFile,
  segment: Element,
  headerElements: Element[],
): AsyncGenerator<Element> {
  for (const element of headerElements) {
    if (element.id === ELEMENT.tags) yield element;
    if (element.id !== ELEMENT.seekHead) continue;
    for await (const position of descendants(file, element, [ELEMENT.seek, ELEMENT.seekPosition])) {
      const listed = await firstElementIn(file, skip(segment.body, await readNumber(file, position)));
      if (listed?.id === ELEMENT.tags) yield listed;
    }
  }
}

async function hasLocation(file: OpenFile, tags: Element): Promise<boolean> {
  for await (const name of descendants(file, tags, [ELEMENT.tag, ELEMENT.simpleTag, ELEMENT.tagName])) {
    if (await namesLocation(file, name.body)) return true;
  }
  return false;
}

/** The whole list becomes padding, because one checksum covers all of it. */
function empty(file: OpenFile, { body }: Element): Promise<void> {
  const size = body.end - body.start - VOID_HEADER_BYTES;
  return blankSpan(file, body, [ELEMENT.void, FOUR_BYTE_SIZE | (size >> 24), size >> 16, size >> 8, size]);
}
