import { z } from 'zod';

export const createUploadSchema = z.object({ sizeBytes: z.int().positive() });
export type CreateUpload = z.infer<typeof createUploadSchema>;

export const uploadSessionSchema = z.object({ uploadSessionUrl: z.string() });
export type UploadSession = z.infer<typeof uploadSessionSchema>;

export const uploadedFileSchema = z.object({ platformFileId: z.string() });
export type UploadedFile = z.infer<typeof uploadedFileSchema>;
