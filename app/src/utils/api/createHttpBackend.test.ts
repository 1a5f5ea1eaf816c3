import { once } from 'node:events';
import { createServer } from 'node:http';

import { afterAll, beforeAll, expect, it, vi } from 'vitest';

import { createHttpBackend } from './createHttpBackend';

let answer;
const server = createServer((request, reply) => {
  request.resume();
  reply.writeHead(answer.status).end(answer.body);
});
beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => server.close().closeAllConnections());

/** Every call that a job makes, each given the same answer. */
async function errorsOfEachCall(status, body, onRejected) {
  answer = { status, body };
  const apiUrl = `http://127.0.0.1:${server.address().port}`;
  const transport = { put: async () => ({ ...answer, headers: {} }) };
  const { platform, uploads } = createHttpBackend({ apiUrl, transport }).signedInAs({
    token: 't',
    onRejected,
  });
  const results = await Promise.allSettled([
    uploads.open(10),
    uploads.cancel(apiUrl),
    uploads.position(apiUrl),
    uploads.append(apiUrl, { range: { start: 0, end: 10, total: 10 } }),
    platform.send('2027-01-07', { videoFileId: 'file' }),
  ]);
  return results.map(({ reason }) => reason);
}

it.each([
  [200, '<h1>Welcome to the hotel Wi-Fi</h1>', 'intercepted'],
  [200, '{}', 'intercepted'],
  [511, '<h1>Sign in</h1>', 'intercepted'],
  [502, '<h1>Bad Gateway</h1>', 'unavailable'],
  [429, '{"code":"busy","message":"Slow down"}', 'unavailable'],
  [410, '', 'gone'],
  [413, '<h1>Request Entity Too Large</h1>', 'refused'],
])('takes %i with %j as %s, never as success', async (status, body, fault) => {
  const errors = await errorsOfEachCall(status, body);
  expect(errors.map((error) => error.fault)).toEqual(Array(5).fill(fault));
});

it("shows the platform's message, and never a proxy's page", async () => {
  const [own] = await errorsOfEachCall(413, '{"code":"too_large","message":"Over 500 MB"}');
  const [proxy] = await errorsOfEachCall(413, '<h1>nginx</h1>');
  expect(own.message).toBe('Over 500 MB');
  expect(proxy.message).toBe(
    'A proxy refused the request as too large. Try another network, or tell your admin',
  );
});

it('reports a 401 from any call', async () => {
  const onRejected = vi.fn();
  await errorsOfEachCall(401, '', onRejected);
  expect(onRejected).toHaveBeenCalledTimes(5);
});
