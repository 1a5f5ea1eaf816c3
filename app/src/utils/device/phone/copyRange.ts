import { MB } from '@shiftreel/core';
import { type File, FileMode } from 'expo-file-system';

import { withOpenFile } from '../../videos/withOpenFile';
import type { RangeRequest } from '../Transport';
import { ownFile, scratchFile } from './folders';
import { phoneFiles } from './phoneFiles';
import type { Delay } from './System';
import { throwAsFault } from './throwAsFault';
import { unlessAborted } from './unlessAborted';

const PIECE_BYTES = 2 * MB;

/**
 * The native uploader sends only whole files, so a range gets a file of its own. So does a whole video, which iOS
 * clones at no cost: a transfer that outlives the app then loses its file at the next launch, instead of
 * retrying against the one that replaces it.
 */
export async function copyRange(request: RangeRequest, delay: Delay): Promise<File> {
  const { start, end, total } = request.range;
  const part = scratchFile();
  try {
    await (end - start === total ? ownFile(request.file).copy(part) : cut(request, part, delay));
    return part;
  } catch (error) {
    if (part.exists) part.delete();
    return throwAsFault(error);
  }
}

async function cut({ file, range, signal }: RangeRequest, part: File, delay: Delay): Promise<void> {
  part.create();
  // Not `File.write`, whose appending crashes iOS on a full disk.
  const target = part.open(FileMode.WriteOnly);
  await withOpenFile(phoneFiles, file, async (source) => {
    for (let offset = range.start; offset < range.end; offset += PIECE_BYTES) {
      target.writeBytes(await source.read(offset, Math.min(PIECE_BYTES, range.end - offset)));
      // Reading and writing block, so taps get a turn between pieces.
      await unlessAborted(delay(0), signal);
    }
  }).finally(() => target.close());
}
