import { MB } from '@shiftreel/core';
import { expect, test } from 'vitest';

import { BOTH_ON } from './DayBook';
import { hasUnsentCorrection } from './dayStatus';
import { summariseDay } from './summariseDay';

const submittedAt = '2027-01-07T17:00:00Z';
const submissions = {
  items: [
    { type: 'Video', submittedAt, sizeBytes: 212 * MB },
    { type: 'Report', submittedAt, sizeBytes: 400 },
  ],
  totalHours: 7.5,
};
const report = (state, hours) => ({ status: { state }, lines: [{ hours }] });
const day = (facts) => ({ date: '2027-01-07', reportEnabled: true, switches: BOTH_ON, ...facts });

test.each([
  ['an untouched day', {}, 'No video', 'No report'],
  ['a draft without hours', { report: report('Draft', 0) }, 'No video', 'Draft'],
  ['a ready report', { report: report('Ready', 8) }, 'No video', 'Ready · 8 h'],
  [
    'a report edited after Send',
    { report: report('Draft', 6), intent: { report: report('Ready', 8) } },
    'No video',
    'Set to send · 8 h',
  ],
  [
    'a report corrected elsewhere',
    { submissions, report: report('Sent', 8) },
    'Sent · 212 MB',
    'Sent · 7.5 h',
  ],
  ['a user without reports', { submissions, reportEnabled: false }, 'Sent · 212 MB', null],
])('the card of %s', (_, facts, video, words) => {
  expect(summariseDay(day(facts))).toMatchObject({ video, report: words });
});

test('only a change to a sent report is a correction, until Send is pressed for it', () => {
  const draft = report('Draft', 8);
  const days = [
    { report: draft },
    { submissions },
    { submissions, report: draft },
    { submissions, report: draft, intent: { report: draft } },
  ];

  expect(days.map(day).map(hasUnsentCorrection)).toEqual([false, false, true, false]);
});
