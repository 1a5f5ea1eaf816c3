import { createStore } from 'zustand/vanilla';

import type { Unsubscribe, Watchable } from '../device/Watchable';
import { readRecords } from './readRecords';
import type { Saver } from './Saver';

export type Records<Value> = Readonly<Record<string, Value>>;

/** Records that are read from memory and stored one to a key, in step with the app's other windows. */
export class RecordStore<Value> implements Watchable<Records<Value>> {
  private readonly store = createStore<Records<Value>>(() => ({}));
  readonly getState = this.store.getState;
  readonly getInitialState = this.store.getInitialState;
  readonly subscribe = this.store.subscribe;

  constructor(
    private readonly saver: Saver,
    private readonly prefix: string,
  ) {}

  /** Reads what is stored, and follows other windows from then on. */
  async load(): Promise<Unsubscribe> {
    const { storage } = this.saver;
    const idOf = (key: string): string => key.slice(this.prefix.length);
    this.store.setState(await readRecords<Value>(storage, this.prefix));

    return storage.onOutsideChange((key, json) => {
      if (!key.startsWith(this.prefix)) return;
      if (json === null) this.forget(idOf(key));
      else this.store.setState({ [idOf(key)]: JSON.parse(json) as Value });
    });
  }

  get(id: string): Value | undefined {
    return this.getState()[id];
  }

  all(): Value[] {
    return Object.values(this.getState());
  }

  /** Takes effect at once, and resolves to whether it also reached the disk. */
  put(id: string, value: Value): Promise<boolean> {
    return this.putAll({ [id]: value });
  }

  async putAll(records: Records<Value>): Promise<boolean> {
    // Queued before listeners hear of it, so that a write which they make in turn lands after this one.
    const writes = Object.entries(records).map(([id, value]) =>
      this.saver.save(this.prefix + id, JSON.stringify(value)),
    );
    if (writes.length > 0) this.store.setState(records);
    return (await Promise.all(writes)).every(Boolean);
  }

  remove(id: string): Promise<boolean> {
    const write = this.saver.save(this.prefix + id, null);
    this.forget(id);
    return write;
  }

  async prune(isStale: (value: Value, id: string) => boolean): Promise<void> {
    const stale = Object.entries(this.getState()).filter(([id, value]) => isStale(value, id));
    await Promise.all(stale.map(([id]) => this.remove(id)));
  }

  private forget(id: string): void {
    this.store.setState(({ [id]: _forgotten, ...others }) => others, true);
  }
}
