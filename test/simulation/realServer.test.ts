import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import fc from 'fast-check';
import { afterAll, beforeAll, expect, it } from 'vitest';

import { createHttpBackend } from '../../app/src/utils/api/createHttpBackend.ts';
import { DeviceStandIn, SPAN_BYTES } from '../stand-ins/DeviceStandIn.ts';
import { TestApp } from '../stand-ins/TestApp.ts';
import { type Fault, FaultyProxy } from '../support/faultyProxy.ts';
import { nodeTransport } from '../support/nodeTransport.ts';
import { startServer, type TestServer } from '../support/startServer.ts';
import { checkSchedule } from './checkSchedule.ts';
import { anySchedule, type Call, type NetworkFault } from './schedule.ts';
import type { World } from './World.ts';

const SCHEDULES = Number(process.env.SCHEDULES ?? 20);
/** The app's waits run this much faster. A stall timer that fires early is just one more fault. */
const SPEED_UP = 200;

const hurriedClock = {
  wait: (ms: number, signal?: AbortSignal) =>
    sleep(ms / SPEED_UP, undefined, { signal }).catch(() => undefined),
  advance: (ms: number) => sleep(ms / SPEED_UP),
};

let proxy: FaultyProxy;
let server: TestServer;

beforeAll(async () => {
  proxy = await FaultyProxy.start();
  server = await startServer({ env: { PUBLIC_URL: proxy.url } });
  proxy.targetPort = Number(server.env.PORT);
  await server.addProject('PAY');
});
afterAll(() => proxy.close().finally(server.stop));

function callOf({ method, path }: { method: string; path: string }) {
  if (path.endsWith('/send')) return 'send';
  return (
    path.startsWith('/uploads') && { POST: 'open', PUT: 'append', HEAD: 'position', DELETE: 'cancel' }[method]
  );
}

function proxyFault(fault: NetworkFault, call: Call): Fault {
  const afterBytes = call === 'append' ? SPAN_BYTES / 4 : 0;
  const faults: Record<NetworkFault, Fault> = {
    cut: { kind: 'cut', afterBytes },
    // Any other call would sit out its real 15 s.
    halfOpen: { kind: call === 'append' ? 'halfOpen' : 'cut', afterBytes },
    loseReply: { kind: 'loseReply' },
    intercepted: { kind: 'html', status: 200 },
    unavailable: { kind: 'html', status: 502 },
    refused: { kind: 'html', status: 413 },
  };
  return faults[fault];
}

async function received(userId: string) {
  const videos = await server.query(
    'SELECT day::text, store_key FROM submissions JOIN uploads ON uploads.id = video_id WHERE user_id = $1',
    [userId],
  );
  return {
    videos: await Promise.all(
      videos.map(async (row) => ({
        date: row.day,
        bytes: await readFile(join(server.dataDir, 'videos', row.store_key)),
      })),
    ),
    reports: await server.query(
      'SELECT day::text AS date, description FROM reports JOIN report_lines ON report_id = id WHERE user_id = $1',
      [userId],
    ),
  };
}

async function realWorld(): Promise<World> {
  const users = { employee: await server.addUser(), colleague: await server.addUser() };
  const own = (sql: string) => server.query(sql, [users.employee.id]);
  const auth = {
    confirmationPage: async () => proxy.url,
    signOut: async () => undefined,
    async exchange({ code }) {
      const { token, user } = await server.clientOf(users[code.split('#')[0]]);
      return { userId: user.id, platformToken: token, reportEnabled: true };
    },
  };
  const phone = new DeviceStandIn(hurriedClock);
  const transport = nodeTransport(phone.files, SPAN_BYTES);
  const backend = { ...createHttpBackend({ client: 'phone', apiUrl: proxy.url, transport }), auth };
  const app = new TestApp(phone, hurriedClock, () => backend);

  let planned: { call: Call; fault: Fault }[] = [];
  let isReachable = true;
  proxy.faultFor = (request) => {
    if (!isReachable) return { kind: 'html', status: 502 };
    const plan = planned.find(({ call }) => call === callOf(request));
    planned = planned.filter((other) => other !== plan);
    return plan?.fault;
  };

  return {
    app,
    async signIn(user) {
      await app.signIn(`${user}#${crypto.randomUUID()}`);
      while (phone.process.isAlive && !app.workspace) await hurriedClock.advance(0);
    },
    failNext: (fault, call) => planned.push({ call, fault: proxyFault(fault, call) }),
    setReachable: (reachable) => (isReachable = reachable),
    heal: () => ([planned, isReachable] = [[], true]),
    async expireUploads() {
      await own("UPDATE uploads SET state_changed_at = now() - interval '8 days' WHERE owner_id = $1");
      await server.runScheduled('sweep-uploads');
    },
    endSessions: () => own('DELETE FROM sessions WHERE user_id = $1'),
    received: (user) => received(users[user].id),
    leftoverUploads: async () =>
      (await own("SELECT FROM uploads WHERE owner_id = $1 AND stored_bytes > 0 AND state <> 'sent'")).length,
  };
}

it(
  `holds in ${SCHEDULES} schedules against the real server, through a faulty proxy`,
  { timeout: 600_000 },
  async () => {
    let delivered = 0;
    await fc.assert(
      fc.asyncProperty(anySchedule, async (schedule) => {
        delivered += await checkSchedule(await realWorld(), schedule);
      }),
      { numRuns: SCHEDULES, endOnFailure: true },
    );
    expect(delivered).toBeGreaterThan(SCHEDULES / 2);
    expect(proxy.requests.filter(({ fault }) => fault).length).toBeGreaterThan(SCHEDULES);
  },
);
