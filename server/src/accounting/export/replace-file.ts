import { existsSync, rmSync } from 'node:fs';
import { chmod, realpath, rename, stat, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';

import { InputError } from '../../errors/input-error.ts';

const INTERRUPTS = ['SIGINT', 'SIGTERM'];

/** Until every byte is on disk, `path` keeps what it held. A link to it and its permissions stay as they are. */
export async function replaceFile(path: string, chunks: AsyncIterable<string>): Promise<void> {
  const old = existsSync(path) ? await stat(path) : null;
  if (old && !old.isFile()) throw new InputError(`${path} is not a file.`);
  if (!existsSync(dirname(path))) throw new InputError(`There is no folder ${dirname(path)}.`);

  const target = old ? await realpath(path) : path;
  const partial = `${target}.${process.pid}.partial`;
  const removePartial = (): void => rmSync(partial, { force: true });
  for (const signal of INTERRUPTS) process.once(signal, removePartial);
  try {
    await writeFile(partial, chunks, { flag: 'wx', mode: old?.mode, flush: true });
    if (old) await chmod(partial, old.mode);
    await rename(partial, target);
  } finally {
    for (const signal of INTERRUPTS) process.off(signal, removePartial);
    removePartial();
  }
}
