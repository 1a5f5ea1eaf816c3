import type { Background } from '../device/Background';

function runWithCopyLock(
  background: Background,
  videoId: string,
  callback: () => Promise<void>,
): Promise<void> {
  return background.exclusively(`video-copy/${videoId}`, new AbortController().signal, callback);
}

/** Holds the lock until this window closes. An earlier release could reach other windows before `isStored` does. */
export function acquireCopyLock(background: Background, videoId: string): void {
  void runWithCopyLock(background, videoId, () => new Promise<never>(() => undefined));
}

/** Resolves once the window that copies `videoId` has closed. */
export function waitForCopyLockRelease(background: Background, videoId: string): Promise<void> {
  return runWithCopyLock(background, videoId, () => Promise.resolve());
}
