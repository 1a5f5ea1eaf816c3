import fc from 'fast-check';
import { expect, it } from 'vitest';

import { formatHours, isQuarterHours, parseHours } from './hours.ts';

it.each(['1.5', '1,5', '1:30', '90m', '1h 30m', '1H30', ' 1.5 h ', '90 min', '1 hour 30 minutes', '01:30'])(
  'reads %j as an hour and a half',
  (text) => {
    expect(parseHours(text)).toEqual({ ok: true, value: 1.5 });
  },
);

it('reads an empty field as no hours', () => {
  expect(parseHours('  ')).toEqual({ ok: true, value: 0 });
});

it.each([
  ['1.3', /quarter hours/],
  ['1:20', /quarter hours/],
  ['1.30', /quarter hours/],
  ['25', /only 24 hours/],
  ['-1', /like 1\.5/],
  ['1 5', /like 1\.5/],
  ['1:75', /like 1\.5/],
  ['1e1', /like 1\.5/],
  ['h', /like 1\.5/],
])('refuses %j with a message', (text, message) => {
  expect(parseHours(text).message).toMatch(message);
});

it('reads every spelling of every quarter', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 96 }), (quarters) => {
      const value = quarters / 4;
      const [hours, minutes] = [Math.floor(value), (quarters % 4) * 15];
      const spellings = [
        formatHours(value),
        String(value).replace('.', ','),
        `${hours}:${String(minutes).padStart(2, '0')}`,
        `${quarters * 15}m`,
        `${hours}h ${minutes}m`,
      ];
      for (const text of spellings) expect(parseHours(text)).toEqual({ ok: true, value });
    }),
  );
});

it('accepts nothing but exact quarters within a day', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'0123456789.,: hm-'), maxLength: 5 }), (text) => {
      const { ok, value } = parseHours(text);
      expect(!ok || (isQuarterHours(value) && value >= 0 && value <= 24)).toBe(true);
    }),
    { numRuns: 2000 },
  );
});
