import { CustomSource } from 'mediabunny';

import type { OpenFile } from '../Files';

export function createFileSource(file: OpenFile): CustomSource {
  return new CustomSource({
    getSize: () => file.size,
    read: (start, end) => file.read(start, end - start),
    prefetchProfile: 'fileSystem',
  });
}
