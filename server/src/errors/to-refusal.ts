import { HttpException, HttpStatus } from '@nestjs/common';

import { Refusal } from './refusal.ts';

// The framework's own messages speak of its internals and may repeat the address, so these replace them.
const SPECIFIC = [
  new Refusal(HttpStatus.NOT_FOUND, 'not_found', 'There is nothing at this address'),
  new Refusal(HttpStatus.PAYLOAD_TOO_LARGE, 'too_large', 'The request is too large'),
  new Refusal(
    HttpStatus.UNSUPPORTED_MEDIA_TYPE,
    'unsupported_type',
    "Send data as application/json, and a video's bytes as application/octet-stream",
  ),
];
const UNREADABLE = new Refusal(HttpStatus.BAD_REQUEST, 'invalid_request', 'The request could not be read');
const SERVER_ERROR = new Refusal(
  HttpStatus.INTERNAL_SERVER_ERROR,
  'server_error',
  'Something went wrong on the server. Try again in a moment.',
);

function statusOf(error: unknown): number {
  if (error instanceof HttpException) return error.getStatus();
  return error instanceof Error && 'statusCode' in error ? Number(error.statusCode) : 500;
}

export function toRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  const status = statusOf(error);
  return (
    SPECIFIC.find((refusal) => refusal.getStatus() === status) ?? (status < 500 ? UNREADABLE : SERVER_ERROR)
  );
}
