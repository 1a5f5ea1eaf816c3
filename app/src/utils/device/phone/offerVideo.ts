import { File } from 'expo-file-system';

import type { OfferedVideo } from '../VideoPicker';
import { ownFile } from './folders';
import { throwAsFault } from './throwAsFault';

/** A `content:` address is the user's own video. A `file:` address is a copy made for the app, which is moved. */
export function offerVideo(uri: string): OfferedVideo {
  const video = new File(uri);
  const isOriginal = uri.startsWith('content:');
  return {
    async copyTo(name) {
      await (isOriginal ? video.copy(ownFile(name)) : video.move(ownFile(name))).catch(throwAsFault);
      return { stored: Promise.resolve() };
    },
  };
}
