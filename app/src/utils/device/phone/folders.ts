import { Directory, File, Paths } from 'expo-file-system';

import type { FileName } from '../Files';
import { randomId } from '../shared/crypto';

export const videoFolder = new Directory(Paths.document, 'videos');
// Not in the cache, which iOS may purge under a transfer that runs while the app is suspended.
const scratchFolder = new Directory(Paths.document, 'scratch');

export const ownFile = (name: FileName): File => new File(videoFolder, name);

/** A place for a file that is of no use after this launch. */
export const scratchFile = (): File => new File(scratchFolder, randomId());

export function prepareFolders(): void {
  videoFolder.create({ idempotent: true });
  scratchFolder.create({ idempotent: true });
  for (const leftover of scratchFolder.list()) leftover.delete();
}
