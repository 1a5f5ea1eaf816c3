import { setImmediate as idle } from 'node:timers/promises';

import { vi } from 'vitest';

export interface Clock {
  wait(ms: number, signal?: AbortSignal): Promise<void>;
  advance(ms: number): Promise<void>;
}

/** Time that passes only when told to, and then at once. `Date` follows it. */
export class VirtualClock implements Clock {
  private readonly timers = new Set<{ at: number; end(): void }>();

  constructor(start = new Date(2027, 0, 7, 12)) {
    vi.setSystemTime(start);
  }

  wait = (ms: number, signal?: AbortSignal) =>
    new Promise<void>((resolve) => {
      const end = () => {
        this.timers.delete(timer);
        signal?.removeEventListener('abort', end);
        resolve();
      };
      const timer = { at: Date.now() + ms, end };
      this.timers.add(timer);
      signal?.addEventListener('abort', end);
      if (signal?.aborted) end();
    });

  async advance(ms: number) {
    const until = Date.now() + ms;
    for (;;) {
      await idle();
      const [next] = [...this.timers].filter(({ at }) => at <= until).sort((a, b) => a.at - b.at);
      vi.setSystemTime(Math.max(Date.now(), next?.at ?? until));
      if (!next) return;
      next.end();
    }
  }
}
