import { withScope } from '../async/withScope';
import type { Background } from '../device/Background';

const TICK_MS = 1000;

interface StallWatch {
  background: Background;
  signal: AbortSignal;
  limitMs: number;
  /** Silence counts only while this holds. */
  expectsProgress: () => boolean;
  /** Gives the error to reject with. */
  onStall: () => Error;
}

/**
 * Aborts work that shows no sign of life for `limitMs`. It counts ticks instead of reading the clock,
 * so time that the device spent asleep is not held against the work.
 */
export function watchForStall<Result>(
  { background, signal, limitMs, expectsProgress, onStall }: StallWatch,
  work: (signal: AbortSignal, alive: () => void) => Promise<Result>,
): Promise<Result> {
  return withScope(signal, async (scope) => {
    let silentMs = 0;
    const watch = async (): Promise<void> => {
      while (silentMs < limitMs) {
        await background.wait(TICK_MS, scope.signal);
        if (scope.signal.aborted) return;
        silentMs = expectsProgress() ? silentMs + TICK_MS : 0;
      }
      scope.abort();
    };
    void watch();

    try {
      return await work(scope.signal, () => {
        if (!scope.signal.aborted) silentMs = 0;
      });
    } catch (error) {
      throw silentMs >= limitMs ? onStall() : error;
    }
  });
}
