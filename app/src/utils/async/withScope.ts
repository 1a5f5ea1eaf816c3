/** Gives `work` a controller that aborts with its parent and when the work ends, so nothing outlives it. */
export async function withScope<Result>(
  parent: AbortSignal,
  work: (scope: AbortController) => Promise<Result>,
): Promise<Result> {
  const scope = new AbortController();
  const close = (): void => scope.abort();
  if (parent.aborted) close();
  parent.addEventListener('abort', close);
  try {
    return await work(scope);
  } finally {
    parent.removeEventListener('abort', close);
    close();
  }
}
