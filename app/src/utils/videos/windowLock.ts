import type { Background } from '../device/Background';

/** Holds the lock `name` until this window of the app closes. */
export function acquireWindowLock(background: Background, name: string): void {
  void background.exclusively(name, new AbortController().signal, () => new Promise<never>(() => undefined));
}

/** Resolves once no open window holds the lock `name`. */
export function waitForLockRelease(background: Background, name: string): Promise<void> {
  return background.exclusively(name, new AbortController().signal, () => Promise.resolve());
}
