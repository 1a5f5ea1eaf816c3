import fc from 'fast-check';
import { expect, it } from 'vitest';

import { launchApp } from '../stand-ins/TestApp.ts';
import { checkSchedule } from './checkSchedule.ts';
import { anySchedule } from './schedule.ts';
import type { World } from './World.ts';

const SCHEDULES = Number(process.env.SCHEDULES ?? 1000);

async function standInWorld(): Promise<World> {
  const { app, backend, clock } = await launchApp();
  const { link, uploads, platform, auth } = backend;
  let signIns = 0;
  return {
    app,
    async signIn(user) {
      await app.signIn(`${user}#${++signIns}`);
      await clock.advance(1000);
    },
    failNext: (fault, call) => link.failNext(fault, call),
    setReachable: (isReachable) => (link.isDown = !isReachable),
    heal: () => link.heal(),
    expireUploads: async () => uploads.expireSessions(),
    endSessions: async () => auth.sessions.clear(),
    leftoverUploads: async () =>
      [...uploads.sessions.values()].filter(({ offset, isSent }) => offset && !isSent).length,
    async received(user) {
      const own = (type: string) =>
        platform.submissions.filter((item) => item.userId === user && item.type === type);
      return {
        videos: own('Video').map(({ date, id }) => ({ date, bytes: uploads.sessions.get(id).bytes })),
        reports: own('Report').map(({ date, report }) => ({
          date,
          description: report.lines[0].description,
        })),
      };
    },
  };
}

it(
  `loses, doubles and leaks nothing in ${SCHEDULES} random schedules of faults`,
  { timeout: 600_000 },
  async () => {
    let delivered = 0;
    await fc.assert(
      fc.asyncProperty(anySchedule, async (schedule) => {
        delivered += await checkSchedule(await standInWorld(), schedule);
      }),
      { numRuns: SCHEDULES },
    );
    expect(delivered, 'the schedules must reach the platform to prove anything').toBeGreaterThan(SCHEDULES);
  },
);
