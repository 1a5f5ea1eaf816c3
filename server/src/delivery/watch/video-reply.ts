import type { IncomingHttpHeaders } from 'node:http';

import { HttpStatus } from '@nestjs/common';
import { formatContentRange, type Span } from '@shiftreel/core';
import { create as contentDisposition } from 'content-disposition';
import parseRange from 'range-parser';

import type { Submission } from '../../submissions/submission.entity.ts';
import type { VideoFile } from '../../uploads/video-file.service.ts';
import { rangeOutsideVideo } from './watch-refusals.ts';

export type Disposition = 'inline' | 'attachment';

interface VideoReply {
  status: HttpStatus;
  headers: Record<string, string | number>;
  span: Span;
}

const UNSATISFIABLE = -1;
const EXTENSIONS: Partial<Record<string, string>> = {
  'video/quicktime': 'mov',
  'video/webm': 'webm',
  'video/x-matroska': 'mkv',
};

export function videoReply(
  { id, contentType, sizeBytes }: VideoFile,
  request: IncomingHttpHeaders,
): VideoReply {
  const etag = `"${id}"`;
  const continuesThisVideo = (request['if-range'] ?? etag) === etag;
  const part = continuesThisVideo ? requestedPart(request.range ?? '', sizeBytes) : null;
  const span = part ?? { start: 0, end: sizeBytes };
  return {
    status: part ? HttpStatus.PARTIAL_CONTENT : HttpStatus.OK,
    span,
    headers: {
      // The type that the server found in the bytes, never one that an uploader claimed.
      'content-type': contentType,
      'content-length': span.end - span.start,
      ...(part && { 'content-range': formatContentRange({ ...part, total: sizeBytes }) }),
      'accept-ranges': 'bytes',
      'cache-control': 'private, no-cache',
      etag,
    },
  };
}

/** Null asks for the whole video, which HTTP allows as the answer to a malformed range or to several. */
function requestedPart(header: string, sizeBytes: number): Span | null {
  // range-parser refuses a tail that is longer than the file, where HTTP wants all of it.
  if (Number(/^bytes=-(\d+)$/.exec(header)?.[1]) > sizeBytes) return null;
  const ranges = parseRange(sizeBytes, header, { combine: true });
  if (ranges === UNSATISFIABLE) throw rangeOutsideVideo(sizeBytes);
  if (!Array.isArray(ranges) || ranges.type !== 'bytes') return null;
  const [range, another] = ranges;
  return range && !another ? { start: range.start, end: range.end + 1 } : null;
}

export function dispositionOf(type: Disposition, { day, user }: Submission, video: VideoFile): string {
  const name = user.name.replace(/[^\p{L}\p{M}\p{N}'-]+/gu, ' ').trim();
  return contentDisposition(`${day} ${name}.${EXTENSIONS[video.contentType] ?? 'mp4'}`, { type });
}
