import { type Box, latin1, readStart, skip } from '@shiftreel/core';

import type { OpenFile } from '../device/Files';
import { blankSpan } from './blankSpan';
import { findBox } from './findBox';
import { VERSION_AND_COUNT_BYTES } from './headerSizes';
import { readIntegers } from './readIntegers';

/** A record starts with its 32-bit size and this signature. */
const RECORD_SIGNATURE = 'freeGPS ';
const RECORD_HEADER_BYTES = 4 + RECORD_SIGNATURE.length;

/** Dashcams with a Novatek chip store GPS records between frames, and each one's offset and size in `gps `. */
export async function blankGpsRecords(file: OpenFile, moov: Box): Promise<void> {
  const gpsIndex = await findBox(file, moov.body, 'gps ');
  const fields = await readIntegers(file, gpsIndex, { headerBytes: VERSION_AND_COUNT_BYTES });
  for (let index = 0; index < fields.length; index += 2) {
    const [offset = 0, size = 0] = fields.slice(index, index + 2);
    const record = { start: offset, end: offset + size };
    if (record.end > file.size) continue;
    const header = latin1(await readStart(file, record, RECORD_HEADER_BYTES));
    if (header.endsWith(RECORD_SIGNATURE)) await blankSpan(file, skip(record, RECORD_HEADER_BYTES));
  }
}
