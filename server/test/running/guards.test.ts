import { subscribe } from 'node:diagnostics_channel';

import { afterAll, beforeAll, expect, test } from 'vitest';

import { clipBytes } from '../../../test/clips/clips.ts';
import { type ApiClient, apiClient } from '../../../test/support/apiClient.ts';
import { startServer, type TestServer } from '../../../test/support/startServer.ts';
import { openUpload } from '../uploads/upload-client.ts';

const DAY = '2026-03-02';

/** A new route fails these tests until it is listed here, or with what another user gets from it. */
const PUBLIC_ROUTES = [
  'GET /',
  'GET /sign-in',
  'GET /share',
  'GET /day/*',
  'GET /brand/*',
  'GET /health',
  'GET /openapi.json',
  'GET /auth/messenger',
  'POST /auth/messenger/start',
  'GET /auth/messenger/code',
  'POST /auth/messenger/code',
  'GET /auth/messenger/open',
  'GET /auth/messenger/confirm',
  'GET /auth/messenger/callback',
  'POST /auth/messenger/exchange',
  'GET /watch/player.js',
  'GET /watch/:token',
  'POST /watch/:token',
  'GET /watch/:token/video',
  'GET /watch/:token/download',
];

const routes: string[] = [];
subscribe('fastify.initialization', ({ fastify }) => {
  fastify.addHook('onRoute', ({ method: methods, url }) => {
    for (const method of [methods].flat().sort()) {
      // Fastify answers HEAD with the handler of GET.
      if (method !== 'HEAD' || !routes.includes(`GET ${url}`)) routes.push(`${method} ${url}`);
    }
  });
});
const closedRoutes = () => routes.filter((route) => !PUBLIC_ROUTES.includes(route));

let server: TestServer;
let owner: ApiClient;
let fileId: string;

beforeAll(async () => {
  server = await startServer({ env: { APP_DIR: 'no-browser-app' } });
  owner = await server.signIn();
  await server.addProject('PAY');
  const upload = await openUpload(owner, clipBytes('tiny'));
  await upload.put();
  fileId = upload.id;
  const line = {
    id: 'line',
    source: 'Manual',
    commitShas: [],
    projectId: 'PAY',
    hours: 8,
    description: 'Work',
  };
  await owner.post(`/days/${DAY}/send`, { report: { id: 'report', lines: [line] } });
});
afterAll(() => server.stop());

/** Calls every closed route on the owner's day and file. */
async function walk(client: ApiClient) {
  const video = clipBytes('tiny');
  const bodies = {
    'POST /uploads': [{ sizeBytes: 1 }],
    'POST /days/:date/send': [{ videoFileId: fileId }],
    'PUT /uploads/:id': [
      video,
      {
        'content-type': 'application/octet-stream',
        'content-range': `bytes 0-${video.length - 1}/${video.length}`,
      },
    ],
  };
  const replies = {};
  const signOut = 'POST /auth/sign-out';
  for (const route of [...closedRoutes().filter((other) => other !== signOut), signOut]) {
    const [method, path] = route.replace(':date', DAY).replace(':id', fileId).split(' ');
    replies[route] = await client.request(
      method,
      `${path}?date=${DAY}&from=${DAY}&to=${DAY}`,
      ...(bodies[route] ?? []),
    );
  }
  return replies;
}

test.each([
  ['nobody', async () => server.nobody],
  ['a made-up token', async () => apiClient(server.url, 'made-up')],
  ['a deactivated user', () => server.signIn({ active: false })],
])('%s gets 401 from every route that is not public', async (_, caller) => {
  const refusals = Object.fromEntries(closedRoutes().map((route) => [route, { status: 401 }]));

  expect(await walk(await caller())).toMatchObject(refusals);
});

test("another user finds nothing of the owner's on any route, and changes nothing", async () => {
  const other = await server.signIn();
  const expected = {
    'GET /me': { body: { userId: other.user.id } },
    'GET /projects': { body: [{ id: 'PAY' }] },
    'GET /commits': { body: [] },
    'GET /days': { body: [] },
    'GET /days/:date/submitted': { body: [] },
    'GET /days/:date/report': { status: 404 },
    'POST /days/:date/send': { body: { video: { ok: false } } },
    'POST /uploads': { status: 201 },
    'PUT /uploads/:id': { status: 404 },
    'HEAD /uploads/:id': { status: 404 },
    'DELETE /uploads/:id': { status: 404 },
    'POST /auth/sign-out': { status: 204 },
  };

  expect(routes.toSorted()).toEqual([...PUBLIC_ROUTES, ...Object.keys(expected)].sort());
  expect(await walk(other)).toMatchObject(expected);
  expect((await owner.get(`/days/${DAY}/report`)).body.totalHours).toBe(8);
  expect((await owner.post(`/days/${DAY}/send`, { videoFileId: fileId })).body.video.ok).toBe(true);
});

test.each(['GET ', 'POST ', 'GET /video', 'GET /download'])(
  'a file id is no watch link: %s',
  async (call) => {
    const [method, rest] = call.split(' ');

    expect((await owner.request(method, `/watch/${fileId}${rest}`)).status).toBe(404);
  },
);

test('OpenAPI describes every closed route as closed, with the shared schemas', async () => {
  const { paths, security } = (await server.nobody.get('/openapi.json')).body;
  const described = Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations)
      .filter(([, operation]) => !operation.security)
      .map(([method]) => `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ':$1')}`),
  );
  const { requestBody, responses } = paths['/auth/messenger/exchange'].post;

  expect(security).toEqual([{ bearer: [] }]);
  expect(described.sort()).toEqual(closedRoutes().sort());
  expect(requestBody.content['application/json'].schema.required).toEqual(['code']);
  expect(responses[403].content['application/json'].schema.required).toEqual(['code', 'message', 'account']);
});
