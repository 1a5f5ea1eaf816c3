import { once } from 'node:events';
import { createServer } from 'node:net';

import { expect, onTestFinished, test } from 'vitest';

import { reservePort, tryReservePort } from './reservePort.ts';

async function listenOn(port) {
  const server = createServer().listen(port, '127.0.0.1');
  onTestFinished(() => server.close());
  await once(server, 'listening');
  return server;
}

test('a server can listen on a reserved port', async () => {
  const port = await reservePort();
  const server = await listenOn(port);
  expect(server.address().port).toBe(port);
});

test('a reserved port cannot be reserved again before its server listens', async () => {
  expect(await tryReservePort(await reservePort())).toBe(false);
});

test('a port with a TCP listener cannot be reserved', async () => {
  const server = await listenOn(0);
  expect(await tryReservePort(server.address().port)).toBe(false);
});
