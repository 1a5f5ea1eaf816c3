import type { VideoFacts } from '../device/Encoder';
import type { FileName } from '../device/Files';

/** A video in the app's own storage. Its id names all its files. */
export interface KeptVideo extends VideoFacts {
  id: string;
}

export function filesOf(videoId: string): Record<'source' | 'output' | 'thumbnail', FileName> {
  return { source: `${videoId}.source.mp4`, output: `${videoId}.output.mp4`, thumbnail: `${videoId}.jpg` };
}
