import { randomUUID } from 'node:crypto';
import { type FileHandle, mkdir, open, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Readable } from 'node:stream';

import { KB, type Span } from '@shiftreel/core';

import { StoreFullError, VideoMissingError, VideoStore, type VideoWriter } from './video-store.ts';

const READ_BYTES = 512 * KB;

/** One file per video, in one directory. */
export class DiskVideoStore extends VideoStore {
  readonly partBytes = 1;

  constructor(private readonly directory: string) {
    super();
  }

  async create(): Promise<string> {
    const key = randomUUID();
    await mkdir(this.directory, { recursive: true }).catch(rethrowAsStoreError);
    await writeFile(this.pathOf(key), '', { mode: 0o600 }).catch(rethrowAsStoreError);
    await syncDirectory(this.directory);
    return key;
  }

  async openWriter(key: string, offset: number): Promise<VideoWriter> {
    const file = await open(this.pathOf(key), 'r+').catch(rethrowAsStoreError);
    return new FileWriter(file, offset);
  }

  finish(): Promise<void> {
    return Promise.resolve();
  }

  async read(key: string, { start, end }: Span): Promise<Readable> {
    const file = await open(this.pathOf(key)).catch(rethrowAsStoreError);
    return file.createReadStream({ start, end: end - 1, highWaterMark: READ_BYTES });
  }

  remove(key: string): Promise<void> {
    return rm(this.pathOf(key), { force: true });
  }

  private pathOf(key: string): string {
    return join(this.directory, key);
  }
}

class FileWriter implements VideoWriter {
  private syncedOffset: number;

  constructor(
    private readonly file: FileHandle,
    private offset: number,
  ) {
    this.syncedOffset = offset;
  }

  async write(buffers: readonly Buffer[]): Promise<void> {
    const end = buffers.reduce((position, buffer) => position + buffer.length, this.offset);
    const { bytesWritten } = await this.file.writev(buffers, this.offset).catch(rethrowAsStoreError);
    this.offset += bytesWritten;
    // The write that takes the last free block comes back short, with no error.
    if (this.offset < end) throw new StoreFullError();
  }

  async sync(): Promise<number> {
    if (this.syncedOffset < this.offset) await this.file.datasync().catch(rethrowAsStoreError);
    this.syncedOffset = this.offset;
    return this.syncedOffset;
  }

  close(): Promise<void> {
    return this.file.close();
  }
}

/** A new file's name is durable only once its directory is. Windows has no such call. */
async function syncDirectory(path: string): Promise<void> {
  if (process.platform === 'win32') return;
  const directory = await open(path);
  await directory.sync().finally(() => directory.close());
}

function rethrowAsStoreError(cause: unknown): never {
  const { code } = cause as NodeJS.ErrnoException;
  if (code === 'ENOSPC' || code === 'EDQUOT') throw new StoreFullError({ cause });
  if (code === 'ENOENT') throw new VideoMissingError({ cause });
  throw cause;
}
