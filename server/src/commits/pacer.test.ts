import { setImmediate } from 'node:timers/promises';

import { expect, it } from 'vitest';

import { Pacer } from './pacer.ts';

it('runs no more jobs at once than it has places, whether they succeed or fail', async () => {
  const pacer = new Pacer(2, 60_000);
  const counts = [];
  let running = 0;
  async function job() {
    const number = counts.push(++running);
    await setImmediate();
    running--;
    if (number <= 2) throw new Error('Failed');
  }

  const results = await Promise.allSettled(Array.from({ length: 4 }, () => pacer.run(job)));

  expect(results.map(({ status }) => status)).toEqual(['rejected', 'rejected', 'fulfilled', 'fulfilled']);
  expect(counts).toEqual([1, 2, 2, 2]);
});

it('lets others past a job that hangs', async () => {
  const pacer = new Pacer(1, 1);
  void pacer.run(() => new Promise(() => {}));
  expect(await pacer.run(async () => 'done')).toBe('done');
});
