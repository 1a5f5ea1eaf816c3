/** One launch of the app. Once it is killed, nothing that it calls takes effect or returns. */
export class Process {
  /** Counts down before and after each call, so a kill can fall between any two effects. */
  stepsLeft = Infinity;

  get isAlive() {
    return this.stepsLeft > 0;
  }

  /** Ties an object's async functions to this process. */
  own<Functions extends object>(functions: Functions): Functions {
    const step = () => (this.stepsLeft-- > 0 ? Promise.resolve() : new Promise<void>(() => undefined));
    const tied = Object.entries(functions).map(([name, call]) => [
      name,
      (...args: unknown[]) =>
        step()
          .then(() => call(...args))
          .finally(step),
    ]);
    return Object.fromEntries(tied);
  }
}
