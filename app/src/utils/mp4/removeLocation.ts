import { findSegment } from '@shiftreel/core';

import type { OpenFile } from '../device/Files';
import { blankGpsRecords } from './blankGpsRecords';
import { blankLocationBoxes } from './blankLocationBoxes';
import { blankLocationTags } from './blankLocationTags';
import { blankLocationTracks } from './blankLocationTracks';
import { blankSubtitleBlocks } from './blankSubtitleBlocks';
import { blankVendorData } from './blankVendorData';
import { readHeaderElements } from './readHeaderElements';
import { readMovie } from './readMovie';

/**
 * Blanks the tags, tracks and vendor data that may hold a GPS location in an MP4, MOV, WebM or Matroska file.
 * No offset changes, so video and audio samples stay intact, and an interrupted call can be repeated.
 */
export async function removeLocation(file: OpenFile): Promise<void> {
  const segment = await findSegment(file);
  if (segment) {
    const headerElements = await readHeaderElements(file, segment);
    await blankLocationTags(file, segment, headerElements);
    await blankSubtitleBlocks(file, segment, headerElements);
    return;
  }

  const movie = await readMovie(file);
  if (!movie) return;
  await blankLocationTracks(file, movie);
  for (const moov of movie.moovBoxes) {
    await blankLocationBoxes(file, moov);
    await blankGpsRecords(file, moov);
  }
  await blankVendorData(file, movie);
}
