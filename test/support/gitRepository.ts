import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { devNull, tmpdir } from 'node:os';
import { join } from 'node:path';

type Instant = Date | number | string;

export interface NewCommit {
  message: string;
  /** The author's e-mail address. */
  author: string;
  /** Now by default. */
  authoredAt?: Instant;
  /** The author date by default. */
  committedAt?: Instant;
  /** `main` by default. A new branch starts from `main`. */
  branch?: string;
  /** Contents by path. Without any, the commit is empty. */
  files?: Record<string, string>;
}

// Nothing of the developer's own set-up (signing, hooks, a GIT_DIR) may reach these repositories.
const ENV = {
  PATH: process.env.PATH,
  GIT_CONFIG_GLOBAL: devNull,
  GIT_CONFIG_NOSYSTEM: '1',
  GIT_AUTHOR_NAME: 'Maintainer',
  GIT_AUTHOR_EMAIL: 'maintainer@example.com',
  GIT_COMMITTER_NAME: 'Maintainer',
  GIT_COMMITTER_EMAIL: 'maintainer@example.com',
};

const data = (text: string): string => `data ${Buffer.byteLength(text)}\n${text}`;

const signature = (email: string, at: Instant): string =>
  `${email.replace(/@.*/, '')} <${email}> ${Math.floor(new Date(at).getTime() / 1000)} +0000`;

/** A real git repository with chosen authors, dates and branches, for tests, demo data and benchmarks. */
export class GitRepository {
  readonly path: string;

  /** Opens the repository at `path`, creating it if need be. */
  constructor(path = mkdtempSync(join(tmpdir(), 'shiftreel-git-'))) {
    this.path = path;
    mkdirSync(path, { recursive: true });
    this.git(['init', '--quiet', '--initial-branch=main', '--template=']);
  }

  git(args: readonly string[], input?: string | Buffer): string {
    const options = { cwd: this.path, env: ENV, input, maxBuffer: Infinity };
    return execFileSync('git', args, { ...options, encoding: 'utf8', stdio: 'pipe' }).trim();
  }

  /** Adds the commits in order, all in one `git fast-import`, and gives their hashes. */
  commit(commits: readonly NewCommit[]): string[] {
    const branches = this.git(['for-each-ref', '--format=%(refname:lstrip=2)', 'refs/heads']).split('\n');
    const tips = new Map(branches.map((branch) => [branch, `refs/heads/${branch}^0`]));
    const script = commits.flatMap((commit, index) => {
      const { author, authoredAt = Date.now(), committedAt = authoredAt, branch = 'main' } = commit;
      const mark = `:${index + 1}`;
      const parent = tips.get(branch) ?? tips.get('main');
      tips.set(branch, mark);
      return [
        `commit refs/heads/${branch}`,
        `mark ${mark}`,
        `author ${signature(author, authoredAt)}`,
        `committer ${signature(author, committedAt)}`,
        data(commit.message),
        ...(parent ? [`from ${parent}`] : []),
        ...Object.entries(commit.files ?? {}).map(([path, text]) => `M 644 inline ${path}\n${data(text)}`),
        `\nget-mark ${mark}`,
      ];
    });
    return this.git(['fast-import', '--quiet'], [...script, 'done'].join('\n')).match(/\w+/g) ?? [];
  }

  remove(): void {
    rmSync(this.path, { recursive: true, force: true });
  }
}
