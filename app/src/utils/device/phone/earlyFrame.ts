import { File } from 'expo-file-system';
import { getThumbnailAsync } from 'expo-video-thumbnails';

import type { FileName } from '../Files';
import { ownFile } from './folders';

/** An upright JPEG in the cache, for the caller to move or delete. */
export async function earlyFrame(video: FileName): Promise<File> {
  // iOS insists on the exact moment, and an edited video may have no picture at zero.
  const { uri } = await getThumbnailAsync(ownFile(video).uri, { time: 1000, quality: 0.6 });
  return new File(uri);
}
