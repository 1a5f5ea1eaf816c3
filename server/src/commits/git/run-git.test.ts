import { beforeEach, describe, expect, it } from 'vitest';

import { startGitHost } from '../../../../test/support/gitHost.ts';
import { GitRepository } from '../../../../test/support/gitRepository.ts';
import { waitFor } from '../../../../test/support/waitFor.ts';
import { runGit } from './run-git.ts';

// The connection belongs to git-remote-http, a grandchild, so it closes only if the whole family is killed.
describe('a git that gets no answer', () => {
  let host;
  const connections = (count) =>
    waitFor(`${count} connections`, async () => (await host.connections()) === count);

  beforeEach(async () => {
    const repository = new GitRepository();
    host = await startGitHost(repository, 'bot:s3cret');
    host.hang();
    return () => {
      host.stop();
      repository.remove();
    };
  });

  it('is killed with its children after the silence limit', async () => {
    const run = runGit(['ls-remote', host.url], {
      signal: new AbortController().signal,
      silenceLimitMs: 300,
    });
    await expect(run).rejects.toThrow('No answer for 0.3 s');
    await connections(0);
  });

  it('is killed with its children on abort', async () => {
    const shutdown = new AbortController();
    const run = runGit(['ls-remote', host.url], { signal: shutdown.signal });
    await connections(1);
    shutdown.abort(new Error('Shutting down'));
    await expect(run).rejects.toThrow('Shutting down');
    await connections(0);
  });
});

it('says so when git is not installed', async () => {
  const run = runGit(['version'], { signal: new AbortController().signal, env: { PATH: '/nowhere' } });
  await expect(run).rejects.toThrow('Could not run git: spawn git ENOENT');
});
