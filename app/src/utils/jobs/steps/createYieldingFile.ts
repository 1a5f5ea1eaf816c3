import { throwIfAborted } from '../../async/throwIfAborted';
import type { OpenFile } from '../../device/Files';
import type { Task } from '../Task';

const READS_PER_YIELD = 500;

/** Wraps `file` so that a long scan stops on abort and, since a phone reads synchronously, yields to the UI. */
export function createYieldingFile(file: OpenFile, { device, signal }: Task): OpenFile {
  let readCount = 0;
  return {
    size: file.size,
    async read(offset, length) {
      readCount += 1;
      if (readCount % READS_PER_YIELD === 0 && device.onScreen.getState())
        await device.background.wait(0, signal);
      throwIfAborted(signal);
      return file.read(offset, length);
    },
    write: (offset, bytes) => file.write(offset, bytes),
    close: () => file.close(),
  };
}
