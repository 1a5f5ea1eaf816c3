import { clipPath } from '../clips/clips.ts';
import { expect, FAILED_REQUEST } from './fixtures.ts';
import type { AppDriver } from './support/AppDriver.ts';
import { expectAccessible } from './support/expectAccessible.ts';
import { daysAgo, sendReport, test } from './support/reports.ts';

test.use({ viewport: { width: 320, height: 740 } });

async function expectAccessibleDialog(app: AppDriver, opener: string, name: string | RegExp) {
  await app.button(opener).first().click();
  await expectAccessible(app.page.getByRole('dialog', { name }));
  await app.page.keyboard.press('Escape');
}

test('Sign-in is accessible, also offline', async ({ page, context, allowedLogs }) => {
  allowedLogs.push(FAILED_REQUEST);
  const signIn = page.getByRole('button', { name: 'Continue with messenger' });
  await page.goto('/');
  await expectAccessible(signIn);

  await context.setOffline(true);
  await signIn.click();
  await expectAccessible(page.getByRole('button', { name: 'Retry' }));
});

test('Home, its sheets and a sent day are accessible', async ({ app, api, page }) => {
  await expectAccessible(page.getByText('No reports yet'));
  await expectAccessibleDialog(app, 'Other date', 'Other date');
  await expectAccessibleDialog(app, 'Profile', /^Employee/);

  await sendReport(api, daysAgo(3), 'Planning');
  await page.reload();
  await expectAccessible(page.getByText('Partly sent'));
  await page.getByText('Partly sent').click();
  await expectAccessible(page.getByText('Planning'));
  await expectAccessibleDialog(app, 'Send again', /^Already submitted/);

  await app.button('Edit report').click();
  await app.button('Remove line').click();
  await expectAccessible(app.button('Discard changes'));
  await expectAccessibleDialog(app, 'Discard changes', 'Discard your changes?');
});

test('the way of a video is accessible', async ({ app, page }) => {
  await app.pickVideo(Buffer.from('A text file'));
  await expectAccessible(page.getByRole('dialog', { name: "This file isn't a video" }));
  await app.button('OK').click();

  await app.dropFiles(clipPath('ordinary'));
  await expectAccessible(page.getByText('Original size'));
  await app.button('Continue').click();
  await app.chooseSize({ percent: 1 });
  await expectAccessible(page.getByText('Target too small'));
  await app.chooseSize('Platform limit');
  await expectAccessible(app.prediction);

  await page.route('**/uploads', () => undefined);
  await app.button('Compress').click();
  await app.button('Send video only').click();
  await expectAccessible(app.button('Withdraw'));
  await expectAccessibleDialog(app, 'Cancel video', 'Cancel this video?');
  await app.button('Back').click();
  await expectAccessible(app.button('Profile'));
  await app.pickVideo(clipPath('tiny'));
  await expectAccessibleDialog(app, 'Compress', "Replace this day's video?");
});

test('the way of a report is accessible', async ({ app, page, report, commitUsualDay }) => {
  commitUsualDay();
  await report.openToday();
  await expectAccessible(app.button('Use suggested hours'));
  await report.edit();
  await report.hours(1).fill('1.1');
  await expectAccessible(page.getByText('Use quarter hours'));
  await expectAccessibleDialog(app, 'Project', 'Choose a project');
  await expectAccessibleDialog(app, 'Rebuild from commits', 'Rebuild from commits?');

  await app.button('Save draft').click();
  await app.button('Back').click();
  await app.button('Profile').click();
  await app.button('Sign out').click();
  await expectAccessible(page.getByText('You have unsent work on 1 day'));
});

test('a report can be finished and sent by keyboard alone', async ({ app, page, report }) => {
  async function press(target, key = 'Enter') {
    await target.waitFor();
    while (!(await target.evaluate((element) => element === document.activeElement))) {
      await page.keyboard.press('Tab');
    }
    await page.keyboard.press(key);
  }

  await press(page.getByRole('button', { name: /^Today/ }));
  await press(app.button('Edit report'));
  await press(app.button('Add manual line'));
  await page.keyboard.type('Planning');
  await press(app.button('Project'));
  await press(page.getByRole('dialog').getByRole('button', { name: 'Payments' }));
  await expect(app.button('Project: Payments')).toBeFocused();
  await press(report.hours(1), '8');
  await press(app.button('Ready'));
  await press(page.getByRole('switch', { name: 'Send video' }), 'Space');
  await press(app.button('Send'));

  await expect(page.getByRole('switch', { name: 'Send video' })).not.toBeChecked();
  await expect(report.submitted).toHaveText([/^Report/]);
  await expect(report.section).toContainText('PlanningPayments8 h');
});
