import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';

import type { Env } from './environment.ts';
import { waitFor } from './waitFor.ts';

const SERVER_DIR = join(import.meta.dirname, '../../server');
const FROM_SOURCE = ['--conditions=development', '--import', '@swc-node/register/esm-register'];

interface ProcessOptions {
  /** Runs `server/dist`, as `npm start` does, instead of the source. */
  built?: boolean;
  nodeArgs?: string[];
}

function spawnEntry(entry: string, args: string[], env: Env, { built, nodeArgs = [] }: ProcessOptions) {
  const script = built ? [`dist/${entry}.js`] : [...FROM_SOURCE, `src/${entry}.ts`];
  return spawn(process.execPath, [...nodeArgs, ...script, ...args], {
    cwd: SERVER_DIR,
    env: { PATH: process.env.PATH, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
}

export type ServerProcess = Awaited<ReturnType<typeof spawnServer>>;

/** Starts the server as a process of its own and waits until it listens. */
export async function spawnServer(env: Env, options: ProcessOptions = {}) {
  const child = spawnEntry('main', [], env, options);
  const closed = once(child, 'close');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));

  await waitFor('the server to listen', () => {
    if (child.exitCode !== null) throw new Error(`The server ended early:\n${output}`);
    return output.includes('Server listening');
  }).catch((error) => {
    child.kill('SIGKILL');
    throw error;
  });

  /** Gives the exit code, which is null after SIGKILL. */
  async function stop(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    await closed;
    return child.exitCode;
  }
  return { url: `http://127.0.0.1:${env.PORT}`, pid: child.pid, output: () => output, stop };
}

/** Runs an admin command as a process of its own. */
export async function spawnAdmin(env: Env, args: string[], options: ProcessOptions = {}) {
  const child = spawnEntry('admin', args, env, options);
  const [stdout, stderr] = await Promise.all([text(child.stdout), text(child.stderr), once(child, 'close')]);
  return { code: child.exitCode, stdout, stderr };
}
