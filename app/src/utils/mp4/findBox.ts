import { type Box, boxesIn, type ReadableFile, type Span } from '@shiftreel/core';

/** Returns the first child of `parent` that has the given type. */
export async function findBox(file: ReadableFile, parent: Span, type: string): Promise<Box | undefined> {
  for await (const box of boxesIn(file, parent)) {
    if (box.type === type) return box;
  }
  return undefined;
}
