import type { Unsubscribe } from './Watchable';

export interface SecretStorage {
  /** Rejects while the device is locked, which does not mean that the value is gone. */
  get: (key: string) => Promise<string | null>;
  set: (key: string, value: string) => Promise<void>;
  remove: (key: string) => Promise<void>;
}

/** Writes take effect in the order in which they were made. */
export interface Storage extends SecretStorage {
  entries: (keyPrefix: string) => Promise<[key: string, value: string][]>;
  /** Reports what another window of the app wrote, or removed as null. */
  onOutsideChange: (listener: (key: string, value: string | null) => void) => Unsubscribe;
}
