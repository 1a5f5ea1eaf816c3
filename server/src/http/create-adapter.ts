import { FastifyAdapter } from '@nestjs/platform-fastify';
import type { FastifyReply } from 'fastify';

import { toRefusal } from '../errors/to-refusal.ts';
import { RequestLog } from '../logging/request-log.ts';
import type { ServerServices } from '../services/server-services.ts';

/** For JSON and forms. A video's bytes are streamed and have their own limit. */
const MAX_BODY_BYTES = 2 * 2 ** 20;

const SHUTDOWN_GRACE_MS = 3000;

export function createAdapter({ settings, log }: ServerServices): FastifyAdapter {
  const adapter = new FastifyAdapter({
    loggerInstance: log,
    logController: new RequestLog(),
    trustProxy: settings.trustedProxies,
    bodyLimit: MAX_BODY_BYTES,
    // The router turns a malformed address down before Nest's filters can.
    frameworkErrors: (error: Error, _: unknown, reply: FastifyReply) => {
      const refusal = toRefusal(error);
      reply.status(refusal.getStatus()).send(refusal.body);
    },
  });
  const fastify = adapter.getInstance();
  fastify.addHook('onRequest', ({ raw: { headers } }, reply, done) => {
    // Many clients call every request JSON, and Fastify would refuse those that have no body.
    const hasBody = Number(headers['content-length']) > 0 || 'transfer-encoding' in headers;
    if (!hasBody && headers['content-type']?.includes('json')) delete headers['content-type'];
    // Replies are personal, so a route must ask to be cached.
    reply.header('cache-control', 'no-store');
    done();
  });
  // Short requests get to finish. A video being watched would hold the shutdown up for good.
  fastify.addHook('preClose', (done) => {
    setTimeout(() => fastify.server.closeAllConnections(), SHUTDOWN_GRACE_MS).unref();
    done();
  });
  return adapter;
}
