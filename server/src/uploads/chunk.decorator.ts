import { Readable } from 'node:stream';

import { createParamDecorator } from '@nestjs/common';
import { parseContentRange } from '@shiftreel/core';
import type { FastifyRequest } from 'fastify';

import type { Chunk } from './upload-receiver.ts';
import { bodyTooLong, invalidRange, notBytes } from './upload-refusals.ts';

/** The request's unread body, with the range that it claims to hold. */
export const SentChunk = createParamDecorator((_: unknown, context): Chunk => {
  const { body, headers } = context.switchToHttp().getRequest<FastifyRequest>();
  const range = parseContentRange(headers['content-range']);
  if (!range) throw invalidRange('Content-Range must read "bytes first-last/total"');
  if (!(body instanceof Readable)) throw notBytes();
  if (Number(headers['content-length']) > range.end - range.start) throw bodyTooLong();
  return { range, body };
});
