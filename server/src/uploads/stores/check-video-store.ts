import { text } from 'node:stream/consumers';

import type { Admin } from '../../admin/admin.ts';
import { type Finding, tryOut } from '../../admin/finding.ts';
import { VideoStore } from './video-store.ts';

const SAMPLE = 'Shiftreel';

export async function checkVideoStore(admin: Admin): Promise<Finding[]> {
  const store = await admin.get(VideoStore);
  return [await tryOut('Video store', () => storeSample(store))];
}

/** Takes a few bytes through every step of an upload, since S3 grants each step separately. */
async function storeSample(store: VideoStore): Promise<void> {
  const key = await store.create();
  try {
    const writer = await store.openWriter(key, 0, SAMPLE.length);
    await writer
      .write([Buffer.from(SAMPLE)])
      .then(() => writer.sync())
      .finally(() => writer.close());
    await store.finish(key);
    const stored = await text(await store.read(key, { start: 0, end: SAMPLE.length }));
    if (stored !== SAMPLE) throw new Error('It gave back other bytes than it was given');
  } finally {
    await store.remove(key);
  }
}
