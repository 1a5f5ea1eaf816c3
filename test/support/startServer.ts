import { PassThrough } from 'node:stream';
import { text } from 'node:stream/consumers';

import {
  Admin,
  createLog,
  createServer,
  createServices,
  Project,
  readSettings,
  runAdmin,
  type ServerServices,
  SessionService,
  User,
} from '@shiftreel/server';
import { DataSource } from 'typeorm';

import { apiClient } from './apiClient.ts';
import { createEnvironment, type Env } from './environment.ts';
import { waitFor } from './waitFor.ts';

export type TestServer = Awaited<ReturnType<typeof startServer>>;

/** The whole server in this process, on a database and an inbox of its own. */
export async function startServer(options: { env?: Env; services?: Partial<ServerServices> } = {}) {
  const { remove, ...environment } = await createEnvironment(options.env);
  const logs: string[] = [];
  const settings = readSettings(environment.env);
  const log = createLog('info', { write: (line) => logs.push(line) });
  const app = await createServer({ ...createServices(settings, log), ...options.services });
  await app.listen(settings.port, settings.host);
  const url = await app.getUrl();
  const { manager } = app.get(DataSource);
  let userCount = 0;

  function addUser(fields: Partial<User> = {}) {
    const number = ++userCount;
    const email = fields.email ?? `employee${number}@example.com`;
    const defaults = {
      name: `Employee ${number}`,
      messenger: email,
      gitEmails: [email],
      reportEnabled: true,
      managers: [`manager${number}@example.com`],
    };
    return manager.save(manager.create(User, { ...defaults, ...fields, email }));
  }

  async function clientOf(user: User) {
    const { platformToken } = await app.get(SessionService).begin(user);
    return { ...apiClient(url, platformToken), user };
  }

  async function admin(...args: string[]) {
    const [out, err] = [new PassThrough(), new PassThrough()];
    const printed = Promise.all([text(out), text(err)]);
    const code = await runAdmin(args, new Admin(async () => app, out, err));
    out.end();
    err.end();
    const [stdout, stderr] = await printed;
    return { code, stdout, stderr };
  }

  /** Runs a scheduled task now, through the real queue. */
  async function runScheduled(name: string) {
    const [{ id }] = await manager.query('SELECT id FROM graphile_worker.add_job($1, max_attempts => 1)', [
      name,
    ]);
    await waitFor(`the task ${name}`, async () => {
      const [job] = await manager.query('SELECT last_error FROM graphile_worker.jobs WHERE id = $1', [id]);
      if (job?.last_error) throw new Error(job.last_error);
      return !job;
    });
  }

  return {
    ...environment,
    app,
    url,
    logs,
    nobody: apiClient(url),
    query: (sql: string, values?: unknown[]) => manager.query(sql, values),
    addUser,
    addProject: (code: string, fields: Partial<Project> = {}) =>
      manager.save(Project, { code, name: `Project ${code}`, active: true, ...fields }),
    clientOf,
    /** Adds a user and gives their client. */
    signIn: async (fields?: Partial<User>) => clientOf(await addUser(fields)),
    admin,
    runScheduled,
    stop: () => app.close().finally(remove),
  };
}
