import { CACHE, copyOf, disk, DOCUMENTS, freeBytes, readFile, writeFile } from './disk';
import { isAndroid } from './lifecycle';
import { phoneState } from './state';
import { FileSystemUploadTask } from './uploadTask';

export const handles = phoneState(() => ({ open: 0, largestRead: 0 }));

class FileSystemFileHandle {
  offset = 0;

  constructor(private readonly uri: string) {
    readFile(uri);
    handles.open += 1;
  }

  readBytes(length: number) {
    const read = new Uint8Array(readFile(this.uri).bytes.subarray(this.offset, this.offset + length));
    handles.largestRead = Math.max(handles.largestRead, read.length);
    this.offset += read.length;
    return read;
  }

  writeBytes(bytes: Uint8Array) {
    const file = readFile(this.uri);
    const end = this.offset + bytes.length;
    if (end > file.bytes.length) writeFile(this.uri, { bytes: Buffer.concat([file.bytes], end) });
    readFile(this.uri).bytes.set(bytes, this.offset);
    this.offset += bytes.length;
  }

  close() {
    handles.open -= 1;
  }
}

class FileSystemFile {
  constructor(public uri: string) {}

  validatePath() {}

  get exists() {
    return disk.files.has(this.uri);
  }

  get size() {
    return disk.files.get(this.uri)?.bytes.length ?? null;
  }

  create() {
    writeFile(vacant(this), { bytes: Buffer.alloc(0) });
  }

  open(mode: string) {
    if (isAndroid && mode !== 'r' && !this.exists) this.create();
    return new FileSystemFileHandle(this.uri);
  }

  delete() {
    readFile(this.uri);
    disk.files.delete(this.uri);
  }

  async copy(target: FileSystemFile, options) {
    writeFile(vacant(target, options), copyOf(readFile(this.uri)));
  }

  async move(target: FileSystemFile, options) {
    this.moveSync(target, options);
  }

  moveSync(target: FileSystemFile, options) {
    disk.files.set(vacant(target, options), readFile(this.uri));
    this.delete();
    this.uri = target.uri;
  }
}

function vacant({ uri, exists }: FileSystemFile, { overwrite = false } = {}) {
  if (!disk.folders.has(uri.replace(/[^/]+$/, ''))) throw new Error('Destination does not exist');
  if (exists && !overwrite) throw new Error('Destination already exists');
  return uri;
}

class FileSystemDirectory {
  readonly uri: string;

  constructor(uri: string) {
    this.uri = uri.replace(/\/?$/, '/');
  }

  validatePath() {}

  get exists() {
    return disk.folders.has(this.uri);
  }

  create({ idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`);
    disk.folders.add(this.uri);
  }

  listAsRecords() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    const uris = [...disk.files.keys()].filter((uri) => uri.replace(/[^/]+$/, '') === this.uri);
    return uris.map((uri) => ({ uri, isDirectory: false }));
  }
}

export const FileSystem = {
  documentDirectory: DOCUMENTS,
  cacheDirectory: CACHE,
  get availableDiskSpace() {
    return freeBytes();
  },
  FileSystemFile,
  FileSystemDirectory,
  FileSystemUploadTask,
};
