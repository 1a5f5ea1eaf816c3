import { join } from 'node:path';

import { DiskVideoStore } from './disk-video-store.ts';
import type { VideoStore } from './video-store.ts';

export function createVideoStore({ dataDir }: { dataDir: string }): VideoStore {
  return new DiskVideoStore(join(dataDir, 'videos'));
}
