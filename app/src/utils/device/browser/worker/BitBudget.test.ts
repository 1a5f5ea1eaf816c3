import fc from 'fast-check';
import { expect, test } from 'vitest';

import { BitBudget } from './BitBudget';

const BITRATE = 1_000_000;
const SECTION_SEC = 10;

const sectionsOf = (sizes: number[]) =>
  sizes.map((sourceBytes, index) => ({
    startSec: index * SECTION_SEC,
    endSec: (index + 1) * SECTION_SEC,
    frames: 300,
    sourceBytes,
  }));

test('a section that took more of the source gets more', () => {
  const sections = sectionsOf([100, 300]);
  const budget = new BitBudget(sections, BITRATE);

  expect(sections.map((section) => budget.grant(section))).toEqual([727_500, 1_212_500]);
});

test.each([
  ['leaves goes to the next', 440_000, 1_500_000],
  ['overspends comes off the next', 1_140_000, 800_000],
  ['overspends does not starve the next', 5_000_000, 500_000],
])('what one section %s', (_, spentBitrate, nextBitrate) => {
  const [first, second] = sectionsOf([100, 100]);
  const budget = new BitBudget([first, second], BITRATE);

  budget.grant(first);
  budget.settle(first, (spentBitrate * SECTION_SEC) / 8);

  expect(budget.grant(second)).toBe(nextBitrate);
});

test('with three encoders that each miss by up to 5%, the whole is under 3% over and 12% short', () => {
  const run = fc.record({
    size: fc.integer({ min: 500, max: 1000 }),
    missPercent: fc.integer({ min: -5, max: 5 }),
  });
  fc.assert(
    fc.property(fc.array(run, { minLength: 1, maxLength: 60, size: 'max' }), (runs) => {
      const sections = sectionsOf(runs.map(({ size }) => size));
      const budget = new BitBudget(sections, BITRATE);
      const spentBits: number[] = [];
      sections.forEach((section, index) => {
        if (index >= 3) budget.settle(sections[index - 3], spentBits[index - 3] / 8);
        spentBits.push(budget.grant(section) * SECTION_SEC * (1 + runs[index].missPercent / 100));
      });
      const share = spentBits.reduce((sum, bits) => sum + bits) / (BITRATE * SECTION_SEC * runs.length);

      expect(share).toBeLessThan(1.03);
      expect(share).toBeGreaterThanOrEqual(0.88);
    }),
  );
});
