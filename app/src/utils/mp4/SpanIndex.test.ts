import fc from 'fast-check';
import { expect, test } from 'vitest';

import { SpanIndex } from './SpanIndex';

const disjointSpans = fc
  .uniqueArray(fc.record({ slotIndex: fc.nat(9), length: fc.integer({ min: 1, max: 10 }) }), {
    selector: ({ slotIndex }) => slotIndex,
  })
  .map((slots) =>
    slots.map(({ slotIndex, length }) => ({ start: slotIndex * 10, end: slotIndex * 10 + length })),
  );
const querySpans = fc
  .tuple(fc.nat(100), fc.integer({ min: 1, max: 15 }))
  .map(([start, length]) => ({ start, end: start + length }));

test('overlapsSpan agrees with a linear search', () =>
  fc.assert(
    fc.property(disjointSpans, querySpans, (spans, query) => {
      const expected = spans.some(({ start, end }) => start < query.end && query.start < end);
      expect(new SpanIndex(spans).overlapsSpan(query)).toBe(expected);
    }),
    { numRuns: 1000 },
  ));
