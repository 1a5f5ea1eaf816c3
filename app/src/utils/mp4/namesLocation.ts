import { latin1, type ReadableFile, readStart, type Span } from '@shiftreel/core';

/** Whether the span holds a name like `com.apple.quicktime.location.ISO6709`. */
export async function namesLocation(file: ReadableFile, name: Span): Promise<boolean> {
  return /location|gps/i.test(latin1(await readStart(file, name, 256)));
}
