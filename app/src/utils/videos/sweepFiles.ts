import { UPLOAD_LIFETIME_MS } from '@shiftreel/core';

import type { Device } from '../device/Device';
import type { FileName } from '../device/Files';
import type { VideoJob } from '../jobs/VideoJob';
import { readRecordsOfAllUsers } from '../storage/readRecordsOfAllUsers';
import type { HeldVideo } from './HeldVideo';
import { filesOf } from './KeptVideo';
import { removeFiles } from './removeFiles';

export function hasExpired(since: number): boolean {
  return Date.now() - since > UPLOAD_LIFETIME_MS;
}

function neededBy({ id, stage }: VideoJob): FileName[] {
  if (stage.state === 'Cancelled') return [];
  return stage.state === 'Attached' ? [filesOf(id).thumbnail] : Object.values(filesOf(id));
}

/** Deletes every file that is a week old or that nobody's job needs, whoever is signed in. */
export async function sweepFiles({ files, storage }: Device): Promise<void> {
  // In the order in which a video passes through them, so that one on its way is never missed.
  const names = await files.list();
  const held = await readRecordsOfAllUsers<HeldVideo>(storage, 'held');
  const jobs = await readRecordsOfAllUsers<VideoJob>(storage, 'jobs');

  const needed = new Set([
    ...held.filter(({ heldAt }) => !hasExpired(heldAt)).flatMap(({ id }) => Object.values(filesOf(id))),
    ...jobs.filter(({ createdAt }) => !hasExpired(createdAt)).flatMap(neededBy),
  ]);
  await removeFiles(
    files,
    names.filter((name) => !needed.has(name)),
  );
}
