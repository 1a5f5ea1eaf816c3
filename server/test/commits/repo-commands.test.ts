import { existsSync, mkdirSync, readFileSync } from 'node:fs';
import { join, relative } from 'node:path';

import { describe, expect, it } from 'vitest';

import { createRepository, startCommitServer, work } from './fixtures.ts';

const { server, list, messages, addRepo, hostRepo, mirrorOf } = await startCommitServer();

describe('repos commands', () => {
  it('add reads the commits at once, and list shows it', async () => {
    const { path } = createRepository([work('First')]);
    expect(await server.admin('repos', 'add', 'shop', relative('.', path))).toEqual({
      code: 0,
      stdout: `Added shop: ${path}\nshop is up to date.\n`,
      stderr: '',
    });
    expect(await messages({ refresh: false })).toEqual(['First']);
    expect((await server.admin('repos', 'list')).stdout).toMatch(
      new RegExp(`^shop +${path} +[\\d: -]+ UTC$`, 'm'),
    );
  });

  it('add gives a listed repository a new address, but only one that works', async () => {
    await addRepo('shop', [work('From the old host')]);
    const { path } = createRepository([work('From the new host', '11:00')]);
    expect(await server.admin('repos', 'add', 'Shop', path)).toMatchObject({ code: 0 });
    expect(await server.admin('repos', 'add', 'shop', `${path}-typo`)).toMatchObject({
      code: 1,
      stderr: expect.stringContaining('shop keeps its address'),
    });
    expect(await list()).toMatchObject({
      messages: ['From the old host', 'From the new host'],
      stale: undefined,
    });
  });

  it('add takes a name as plain text', async () => {
    await server.admin('repos', 'add', '--', '--all/../..', createRepository([work('First')]).path);
    expect((await list()).commits).toMatchObject([{ repo: '--all/../..' }]);
  });

  it.each([
    ['shop', '--upload-pack=false', 'URL must be'],
    ['shop', ' ', 'URL must be'],
    ['', '/srv/shop.git', 'NAME must be'],
    ['https://bot:s3cret@git.example.com/shop.git', 'shop', 'NAME must be'],
  ])('add refuses "%s" "%s"', async (name, address, message) => {
    const { code, stderr } = await server.admin('repos', 'add', '--', name, address);
    expect([code, stderr]).toEqual([1, expect.stringContaining(message)]);
    expect(stderr).not.toContain('s3cret');
    expect((await server.admin('repos', 'list')).stdout).toContain('No repositories yet');
  });

  it('remove takes the commits and the mirror with it', async () => {
    await addRepo('shop', [work('Shop')]);
    await addRepo('billing', [work('Billing', '11:00')]);
    const mirrors = [await mirrorOf('shop'), await mirrorOf('billing')];

    expect(await server.admin('repos', 'remove', 'shop')).toMatchObject({
      code: 0,
      stdout: 'Removed shop.\n',
    });

    expect(mirrors.map((mirror) => existsSync(mirror))).toEqual([false, true]);
    expect(await messages()).toEqual(['Billing']);
    expect(await server.admin('repos', 'sync', 'shop')).toMatchObject({
      code: 1,
      stderr: 'There is no repository named shop.\n',
    });
  });

  it('remove leaves alone what others keep beside the mirrors', async () => {
    await addRepo('shop', [work('Shop')]);
    const adminsOwn = join(await mirrorOf('shop'), '../shop.git');
    mkdirSync(adminsOwn);

    await server.admin('repos', 'remove', 'shop');

    expect(existsSync(adminsOwn)).toBe(true);
  });

  it('tell why a login failed, and show no credentials anywhere', async () => {
    const { host } = await hostRepo('right', [work('First')]);
    const runs = [
      await server.admin('repos', 'add', 'wrong', `http://bot:old-s3cret@${host.place}`),
      await server.admin('repos', 'add', 'token', `http://s3cret@${host.place}`),
      await server.admin('repos', 'sync'),
      await server.admin('repos', 'list'),
      await server.admin('check'),
    ];
    const reply = await list();

    expect(runs.map(({ code }) => code)).toEqual([0, 0, 1, 0, 1]);
    expect(runs[4].stdout).toMatch(/^ok +Repository right: works$/m);
    expect(runs[4].stdout).toMatch(/^PROBLEM +Repository wrong: fatal: Authentication failed/m);
    expect(runs[4].stdout).toMatch(/^PROBLEM +Repository token: .*terminal prompts disabled/m);
    expect(reply).toMatchObject({ messages: ['First'], stale: 'token,wrong' });
    const mirrorConfig = readFileSync(join(await mirrorOf('right'), 'config'), 'utf8');
    expect(JSON.stringify([runs, reply, server.logs, mirrorConfig])).not.toContain('s3cret');
  });
});
