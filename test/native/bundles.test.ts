import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { expoCli, ROOT } from './expoCli.ts';

const output = mkdtempSync(join(tmpdir(), 'shiftreel-bundles-'));
// Hermes' compiler also proves that a phone can parse the bundle, but it has no build for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

beforeAll(async () => {
  const args = ['export', '--platform', 'all', '--source-maps', '--output-dir', output, ...bytecode];
  await expoCli(join(ROOT, 'app'), 'expo', args);
});
afterAll(() => rmSync(output, { recursive: true }));

/** Paths from the root of the repository. */
function sourcesOf(platform: string): string[] {
  const folder = join(output, '_expo/static/js', platform);
  return readdirSync(folder)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(readFileSync(join(folder, name), 'utf8')).sources);
}

describe.each([
  { platform: 'android', entry: 'index.tsx', foreign: /device\/browser\/|react-native-web|aac-encoder/ },
  { platform: 'ios', entry: 'index.tsx', foreign: /device\/browser\/|react-native-web|aac-encoder/ },
  { platform: 'web', entry: 'index.web.tsx', foreign: /device\/phone\/|react-native-compressor/ },
])('the $platform bundle', ({ platform, entry, foreign }) => {
  test('is the app, from its own entry', () => {
    expect(sourcesOf(platform)).toEqual(expect.arrayContaining([`/app/${entry}`, '/app/src/App.tsx']));
  });

  test("holds nothing of the other platform's services", () => {
    expect(sourcesOf(platform).filter((path) => foreign.test(path))).toEqual([]);
  });

  test('holds no development, test or benchmark code', () => {
    const ownSources = sourcesOf(platform).filter((path) => !path.includes('/node_modules/'));
    expect(ownSources.filter((path) => /\/(dev|test|bench)\/|\.test\./.test(path))).toEqual([]);
  });
});
