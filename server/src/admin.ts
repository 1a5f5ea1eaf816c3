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
  // Ctrl-C then also ends the git processes that a command has started.
  return app.enableShutdownHooks(['SIGINT', 'SIGTERM']);
}

// A reader that has seen enough, such as `head`, closes the pipe.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
});

process.exitCode = await runAdmin(process.argv.slice(2), new Admin(open, process.stdout, process.stderr));
await app?.close();
