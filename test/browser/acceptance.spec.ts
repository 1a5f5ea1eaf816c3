import { CHUNK_BYTES, MB } from '@shiftreel/core';

import { clipPath, paddedClip, writePaddedClip } from '../clips/clips.ts';
import { expect, FAILED_REQUEST } from './fixtures.ts';
import { daysAgo, sendReport, test } from './support/reports.ts';

test('2. Percent mode', async ({ app }) => {
  await app.pickVideo(await writePaddedClip('ordinary', 800 * MB, test.info().outputPath('800-mb.mp4')));
  await app.chooseSize({ percent: 25 });

  await expect(app.prediction).toContainText('194 MB');
});

test('3. Target too small', async ({ app, page }) => {
  await app.pickVideo(await writePaddedClip('hour', 200 * MB, test.info().outputPath('hour.mp4')));
  await app.chooseSize({ megabytes: 5 });
  await expect(page.getByText('Target too small for this length')).toBeVisible();
  await expect(app.button('Compress')).toBeDisabled();

  await app.button('Use 123 MB').click();
  await expect(app.button('Compress')).toBeEnabled();
});

test('5. Upload resume', async ({ app, context, network, site, employee, allowedLogs }) => {
  allowedLogs.push(FAILED_REQUEST);
  const video = paddedClip('tiny', 5 * CHUNK_BYTES);
  const chunkStarts = () =>
    network.requests.flatMap(({ headers }) => headers['content-range']?.match(/\d+/) ?? []).map(Number);
  network.faultFor = ({ method }) =>
    method === 'PUT' && chunkStarts().length === 2 ? { kind: 'halfOpen', afterBytes: 0 } : undefined;

  await app.startVideo(video, 'Platform limit');
  await expect.poll(chunkStarts).toHaveLength(3);
  await context.setOffline(true);
  await expect(app.videoSection).toContainText(/Waiting for a connection.*when you're back online/);
  await context.setOffline(false);
  await expect(app.videoSection).toContainText('Uploaded');

  expect(chunkStarts().map((start) => start / video.length)).toEqual([0, 0.2, 0.4, 0.4, 0.6, 0.8]);
  expect((await site.storedVideos(employee))[0].equals(video)).toBe(true);
});

test('7. Report from commits', async ({ app, report, commitUsualDay }) => {
  commitUsualDay();
  await report.openToday();
  await report.edit();
  await expect(report.descriptions.first()).toHaveValue(
    'PAY-214 Retry failed refunds; Cap the refund backoff',
  );
  await expect(report.descriptions.last()).toHaveValue('Fix search on small screens');
  await expect(report.line(1)).toContainText(/billing-api.*06:00.*10:00/);

  await report.chooseProject(1, 'Payments');
  await report.hours(1).fill('5:30');
  await report.chooseProject(2, 'Storefront');
  await expect(app.button('Ready')).toBeDisabled();
  await app.button('Save draft').click();
  await expect(report.section).toContainText('1 line needs hours');
  await expect(app.button('Send')).toBeDisabled();

  await report.edit();
  await report.hours(2).fill('2,5');
  await app.button('Ready').click();
  await expect(report.section).toContainText('Report · 8 h');
  await expect(app.button('Send')).toBeEnabled();
});

test('8. Draft survives restart', async ({ app, page, context, report }) => {
  await report.openToday();
  await report.edit();
  await app.button('Add manual line').click();
  await report.descriptions.fill('Sprint planning');
  await report.hours(1).fill('90m');
  await page.close();

  const reopened = await context.newPage();
  await reopened.goto('/');
  const today = reopened.getByRole('button', { name: /^Today/ });
  await expect(today).toContainText('Draft');
  await today.click();
  await expect(reopened.getByRole('region', { name: 'Report' })).toContainText(/Sprint planning.*1\.5 h/);
});

test('9. Partial send', async ({ app, page, report, site, employee }) => {
  await app.startVideo(clipPath('tiny'), 'Platform limit');
  await report.writeManual();
  await page.getByRole('switch', { name: 'Send video' }).click();
  await app.button('Send').click();

  await expect(report.submitted).toHaveText([/^Report/]);
  const submissions = await site.database.query('SELECT video_id FROM submissions WHERE user_id = $1', [
    employee.id,
  ]);
  expect(submissions).toEqual([{ video_id: null }]);
});

test('10. Past date', async ({ app, page, api, report, site, employee }) => {
  await sendReport(api, daysAgo(3), 'Quarterly review');
  await site.inbox.next(employee.manager);
  await app.button('Other date').click();
  await page.getByRole('dialog').getByLabel('Date', { exact: true }).fill(daysAgo(3));
  await app.button('Open day').click();
  await expect(report.submitted).toHaveText([/^Report/]);

  await app.button('Send again').click();
  const warning = page.getByRole('dialog');
  await expect(warning).toContainText(/Already submitted at \d\d:\d\d — send again\?/);
  await warning.getByRole('button', { name: 'Send again' }).click();
  await expect(report.submitted).toHaveCount(2);
  expect((await site.inbox.next(employee.manager)).subject).toContain('Correction');
});

test.describe(() => {
  test.use({ reportEnabled: false });

  test('11. Report disabled', async ({ app, page, report }) => {
    await report.openToday();
    await expect(app.videoSection).toBeVisible();
    await expect(report.section).toHaveCount(0);
    await expect(page.getByRole('switch', { name: 'Send report' })).toHaveCount(0);
  });
});
