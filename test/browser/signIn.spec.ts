import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { codeIn } from '../support/apiClient.ts';
import { expect, FAILED_REQUEST, test } from './fixtures.ts';
import { AppDriver } from './support/AppDriver.ts';

test.use({ viewport: { width: 320, height: 568 } });

async function expectAccessible(page: Page) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    expect((await new AxeBuilder({ page }).setLegacyMode().analyze()).violations).toEqual([]);
  }
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
}

test("cancelling stays on Sign-in, and the mail's link signs in from another tab", async ({
  page,
  context,
  site,
  employee,
}) => {
  const app = new AppDriver(page);
  await page.goto('/');
  await app.button('Continue with messenger').click();
  await page.getByRole('link', { name: 'Cancel' }).click();
  await app.askForCode(employee.email);

  const mailTab = await context.newPage();
  await mailTab.setContent((await site.inbox.next(employee.email)).html);
  await expectAccessible(mailTab);
  await mailTab.getByRole('link', { name: 'Open Shiftreel' }).click();

  await expect(new AppDriver(mailTab).button('Pick video')).toBeVisible();
});

test('a newcomer mends two typos on the pages, and learns which account to give the admin', async ({
  page,
  site,
  allowedLogs,
}) => {
  allowedLogs.push(FAILED_REQUEST);
  const app = new AppDriver(page);
  const account = 'newcomer@example.com';
  await page.goto('/');
  await app.button('Continue with messenger').click();

  await page.getByLabel('Phone or e-mail').fill('newcomer');
  await app.button('Send code').click();
  await expect(page.getByRole('alert')).toContainText('Enter an e-mail address');
  await expectAccessible(page);
  await page.getByLabel('Phone or e-mail').fill(account);
  await app.button('Send code').click();

  await page.getByLabel('Code').fill('ABCDE-12345');
  await app.button('Continue').click();
  await expect(page.getByRole('alert')).toHaveText('That code is wrong, used or expired');
  await expectAccessible(page);
  await page.getByLabel('Code').fill(codeIn((await site.inbox.next(account)).text));
  await app.button('Continue').click();

  await expect(page.getByText('No linked account on the platform')).toBeVisible();
  await expect(page.getByText(account)).toBeVisible();
});

test('offline, Sign-in shows a banner whose Retry works once the connection is back', async ({
  page,
  context,
  allowedLogs,
}) => {
  allowedLogs.push(FAILED_REQUEST);
  const app = new AppDriver(page);
  await page.goto('/');
  await app.button('Continue with messenger').waitFor();
  await context.route('**', (route) => route.abort());
  await app.button('Continue with messenger').click();
  await expect(page.getByText("Can't reach the server")).toBeVisible();

  await context.unrouteAll();
  await app.button('Retry').click();
  await expect(page.getByLabel('Phone or e-mail')).toBeVisible();
});
