import { type File, FileMode, Paths } from 'expo-file-system';

import type { FileName, Files, OpenFile } from '../Files';
import { ownFile, videoFolder } from './folders';

/** expo-file-system answers at once, and what it throws must reach the caller as a rejection. */
const promised = <Result>(call: () => Result): Promise<Result> => Promise.resolve().then(call);

export const phoneFiles: Files = {
  list: () => promised(() => videoFolder.list().map(({ name }) => name)),
  size: (name) => promised(() => existing(name)?.size ?? null),
  open: (name) => promised(() => open(ownFile(name))),
  imageUri: (name) => promised(() => existing(name)?.uri ?? null),
  remove: (name) => promised(() => existing(name)?.delete()),
  freeBytes: () => promised(() => Paths.availableDiskSpace),
};

function existing(name: FileName): File | null {
  const file = ownFile(name);
  return file.exists ? file : null;
}

function open(file: File): OpenFile {
  // Android would create it.
  if (!file.exists) throw new Error(`${file.name} does not exist`);
  const handle = file.open(FileMode.ReadWrite);
  const at = <Result>(offset: number, call: () => Result): Promise<Result> =>
    promised(() => {
      handle.offset = offset;
      return call();
    });
  return {
    size: file.size,
    read: (offset, length) => at(offset, () => handle.readBytes(length)),
    write: (offset, bytes) => at(offset, () => handle.writeBytes(bytes)),
    close: () => promised(() => handle.close()),
  };
}
