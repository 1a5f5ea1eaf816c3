import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { startServer, type TestServer } from '../../../test/support/startServer.ts';

const INDEX = '<!doctype html><title>Shiftreel</title>';
const SCRIPT = 'console.log("Shiftreel");\n'.repeat(500);
const SCRIPT_NAME = 'index-0123456789abcdef0123456789abcdef.js';

let appDir: string;
let server: TestServer;
beforeAll(async () => {
  appDir = await mkdtemp(join(tmpdir(), 'shiftreel-app-'));
  await writeFile(join(appDir, 'index.html'), INDEX);
  await writeFile(join(appDir, SCRIPT_NAME), SCRIPT);
  server = await startServer({ env: { APP_DIR: appDir, PUBLIC_URL: 'https://shiftreel.example.com' } });
});
afterAll(async () => {
  await server.stop();
  await rm(appDir, { recursive: true });
});

describe('the browser app', () => {
  test.each(['/', '/sign-in?code=1', '/share', '/day/2027-01-07/report'])(
    'opens at %s, and is never stale',
    async (path) => {
      expect(await server.nobody.get(path)).toMatchObject({
        status: 200,
        body: INDEX,
        headers: { 'cache-control': 'no-cache' },
      });
    },
  );

  test.each(['br', 'gzip'])(
    'has its hashed files cached for a year and compressed with %s',
    async (encoding) => {
      expect(await server.nobody.get(`/${SCRIPT_NAME}`, { 'accept-encoding': encoding })).toMatchObject({
        body: SCRIPT,
        headers: { 'content-encoding': encoding, 'cache-control': 'public, max-age=31536000, immutable' },
      });
    },
  );
});

test.each(['/', '/auth/messenger', '/health', '/me', '/nothing'])(
  '%s has the security headers',
  async (path) => {
    const { headers } = await server.nobody.get(path);

    expect(headers['content-security-policy'].split(/; ?/)).toEqual(
      expect.arrayContaining([
        "default-src 'none'",
        "script-src 'self' 'wasm-unsafe-eval'",
        "frame-ancestors 'none'",
      ]),
    );
    expect(headers).toMatchObject({
      'strict-transport-security': 'max-age=31536000',
      'referrer-policy': 'no-referrer',
      'x-content-type-options': 'nosniff',
    });
  },
);

describe('a field without a value counts as left out', () => {
  test.each(['/auth/messenger?client=&challenge=', '/commits?date=2025-01-06&refresh='])(
    'in %s',
    async (path) => {
      expect((await (await server.signIn()).get(path)).status).toBe(200);
    },
  );

  test('in JSON', async () => {
    const client = await server.signIn();

    const reply = await client.post('/days/2025-01-06/send', {
      videoFileId: null,
      report: { id: '1', lines: [] },
    });

    expect(reply.body).toEqual({ report: { ok: false, code: 'no_lines', message: 'Add at least one line' } });
  });
});

describe('an error is JSON with a code and a message', () => {
  const exchange = (body: string, type = 'application/json') =>
    server.nobody.post('/auth/messenger/exchange', Buffer.from(body), { 'content-type': type });

  test.each([
    ['an unknown address', () => server.nobody.get('/days.html', { accept: 'text/html' }), 404, 'not_found'],
    ['a malformed address', () => server.nobody.get('/watch/%zz'), 400, 'invalid_request'],
    ['broken JSON', () => exchange('{"code":'), 400, 'invalid_request'],
    ['a body of the wrong shape', () => exchange('[]'), 400, 'invalid_request'],
    ['another content type', () => exchange('<code/>', 'text/xml'), 415, 'unsupported_type'],
    ['JSON labelled as bytes', () => exchange('{}', 'application/octet-stream'), 415, 'unsupported_type'],
    ['JSON labelled as text', () => exchange('{}', 'text/plain'), 415, 'unsupported_type'],
  ])('for %s', async (_, call, status, code) => {
    const reply = await call();

    expect([reply.status, reply.body]).toEqual([status, { code, message: expect.any(String) }]);
  });

  test('for a body above 2 MB', async () => {
    const payload = { code: 'x'.repeat(2 * 2 ** 20) };

    const reply = await server.app.inject({ method: 'POST', url: '/auth/messenger/exchange', payload });

    expect([reply.statusCode, reply.json()]).toEqual([
      413,
      { code: 'too_large', message: 'The request is too large' },
    ]);
  });

  test.each(['Mars/Olympus', '+03:00'])('for the time zone %s', async (zone) => {
    expect(await (await server.signIn()).get('/me', { 'time-zone': zone })).toMatchObject({
      status: 400,
      body: { code: 'invalid_time_zone' },
      headers: { 'cache-control': 'no-store' },
    });
  });
});
