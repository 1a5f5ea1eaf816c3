import { isQuarterHours, totalHours } from '@shiftreel/core';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { suggestHours } from './suggestHours';

const commitAt = (sha, time) => ({ sha, authoredAt: `2027-01-07T${time}:00Z` });
const hoursOf = (lines) => lines.map(({ hours }) => hours);
const commits = [commitAt('a', '10:00'), commitAt('b', '14:00'), commitAt('c', '16:00')];
const lines = [
  { commitShas: ['a', 'b'], hours: 0 },
  { commitShas: ['c'], hours: 0 },
];

it('shares the usual day by the time that led up to each commit', () => {
  expect(hoursOf(suggestHours(lines, commits, 8))).toEqual([6, 2]);
});

it('shares only what typed hours leave', () => {
  expect(hoursOf(suggestHours([...lines, { commitShas: [], hours: 2 }], commits, 8))).toEqual([4.5, 1.5, 2]);
  expect(hoursOf(suggestHours([...lines, { commitShas: [], hours: 9 }], commits, 8))).toEqual([0, 0, 9]);
});

it('gives an empty manual line an average share', () => {
  expect(hoursOf(suggestHours([...lines, { commitShas: [], hours: 0 }], commits, 6))).toEqual([3, 1, 2]);
});

it('always adds up to the usual day in exact quarters, and leaves a line empty only for want of quarters', () => {
  const anyLine = fc.record({ minute: fc.nat(1439), quarters: fc.oneof(fc.constant(0), fc.nat(8)) });
  fc.assert(
    fc.property(
      fc.array(anyLine, { maxLength: 40 }),
      fc.integer({ min: 1, max: 96 }),
      (drawn, usualQuarters) => {
        drawn.sort((a, b) => a.minute - b.minute);
        const before = drawn.map(({ quarters }, index) => ({
          commitShas: [`${index}`],
          hours: quarters / 4,
        }));
        const timed = drawn.map(({ minute }, index) => ({
          sha: `${index}`,
          authoredAt: new Date(minute * 60_000).toISOString(),
        }));
        const emptyCount = before.filter(({ hours }) => hours === 0).length;
        const spare = usualQuarters - totalHours(before) * 4;
        fc.pre(emptyCount > 0 && spare > 0);

        const after = suggestHours(before, timed, usualQuarters / 4);
        expect(totalHours(after)).toBe(usualQuarters / 4);
        expect(hoursOf(after).every(isQuarterHours)).toBe(true);
        expect(after.filter(({ hours }) => hours === 0)).toHaveLength(Math.max(0, emptyCount - spare));
        expect(after.filter((_, index) => before[index].hours)).toEqual(before.filter(({ hours }) => hours));
      },
    ),
  );
});
