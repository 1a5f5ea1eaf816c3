import { Turnstile } from '../../async/Turnstile';

const turnstiles = new Map<string, Turnstile>();

/** Runs `work` after all earlier work of this name has ended. An abort before that gives up the turn. */
export function inTurn(
  name: string,
  work: () => Promise<void>,
  signal = new AbortController().signal,
): Promise<void> {
  const turnstile = turnstiles.get(name) ?? new Turnstile();
  turnstiles.set(name, turnstile);
  return turnstile.pass(signal, work);
}
