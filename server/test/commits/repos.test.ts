import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join, relative } from 'node:path';

import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { startGitHost } from '../../../test/support/gitHost.ts';
import { waitFor } from '../../../test/support/waitFor.ts';
import { CommitIndex } from '../../src/commits/commit-index.ts';
import { RepoService } from '../../src/commits/repo.service.ts';
import { RepoSyncService } from '../../src/commits/repo-sync.service.ts';
import { createRepository, startCommitServer, work } from './fixtures.ts';

const { server, list, messages, addRepo } = await startCommitServer();

const stored = (name) => server.app.get(RepoService).get(name);
const mirrorOf = async (name) => join(server.dataDir, 'mirrors', (await stored(name)).id);
const erase = (path) => rmSync(path, { recursive: true });

async function hostRepo(name, commits) {
  const repository = createRepository(commits);
  const host = await startGitHost(repository, 'bot:s3cret');
  onTestFinished(host.stop);
  await server.admin('repos', 'add', name, host.url);
  return { repository, host };
}

function spyOnIndex() {
  const spy = vi.spyOn(server.app.get(CommitIndex), 'add');
  onTestFinished(() => spy.mockRestore());
  return spy;
}

describe('indexing', () => {
  it('mirrors commits only, and reads them without the .mailmap that it lacks', async () => {
    await addRepo('shop', [work('First', '10:00', { files: { '.mailmap': 'D <d@example.com>' } })]);
    const args = [
      '--git-dir',
      await mirrorOf('shop'),
      'cat-file',
      '--batch-all-objects',
      '--batch-check=%(objecttype)',
    ];
    expect(execFileSync('git', args, { encoding: 'utf8' })).toBe('commit\n');
    expect(await messages()).toEqual(['First']);
  });

  it('runs on a schedule, and reads only what is new', async () => {
    const shop = await addRepo('shop', [work('First')]);
    shop.commit([work('Second', '11:00')]);
    const add = spyOnIndex();

    await server.runScheduled('sync-repos');

    expect(await messages({ refresh: false })).toEqual(['First', 'Second']);
    expect(add.mock.calls.flatMap(([, commits]) => commits)).toMatchObject([{ subject: 'Second' }]);
  });

  it('skips nothing after it broke off between fetching and storing', async () => {
    const shop = await addRepo('shop', [work('First')]);
    shop.commit([work('Second', '11:00')]);
    spyOnIndex().mockRejectedValueOnce(new Error('Connection terminated'));

    expect(await list()).toMatchObject({ messages: ['First'], stale: 'shop' });
    expect(await list()).toMatchObject({ messages: ['First', 'Second'], stale: undefined });
  });

  it.each([
    ['lost', erase],
    ['left locked', (mirror) => writeFileSync(join(mirror, 'refs/heads/main.lock'), '')],
    ['robbed of its objects', (mirror) => erase(join(mirror, 'objects/pack'))],
    ['left with half a config file', (mirror) => writeFileSync(join(mirror, 'config'), '[co')],
  ])('carries on when the mirror was %s', async (_, damage) => {
    const shop = await addRepo('shop', [work('First')]);
    damage(await mirrorOf('shop'));
    shop.commit([work('Second', '11:00')]);
    expect(await list()).toMatchObject({ messages: ['First', 'Second'], stale: undefined });
  });

  it('stays right when servers with their own mirrors take turns across a force-push', async () => {
    const shop = await addRepo('shop', [work('First')]);
    const mirror = await mirrorOf('shop');
    const aside = join(server.dataDir, 'aside');
    renameSync(mirror, aside);
    shop.commit([work('Seen only by the other server', '11:00')]);
    await list();
    erase(mirror);
    renameSync(aside, mirror);

    shop.git(['update-ref', 'refs/heads/main', 'main~']);
    shop.commit([work('Pushed by force', '12:00')]);

    expect(await list()).toMatchObject({
      messages: ['First', 'Seen only by the other server', 'Pushed by force'],
      stale: undefined,
    });
  });

  it('shares one fetch among those who ask at the same time', async () => {
    const { host } = await hostRepo('shop', [work('First')]);
    const [repo, syncs, before] = [await stored('shop'), server.app.get(RepoSyncService), host.visits()];
    expect(await Promise.all([syncs.sync(repo), syncs.sync(repo), syncs.sync(repo)])).toEqual([
      null,
      null,
      null,
    ]);
    expect(host.visits() - before).toBe(1);
  });
});

describe('Stale-Repositories', () => {
  it('names an unreachable repository until it is back, and its commits stay', async () => {
    const shop = await addRepo('магазин, old', [work('First')]);
    const stale = '%D0%BC%D0%B0%D0%B3%D0%B0%D0%B7%D0%B8%D0%BD%2C%20old';
    renameSync(join(shop.path, '.git'), join(shop.path, 'away'));
    expect(await list()).toMatchObject({ messages: ['First'], stale });
    expect(await list({ refresh: false })).toMatchObject({ messages: ['First'], stale });

    renameSync(join(shop.path, 'away'), join(shop.path, '.git'));
    expect((await list()).stale).toBeUndefined();
    expect((await list({ refresh: false })).stale).toBeUndefined();
  });

  it('names those that were never fetched, as many as fit in a header', async () => {
    await server.query(
      `INSERT INTO repos (name, address) SELECT 'repo-' || generate_series(1000, 1999), '/gone'`,
    );
    const names = Array.from({ length: 200 }, (_, index) => `repo-${1000 + index}`);
    expect((await list({ refresh: false })).stale).toBe(names.join(','));
  });

  it('names a hanging repository, which holds up no other', async () => {
    const { repository, host } = await hostRepo('slow', []);
    (await addRepo('shop')).commit([work('Quick', '10:00')]);
    repository.commit([work('Slow', '11:00')]);
    const release = host.hang();

    expect(await list()).toMatchObject({ messages: ['Quick'], stale: 'slow' });

    release();
    await waitFor('the slow fetch to end', async () => (await messages({ refresh: false })).includes('Slow'));
  });
});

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
