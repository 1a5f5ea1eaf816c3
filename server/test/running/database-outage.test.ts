import { afterAll, beforeAll, expect, test } from 'vitest';

import { codeIn } from '../../../test/support/apiClient.ts';
import { createDatabase } from '../../../test/support/database.ts';
import { startDatabaseProxy } from '../../../test/support/databaseProxy.ts';
import { startServer, type TestServer } from '../../../test/support/startServer.ts';
import { waitFor } from '../../../test/support/waitFor.ts';

/** Each mail stays on its way until the test ends it. */
const sending = [];
const mail = {
  send: ({ text }) => new Promise<void>((succeed, fail) => sending.push({ text, succeed, fail })),
  check: async () => {},
};

const database = await createDatabase();
const proxy = await startDatabaseProxy(database.url);
let server: TestServer;

beforeAll(async () => {
  server = await startServer({ env: { DATABASE_URL: proxy.url }, services: { mail } });
});
afterAll(() => database.drop());

test('the server outlives its database, retries the job that failed meanwhile, and can stop without it', async () => {
  const client = await server.signIn();
  await server.nobody.post('/auth/messenger/start', { account: client.user.email });
  const firstAttempt = await waitFor('the first attempt', () => sending.shift());

  await proxy.cut();
  firstAttempt.fail(new Error('The mail server hung up'));
  await waitFor('the workers to notice', () => server.logs.join().includes('waiting for the database'));
  expect(await server.nobody.get('/health')).toMatchObject({ status: 503, body: { code: 'not_ready' } });
  // A 401 would sign everybody out.
  expect(await client.get('/me')).toMatchObject({ status: 500, body: { code: 'server_error' } });

  await proxy.mend();
  expect((await server.nobody.get('/health')).body).toEqual({ status: 'ok' });
  expect((await client.get('/me')).status).toBe(200);
  const secondAttempt = await waitFor('the second attempt', () => sending.shift());
  secondAttempt.succeed();
  const code = codeIn(secondAttempt.text);
  expect((await server.nobody.post('/auth/messenger/exchange', { code })).status).toBe(200);

  await proxy.cut();
  await expect(server.stop()).resolves.toBeUndefined();
});
