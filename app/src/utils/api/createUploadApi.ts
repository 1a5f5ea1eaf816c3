import { HEADERS } from '@shiftreel/core';
import { uploadedFileSchema, uploadSessionSchema } from '@shiftreel/core/wire';

import type { HttpReply } from '../device/Transport';
import { ApiError } from './ApiError';
import type { UploadApi, UploadPosition } from './Backend';
import type { HttpClient } from './HttpClient';
import { bodyOf } from './replies';

function positionOf({ headers }: HttpReply): UploadPosition {
  const offset = Number(headers[HEADERS.uploadOffset]);
  if (!Number.isInteger(offset)) throw new ApiError('intercepted');
  return { offset, platformFileId: headers[HEADERS.uploadFileId] ?? null };
}

export function createUploadApi(http: HttpClient): UploadApi {
  return {
    async open(sizeBytes, signal) {
      const reply = await http.call({ method: 'POST', url: '/uploads', data: { sizeBytes }, signal });
      return bodyOf(reply, uploadSessionSchema).uploadSessionUrl;
    },

    async position(url, signal) {
      return positionOf(await http.call({ method: 'HEAD', url, signal }));
    },

    async append(url, chunk, signal) {
      const reply = await http.putRange({ ...chunk, url, signal });
      if (reply.status !== 200) return positionOf(reply);
      return { offset: chunk.range.total, ...bodyOf(reply, uploadedFileSchema) };
    },

    async cancel(url, signal) {
      const { status } = await http.call({ method: 'DELETE', url, signal });
      if (status !== 204) throw new ApiError('intercepted');
    },
  };
}
