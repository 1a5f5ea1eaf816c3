/** In lower case, as Node and axios hand them over. */
export const HEADERS = {
  timeZone: 'time-zone',
  uploadOffset: 'upload-offset',
  uploadFileId: 'upload-file-id',
  staleRepositories: 'stale-repositories',
} as const;

export function encodeRepositoryNames(names: readonly string[]): string {
  return names.map(encodeURIComponent).join(',');
}

export function decodeRepositoryNames(header: string | undefined): string[] {
  return header ? header.split(',').map(decodeURIComponent) : [];
}

/** The bytes from `start` up to, but not including, `end`, of a file of `total` bytes. */
export interface ByteRange {
  start: number;
  end: number;
  total: number;
}

export function formatContentRange({ start, end, total }: ByteRange): string {
  return `bytes ${start}-${end - 1}/${total}`;
}

export function parseContentRange(header: string | undefined): ByteRange | null {
  const match = /^bytes (\d{1,15})-(\d{1,15})\/(\d{1,15})$/.exec(header ?? '');
  if (!match) return null;
  const range = { start: Number(match[1]), end: Number(match[2]) + 1, total: Number(match[3]) };
  return range.start < range.end && range.end <= range.total ? range : null;
}
