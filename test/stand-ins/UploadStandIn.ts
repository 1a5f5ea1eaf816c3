import { ApiError } from '../../app/src/utils/api/ApiError.ts';
import type { UploadApi } from '../../app/src/utils/api/Backend.ts';
import type { Link } from './Link.ts';

export interface StoredUpload {
  userId: string;
  bytes: Buffer;
  offset: number;
  isSent: boolean;
}

export type ReadFile = (name: string) => Uint8Array | undefined;

/** Keeps uploads in memory. A session's address doubles as its file id. `Link` drops its connection. */
export class UploadStandIn {
  readonly sessions = new Map<string, StoredUpload>();
  /** Where each chunk that arrived began. */
  readonly chunkStarts: number[] = [];
  private opened = 0;

  constructor(private readonly readFile: ReadFile) {}

  expireSessions() {
    for (const [url, { isSent }] of this.sessions) if (!isSent) this.sessions.delete(url);
  }

  apiFor(userId: string, carry: Link['carry']): UploadApi {
    const find = (url: string) => {
      const upload = this.sessions.get(url);
      if (upload?.userId !== userId) throw new ApiError('gone');
      return upload;
    };
    const positionOf = (url: string) => {
      const { offset, bytes } = find(url);
      return { offset, platformFileId: offset === bytes.length ? url : null };
    };

    return {
      open: (sizeBytes) =>
        carry('open', () => {
          const url = `upload-${++this.opened}`;
          this.sessions.set(url, { userId, bytes: Buffer.alloc(sizeBytes), offset: 0, isSent: false });
          return url;
        }),
      position: (url) => carry('position', () => positionOf(url)),
      cancel: (url) => carry('cancel', () => void (find(url).isSent || this.sessions.delete(url))),

      append: (url, { file, range: { start, end }, onProgress }, signal) => {
        const receive = (length: number) => {
          const upload = find(url);
          const content = this.readFile(file);
          if (!content) throw new ApiError('unreachable');
          if (start > upload.offset) return positionOf(url);
          this.chunkStarts.push(start);
          upload.bytes.set(content.subarray(upload.offset, start + length), upload.offset);
          upload.offset = Math.max(upload.offset, start + length);
          onProgress(length);
          return positionOf(url);
        };
        const handlePart = () => receive(Math.floor((end - start) / 2));
        return carry('append', () => receive(end - start), { signal, handlePart });
      },
    };
  }
}
