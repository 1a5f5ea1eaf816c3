import { afterAll, beforeAll, expect, test } from 'vitest';

import { apiClient, codeIn } from '../../../test/support/apiClient.ts';
import { createEnvironment, type TestEnvironment } from '../../../test/support/environment.ts';
import { reservePort } from '../../../test/support/reservePort.ts';
import { type ServerProcess, spawnServer } from '../../../test/support/serverProcess.ts';
import { MIGRATIONS } from '../../src/database/migrations/index.ts';

let environment: TestEnvironment;
const servers: ServerProcess[] = [];

beforeAll(async () => {
  environment = await createEnvironment();
  const start = async () =>
    servers.push(await spawnServer({ ...environment.env, PORT: String(await reservePort()) }));
  await Promise.all([start(), start()]);
});
afterAll(async () => {
  await Promise.all(servers.map((server) => server.stop('SIGKILL')));
  await environment.remove();
});

const logEntries = () =>
  servers.flatMap((server) => server.output().trim().split('\n')).map((line) => JSON.parse(line));

test('started together on an empty database, they run each migration once', () => {
  expect(logEntries().flatMap(({ migration }) => migration ?? [])).toEqual(
    MIGRATIONS.map(({ name }) => name),
  );
});

test('they share codes and limits', async () => {
  const account = 'newcomer@example.com';
  const [first, second] = servers.map(({ url }) => apiClient(url));
  const statuses = [];
  for (const client of [first, second, first, second, first, second]) {
    statuses.push((await client.post('/auth/messenger/start', { account })).status);
  }
  const code = codeIn((await environment.inbox.next(account)).text);

  expect(statuses).toEqual([200, 200, 200, 200, 200, 429]);
  expect((await first.post('/auth/messenger/exchange', { code })).body.account).toBe(account);
  expect((await second.post('/auth/messenger/exchange', { code })).status).toBe(401);
});

test('they end cleanly on SIGTERM and SIGINT, having logged only JSON and no error', async () => {
  expect(await Promise.all([servers[0].stop('SIGTERM'), servers[1].stop('SIGINT')])).toEqual([0, 0]);
  expect(logEntries().filter(({ level }) => level === 'error')).toEqual([]);
});
