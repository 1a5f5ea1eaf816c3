import type { ByteRange } from '@shiftreel/core';

import type { FileName } from './Files';

export interface RangeRequest {
  url: string;
  headers: Record<string, string>;
  file: FileName;
  range: ByteRange;
  signal: AbortSignal;
  /** Counts from the start of the range. */
  onProgress: (sentBytes: number) => void;
}

export interface HttpReply {
  status: number;
  /** Names are in lower case. */
  headers: Partial<Record<string, string>>;
  body: string;
}

export interface Transport {
  /** The most that one request carries. Infinity where chained requests would stall. */
  spanBytes: number;
  /** True where the system carries the transfer on by itself, silently, while the app is suspended. */
  runBySystem: boolean;
  /** PUTs the range. Resolves for any status, and rejects when no reply came. */
  put: (request: RangeRequest) => Promise<HttpReply>;
}
