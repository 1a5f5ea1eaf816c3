import { isAndroid } from './lifecycle';
import { phoneState } from './state';

const HOME = isAndroid ? 'file:///data/user/0/com.shiftreel.app' : 'file:///var/mobile/Containers/Data/App';

export const DOCUMENTS = isAndroid ? `${HOME}/files/` : `${HOME}/Documents/`;
export const CACHE = isAndroid ? `${HOME}/cache/` : `${HOME}/Library/Caches/`;
export const TEMPORARY = isAndroid ? CACHE : `${HOME}/tmp/`;
export const APP_GROUP = 'file:///var/mobile/Containers/Shared/AppGroup/';

/** What the system's own decoders make of a file. */
export interface Media {
  clip: Buffer;
  durationSec: number;
  decodable: boolean;
  sound: { mimeType: string; aacProfile: number | null; sampleRate: number; bitrate: number } | null;
}

export interface StoredFile {
  bytes: Buffer;
  media?: Media;
}

export const disk = phoneState(() => ({
  files: new Map<string, StoredFile>(),
  folders: new Set([DOCUMENTS, CACHE, TEMPORARY, APP_GROUP]),
  capacity: 2 ** 34,
}));

/** Every file of the app, which leaves out the user's own videos. */
export const appFiles = () => [...disk.files.keys()].filter((uri) => uri.startsWith('file:'));

export const freeBytes = () =>
  appFiles().reduce((free, uri) => free - readFile(uri).bytes.length, disk.capacity);

export function readFile(uri: string) {
  const file = disk.files.get(uri);
  if (!file) throw new Error(`${uri} does not exist`);
  return file;
}

export function writeFile(uri: string, file: StoredFile) {
  if (file.bytes.length - (disk.files.get(uri)?.bytes.length ?? 0) > freeBytes()) {
    throw new Error(
      isAndroid
        ? 'java.io.IOException: write failed: ENOSPC (No space left on device)'
        : 'The file couldn’t be saved because there isn’t enough space.',
    );
  }
  disk.files.set(uri, file);
  return uri;
}

export const copyOf = (file: StoredFile) => ({ ...file, bytes: Buffer.from(file.bytes) });
