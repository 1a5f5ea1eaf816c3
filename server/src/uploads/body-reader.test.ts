import { PassThrough } from 'node:stream';
import { setImmediate } from 'node:timers/promises';

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { BodyReader } from './body-reader.ts';
import { freeBuffers } from './free-buffers.ts';

test('gives exactly the bytes from the offset on, however they arrive and whenever the connection breaks', () => {
  const arrival = fc.record({ bytes: fc.uint8Array({ minLength: 1 }), thenTaken: fc.boolean() });
  const property = fc.asyncProperty(
    fc.array(arrival),
    fc.nat(30),
    fc.boolean(),
    async (arrivals, offset, breaks) => {
      const body = new PassThrough();
      const reader = new BodyReader(body, { start: 0, end: Infinity }, offset);
      const taken = [];
      for (const { bytes, thenTaken } of arrivals) {
        body.write(bytes);
        if (thenTaken) taken.push(...(await reader.take(0)));
      }
      if (breaks) body.destroy(new Error('ECONNRESET'));
      else body.end();
      await setImmediate();
      while (!reader.done) taken.push(...(await reader.take(0)));

      expect(Buffer.concat(taken)).toEqual(
        Buffer.concat(arrivals.map(({ bytes }) => bytes)).subarray(offset),
      );
    },
  );
  return fc.assert(property);
});

test('freeing a batch spares memory that other buffers share', () => {
  const [own, shared] = [Buffer.alloc(100), Buffer.alloc(100)];
  freeBuffers([own, shared.subarray(10)]);

  expect([own.length, shared.length]).toEqual([0, 100]);
});
