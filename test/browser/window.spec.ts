import { addDays, localDay } from '@shiftreel/core';

import { clipPath } from '../clips/clips.ts';
import { expect, test } from './fixtures.ts';
import { AppDriver } from './support/AppDriver.ts';

test('a video dropped while signed out waits through sign-in, then asks for its day', async ({
  page,
  site,
  employee,
}) => {
  const app = new AppDriver(page);
  await page.goto('/');
  await app.button('Continue with messenger').click();
  await page.getByLabel('Phone or e-mail').waitFor();
  await page.goBack();
  await expect(app.button('Continue with messenger')).toBeEnabled();

  await app.dropFiles(import.meta.filename, clipPath('rotated'));
  await page.waitForFunction(() =>
    Object.values(localStorage).some((json) => json.includes('"isStored":true')),
  );
  await app.signIn(site.inbox, employee.email);

  await expect(page).toHaveURL('/share');
  const { entries } = await (await page.context().newCDPSession(page)).send('Page.getNavigationHistory');
  expect(entries.filter(({ url }) => url.includes('code='))).toEqual([]);

  const [yesterday, future] = [addDays(localDay(), -1), addDays(localDay(), 2)];
  const date = page.getByLabel('Date', { exact: true });
  await date.fill(future);
  await expect(page.getByText('Choose today or an earlier day')).toBeVisible();
  await expect(app.button('Continue')).toBeDisabled();

  await date.fill(yesterday);
  await app.button('Continue').click();
  await expect(page).toHaveURL(`/day/${yesterday}/video`);
  await expect(app.prediction).toContainText('180 × 320');
});
