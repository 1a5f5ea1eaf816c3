import { setImmediate } from 'node:timers/promises';

import { expect, test } from 'vitest';

import { readAhead } from './readAhead';

async function collect<Item>(items: AsyncIterable<Item>) {
  const collected: Item[] = [];
  for await (const item of items) collected.push(item);
  return collected;
}

test('items keep their order when a later source ends first', async () => {
  let release: () => void;
  const released = new Promise<void>((resolve) => (release = resolve));
  async function* slow() {
    await released;
    yield* ['a', 'b'];
  }
  async function* quick() {
    yield* ['c', 'd'];
    release();
  }

  expect(await collect(readAhead([slow(), quick()], { lanes: 2, maxWaiting: 10 }))).toEqual([...'abcd']);
});

test('only so many sources run, and only so far ahead', async () => {
  const made = [0, 0, 0];
  async function* endless(index: number) {
    for (;;) yield ++made[index];
  }

  await readAhead([0, 1, 2].map(endless), { lanes: 2, maxWaiting: 5 }).next();
  await setImmediate();

  expect(made).toEqual([6, 5, 0]);
});

test('a source that fails ahead of its turn fails the whole', async () => {
  async function* source(fault?: Error) {
    yield 'frame';
    if (fault) throw fault;
  }
  const items = readAhead([source(), source(new Error('Decoding error'))], { lanes: 2, maxWaiting: 10 });

  await expect(collect(items)).rejects.toThrow('Decoding error');
});
