import { type ChildProcess, spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

const SILENCE_LIMIT_MS = 30_000;
const PROGRESS_LINE = /^(\s|$|From |(remote: )?([A-Z][a-z ]+:|Total) +\d)/;

const NEVER_PROMPT = {
  GIT_TERMINAL_PROMPT: '0',
  GIT_ASKPASS: '',
  SSH_ASKPASS_REQUIRE: 'never',
  GCM_INTERACTIVE: 'never',
};

/** Git ran to its end and failed. */
export class GitError extends Error {}

export interface GitOptions {
  signal: AbortSignal;
  input?: string;
  env?: Record<string, string>;
  /** Git counts as hanging after this long without output. A run that reports progress has no deadline. */
  silenceLimitMs?: number;
  /** Applied to what git says, before it becomes an error's message. */
  redact?: (text: string) => string;
}

function killGroup({ pid, stderr }: ChildProcess): void {
  // A helper that has left the group may still hold this pipe open.
  stderr?.destroy();
  try {
    if (pid !== undefined) process.kill(-pid, 'SIGKILL');
  } catch {
    // The group ended by itself just now.
  }
}

/** The cause of a failure is git's first fatal line and the one before it. What follows is general advice. */
function narrowCause(cause: readonly string[], line: string): readonly string[] {
  return PROGRESS_LINE.test(line) || cause.at(-1)?.startsWith('fatal:') ? cause : [...cause.slice(-1), line];
}

/** Streams git's output. When git hangs, is aborted or is no longer read, it is killed with all it started. */
export async function* streamGit(args: readonly string[], options: GitOptions): AsyncGenerator<string> {
  const { signal, silenceLimitMs = SILENCE_LIMIT_MS, redact = String } = options;
  signal.throwIfAborted();
  // Detached, git leads its own process group, and ssh finds no terminal to ask on.
  const git = spawn('git', args, {
    detached: true,
    env: { ...process.env, ...NEVER_PROMPT, LC_ALL: 'C', ...options.env },
  });
  const kill = (): void => killGroup(git);
  signal.addEventListener('abort', kill);

  let failure: Error | undefined;
  let cause: readonly string[] = [];
  const watchdog = setTimeout(() => {
    failure = new Error(`No answer for ${silenceLimitMs / 1000} s`);
    kill();
  }, silenceLimitMs);
  git.on('error', (error) => (failure = new Error(`Could not run git: ${error.message}`)));
  createInterface(git.stderr).on('line', (line) => {
    watchdog.refresh();
    cause = narrowCause(cause, line);
  });
  // A git that quits early breaks the pipe, and its exit code tells why.
  git.stdin.on('error', () => undefined).end(options.input);
  const exitCode = new Promise((resolve) => git.on('close', resolve));

  try {
    for await (const chunk of git.stdout.setEncoding('utf8')) {
      watchdog.refresh();
      yield chunk;
    }
    if ((await exitCode) === 0) return;
    signal.throwIfAborted();
    throw failure ?? new GitError(redact(cause.join(' ')) || 'git stopped without giving a reason');
  } finally {
    clearTimeout(watchdog);
    signal.removeEventListener('abort', kill);
    if (git.exitCode === null) kill();
  }
}

export function runGit(args: readonly string[], options: GitOptions): Promise<string> {
  return text(streamGit(args, options));
}
