import { createParamDecorator, HttpStatus } from '@nestjs/common';
import { HEADERS } from '@shiftreel/core';
import type { FastifyRequest } from 'fastify';

import { Refusal } from '../errors/refusal.ts';

const CANONICAL_ZONES = new Set(['UTC', ...Intl.supportedValuesOf('timeZone')]);

function canonicalZone(name: string): string | null {
  if (CANONICAL_ZONES.has(name)) return name;
  // Newer versions of Node also take an offset, whose sign PostgreSQL would read the other way round.
  if (!/^[a-z]/i.test(name)) return null;
  try {
    return new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions().timeZone;
  } catch {
    // Throwing is Intl's only way to say that it does not know a zone.
    return null;
  }
}

/** The caller's IANA time zone, or UTC when the request names none. */
export const TimeZone = createParamDecorator((_: unknown, context): string => {
  const { headers } = context.switchToHttp().getRequest<FastifyRequest>();
  const zone = canonicalZone(String(headers[HEADERS.timeZone] ?? 'UTC'));
  if (zone) return zone;
  throw new Refusal(
    HttpStatus.BAD_REQUEST,
    'invalid_time_zone',
    'The Time-Zone header must name an IANA zone, such as Europe/Berlin',
  );
});
