import { createParamDecorator } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';

/** The caller's network address. In IPv6 that is the /64, since one caller can use every address in it. */
export const Network = createParamDecorator((_: unknown, context): string => {
  const { ip } = context.switchToHttp().getRequest<FastifyRequest>();
  if (!ipaddr.isValid(ip)) return 'unknown';
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
});
