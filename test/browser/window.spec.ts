import type { Page } from '@playwright/test';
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

/** Blocks every write to the origin's file system in `page`, until the returned function is called. */
async function pauseFileWrites(page: Page) {
  const resumeHandle = await page.evaluateHandle(() => {
    const { promise: resumed, resolve: resume } = Promise.withResolvers<void>();
    const { createWritable } = FileSystemFileHandle.prototype;
    FileSystemFileHandle.prototype.createWritable = async function () {
      await resumed;
      return createWritable.call(this);
    };
    return resume;
  });
  return () => resumeHandle.evaluate((resume) => resume());
}

test('a video that is being copied survives the opening of a second tab', async ({ app, page, context }) => {
  const resumeFileWrites = await pauseFileWrites(page);
  await app.pickVideo(clipPath('tiny'));
  await app.prediction.waitFor();
  const secondTab = await context.newPage();
  await secondTab.goto('/');
  await secondTab.getByText('You were setting up a video').waitFor();

  await resumeFileWrites();
  await app.button('Compress').click();

  await expect(app.videoSection).toContainText('Uploaded');
});

test('a second tab reports the lost video when the copying tab closes', async ({ app, page, context }) => {
  await pauseFileWrites(page);
  await app.pickVideo(clipPath('tiny'));
  await app.prediction.waitFor();
  const secondTab = await context.newPage();
  await secondTab.goto('/');
  await secondTab.getByText('You were setting up a video').waitFor();

  await page.close();

  await expect(secondTab.getByText("Your video wasn't kept")).toBeVisible();
});
