import { resolve } from 'node:path';

/** Reads a path argument. npm runs scripts in the project's root, and keeps the caller's folder in INIT_CWD. */
export function parsePath(text: string): string {
  return resolve(process.env.INIT_CWD ?? '', text);
}
