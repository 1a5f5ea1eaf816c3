import { fstatSync, ftruncateSync, writeSync } from 'node:fs';

/** What `npm run` prints on standard output before it starts a script. */
function npmBanner(): string {
  const npm = (name: string): string => process.env[`npm_${name}`] ?? '';
  const command = [npm('lifecycle_script'), ...process.argv.slice(2)].join(' ');
  return `\n> ${npm('package_name')}@${npm('package_version')} ${npm('lifecycle_event')}\n> ${command}\n\n`;
}

/**
 * After `npm run admin -- export > file`, the file already holds npm's banner. The only setting that stops that
 * also hides npm's errors, so the first bytes are written in the banner's place and the rest are passed on.
 */
export async function* overwriteNpmBanner(chunks: AsyncIterable<string>): AsyncGenerator<Buffer | string> {
  const { fd } = process.stdout;
  const bannerBytes = Buffer.byteLength(npmBanner());
  const output = fstatSync(fd);
  if (!output.isFile() || output.size !== bannerBytes) {
    yield* chunks;
    return;
  }

  ftruncateSync(fd);
  let position = 0;
  for await (const chunk of chunks) {
    const bytes = Buffer.from(chunk);
    const written = writeSync(fd, bytes, 0, Math.min(bytes.length, bannerBytes - position), position);
    position += written;
    yield bytes.subarray(written);
  }
}
