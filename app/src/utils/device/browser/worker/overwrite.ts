import type { FileName } from '../../Files';

interface Patch {
  name: FileName;
  offset: number;
  bytes: Uint8Array;
}

/** What a file handle offers inside a worker. The DOM's types leave it out. */
interface WorkerFileHandle extends FileSystemFileHandle {
  createSyncAccessHandle: () => Promise<{
    write: (bytes: Uint8Array, options: { at: number }) => number;
    flush: () => void;
    close: () => void;
  }>;
}

/** Only a worker can write in place. A page's way of writing would first copy the whole file. */
export async function overwrite({ name, offset, bytes }: Patch): Promise<void> {
  const folder = await navigator.storage.getDirectory();
  const handle = (await folder.getFileHandle(name)) as WorkerFileHandle;
  const file = await handle.createSyncAccessHandle();
  try {
    file.write(bytes, { at: offset });
    file.flush();
  } finally {
    file.close();
  }
}
