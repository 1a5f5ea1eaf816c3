import type { Unsubscribe } from '../Watchable';

/** Keeps events until somebody listens, because the one that launches the app comes before any listener. */
export class Inbox<Event> {
  private readonly unheard: Event[] = [];
  private readonly listeners = new Set<(event: Event) => void>();

  readonly post = (event: Event): void => {
    if (this.listeners.size === 0) this.unheard.push(event);
    for (const listener of [...this.listeners]) listener(event);
  };

  readonly listen = (listener: (event: Event) => void): Unsubscribe => {
    this.listeners.add(listener);
    for (const event of this.unheard.splice(0)) listener(event);
    return () => this.listeners.delete(listener);
  };
}
