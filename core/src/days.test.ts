import fc from 'fast-check';
import { expect, it } from 'vitest';

import {
  addDays,
  dayIn,
  dayRange,
  daysBetween,
  formatDay,
  isDay,
  isFutureDay,
  isWorkingDay,
} from './days.ts';

it('accepts only real dates in the one spelling', () => {
  expect(isDay('2028-02-29')).toBe(true);
  const others = ['2027-02-29', '2027-13-01', '2027-1-7', '07.01.2027', '0000-01-01', '2027-01-07T00', ''];
  expect(others.filter(isDay)).toEqual([]);
});

it('finds the day of an instant in a zone', () => {
  const instant = Date.parse('2027-01-07T23:30:00Z');
  expect(dayIn('America/Los_Angeles', instant)).toBe('2027-01-07');
  expect(dayIn('Europe/Berlin', instant)).toBe('2027-01-08');
});

it('blocks tomorrow but not today', () => {
  expect(isFutureDay('2027-01-08', '2027-01-07')).toBe(true);
  expect(isFutureDay('2027-01-07', '2027-01-07')).toBe(false);
});

it('lists the working days of a range across a year end', () => {
  const days = dayRange('2026-12-31', '2027-01-04').filter((day) => isWorkingDay(day, [1, 2, 3, 4, 5]));
  expect(days.map((day) => formatDay(day, 'short'))).toEqual(['Thu, 31 Dec', 'Fri, 1 Jan', 'Mon, 4 Jan']);
  expect(dayRange('2027-01-07', '2027-01-01')).toEqual([]);
});

it('counts back the days that it added', () => {
  fc.assert(
    fc.property(fc.integer({ min: -5000, max: 5000 }), (count) => {
      expect(daysBetween('2027-01-07', addDays('2027-01-07', count))).toBe(count);
    }),
  );
});
