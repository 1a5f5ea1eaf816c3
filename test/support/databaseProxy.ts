import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

import { reservePort } from './reservePort.ts';

/** A way to PostgreSQL over loopback that a test can cut and mend. */
export async function startDatabaseProxy(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const port = await reservePort();
  const sockets = new Set<Socket>();
  const proxy = createServer({ noDelay: true }, (socket) => {
    const onward = connect({ host: target.hostname, port: Number(target.port || 5432), noDelay: true });
    sockets.add(socket);
    pipeline(socket, onward, socket, () => sockets.delete(socket));
  });

  const mend = () => once(proxy.listen(port, '127.0.0.1'), 'listening');
  async function cut() {
    proxy.close();
    for (const socket of sockets) socket.destroy();
    await once(proxy, 'close');
  }

  await mend();
  return { url: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${port}` }).href, cut, mend };
}
