import type { Session } from '@shiftreel/core';
import { createStore } from 'zustand/vanilla';

import type { Device } from '../device/Device';

const SESSION_KEY = 'session';

const parse = (json: string | null): Session | null => (json === null ? null : (JSON.parse(json) as Session));

/** The session in secure storage, in step with the app's other windows. */
export class SessionStore {
  /** Undefined until the storage could be read. */
  readonly current = createStore<Session | null | undefined>(() => undefined);
  /** Resolves after the first try to read it. */
  readonly loaded: Promise<void>;

  constructor(private readonly device: Device) {
    this.loaded = this.load();
    device.onScreen.subscribe(() => {
      if (this.current.getState() === undefined) void this.load();
    });
    device.storage.onOutsideChange((key, json) => {
      if (key === SESSION_KEY) this.current.setState(parse(json), true);
    });
  }

  async save(session: Session): Promise<void> {
    await this.device.secrets.set(SESSION_KEY, JSON.stringify(session));
    this.current.setState(session, true);
  }

  async clear(): Promise<void> {
    this.current.setState(null, true);
    await this.device.secrets.remove(SESSION_KEY);
  }

  private async load(): Promise<void> {
    try {
      this.current.setState(parse(await this.device.secrets.get(SESSION_KEY)), true);
    } catch {
      // A locked phone refuses to read, which is no sign-out. On screen it is unlocked, so the value is lost.
      if (this.device.onScreen.getState()) this.current.setState(null, true);
    }
  }
}
