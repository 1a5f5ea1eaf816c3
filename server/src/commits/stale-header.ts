import { encodeRepositoryNames } from '@shiftreel/core';

// By default nginx turns a reply whose headers pass 4 KB into a 502.
const MAX_LENGTH = 2000;

/** Names as many of the repositories as a proxy will let through. */
export function staleHeader(names: readonly string[]): string {
  const header = encodeRepositoryNames(names);
  return header.length <= MAX_LENGTH ? header : header.slice(0, header.lastIndexOf(',', MAX_LENGTH));
}
