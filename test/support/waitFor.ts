import { setTimeout } from 'node:timers/promises';

/** Polls until `find` gives something truthy. It works under any test runner. */
export async function waitFor<Found>(what: string, find: () => Found | Promise<Found>, timeoutMs = 45_000) {
  const deadline = performance.now() + timeoutMs;
  while (performance.now() < deadline) {
    const found = await find();
    if (found) return found;
    await setTimeout(20);
  }
  throw new Error(`Gave up waiting for ${what}`);
}
