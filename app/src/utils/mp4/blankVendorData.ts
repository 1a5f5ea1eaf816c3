import { bytesOf, type Span, spansOverlap } from '@shiftreel/core';

import type { OpenFile } from '../device/Files';
import { blankBox } from './blankBox';
import { blankSpan } from './blankSpan';
import { readChunkSpans } from './readChunkSpans';
import { readRunsOfFragment } from './readFragmentRuns';
import type { Movie } from './readMovie';

/** The top-level boxes that a player needs. */
const PLAYBACK_TYPES = ['ftyp', 'styp', 'moov', 'mdat', 'wide', 'moof', 'mfra', 'sidx', 'ssix'];
/** A `free` box of size 0, which extends to the end of the file. */
const FINAL_FREE_HEADER = [...bytesOf('\0\0\0\0free')];

/** Blanks all other top-level boxes and any bytes after the last box, where cameras store their own formats. */
export async function blankVendorData(file: OpenFile, movie: Movie): Promise<void> {
  const vendorBoxes = movie.topLevelBoxes.filter(
    ({ type, body }) => !PLAYBACK_TYPES.includes(type) && body.end > body.start,
  );
  const trailer = { start: movie.topLevelBoxes.at(-1)?.body.end ?? file.size, end: file.size };
  const hasTrailer = trailer.end - trailer.start >= FINAL_FREE_HEADER.length;
  if (vendorBoxes.length === 0 && !hasTrailer) return;

  // A file with a wrong `mdat` size still plays, although its frames then parse as vendor data.
  const playbackSpans = await readPlaybackSpans(file, movie);
  const overlapsPlayback = (span: Span): boolean => playbackSpans.some((other) => spansOverlap(span, other));

  for (const box of vendorBoxes) {
    if (!overlapsPlayback({ start: box.start, end: box.body.end })) await blankBox(file, box);
  }
  if (hasTrailer && !overlapsPlayback(trailer)) await blankSpan(file, trailer, FINAL_FREE_HEADER);
}

async function readPlaybackSpans(file: OpenFile, movie: Movie): Promise<Span[]> {
  const spanLists: Span[][] = [];
  for (const track of movie.tracks) {
    if (!track.mayContainLocation) spanLists.push(await readChunkSpans(file, track));
  }
  for (const box of movie.topLevelBoxes) {
    if (box.type === 'moof') spanLists.push(await readRunsOfFragment(file, movie, box));
  }
  return spanLists.flat();
}
