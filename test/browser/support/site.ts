import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { createEnvironment } from '../../support/environment.ts';
import { FaultyProxy } from '../../support/faultyProxy.ts';
import { spawnAdmin, spawnServer } from '../../support/serverProcess.ts';

export type Site = Awaited<ReturnType<typeof startSite>>;
export type Employee = Awaited<ReturnType<Site['addEmployee']>>;

/** The production build on a throw-away database and inbox, behind a proxy that can be made to fail. */
export async function startSite() {
  const proxy = await FaultyProxy.start();
  const { APP_DIR } = process.env;
  const { env, database, inbox, dataDir, remove } = await createEnvironment({
    PUBLIC_URL: proxy.url,
    ...(APP_DIR && { APP_DIR }),
  });
  const server = await spawnServer(env, { built: true });
  proxy.targetPort = Number(env.PORT);
  await database.query(
    `INSERT INTO projects (code, name) VALUES ('PAY', 'Payments'), ('SHOP', 'Storefront')`,
  );
  let employeeCount = 0;

  async function addEmployee({ reportEnabled = true } = {}) {
    const number = ++employeeCount;
    const [name, email, manager] = [
      `Employee ${number}`,
      `employee${number}@example.com`,
      `manager${number}@example.com`,
    ];
    const [{ id }] = await database.query(
      `INSERT INTO users (name, email, messenger, git_emails, managers, report_enabled)
       VALUES ($1, $2, $2, ARRAY[$2], ARRAY[$3], $4) RETURNING id`,
      [name, email, manager, reportEnabled],
    );
    return { id, name, email, manager };
  }

  /** Runs an admin command and gives its output. Throws if it fails. */
  async function admin(...args: string[]) {
    const { code, stdout, stderr } = await spawnAdmin(env, args, { built: true });
    if (code !== 0) throw new Error(`admin ${args.join(' ')} failed: ${stderr}`);
    return stdout;
  }

  /** The bytes of each video that the employee has uploaded whole. */
  async function storedVideos(employee: { id: string }) {
    const uploads = await database.query(
      `SELECT store_key FROM uploads WHERE owner_id = $1 AND state IN ('finished', 'sent')`,
      [employee.id],
    );
    return Promise.all(uploads.map((upload) => readFile(join(dataDir, 'videos', upload.store_key))));
  }

  async function stop() {
    await Promise.all([proxy.close(), server.stop('SIGKILL')]);
    await remove();
  }

  return {
    url: proxy.url,
    serverUrl: server.url,
    proxy,
    database,
    inbox,
    addEmployee,
    admin,
    storedVideos,
    stop,
  };
}
