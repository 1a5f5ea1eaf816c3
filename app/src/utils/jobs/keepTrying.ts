import { ApiError } from '../api/ApiError';
import { onAbort } from '../async/onAbort';
import { throwIfAborted } from '../async/throwIfAborted';
import { withScope } from '../async/withScope';
import type { Task } from './Task';
import { waitAfter, WAITS } from './waits';

const FIRST_BACKOFF_MS = 2000;
const LONGEST_BACKOFF_MS = 60_000;

/** Repeats a call through passing faults, after 2, 4, 8 … 60 s, saying meanwhile what it waits for. */
export async function keepTrying(task: Task, attempt: () => Promise<void>): Promise<void> {
  for (let backoffMs = FIRST_BACKOFF_MS; ; backoffMs = Math.min(2 * backoffMs, LONGEST_BACKOFF_MS)) {
    throwIfAborted(task.signal);
    const nudgesBefore = task.nudges.getState();
    try {
      await attempt();
      task.progress.wait(task.key, null);
      return;
    } catch (error) {
      if (!(error instanceof ApiError && error.isPassing)) throw error;
      if (task.nudges.getState() === nudgesBefore) await backOff(task, error, backoffMs);
    }
  }
}

/** The reason stays up through the next try, which on a dead link takes long to fail, unless a nudge came. */
function backOff(
  { device, progress, nudges, key, signal }: Task,
  error: ApiError,
  ms: number,
): Promise<void> {
  progress.wait(key, device.connection.getState() === 'none' ? WAITS.offline : waitAfter(error));
  return withScope(signal, (scope) => {
    const stopWaiting = (): void => {
      progress.wait(key, null);
      scope.abort();
    };
    onAbort(scope.signal, nudges.subscribe(stopWaiting));
    return device.background.wait(ms, scope.signal);
  });
}
