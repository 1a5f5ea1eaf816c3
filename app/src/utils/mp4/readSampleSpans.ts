import type { ReadableFile, Span } from '@shiftreel/core';

import { readChunkSpans } from './readChunkSpans';
import { readFragmentRuns } from './readFragmentRuns';
import type { Movie, Track } from './readMovie';

/** Returns the byte ranges that hold the samples of `tracks`, from sample tables and from fragments. */
export async function readSampleSpans(file: ReadableFile, movie: Movie, tracks: Track[]): Promise<Span[]> {
  const spanLists: Span[][] = [];
  for (const track of tracks) spanLists.push(await readChunkSpans(file, track));
  for (const moof of movie.topLevelBoxes.filter(({ type }) => type === 'moof')) {
    const runs = await readFragmentRuns(file, movie, moof);
    spanLists.push(runs.filter((run) => tracks.some((track) => track.id === run.trackId)));
  }
  return spanLists.flat();
}
