import { createServer } from './create-server.ts';
import { describeError } from './errors/describe-error.ts';
import { createLog } from './logging/create-log.ts';
import { createServices } from './services/server-services.ts';
import { readSettings } from './settings/read-settings.ts';

try {
  const settings = readSettings(process.env);
  const server = await createServer(createServices(settings, createLog('info')));
  await server
    .enableShutdownHooks(['SIGINT', 'SIGTERM'], { useProcessExit: true })
    .listen(settings.port, settings.host);
} catch (error) {
  console.error(`Shiftreel could not start. ${describeError(error)}`);
  process.exit(1);
}
