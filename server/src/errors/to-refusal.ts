import { HttpException, HttpStatus } from '@nestjs/common';

import { Refusal } from './refusal.ts';

/** The framework's own messages speak of its internals and may repeat the address, so they are replaced. */
const FRAMEWORK_REFUSALS: Partial<Record<number, [code: string, message: string]>> = {
  [HttpStatus.NOT_FOUND]: ['not_found', 'There is nothing at this address'],
  [HttpStatus.PAYLOAD_TOO_LARGE]: ['too_large', 'The request is too large'],
  [HttpStatus.UNSUPPORTED_MEDIA_TYPE]: ['unsupported_type', 'The request has the wrong content type'],
};

function statusOf(error: unknown): number {
  if (error instanceof HttpException) return error.getStatus();
  return error instanceof Error && 'statusCode' in error ? Number(error.statusCode) : 500;
}

export function toRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  const status = statusOf(error);
  if (status < 500) {
    const [code, message] = FRAMEWORK_REFUSALS[status] ?? [
      'invalid_request',
      'The request could not be read',
    ];
    return new Refusal(status, code, message);
  }
  return new Refusal(
    HttpStatus.INTERNAL_SERVER_ERROR,
    'server_error',
    'Something went wrong on the server. Try again in a moment.',
  );
}
