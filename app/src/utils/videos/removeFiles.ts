import type { FileName, Files } from '../device/Files';

/** Never rejects: a file that is still in use is left for the next sweep. */
export async function removeFiles(files: Files, names: readonly FileName[]): Promise<void> {
  await Promise.allSettled(names.map((name) => files.remove(name)));
}
