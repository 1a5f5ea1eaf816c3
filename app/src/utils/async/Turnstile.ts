import { createStore } from 'zustand/vanilla';

import { until } from './until';

/** Lets one piece of work through at a time, in order of arrival. */
export class Turnstile {
  private readonly queue = createStore<readonly symbol[]>(() => []);

  isTaken(): boolean {
    return this.queue.getState().length > 0;
  }

  /** Rejects without running `work` if the signal aborts before its turn. */
  async pass(signal: AbortSignal, work: () => Promise<void>): Promise<void> {
    const ticket = Symbol();
    this.queue.setState((tickets) => [...tickets, ticket], true);
    try {
      await until(() => this.queue.getState()[0] === ticket, [this.queue], signal);
      await work();
    } finally {
      this.queue.setState((tickets) => tickets.filter((other) => other !== ticket), true);
    }
  }
}
