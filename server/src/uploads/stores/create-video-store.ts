import { join } from 'node:path';

import type { Settings } from '../../settings/settings.ts';
import { DiskVideoStore } from './disk-video-store.ts';
import { S3VideoStore } from './s3-video-store.ts';
import type { VideoStore } from './video-store.ts';

export function createVideoStore({ dataDir, s3 }: Pick<Settings, 'dataDir' | 's3'>): VideoStore {
  return s3 ? new S3VideoStore(s3) : new DiskVideoStore(join(dataDir, 'videos'));
}
