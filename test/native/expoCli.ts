import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';

export const ROOT = join(import.meta.dirname, '../..');

const env = {
  PATH: process.env.PATH,
  HOME: process.env.HOME,
  API_URL: 'https://reports.example.com',
  CI: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
};

/** Runs one of Expo's commands in an app folder, and gives what it printed. */
export async function expoCli(app: string, command: 'expo' | 'expo-modules-autolinking', args: string[]) {
  const program = join(ROOT, 'node_modules/.bin', command);
  const { stdout } = await promisify(execFile)(program, args, { cwd: app, env });
  return stdout;
}
