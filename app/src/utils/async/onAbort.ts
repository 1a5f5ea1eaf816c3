/** Runs each clean-up when the signal aborts, or at once if it already has. */
export function onAbort(signal: AbortSignal, ...cleanUps: (() => void)[]): void {
  const runAll = (): void => cleanUps.forEach((cleanUp) => cleanUp());
  if (signal.aborted) runAll();
  else signal.addEventListener('abort', runAll);
}
