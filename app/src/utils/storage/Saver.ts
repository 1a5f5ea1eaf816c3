import { createStore } from 'zustand/vanilla';

import type { Storage } from '../device/Storage';

/** Writes to the device's storage, and keeps what a full disk refused until it can be written. */
export class Saver {
  readonly failing = createStore<boolean>(() => false);
  private readonly unsaved = new Map<string, string | null>();

  constructor(readonly storage: Storage) {}

  /** Null removes the key. Resolves to whether the write reached the disk. */
  async save(key: string, value: string | null): Promise<boolean> {
    this.unsaved.set(key, value);
    try {
      await (value === null ? this.storage.remove(key) : this.storage.set(key, value));
    } catch {
      this.failing.setState(true);
      return false;
    }
    if (this.unsaved.get(key) === value) this.unsaved.delete(key);
    if (this.unsaved.size === 0) this.failing.setState(false);
    return true;
  }

  /** Resolves to whether everything is on the disk now. */
  async flush(): Promise<boolean> {
    const results = await Promise.all([...this.unsaved].map(([key, value]) => this.save(key, value)));
    return results.every(Boolean);
  }
}
