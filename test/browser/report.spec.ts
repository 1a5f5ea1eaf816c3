import { localDay } from '@shiftreel/core';

import { expect, FAILED_REQUEST } from './fixtures.ts';
import { daysAgo, sendReport, test } from './support/reports.ts';

test('an untouched draft follows new commits, a touched one announces them, and Undo loses none', async ({
  app,
  page,
  report,
  commit,
  employee,
}) => {
  await page.goto(`/day/${localDay()}/report`);
  await expect(page.getByText(`Looked for commits by ${employee.email}`)).toBeVisible();

  commit('storefront', '09:00', 'Fix search');
  await page.reload();
  await report.hours(1).fill('3');

  commit('billing-api', '10:00', 'PAY-7 Round totals');
  await page.reload();
  await app.button('Add to report').waitFor();
  await expect(report.descriptions).toHaveCount(1);
  await app.button('Add to report').click();
  await expect(report.descriptions.last()).toHaveValue('PAY-7 Round totals');
  await expect(report.hours(1)).toHaveValue('3 h');

  for (const name of ['Remove line', 'Remove line', 'Undo', 'Undo']) await app.button(name).first().click();
  await expect(report.descriptions).toHaveCount(2);
  await expect(report.hours(1)).toHaveValue('3 h');
});

test('hours that cannot be read get a message and block Ready', async ({ app, report }) => {
  await report.openToday();
  await report.writeManual();
  await report.edit();
  await report.hours(1).fill('1.3');

  await expect(report.line(1)).toContainText('Use quarter hours');
  await expect(app.button('Ready')).toBeDisabled();
});

test('a repository that cannot be fetched is named instead of "No commits"', async ({ app, page, site }) => {
  await site.admin('repos', 'add', 'legacy-billing', test.info().outputPath('missing'));
  try {
    await page.goto(`/day/${localDay()}/report`);
    await app.button('Add manual line').waitFor();
    await expect(
      page.getByText("Couldn't reach legacy-billing").filter({ visible: true }).first(),
    ).toBeVisible();
    await expect(page.getByText('No commits for this date')).toHaveCount(0);
  } finally {
    await site.admin('repos', 'remove', 'legacy-billing');
  }
});

test('a correction on a new device starts from the report in force', async ({ app, page, api, report }) => {
  await sendReport(api, daysAgo(2), 'Quarterly review');
  await page.goto(`/day/${daysAgo(2)}`);
  await report.edit();
  await expect(report.descriptions).toHaveValue('Quarterly review');
  await report.hours(1).fill('6');
  await app.button('Ready').click();
  await app.button('Send').click();
  await app.button('Send again').click();

  await expect(report.submitted).toHaveCount(2);
  expect((await api.get(`/days/${daysAgo(2)}/report`)).body).toMatchObject({ revision: 2, totalHours: 6 });
});

test('Home, Day and the editor work from the cache, and Send waits for the connection', async ({
  app,
  page,
  api,
  context,
  report,
  site,
  employee,
  commitUsualDay,
  allowedLogs,
}) => {
  allowedLogs.push(FAILED_REQUEST);
  await sendReport(api, daysAgo(1), 'Quarterly review');
  await site.inbox.next(employee.manager);
  commitUsualDay();
  await page.goto('/');
  await expect(page.getByText('Sent · 7.5 h')).toBeVisible();
  await report.openToday();
  await expect(report.section).toContainText('Fix search on small screens');

  await context.route(/\/(me|days|commits|projects)\b/, (route) => route.abort());
  await page.goto('/');
  await expect(page.getByText('Sent · 7.5 h')).toBeVisible();
  await report.openToday();
  await expect(page.getByText(/last known.*\d\d:\d\d/i)).toBeVisible();
  await report.edit();
  await report.chooseProject(1, 'Payments');
  await report.chooseProject(2, 'Storefront');
  await app.button('Use suggested hours').click();
  await app.button('Ready').click();
  await app.button('Send').click();
  await expect(page.getByText('Waiting for a connection').filter({ visible: true })).toBeVisible();

  await context.unrouteAll();
  expect((await site.inbox.next(employee.manager)).subject).toContain('report (8 h)');
});
