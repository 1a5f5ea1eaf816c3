import { NestFactory } from '@nestjs/core';
import { FastifyAdapter, type NestFastifyApplication } from '@nestjs/platform-fastify';

import { AppModule } from './app.module.ts';
import { ErrorFilter } from './errors/error.filter.ts';
import { toRefusal } from './errors/to-refusal.ts';
import { browserApp } from './http/browser-app.ts';
import { publishOpenApi } from './http/openapi.ts';
import { securityHeaders } from './http/security-headers.ts';
import { ValidationPipe } from './http/validation.pipe.ts';
import { nestLogger } from './logging/nest-logger.ts';
import { RequestLog } from './logging/request-log.ts';
import { Queue } from './queue/queue.ts';
import type { ServerServices } from './services/server-services.ts';
import type { FastifyReply } from 'fastify';

/** For JSON and forms. A video's bytes are streamed and have their own limit. */
const MAX_BODY_BYTES = 2 * 2 ** 20;

function createAdapter({ settings, log }: ServerServices): FastifyAdapter {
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
  // Replies are personal, so a route must ask to be cached.
  adapter.getInstance().addHook('onRequest', (_, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });
  return adapter;
}

/** A migrated server that already works on background jobs. The caller listens and closes. */
export async function createServer(services: ServerServices): Promise<NestFastifyApplication> {
  const { publicUrl, appDir } = services.settings;
  const app = await NestFactory.create<NestFastifyApplication>(
    AppModule.forRoot(services),
    createAdapter(services),
    {
      logger: nestLogger(services.log),
      abortOnError: false,
      // A video being watched would hold up the shutdown. Clients repeat whatever is cut off.
      forceCloseConnections: true,
    },
  );
  app.useSecurityHeaders(securityHeaders(publicUrl));
  app.useGlobalFilters(new ErrorFilter()).useGlobalPipes(new ValidationPipe());
  publishOpenApi(app, publicUrl);
  await app.register(browserApp, { root: appDir });
  await app.init();
  app.get(Queue).startWorking();
  return app;
}
