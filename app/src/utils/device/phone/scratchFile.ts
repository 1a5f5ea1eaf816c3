import { Directory, File, Paths } from 'expo-file-system';

import { randomId } from '../shared/crypto';

// Not in the cache, which iOS may purge under a transfer that runs while the app is suspended.
const folder = new Directory(Paths.document, 'scratch');
if (folder.exists) folder.delete();
folder.create();

/** A place for a file that is of no use after this launch. */
export const scratchFile = (): File => new File(folder, randomId());
