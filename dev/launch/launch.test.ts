import { once } from 'node:events';
import { createServer } from 'node:http';

import { describe, expect, it, onTestFinished } from 'vitest';

import { createDatabase } from '../../test/support/database.ts';
import { reservePort } from '../../test/support/reservePort.ts';
import { readAddresses } from './addresses.ts';
import { prepareDatabase } from './database.ts';
import { startProxy } from './proxy.ts';

describe('readAddresses', () => {
  it.each([
    [{}, 'http://localhost:3000', 3000, false],
    [{ PORT: '4000' }, 'http://localhost:4000', 4000, false],
    [{ PUBLIC_URL: 'http://192.168.1.20:4000/' }, 'http://192.168.1.20:4000', 4000, true],
    [{ API_URL: 'http://192.168.1.20' }, 'http://192.168.1.20:3000', 3000, true],
    [{ PUBLIC_URL: 'https://tunnel.example.com' }, 'https://tunnel.example.com', 3000, true],
  ])('reads %o', (env, publicUrl, port, isShared) => {
    expect(readAddresses(env, 0)).toMatchObject({ publicUrl, port, isShared });
  });
});

describe('prepareDatabase', () => {
  it('creates a missing database, and refuses one with real users', async () => {
    const database = await createDatabase();
    await database.drop();
    onTestFinished(database.drop);

    await prepareDatabase(database.url);
    await database.query(`CREATE TABLE users AS SELECT 'employee@example.com' AS email`);

    await expect(prepareDatabase(database.url)).rejects.toThrow('real users');
  });

  it('gives the cure in one line when no server answers', async () => {
    const port = await reservePort();
    await expect(prepareDatabase(`postgres://127.0.0.1:${port}/shiftreel_dev`)).rejects.toThrow(
      new RegExp(`^No PostgreSQL server answers at 127.0.0.1:${port}. Start it with .*$`),
    );
  });

  it('gives the cure in one line when the login is refused', async () => {
    const database = await createDatabase();
    onTestFinished(database.drop);
    const url = Object.assign(new URL(database.url), { username: 'no_such_role', password: '' });
    await expect(prepareDatabase(url.href)).rejects.toThrow(
      /^PostgreSQL refused the login of "no_such_role".*createuser.*$/,
    );
  });
});

it('serves the app and the API at one address, on loopback only', async () => {
  async function portOf(name) {
    const upstream = createServer((_, response) => response.end(name));
    onTestFinished(() => upstream.close().closeAllConnections());
    await once(upstream.listen(0, '127.0.0.1'), 'listening');
    return upstream.address().port;
  }
  const env = { PORT: await reservePort(), METRO_PORT: await portOf('Metro') };
  const proxy = await startProxy(readAddresses(env, await portOf('server')));
  onTestFinished(() => proxy.close().closeAllConnections());
  const answerers = async (...paths) =>
    new Set(
      await Promise.all(
        paths.map(async (path) => (await fetch(`http://127.0.0.1:${env.PORT}${path}`)).text()),
      ),
    );

  expect(proxy.address().address).toBe('127.0.0.1');
  expect(
    await answerers('/', '/sign-in?code=1', '/day/2026-06-10', '/app/index.bundle?platform=web'),
  ).toEqual(new Set(['Metro']));
  expect(await answerers('/days/2026-06-10/submitted', '/auth/messenger', '/dev/mailbox')).toEqual(
    new Set(['server']),
  );
});
