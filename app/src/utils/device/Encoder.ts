import type { Encoding, VideoSource } from '@shiftreel/core';

import type { FileName } from './Files';

export interface VideoFacts extends VideoSource {
  /** The track that this device cannot carry into a compressed file, if there is one. */
  unsupported: { track: 'picture' | 'sound'; codec: string } | null;
}

export interface CompressOrder {
  source: FileName;
  output: FileName;
  encoding: Encoding;
  signal: AbortSignal;
  /** From 0 to 1. Each call also counts as a sign of life. */
  onProgress: (fraction: number) => void;
}

export interface Encoder {
  /** How many copies of its output the encoder holds on disk at its peak. */
  outputCopies: number;
  /** True where the system interrupts encoding once the app leaves the screen. */
  needsScreen: boolean;
  probe: (file: FileName) => Promise<VideoFacts>;
  /** Writes a JPEG of an early frame. */
  thumbnail: (video: FileName, image: FileName) => Promise<void>;
  /**
   * Writes an upright H.264 MP4, replacing `output`. After an abort it rejects, also when the encoder hangs,
   * and by then the encoder is free for the next order and its temporary files are gone.
   */
  compress: (order: CompressOrder) => Promise<void>;
}
