import { NestFactory } from '@nestjs/core';
import { FastifyAdapter, type NestFastifyApplication } from '@nestjs/platform-fastify';

import { AppModule } from './app.module.ts';
import { ErrorFilter } from './errors/error.filter.ts';
import { ValidationPipe } from './http/validation.pipe.ts';
import { nestLogger } from './logging/nest-logger.ts';
import { Queue } from './queue/queue.ts';
import type { ServerServices } from './services/server-services.ts';

/** A migrated server that already works on background jobs. The caller listens and closes. */
export async function createServer(services: ServerServices): Promise<NestFastifyApplication> {
  const { settings, log } = services;
  const adapter = new FastifyAdapter({ loggerInstance: log, trustProxy: settings.trustedProxies });
  const app = await NestFactory.create<NestFastifyApplication>(AppModule.forRoot(services), adapter, {
    logger: nestLogger(log),
    abortOnError: false,
    forceCloseConnections: true,
  });
  app.useGlobalFilters(new ErrorFilter()).useGlobalPipes(new ValidationPipe());
  await app.init();
  await app.get(Queue).startWorking();
  return app;
}
