import { HttpStatus } from '@nestjs/common';

import { Refusal } from '../../errors/refusal.ts';

export const unknownLink = (): Refusal =>
  new Refusal(
    HttpStatus.NOT_FOUND,
    'unknown_link',
    'This link is incomplete or wrong. Open it again from your mail.',
  );

export const linkExpired = (): Refusal =>
  new Refusal(HttpStatus.GONE, 'link_expired', 'This link has expired.');

export const noVideo = (): Refusal =>
  new Refusal(HttpStatus.NOT_FOUND, 'no_video', 'No video came with this report.');

export const videoRemoved = (): Refusal =>
  new Refusal(HttpStatus.GONE, 'video_removed', 'This video has been removed.');

export const rangeOutsideVideo = (sizeBytes: number): Refusal =>
  new Refusal(
    HttpStatus.REQUESTED_RANGE_NOT_SATISFIABLE,
    'invalid_range',
    'The range lies outside the video.',
    {
      headers: { 'content-range': `bytes */${sizeBytes}` },
    },
  );
