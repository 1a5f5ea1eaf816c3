import { describe, expect, it } from 'vitest';

import { formatSize, formatSizeOf, MB } from './sizes.ts';
import { parseMegabytes, parsePercent, targetBytesFor } from './targets.ts';

it('caps every mode at the platform limit', () => {
  expect(targetBytesFor({ mode: 'Megabytes', modeValue: 700 }, 800 * MB)).toBe(524_288_000);
  expect(targetBytesFor({ mode: 'Percent', modeValue: 90 }, 800 * MB)).toBe(524_288_000);
});

describe('the megabytes field', () => {
  it.each([
    ['25', 25],
    [' 25 MB ', 25],
    ['2,5', 2.5],
    ['800', 800],
  ])('reads %j', (text, value) => {
    expect(parseMegabytes(text, 799.6 * MB)).toEqual({ ok: true, value });
  });

  it.each([
    ['', /Enter a size/],
    ['1e2', /Enter a size/],
    ['0.5', /at least 1 MB/],
    ['801', /only 800 MB/],
    ['1,000', /thousands separator/],
  ])('refuses %j', (text, message) => {
    expect(parseMegabytes(text, 800 * MB).message).toMatch(message);
  });
});

it('reads a percentage from 1 to 100', () => {
  expect(['1', '25 %', '12,5', '100'].map((text) => parsePercent(text).value)).toEqual([1, 25, 12.5, 100]);
  expect(['', '0', '101', '-5', 'half'].filter((text) => parsePercent(text).ok)).toEqual([]);
});

it('writes sizes in the nearest unit', () => {
  expect([300, 64_565, 2.38 * MB, 194 * MB, 1229 * MB].map(formatSize)).toEqual([
    '0.3 KB',
    '63 KB',
    '2.4 MB',
    '194 MB',
    '1.2 GB',
  ]);
  expect(formatSizeOf(77.6 * MB, 194 * MB)).toBe('78 of 194 MB');
});
