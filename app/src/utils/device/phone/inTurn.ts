import { unlessAborted } from './unlessAborted';

const queues = new Map<string, Promise<unknown>>();

/** Runs `work` after all earlier work of this name has ended. An abort before that gives up the turn. */
export function inTurn(name: string, work: () => Promise<void>, signal?: AbortSignal): Promise<void> {
  const earlier = queues.get(name) ?? Promise.resolve();
  const turn = (signal ? unlessAborted(earlier, signal) : earlier).then(() => work());
  queues.set(
    name,
    Promise.allSettled([earlier, turn]).then(() => undefined),
  );
  return turn;
}
