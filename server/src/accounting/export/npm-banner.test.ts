import { execSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { transformFileSync } from '@swc/core';
import { afterAll, describe, expect, it } from 'vitest';

const PROJECT = {
  'package.json': JSON.stringify({ name: 'demo', version: '1.0.0', scripts: { admin: 'node admin.mjs' } }),
  'banner.mjs': transformFileSync(join(import.meta.dirname, 'npm-banner.ts'), { jsc: { target: 'es2022' } })
    .code,
  'admin.mjs': `
    import { overwriteNpmBanner } from './banner.mjs';
    const chunks = Array(Number(process.argv[2])).fill('строка;');
    for await (const chunk of overwriteNpmBanner(chunks)) process.stdout.write(chunk);`,
};

const cwd = mkdtempSync(join(tmpdir(), 'shiftreel-'));
for (const [name, content] of Object.entries(PROJECT)) writeFileSync(join(cwd, name), content);
afterAll(() => rmSync(cwd, { recursive: true }));

function fileAfter(command: string) {
  execSync(command, { cwd, env: { PATH: process.env.PATH, HOME: cwd, npm_config_update_notifier: 'false' } });
  return readFileSync(join(cwd, 'out'), 'utf8');
}

describe('output that `npm run` redirects to a file', () => {
  it('has no banner, and what the shell writes next follows it', () => {
    expect(fileAfter('(npm run admin -- 20; echo end) > out')).toBe(`${'строка;'.repeat(20)}end\n`);
  });

  it('has none either when it is shorter than the banner', () => {
    expect(fileAfter('npm run admin -- 1 > out')).toBe('строка;');
  });

  it('never touches what the file held before', () => {
    expect(fileAfter('echo kept > out; npm run admin -- 1 >> out')).toMatch(/^kept\n.*строка;$/s);
  });
});
