import { mkdtemp, readdir, readFile, rm, stat, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';

import { beforeEach, describe, expect, it } from 'vitest';

import { replaceFile } from './replace-file.ts';

let folder: string;
let file: string;

beforeEach(async () => {
  folder = await mkdtemp(join(tmpdir(), 'shiftreel-'));
  file = join(folder, 'hours.csv');
  await writeFile(file, 'old', { mode: 0o660 });
  return () => rm(folder, { recursive: true });
});

describe('replaceFile', () => {
  it('leaves the old file, and nothing else, when the source fails halfway', async () => {
    async function* failing() {
      yield 'half';
      throw new Error('Connection lost');
    }
    await expect(replaceFile(file, failing())).rejects.toThrow('Connection lost');

    expect(await readFile(file, 'utf8')).toBe('old');
    expect(await readdir(folder)).toEqual(['hours.csv']);
  });

  it('writes through a link and keeps the permissions', async () => {
    const { mode } = await stat(file);
    await symlink(file, join(folder, 'latest.csv'));

    await replaceFile(join(folder, 'latest.csv'), Readable.from(['ne', 'w']));

    expect(await readFile(file, 'utf8')).toBe('new');
    expect((await stat(file)).mode).toBe(mode);
  });

  it('names a path that cannot be the file', async () => {
    await expect(replaceFile(folder, Readable.from([]))).rejects.toThrow(`${folder} is not a file.`);
    await expect(replaceFile(join(folder, 'typo/hours.csv'), Readable.from([]))).rejects.toThrow(
      `There is no folder ${join(folder, 'typo')}.`,
    );
  });
});
