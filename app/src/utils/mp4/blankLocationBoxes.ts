import { bigEndian, type Box, boxesIn, bytesOf, latin1, readStart, skip, type Span } from '@shiftreel/core';

import type { OpenFile } from '../device/Files';
import { blank } from './blank';
import { blankLocationTrack } from './blankLocationTrack';
import { namesLocation } from './namesLocation';

const PARENTS = ['moov', 'trak', 'udta'];
/** Android's spelling, 3GPP's, and the XMP packet into which editors copy either. */
const LOCATION_BOXES = ['©xyz', 'loci', 'XMP_'];
const XMP_UUID = '\xbe\x7a\xcf\xcb\x97\xa9\x42\xe8\x9c\x71\x99\x94\x91\xe3\xaf\xac';

const VERSION_BYTES = 4;
const KEY_COUNT_BYTES = 4;
const VALUE_TYPE_AND_LOCALE_BYTES = 8;

export async function blankLocationBoxes(file: OpenFile, boxes: AsyncIterable<Box>): Promise<void> {
  for await (const box of boxes) {
    if (PARENTS.includes(box.type)) await blankLocationBoxes(file, boxesIn(file, box.body));
    else if (box.type === 'mdia') await blankLocationTrack(file, box);
    else if (box.type === 'meta') await blankLocationItems(file, box);
    else if (await holdsLocation(file, box)) await turnIntoPadding(file, box);
  }
}

async function holdsLocation(file: OpenFile, { type, body }: Box): Promise<boolean> {
  if (type === 'uuid') return latin1(await readStart(file, body, XMP_UUID.length)) === XMP_UUID;
  return LOCATION_BOXES.includes(type);
}

/** What marks the box goes last, so that a repeated run still finds one that is half blank. */
async function turnIntoPadding(file: OpenFile, box: Box): Promise<void> {
  await blank(file, skip(box.body, box.type === 'uuid' ? XMP_UUID.length : 0));
  await file.write(box.start + 4, bytesOf('free'));
}

/** Apple's spelling: `keys` lists names, and an item in `ilst` has the number of its name as its type. */
async function blankLocationItems(file: OpenFile, meta: Box): Promise<void> {
  let locationKeys: number[] = [];
  let items: Span | null = null;
  for await (const { type, body } of boxesIn(file, await childrenOfMeta(file, meta))) {
    if (type === 'keys') locationKeys = await findLocationKeys(file, body);
    if (type === 'ilst') items = body;
  }
  if (!items) return;

  for await (const item of boxesIn(file, items)) {
    if (LOCATION_BOXES.includes(item.type) || locationKeys.includes(bigEndian(bytesOf(item.type)))) {
      await blankValues(file, item);
    }
  }
}

/** In an MP4, but not in a MOV, a version of zero comes before the children. */
async function childrenOfMeta(file: OpenFile, { body }: Box): Promise<Span> {
  const hasVersion = bigEndian(await readStart(file, body, VERSION_BYTES)) === 0;
  return hasVersion ? skip(body, VERSION_BYTES) : body;
}

async function findLocationKeys(file: OpenFile, keys: Span): Promise<number[]> {
  const found: number[] = [];
  let number = 0;
  for await (const key of boxesIn(file, skip(keys, VERSION_BYTES + KEY_COUNT_BYTES))) {
    number += 1;
    if (await namesLocation(file, key.body)) found.push(number);
  }
  return found;
}

/** QuickTime allows no padding between items, so the item stays, with nothing in it. */
async function blankValues(file: OpenFile, item: Box): Promise<void> {
  for await (const { type, body } of boxesIn(file, item.body)) {
    if (type === 'data') await blank(file, skip(body, VALUE_TYPE_AND_LOCALE_BYTES));
  }
}
