import type { INestApplicationContext } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';

import { Admin } from './admin/admin.ts';
import { runAdmin } from './admin/run-admin.ts';
import { AppModule } from './app.module.ts';
import { createLog } from './logging/create-log.ts';
import { createServices } from './services/server-services.ts';
import { readSettings } from './settings/read-settings.ts';

let app: INestApplicationContext | undefined;

async function open(): Promise<INestApplicationContext> {
  const services = createServices(readSettings(process.env), createLog('error', process.stderr));
  app = await NestFactory.createApplicationContext(AppModule.forRoot(services), {
    logger: false,
    abortOnError: false,
  });
  return app;
}

process.exitCode = await runAdmin(process.argv.slice(2), new Admin(open, process.stdout, process.stderr));
await app?.close();
