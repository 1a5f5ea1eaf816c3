import { join } from 'node:path';

import { afterAll, afterEach, onTestFinished } from 'vitest';

import { startGitHost } from '../../../test/support/gitHost.ts';
import { GitRepository, type NewCommit } from '../../../test/support/gitRepository.ts';
import { startServer } from '../../../test/support/startServer.ts';
import { RepoService } from '../../src/commits/repo.service.ts';

export const DAY = '2026-06-10';
export const DEVELOPER = 'developer@example.com';

/** The developer's commit, at `time` in UTC on `DAY`. */
export function work(message: string, time = '10:00', fields: Partial<NewCommit> = {}): NewCommit {
  return { message, author: DEVELOPER, authoredAt: `${DAY}T${time}Z`, ...fields };
}

/** One server for the whole file. Each test starts with no repositories. */
export async function startCommitServer() {
  const server = await startServer();
  // The clock must not start a sync in the middle of a test.
  await server.query(`
    INSERT INTO graphile_worker._private_known_crontabs VALUES ('sync-repos', now(), now() + interval '1 day')
    ON CONFLICT (identifier) DO UPDATE SET last_execution = excluded.last_execution`);
  const developer = await server.signIn({ email: DEVELOPER, gitEmails: [DEVELOPER, 'home@example.org'] });
  afterEach(() => server.query('DELETE FROM repos'));
  afterAll(() => server.stop());

  async function list({ date = DAY, zone = 'UTC', refresh = true } = {}) {
    const { body, headers } = await developer.get(`/commits?date=${date}&refresh=${refresh}`, {
      'time-zone': zone,
    });
    return {
      commits: body,
      messages: body.map(({ message }) => message),
      stale: headers['stale-repositories'],
    };
  }

  async function addRepo(name: string, commits: NewCommit[] = []) {
    const repository = createRepository(commits);
    await server.admin('repos', 'add', name, repository.path);
    return repository;
  }

  async function hostRepo(name, commits) {
    const repository = createRepository(commits);
    const host = await startGitHost(repository, 'bot:s3cret');
    onTestFinished(host.stop);
    await server.admin('repos', 'add', name, host.url);
    return { repository, host };
  }

  const stored = (name: string) => server.app.get(RepoService).get(name);
  const mirrorOf = async (name: string) => join(server.dataDir, 'mirrors', (await stored(name)).id);
  const messages = async (options?) => (await list(options)).messages;

  return { server, developer, list, addRepo, hostRepo, stored, mirrorOf, messages };
}

export function createRepository(commits: NewCommit[] = []) {
  const repository = new GitRepository();
  onTestFinished(() => repository.remove());
  repository.commit(commits);
  return repository;
}
