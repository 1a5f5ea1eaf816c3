import { bytesOf } from '@shiftreel/core';

import type { OpenFile } from '../device/Files';
import { blankBox } from './blankBox';
import { blankSpan } from './blankSpan';
import { type Movie, PLAYBACK_TYPES } from './readMovie';
import { readSampleSpans } from './readSampleSpans';
import { SpanIndex } from './SpanIndex';

/** A `free` box of size 0, which extends to the end of the file. */
const FINAL_FREE_HEADER = [...bytesOf('\0\0\0\0free')];

/** Blanks top-level boxes not in `PLAYBACK_TYPES` and bytes after the last box, which hold vendor formats. */
export async function blankVendorData(file: OpenFile, movie: Movie): Promise<void> {
  const vendorBoxes = movie.topLevelBoxes.filter(
    ({ type, body }) => !PLAYBACK_TYPES.includes(type) && body.end > body.start,
  );
  const trailer = { start: movie.topLevelBoxes.at(-1)?.body.end ?? file.size, end: file.size };
  const hasTrailer = trailer.end - trailer.start >= FINAL_FREE_HEADER.length;
  if (vendorBoxes.length === 0 && !hasTrailer) return;

  // A file with a wrong `mdat` size still plays, although its frames then parse as vendor data.
  const playbackTracks = movie.tracks.filter((track) => !track.mayContainLocation);
  const playbackSamples = new SpanIndex(await readSampleSpans(file, movie, playbackTracks));

  for (const box of vendorBoxes) {
    if (!playbackSamples.overlapsSpan({ start: box.start, end: box.body.end })) await blankBox(file, box);
  }
  if (hasTrailer && !playbackSamples.overlapsSpan(trailer)) await blankSpan(file, trailer, FINAL_FREE_HEADER);
}
