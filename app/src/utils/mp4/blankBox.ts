import { type Box, bytesOf } from '@shiftreel/core';

import type { OpenFile } from '../device/Files';
import { blankSpan } from './blankSpan';

const BOX_TYPE_OFFSET = 4;

/** Converts `box` to a zero-filled `free` box, which players skip. */
export async function blankBox(file: OpenFile, box: Box): Promise<void> {
  await blankSpan(file, box.body);
  if (box.type !== 'free') await file.write(box.start + BOX_TYPE_OFFSET, bytesOf('free'));
}
