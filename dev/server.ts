import { Settings } from '@shiftreel/server';

import { createDevServer } from './createDevServer.ts';
import { seed } from './demo/seed.ts';
import { SERVER_READY } from './names.ts';

const server = await createDevServer(process.env);
const { port, host } = server.get(Settings);
await server.enableShutdownHooks(['SIGINT', 'SIGTERM'], { useProcessExit: true }).listen(port, host);
await seed(server, new Date());
console.log(SERVER_READY);
