import type { OpenFile } from '../device/Files';
import { blankSpan } from './blankSpan';
import type { Movie } from './readMovie';
import { readSampleSpans } from './readSampleSpans';
import { SpanIndex } from './SpanIndex';

/** Zeroes the samples of every MP4 track that may contain a location. */
export async function blankLocationTracks(file: OpenFile, movie: Movie): Promise<void> {
  const locationTracks = movie.tracks.filter((track) => track.mayContainLocation);
  if (locationTracks.length === 0) return;

  const mediaData = new SpanIndex(
    movie.topLevelBoxes.filter(({ type }) => type === 'mdat').map(({ body }) => body),
  );
  for (const samples of await readSampleSpans(file, movie, locationTracks)) {
    // A corrupt sample table can point at the file's own structure.
    if (mediaData.containsSpan(samples)) await blankSpan(file, samples);
  }
}
