import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { Socket } from 'node:net';

import { PAGE_URL_PATTERNS } from '@shiftreel/core';
import { createProxyServer } from 'httpxy';

import type { Addresses } from './addresses.ts';

const APP_PAGE = new RegExp(`^(${PAGE_URL_PATTERNS.join('|').replaceAll('*', '.*')})$`);
const METRO_FILE = /^\/(assets|_expo|symbolicate|open-stack-frame|favicon\.ico)(\/|$)|\.(bundle|map)$/;

function isForMetro(url: string): boolean {
  const [path = ''] = url.split('?');
  return APP_PAGE.test(path) || METRO_FILE.test(path);
}

/** Gives the app and the API one origin, as they have in production. */
export async function startProxy({ port, isShared, metroPort, serverPort }: Addresses): Promise<Server> {
  const metro = { target: `http://127.0.0.1:${metroPort}` };
  const api = { target: `http://127.0.0.1:${serverPort}` };
  // While the server restarts, the app sees a lost connection and tries again.
  const proxy = createProxyServer().on('error', (_, request) => request?.socket.destroy());
  const front = createServer((request, response) => {
    void proxy.web(request, response, isForMetro(request.url ?? '') ? metro : api);
  });
  front.on('upgrade', (request, socket: Socket, head) => void proxy.ws(request, socket, metro, head));
  front.requestTimeout = 0;

  await once(front.listen(port, isShared ? '0.0.0.0' : '127.0.0.1'), 'listening').catch((cause: unknown) => {
    throw new Error(`Port ${port} is not free. Stop what uses it, or set PORT to another.`, { cause });
  });
  return front;
}
