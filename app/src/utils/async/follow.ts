import type { Watchable } from '../device/Watchable';
import { onAbort } from './onAbort';

interface Following<Value> {
  sources: readonly Watchable<unknown>[];
  derive: () => Value;
  apply: (value: Value) => void;
}

/** Applies a derived value now, and again whenever a change of its sources makes it differ. */
export function follow<Value>({ sources, derive, apply }: Following<Value>, signal: AbortSignal): void {
  let applied: string | undefined;
  const update = (): void => {
    const value = derive();
    const serialised = JSON.stringify(value);
    if (serialised === applied) return;
    applied = serialised;
    apply(value);
  };
  update();
  onAbort(signal, ...sources.map((source) => source.subscribe(update)));
}
