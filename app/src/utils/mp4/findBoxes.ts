import { type Box, boxesIn, type ReadableFile, type Span } from '@shiftreel/core';

/** Returns every box that the box types in `path` lead to from `parent`. */
export async function findBoxes(file: ReadableFile, parent: Span, path: string[]): Promise<Box[]> {
  const [type, ...childPath] = path;
  const matches: Box[] = [];
  for await (const box of boxesIn(file, parent)) {
    if (box.type !== type) continue;
    if (childPath.length === 0) matches.push(box);
    else matches.push(...(await findBoxes(file, box.body, childPath)));
  }
  return matches;
}
