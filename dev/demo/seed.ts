import { join } from 'node:path';
import { PassThrough } from 'node:stream';

import { addDays, type Day, dayRange, isWorkingDay, localDay } from '@shiftreel/core';
import { Admin, runAdmin, SessionService, Settings, User } from '@shiftreel/server';
import { DataSource, MoreThan } from 'typeorm';

import type { DevServer } from '../createDevServer.ts';
import { DemoClient } from './demoClient.ts';
import { PROJECTS_CSV, USERS_CSV } from './files.ts';
import { DEVELOPER } from './logins.ts';
import { fillRepository } from './repositories.ts';
import { PROJECT_OF_REPO } from './workdays.ts';

const DAYS_OF_HISTORY = 7;
const DAYS_SINCE_LAST_REPORT = 3;

async function admin(server: DevServer, ...args: string[]): Promise<void> {
  const unread = new PassThrough().resume();
  const code = await runAdmin(args, new Admin(() => Promise.resolve(server), unread, process.stderr));
  if (code !== 0) throw new Error(`Seeding failed at: ${args.join(' ')}`);
}

/** The last of the days gets its report alone, and the others a video too. */
async function sendAsDeveloper(server: DevServer, days: readonly Day[]): Promise<void> {
  const developer = await server.get(DataSource).manager.findOneByOrFail(User, { email: DEVELOPER });
  if (!developer.active) return;
  const sessions = server.get(SessionService);
  const { platformToken } = await sessions.begin(developer);
  const client = new DemoClient(await server.getUrl(), platformToken);
  for (const day of days) await client.sendUnlessSent(day, { withVideo: day !== days.at(-1) });
  await sessions.end(platformToken);
}

/** Home lists missed days only since a person joined, and no command can set that date. */
async function backdateJoining(server: DevServer, day: Day): Promise<void> {
  const createdAt = new Date(`${day}T09:00`);
  await server
    .get(DataSource)
    .manager.update(User, { email: DEVELOPER, createdAt: MoreThan(createdAt) }, { createdAt });
}

/** Adds whatever the demo lacks as of `now`, and so can run at every start. */
export async function seed(server: DevServer, now: Date): Promise<void> {
  const { dataDir, workingDays } = server.get(Settings);
  const today = localDay(now);
  const firstDay = addDays(today, -DAYS_OF_HISTORY);
  const lastSentDay = addDays(today, -DAYS_SINCE_LAST_REPORT);
  const days = dayRange(firstDay, today).filter(
    (day) => isWorkingDay(day, workingDays) || [today, lastSentDay].includes(day),
  );

  await admin(server, 'projects', 'import', PROJECTS_CSV);
  await admin(server, 'users', 'import', USERS_CSV);
  await backdateJoining(server, firstDay);
  for (const name of Object.keys(PROJECT_OF_REPO)) {
    const path = join(dataDir, 'demo-repositories', name);
    fillRepository(name, path, days, now);
    await admin(server, 'repos', 'add', name, path);
  }
  await sendAsDeveloper(
    server,
    days.filter((day) => day <= lastSentDay),
  );
}
