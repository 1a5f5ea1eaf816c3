import { HttpStatus } from '@nestjs/common';
import { formatSize, HEADERS, PLATFORM_LIMIT_BYTES } from '@shiftreel/core';

import { Refusal } from '../errors/refusal.ts';

export const tooLarge = (): Refusal =>
  new Refusal(
    HttpStatus.PAYLOAD_TOO_LARGE,
    'video_too_large',
    `A video may be ${formatSize(PLATFORM_LIMIT_BYTES)} at most`,
  );

export const tooManyOpen = (retryAfterSec: number): Refusal =>
  new Refusal(HttpStatus.TOO_MANY_REQUESTS, 'too_many_uploads', 'Too many of your uploads are still open', {
    headers: { 'retry-after': retryAfterSec },
  });

export const uploadGone = (): Refusal =>
  new Refusal(HttpStatus.NOT_FOUND, 'upload_not_found', 'This upload has expired or was cancelled');

export const notBytes = (): Refusal =>
  new Refusal(
    HttpStatus.UNSUPPORTED_MEDIA_TYPE,
    'unsupported_type',
    'Send the bytes as application/octet-stream',
  );

export const invalidRange = (message: string): Refusal =>
  new Refusal(HttpStatus.BAD_REQUEST, 'invalid_range', message);

export const bodyTooLong = (): Refusal => invalidRange('The body is longer than its Content-Range');

export const pastOffset = (offset: number): Refusal =>
  new Refusal(HttpStatus.CONFLICT, 'past_offset', `The upload continues at byte ${offset}`, {
    headers: { [HEADERS.uploadOffset]: offset },
  });

export const notAVideo = (): Refusal =>
  new Refusal(
    HttpStatus.UNPROCESSABLE_ENTITY,
    'not_a_video',
    'This file is not a whole video. Choose a complete MP4, MOV, WebM or MKV recording.',
  );

export const storeFull = (): Refusal =>
  new Refusal(
    HttpStatus.INSUFFICIENT_STORAGE,
    'storage_full',
    'The server has no room for videos. Tell your admin.',
  );
