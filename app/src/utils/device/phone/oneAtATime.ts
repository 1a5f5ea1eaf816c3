import { Turnstile } from '../../async/Turnstile';

/** Makes the calls of `change` take effect in the order in which they were made. */
export function oneAtATime<Value>(change: (value: Value) => Promise<void>): (value: Value) => Promise<void> {
  const turnstile = new Turnstile();
  const { signal } = new AbortController();
  return (value) => turnstile.pass(signal, () => change(value));
}
