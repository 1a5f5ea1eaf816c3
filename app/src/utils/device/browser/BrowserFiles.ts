import { DeviceError } from '../DeviceError';
import type { FileName, Files, OpenFile } from '../Files';
import { BufferedFile } from './BufferedFile';
import type { VideoWorker } from './VideoWorker';

const folder = (): Promise<FileSystemDirectoryHandle> => navigator.storage.getDirectory();

const isNamed = (error: unknown, name: string): boolean =>
  error instanceof DOMException && error.name === name;

function nullIfMissing(error: unknown): null {
  if (isNamed(error, 'NotFoundError')) return null;
  throw error;
}

/** The origin's private file system. No file's bytes are ever held in memory whole. */
export class BrowserFiles implements Files {
  /** The user's own files, which stand in for their copies until those are complete. */
  private readonly originals = new Map<FileName, File>();
  private readonly imageUris = new Map<FileName, string>();

  constructor(private readonly worker: VideoWorker) {}

  async content(name: FileName): Promise<File> {
    return this.originals.get(name) ?? (await (await folder()).getFileHandle(name)).getFile();
  }

  async copyIn(name: FileName, original: File): Promise<void> {
    this.originals.set(name, original);
    // Unless asked to keep it, a browser may clear a site's storage when the disk runs low.
    void navigator.storage.persist();
    try {
      await this.create(name, (writer) => writer.write(original));
    } finally {
      this.originals.delete(name);
    }
  }

  /** All or nothing: the file is empty until `fill` has ended, and is gone if that fails. */
  async create(name: FileName, fill: (writer: WritableStreamDefaultWriter) => Promise<void>): Promise<void> {
    let writer: WritableStreamDefaultWriter | undefined;
    try {
      const handle = await (await folder()).getFileHandle(name, { create: true });
      writer = (await handle.createWritable()).getWriter();
      await fill(writer);
      await writer.close();
    } catch (error) {
      await writer?.abort();
      await this.remove(name);
      throw isNamed(error, 'QuotaExceededError') ? new DeviceError('noSpace', { cause: error }) : error;
    }
  }

  async list(): Promise<FileName[]> {
    return Array.fromAsync((await folder()).keys());
  }

  size(name: FileName): Promise<number | null> {
    return this.content(name).then((file) => file.size, nullIfMissing);
  }

  async open(name: FileName): Promise<OpenFile> {
    let file = await this.content(name);
    return new BufferedFile({
      size: file.size,
      read: async (offset, length) => new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
      write: async (offset, bytes) => {
        await this.worker.run('overwrite', { name, offset, bytes });
        // A File is a snapshot, and cannot be read once what it stands for has changed.
        file = await this.content(name);
      },
      close: () => Promise.resolve(),
    });
  }

  async imageUri(name: FileName): Promise<string | null> {
    const image = await this.content(name).catch(nullIfMissing);
    if (!image?.size) return null;
    const uri = this.imageUris.get(name) ?? URL.createObjectURL(image);
    this.imageUris.set(name, uri);
    return uri;
  }

  async remove(name: FileName): Promise<void> {
    await (await folder()).removeEntry(name).catch(nullIfMissing);
    const uri = this.imageUris.get(name);
    if (uri) URL.revokeObjectURL(uri);
    this.imageUris.delete(name);
  }

  async freeBytes(): Promise<number> {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  }
}
