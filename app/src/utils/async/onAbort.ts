/** Runs each clean-up when the signal aborts, or at once if it already has. */
export function onAbort(signal: AbortSignal, ...cleanUps: (() => void)[]): void {
  for (const cleanUp of cleanUps) {
    if (signal.aborted) cleanUp();
    else signal.addEventListener('abort', cleanUp);
  }
}
