import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** The installed browser, since the builds that Playwright downloads can lack H.264. */
export function chromiumPath(): string {
  const folders = process.env.PATH?.split(delimiter) ?? [];
  const candidates = NAMES.flatMap((name) => folders.map((folder) => join(folder, name)));
  const path = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!path) throw new Error('No Chromium on the PATH. Install it, or set CHROMIUM_PATH to it or to Chrome.');
  return path;
}
