import fc from 'fast-check';
import { expect, it } from 'vitest';

import { signedInApp } from '../../../../test/stand-ins/TestApp';
import { earlierDates, fetchHistoryPage } from './history';
import { mergeSubmissions } from './submissions';

it('lists used days, and the working days missed since joining', () => {
  const profile = { joinedOn: '2026-12-31', workingDays: [1, 2, 3, 4, 5] };
  expect(earlierDates(['2027-01-05', '2027-01-02', '2026-11-20'], profile, '2027-01-05')).toEqual([
    '2027-01-04',
    '2027-01-02',
    '2027-01-01',
    '2026-12-31',
    '2026-11-20',
  ]);
});

it('reaches past a long leave for older days, and ends before joining', async () => {
  const { app, backend } = await signedInApp();
  backend.platform.profile.joinedOn = '2025-01-01';
  backend.platform.acceptReport('employee', '2025-03-03', {
    id: 'old',
    lines: [{ projectId: 'PAY', hours: 7.5 }],
  });
  await app.launch();

  expect((await fetchHistoryPage(app.workspace, '2027-01-07')).isLast).toBe(false);
  expect(app.day('2025-03-03').submissions.totalHours).toBe(7.5);
  expect((await fetchHistoryPage(app.workspace, '2025-03-02')).isLast).toBe(true);
});

it('ends with the hours of the latest report, in whatever order the answers came', () => {
  const reports = [1, 2, 3].map((hour) => ({
    type: 'Report',
    submittedAt: `2027-01-07T0${hour}:00:00.000Z`,
  }));
  const answers = [
    ...reports.map((_, index) => ({ items: reports.slice(0, index + 1), totalHours: index + 1 })),
    { items: reports, totalHours: null },
  ];
  fc.assert(
    fc.property(fc.shuffledSubarray(answers, { minLength: answers.length }), (order) => {
      expect(order.reduce(mergeSubmissions, undefined)).toEqual({ items: reports, totalHours: 3 });
    }),
  );
});
