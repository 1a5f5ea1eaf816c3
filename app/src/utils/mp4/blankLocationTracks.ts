import { containsSpan } from '@shiftreel/core';

import type { OpenFile } from '../device/Files';
import { blankSpan } from './blankSpan';
import { readChunkSpans } from './readChunkSpans';
import { readFragmentRuns } from './readFragmentRuns';
import type { Movie } from './readMovie';

/** Zeroes the samples of every MP4 track that may contain a location. */
export async function blankLocationTracks(file: OpenFile, movie: Movie): Promise<void> {
  const locationTracks = movie.tracks.filter((track) => track.mayContainLocation);
  if (locationTracks.length === 0) return;

  const mediaBoxes = movie.topLevelBoxes.filter(({ type }) => type === 'mdat');
  for (const track of locationTracks) {
    for (const chunk of await readChunkSpans(file, track)) {
      // A corrupt sample table can point at the file's own structure.
      if (mediaBoxes.some((mdat) => containsSpan(mdat.body, chunk))) await blankSpan(file, chunk);
    }
  }
  for await (const run of readFragmentRuns(file, movie)) {
    if (locationTracks.some((track) => track.id === run.trackId)) await blankSpan(file, run);
  }
}
