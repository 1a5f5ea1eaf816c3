import { File } from 'expo-file-system';
import { getThumbnailAsync } from 'expo-video-thumbnails';

import type { FileName } from '../Files';
import { ownFile } from './folders';

/** An upright JPEG in the cache, for the caller to move or delete. */
export async function firstFrame(video: FileName): Promise<File> {
  const { uri } = await getThumbnailAsync(ownFile(video).uri, { quality: 0.6 });
  return new File(uri);
}
