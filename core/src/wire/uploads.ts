import { z } from 'zod';

export const createUploadSchema = z.object({ sizeBytes: z.int().positive() });
export type CreateUpload = z.infer<typeof createUploadSchema>;

export const uploadSessionSchema = z.object({ uploadSessionUrl: z.string() });
export type UploadSession = z.infer<typeof uploadSessionSchema>;

export const uploadedFileSchema = z.object({ platformFileId: z.string() });
export type UploadedFile = z.infer<typeof uploadedFileSchema>;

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
