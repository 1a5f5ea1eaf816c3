import { execFileSync } from 'node:child_process';
import { renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { waitFor } from '../../../test/support/waitFor.ts';
import { CommitIndex } from '../../src/commits/commit-index.ts';
import { RepoSyncService } from '../../src/commits/repo-sync.service.ts';
import { createRepository, startCommitServer, work } from './fixtures.ts';

const { server, list, messages, addRepo, hostRepo, stored, mirrorOf } = await startCommitServer();

const erase = (path) => rmSync(path, { recursive: true });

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

  it('reads a repository that uses SHA-256', async () => {
    const shop = await addRepo('shop');
    erase(join(shop.path, '.git'));
    shop.git(['init', '--object-format=sha256']);
    const [sha] = shop.commit([work('First')]);
    expect(sha).toHaveLength(64);
    expect((await list()).commits).toMatchObject([{ sha }]);
  });

  it('reads what a shallow clone has', async () => {
    const shop = createRepository([work('Cut off'), work('Kept', '11:00')]);
    shop.git(['clone', '--depth=1', '--no-local', '.', 'shallow']);
    await server.admin('repos', 'add', 'shop', join(shop.path, 'shallow'));
    shop.commit([work('Pulled', '12:00')]);
    shop.git(['-C', 'shallow', 'pull']);
    expect(await list()).toMatchObject({ messages: ['Kept', 'Pulled'], stale: undefined });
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
