import { bigEndian, type Box, boxesIn, bytesOf, readStart, skip, type Span } from '@shiftreel/core';

import type { OpenFile } from '../device/Files';
import { blankBox } from './blankBox';
import { blankSpan } from './blankSpan';
import { findBox } from './findBox';
import { findBoxes } from './findBoxes';
import { VERSION_AND_COUNT_BYTES, VERSION_BYTES } from './headerSizes';
import { namesLocation } from './namesLocation';

const CONTAINER_TYPES = ['trak', 'udta'];
/** Vendor extensions, and padding, which can hold stale metadata after an in-place edit. */
const OPAQUE_TYPES = ['uuid', 'free', 'skip'];
const META_STRUCTURE_TYPES = ['hdlr', 'mhdr', 'keys', 'ilst'];

const VALUE_TYPE_AND_LOCALE_BYTES = 8;

/** Blanks the metadata that may contain a location in `parent`, a `moov` box or one of its descendants. */
export async function blankLocationBoxes(file: OpenFile, parent: Box): Promise<void> {
  for await (const box of boxesIn(file, parent.body)) {
    if (CONTAINER_TYPES.includes(box.type)) await blankLocationBoxes(file, box);
    else if (box.type === 'meta') await blankLocationItems(file, box);
    else if (OPAQUE_TYPES.includes(box.type)) await blankBox(file, box);
    else if (parent.type === 'udta' && !isDescriptiveTag(box.type)) await blankBox(file, box);
  }
}

/** A title, an encoder name or similar text. Any other tag may be a location, or embed one in Exif or XMP. */
function isDescriptiveTag(type: string): boolean {
  return type.startsWith('©') && type !== '©xyz';
}

/** The type of an `ilst` item is either a tag or, in Apple's format, a 1-based index into `keys`. */
async function blankLocationItems(file: OpenFile, meta: Box): Promise<void> {
  const children = await findMetaChildren(file, meta);
  for await (const child of boxesIn(file, children)) {
    if (!META_STRUCTURE_TYPES.includes(child.type)) await blankBox(file, child);
  }

  const descriptiveKeyIndexes = await findDescriptiveKeyIndexes(file, children);
  for (const ilst of await findBoxes(file, children, ['ilst'])) {
    for await (const item of boxesIn(file, ilst.body)) {
      const keyIndex = bigEndian(bytesOf(item.type));
      if (isDescriptiveTag(item.type) || descriptiveKeyIndexes.has(keyIndex)) continue;
      await blankValues(file, item);
    }
  }
}

/** In an MP4, but not in a MOV, a version field of 0 precedes the children. */
async function findMetaChildren(file: OpenFile, { body }: Box): Promise<Span> {
  const hasVersion = bigEndian(await readStart(file, body, VERSION_BYTES)) === 0;
  return hasVersion ? skip(body, VERSION_BYTES) : body;
}

async function findDescriptiveKeyIndexes(file: OpenFile, metaChildren: Span): Promise<Set<number>> {
  const keyIndexes = new Set<number>();
  const keys = await findBox(file, metaChildren, 'keys');
  if (!keys) return keyIndexes;

  let keyIndex = 0;
  for await (const key of boxesIn(file, skip(keys.body, VERSION_AND_COUNT_BYTES))) {
    keyIndex += 1;
    if (!(await namesLocation(file, key.body))) keyIndexes.add(keyIndex);
  }
  return keyIndexes;
}

/** QuickTime allows no padding between items, so the item remains and its values are zeroed. */
async function blankValues(file: OpenFile, item: Box): Promise<void> {
  for (const { body } of await findBoxes(file, item.body, ['data'])) {
    await blankSpan(file, skip(body, VALUE_TYPE_AND_LOCALE_BYTES));
  }
}
