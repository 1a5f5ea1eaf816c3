import type { Watchable } from '../device/Watchable';
import type { RecordStore } from './RecordStore';

const ID = 'value';

/** A collection of one record, which reads as `fallback` until it is first set. */
export class StoredValue<Value> implements Watchable<Value> {
  constructor(
    private readonly records: RecordStore<Value>,
    private readonly fallback: Value,
  ) {}

  readonly getState = (): Value => this.records.get(ID) ?? this.fallback;
  readonly getInitialState = this.getState;
  readonly subscribe: Watchable<Value>['subscribe'] = (listener) =>
    this.records.subscribe((now, before) => listener(now[ID] ?? this.fallback, before[ID] ?? this.fallback));

  protected isSet(): boolean {
    return this.records.get(ID) !== undefined;
  }

  protected set(value: Value): void {
    void this.records.put(ID, value);
  }
}
