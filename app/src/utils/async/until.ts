import type { Watchable } from '../device/Watchable';
import { onAbort } from './onAbort';
import { throwIfAborted } from './throwIfAborted';
import { withScope } from './withScope';

/** Resolves once `holds`, asking again whenever one of `sources` changes. Rejects on abort. */
export async function until(
  holds: () => boolean,
  sources: readonly Watchable<unknown>[],
  signal: AbortSignal,
): Promise<void> {
  await withScope(
    signal,
    (scope) =>
      new Promise<void>((resolve) => {
        const check = (): void => {
          if (holds()) resolve();
        };
        onAbort(scope.signal, () => resolve(), ...sources.map((source) => source.subscribe(check)));
        check();
      }),
  );
  throwIfAborted(signal);
}
