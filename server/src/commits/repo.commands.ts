import type { Command } from 'commander';

import type { Admin } from '../admin/admin.ts';
import type { Finding } from '../admin/finding.ts';
import { InputError } from '../errors/input-error.ts';
import { showAddress } from './git/git-address.ts';
import type { Repo } from './repo.entity.ts';
import { RepoService } from './repo.service.ts';
import { readRepoAddress, readRepoName } from './repo-arguments.ts';
import { RepoSyncService } from './repo-sync.service.ts';

const NO_REPOS = 'No repositories yet. Add one with: repos add NAME URL';

async function syncAndTell(admin: Admin, repo: Repo): Promise<boolean> {
  const failure = await (await admin.get(RepoSyncService)).sync(repo);
  if (failure === null) admin.print(`${repo.name} is up to date.`);
  else admin.err.write(`${repo.name} could not be fetched: ${failure}\n`);
  return failure === null;
}

async function add(admin: Admin, name: string, address: string): Promise<void> {
  const repos = await admin.get(RepoService);
  const known = await repos.find(name);
  const repo = await (known ? repos.changeAddress(known, address) : repos.add(name, address));
  admin.print(`${known ? 'Updated' : 'Added'} ${repo.name}: ${showAddress(address)}`);
  if (!(await syncAndTell(admin, repo)))
    admin.err.write('It stays listed, and the server will keep trying.\n');
}

async function list(admin: Admin): Promise<void> {
  const repos = await (await admin.get(RepoService)).list();
  const rows = repos.map(({ name, address, fetchedAt, failure }) => [
    name,
    showAddress(address),
    fetchedAt?.toISOString().replace(/T(\d\d:\d\d).*/, ' $1 UTC') ?? 'never',
    failure ?? '',
  ]);
  if (rows.length === 0) admin.print(NO_REPOS);
  else admin.printTable(['NAME', 'ADDRESS', 'FETCHED', 'PROBLEM'], rows);
}

async function sync(admin: Admin, names: string[]): Promise<void> {
  const repos = await admin.get(RepoService);
  const chosen = await (names.length > 0 ? Promise.all(names.map((name) => repos.get(name))) : repos.list());
  if (chosen.length === 0) admin.print(NO_REPOS);
  const fetched = await Promise.all(chosen.map((repo) => syncAndTell(admin, repo)));
  if (fetched.includes(false)) throw new InputError('Some repositories could not be fetched.');
}

async function remove(admin: Admin, name: string): Promise<void> {
  const repos = await admin.get(RepoService);
  const repo = await repos.get(name);
  await repos.remove(repo);
  admin.print(`Removed ${repo.name}.`);
}

export function addRepoCommands(program: Command, admin: Admin): void {
  const repos = program.command('repos').description('the git repositories that reports are written from');
  repos
    .command('add')
    .description('add a repository and read its commits, or give a listed one a new address')
    .argument('<name>', 'what employees see beside its commits')
    .argument('<url>', 'any address that git can fetch, a local path included')
    .action((name: string, url: string) => add(admin, readRepoName(name), readRepoAddress(url)));
  repos
    .command('list')
    .description('list the repositories, and how their last fetch went')
    .action(() => list(admin));
  repos
    .command('sync')
    .description('fetch new commits now')
    .argument('[names...]', 'all repositories by default')
    .action((names: string[]) => sync(admin, names.map(readRepoName)));
  repos
    .command('remove')
    .description('remove a repository and its commits; reports that were sent stay as they are')
    .argument('<name>')
    .action((name: string) => remove(admin, readRepoName(name)));
}

export async function checkRepos(admin: Admin): Promise<Finding[]> {
  const [repos, syncs] = await Promise.all([admin.get(RepoService), admin.get(RepoSyncService)]);
  return Promise.all(
    (await repos.list()).map(async (repo) => {
      const failure = await syncs.sync(repo);
      return { ok: failure === null, subject: `Repository ${repo.name}`, detail: failure ?? 'works' };
    }),
  );
}
