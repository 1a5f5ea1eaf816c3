import { NestFactory } from '@nestjs/core';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';

import { AppModule } from './app.module.ts';
import { ErrorFilter } from './errors/error.filter.ts';
import { FONT_FILES } from './html/page-font.ts';
import { browserApp } from './http/browser-app.ts';
import { createAdapter } from './http/create-adapter.ts';
import { publishOpenApi } from './http/openapi.ts';
import { securityHeaders } from './http/security-headers.ts';
import { ValidationPipe } from './http/validation.pipe.ts';
import { nestLogger } from './logging/nest-logger.ts';
import { Queue } from './queue/queue.ts';
import type { ServerServices } from './services/server-services.ts';

/** A migrated server that already works on background jobs. The caller listens and closes. */
export async function createServer(services: ServerServices): Promise<NestFastifyApplication> {
  const { publicUrl, appDir } = services.settings;
  const app = await NestFactory.create<NestFastifyApplication>(
    AppModule.forRoot(services),
    createAdapter(services),
    {
      logger: nestLogger(services.log),
      abortOnError: false,
    },
  );
  app.useSecurityHeaders(securityHeaders(publicUrl));
  app.useGlobalFilters(new ErrorFilter()).useGlobalPipes(new ValidationPipe());
  publishOpenApi(app, publicUrl);
  app.useStaticAssets(FONT_FILES);
  await app.register(browserApp, { root: appDir });
  await app.init();
  app.get(Queue).startWorking();
  return app;
}
