import { expect } from './fixtures.ts';
import { daysAgo, sendReport, test } from './support/reports.ts';

test('faulty hours block Ready instead of leaving the earlier value, and the stepper moves in quarters', async ({
  app,
  page,
  report,
}) => {
  await app.button('Profile').click();
  await page.getByRole('textbox', { name: 'Usual day' }).fill('7:30');
  await app.button('Close').click();
  await report.openToday();
  await report.writeManual();
  await report.edit();

  await report.hours(1).fill('8.1');
  await report.hours(1).blur();
  await expect(report.hours(1)).toHaveValue('8.1');
  await expect(app.button('Ready')).toBeDisabled();

  await app.button('Use suggested hours').click();
  await app.button('15 minutes more').click();
  await expect(report.hours(1)).toHaveValue('7.75 h');
  await expect(app.button('Ready')).toBeEnabled();
});

test('a removed line can be brought back, and changes to a sent report discarded', async ({
  app,
  api,
  page,
  report,
}) => {
  await sendReport(api, daysAgo(1), 'Planning');
  await page.goto(`/day/${daysAgo(1)}/report`);
  await report.descriptions.fill('Reviews');
  await app.button('Remove line').click();
  await app.button('Undo').click();
  await expect(report.descriptions).toHaveValue('Reviews');

  await app.button('Discard changes').click();
  await app.button('Discard').click();
  await expect(report.descriptions).toHaveValue('Planning');
  await expect(app.button('Discard changes')).toBeHidden();
});
