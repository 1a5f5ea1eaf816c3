import { setTimeout } from 'node:timers/promises';

/** Runs a few jobs at a time. A slow one gives up its place and runs on, so that it holds up no other. */
export class Pacer {
  private readonly waiting: (() => void)[] = [];

  constructor(
    private freePlaces: number,
    private readonly slowAfterMs: number,
  ) {}

  async run<Result>(job: () => Promise<Result>): Promise<Result> {
    if (this.freePlaces > 0) this.freePlaces--;
    else await new Promise<void>((resolve) => this.waiting.push(resolve));

    const result = job();
    await Promise.race([Promise.allSettled([result]), setTimeout(this.slowAfterMs, null, { ref: false })]);

    const next = this.waiting.shift();
    if (next) next();
    else this.freePlaces++;
    return result;
  }
}
