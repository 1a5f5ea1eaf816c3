import type { Readable } from 'node:stream';

import type { Span } from '@shiftreel/core';

export interface VideoWriter {
  /** Appends. The buffers are the caller's again once this settles. */
  write(buffers: readonly Buffer[]): Promise<void>;
  /** Gives the offset below which every byte would now survive a power cut. */
  sync(): Promise<number>;
  close(): Promise<void>;
}

export class StoreFullError extends Error {
  constructor(options?: ErrorOptions) {
    super('The video store is full', options);
  }
}

export class VideoMissingError extends Error {
  constructor(options?: ErrorOptions) {
    super('The video is not in the store', options);
  }
}

/** Keeps the bytes of videos. Whose they are, and how many of them count, is in the database. */
export abstract class VideoStore {
  /** Offsets advance in multiples of this, except at the end of a video. */
  abstract readonly partBytes: number;

  /** Begins an empty video, and gives the key that names it from then on. */
  abstract create(): Promise<string>;

  /** Writes go by position, so a late writer can only repeat what its successor wrote. */
  abstract openWriter(key: string, offset: number, sizeBytes: number): Promise<VideoWriter>;

  /** Makes a fully written video readable. May be repeated. */
  abstract finish(key: string): Promise<void>;

  abstract read(key: string, span: Span): Promise<Readable>;

  /** Frees a video's space, finished or not. May be repeated. */
  abstract remove(key: string): Promise<void>;
}
