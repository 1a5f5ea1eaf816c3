export const KB = 1024;
export const MB = 1024 * KB;
const GB = 1024 * MB;

export const PLATFORM_LIMIT_BYTES = 500 * MB;
export const CHUNK_BYTES = 8 * MB;

/** How long an upload session stays open, and how long a device keeps a job's files. */
export const UPLOAD_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;

interface Unit {
  name: string;
  bytes: number;
}

function unitFor(bytes: number): Unit {
  if (bytes >= GB) return { name: 'GB', bytes: GB };
  if (bytes >= MB) return { name: 'MB', bytes: MB };
  return { name: 'KB', bytes: KB };
}

function amountIn(unit: Unit, bytes: number): number {
  const amount = bytes / unit.bytes;
  return amount < 10 ? Math.round(amount * 10) / 10 : Math.round(amount);
}

/** "194 MB", "1.2 GB". */
export function formatSize(bytes: number): string {
  const unit = unitFor(bytes);
  return `${amountIn(unit, bytes)} ${unit.name}`;
}

/** "78 of 194 MB". */
export function formatSizeOf(doneBytes: number, totalBytes: number): string {
  return `${amountIn(unitFor(totalBytes), doneBytes)} of ${formatSize(totalBytes)}`;
}
