import { mkdir, readdir, rm } from 'node:fs/promises';
import { devNull } from 'node:os';
import { join } from 'node:path';

import { hideCredentials, isLocal } from './git-address.ts';
import { LOG_OPTIONS, type LoggedCommit, parseLog } from './git-log.ts';
import { type GitOptions, runGit, streamGit } from './run-git.ts';

const COMMITS_PER_BATCH = 500;
// Each fetch leaves a pack of three or four files.
const UNTIDY_PACK_FILES = 200;
const TIDY_LIMIT_MS = 30 * 60_000;

const COMMITS_ONLY = ['-c', 'remote.source.promisor=true', '-c', 'remote.source.partialCloneFilter=tree:0'];
// Git hosts allow filters. A repository on this machine has to be told to.
const ALLOW_FILTER = ['-c', 'remote.source.uploadPack=git -c uploadpack.allowFilter=true upload-pack'];

const hashesIn = (output: string): string[] => [...new Set(output.match(/^[\da-f]{40,}/gm))].sort();

/**
 * Only the calls that need the address are given it, and in the environment. So it is never taken as an option, its
 * credentials stay off the disk, and no other call can reach the network for a missing object.
 */
function runWithSource(address: string, args: string[], signal: AbortSignal): Promise<string> {
  return runGit(['--config-env=remote.source.url=SOURCE_ADDRESS', ...args], {
    signal,
    // With a shallow source, git's fetches of missing objects would start each other without end.
    env: { SOURCE_ADDRESS: address, GIT_NO_LAZY_FETCH: '1' },
    redact: (text) => hideCredentials(address, text),
  });
}

/** The commits that the branches at `address` point at now, sorted. */
export async function sourceTips(address: string, signal: AbortSignal): Promise<string[]> {
  // With no --git-dir, git would take the settings of the checkout that the server runs in.
  const args = [`--git-dir=${devNull}`, 'ls-remote', '--heads', 'source'];
  return hashesIn(await runWithSource(address, args, signal));
}

/** A copy of a repository's commits, without its files. */
export class Mirror {
  constructor(
    private readonly folder: string,
    private readonly signal: AbortSignal,
  ) {}

  /** Creates the mirror or brings it up to date, and gives its branches' tips, sorted. */
  async fetch(address: string, objectFormat: 'sha1' | 'sha256'): Promise<string[]> {
    const isNew = (await mkdir(this.folder, { recursive: true })) !== undefined;
    if (isNew) {
      await this.run(['init', '--quiet', '--bare', '--template=', `--object-format=${objectFormat}`]);
    }
    const args = [
      `--git-dir=${this.folder}`,
      ...COMMITS_ONLY,
      ...(isLocal(address) ? ALLOW_FILTER : []),
      ...['fetch', '--progress', '--prune', '--no-tags', '--no-auto-gc', '--no-write-fetch-head'],
      ...['--update-shallow', 'source', '+refs/heads/*:refs/heads/*'],
    ];
    await runWithSource(address, args, this.signal);
    return hashesIn(await this.run(['rev-parse', '--branches']));
  }

  /** The commits, merges aside, that `tips` reach and `knownTips` don't. */
  async *commits(tips: readonly string[], knownTips: readonly string[]): AsyncGenerator<LoggedCommit[]> {
    if (tips.length === 0) return;
    // A tip that another server saw, or that was known before the mirror was lost, may be missing here.
    const held = await this.run(['rev-list', '--no-walk', '--ignore-missing', '--stdin'], {
      input: knownTips.join('\n'),
    });
    const input = [...tips, ...hashesIn(held).map((tip) => `^${tip}`)].join('\n');
    const args = [`--git-dir=${this.folder}`, 'log', '--no-merges', ...LOG_OPTIONS, '--stdin'];
    yield* parseLog(streamGit(args, { signal: this.signal, input }), COMMITS_PER_BATCH);
  }

  /** Repacks once many fetches have piled up. Git does that silently, so it is no part of `fetch`. */
  async tidy(): Promise<void> {
    if ((await readdir(join(this.folder, 'objects/pack'))).length < UNTIDY_PACK_FILES) return;
    const args = [...COMMITS_ONLY, '-c', 'gc.autoDetach=false', 'gc', '--auto'];
    await this.run(args, { silenceLimitMs: TIDY_LIMIT_MS });
  }

  discard(): Promise<void> {
    return rm(this.folder, { recursive: true, force: true, maxRetries: 3 });
  }

  private run(args: string[], options?: Partial<GitOptions>): Promise<string> {
    return runGit([`--git-dir=${this.folder}`, ...args], { signal: this.signal, ...options });
  }
}
