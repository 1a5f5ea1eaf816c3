import type { Box, Span } from '@shiftreel/core';

import type { OpenFile } from '../device/Files';
import { blankSpan } from './blankSpan';
import { type Movie, PLAYBACK_TYPES } from './readMovie';
import { readSampleSpans } from './readSampleSpans';
import { SpanIndex } from './SpanIndex';

/** Zeroes the samples of every MP4 track that may contain a location. */
export async function blankLocationTracks(file: OpenFile, movie: Movie): Promise<void> {
  const locationTracks = movie.tracks.filter((track) => track.mayContainLocation);
  if (locationTracks.length === 0) return;

  const structure = new SpanIndex(movie.topLevelBoxes.flatMap(getStructureSpans));
  for (const samples of await readSampleSpans(file, movie, locationTracks)) {
    // A corrupt sample table can point outside the file, or at the file's own structure.
    if (samples.start < 0 || samples.end > file.size || structure.overlapsSpan(samples)) continue;
    await blankSpan(file, samples);
  }
}

function getStructureSpans({ type, start, body }: Box): Span[] {
  if (type === 'mdat') return [{ start, end: body.start }];
  return PLAYBACK_TYPES.includes(type) ? [{ start, end: body.end }] : [];
}
