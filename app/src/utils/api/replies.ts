import { errorSchema, notLinkedSchema } from '@shiftreel/core/wire';
import type { ZodType } from 'zod';

import type { HttpReply } from '../device/Transport';
import { ApiError, type ApiFault } from './ApiError';

function jsonOf(reply: HttpReply): unknown {
  try {
    return JSON.parse(reply.body);
  } catch {
    // Proxies and captive portals answer in HTML. The caller's schema turns that into the right error.
    return undefined;
  }
}

function faultFor(status: number): ApiFault {
  if (status < 400 || status === 511) return 'intercepted';
  if (status === 401) return 'unauthorized';
  if (status === 404 || status === 410) return 'gone';
  return status === 408 || status === 429 || status >= 500 ? 'unavailable' : 'refused';
}

function proxyRefusal(status: number): string {
  const reason = status === 413 ? 'as too large' : `with error ${status}`;
  return `A proxy refused the request ${reason}. Try another network, or tell your admin`;
}

export function errorFor(reply: HttpReply): ApiError {
  const fault = faultFor(reply.status);
  const { data: body } = notLinkedSchema.or(errorSchema).safeParse(jsonOf(reply));
  if (body) return new ApiError(fault, body.message, body);
  return new ApiError(fault, fault === 'refused' ? proxyRefusal(reply.status) : undefined);
}

/** A success counts only if it has the shape that the platform gives it. */
export function bodyOf<Body>(reply: HttpReply, schema: ZodType<Body>): Body {
  const parsed = schema.safeParse(jsonOf(reply));
  if (!parsed.success) throw new ApiError('intercepted');
  return parsed.data;
}
