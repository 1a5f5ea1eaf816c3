import { expect, test } from 'vitest';

import { datedName, dayCaption, dayName, periodHeadings } from './dayNames';

const THURSDAY = '2027-01-07';

test.each([
  ['2027-01-07', 'Today', 'Thursday, 7 January', 'Today, 7 January'],
  ['2027-01-06', 'Yesterday', 'Wednesday, 6 January', 'Yesterday, 6 January'],
  ['2027-01-04', 'Mon, 4 Jan', '3 days ago', 'Monday, 4 January'],
  ['2026-12-31', 'Thu, 31 Dec', '7 days ago', 'Thursday, 31 December 2026'],
  // After a flight west, a day with work on it can lie ahead.
  ['2027-01-08', 'Fri, 8 Jan', 'Friday, 8 January', 'Friday, 8 January'],
])('%s is called %s', (date, ...names) => {
  expect([dayName, dayCaption, datedName].map((name) => name(date, THURSDAY))).toEqual(names);
});

test('days are grouped into this week, last week and then months, with weeks starting on Monday', () => {
  const dates = [
    '2027-01-06',
    '2027-01-04',
    '2027-01-03',
    '2026-12-28',
    '2026-12-27',
    '2026-12-01',
    '2025-12-31',
  ];

  expect([...periodHeadings(dates, THURSDAY)]).toEqual([
    ['2027-01-06', 'This week'],
    ['2027-01-03', 'Last week'],
    ['2026-12-27', 'December 2026'],
    ['2025-12-31', 'December 2025'],
  ]);
});
