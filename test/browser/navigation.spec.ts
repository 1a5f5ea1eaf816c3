import { localDay } from '@shiftreel/core';

import { clipPath } from '../clips/clips.ts';
import { expect } from './fixtures.ts';
import { daysAgo, test } from './support/reports.ts';

const today = () => `/day/${localDay()}`;

async function expectPage(page, title: string, address: string) {
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(title);
  await expect(page).toHaveURL(address);
}

test('signed out, any address leads to Sign-in, which survives a reload', async ({ page }) => {
  await page.goto(today());
  await expectPage(page, 'Shiftreel', '/sign-in');
  await page.reload();
  await expect(page.getByRole('button', { name: 'Continue with messenger' })).toBeVisible();
});

test("the editor, Day and Home survive a reload, and the browser's Back and Forward lead through them", async ({
  app,
  page,
  report,
}) => {
  await report.openToday();
  await app.button('Edit report').click();
  await expectPage(page, 'Report', `${today()}/report`);
  await page.reload();
  await expectPage(page, 'Report', `${today()}/report`);
  await page.goBack();
  await expectPage(page, 'Today', today());
  await page.reload();
  await expectPage(page, 'Today', today());
  await page.goBack();
  await expectPage(page, 'Shiftreel', '/');
  await page.reload();
  await expectPage(page, 'Shiftreel', '/');
  await page.goForward();
  await expectPage(page, 'Today', today());
});

test("from an editor opened by its address, the page's Back leads to its Day and then Home", async ({
  app,
  page,
}) => {
  await page.goto(`/day/${daysAgo(1)}/report`);
  await app.button('Back').click();
  await expectPage(page, 'Yesterday', `/day/${daysAgo(1)}`);
  await app.button('Back').click();
  await expectPage(page, 'Shiftreel', '/');
});

test('Share-in and Compression setup keep their video through a reload, and Back lets it go', async ({
  app,
  page,
}) => {
  const reloadOnceKept = async () => {
    await page.waitForFunction(() =>
      Object.values(localStorage).some((json) => json.includes('"isStored":true')),
    );
    await page.reload();
  };
  await app.dropFiles(clipPath('tiny'));
  await expectPage(page, 'Shared video', '/share');
  await reloadOnceKept();
  await page.getByLabel('Date').fill(daysAgo(1));
  await app.button('Continue').click();
  await expectPage(page, 'Compress video', `/day/${daysAgo(1)}/video`);
  await reloadOnceKept();
  await expect(app.prediction).toContainText('already fits');

  await page.goto('/');
  await app.button('Resume').click();
  await app.button('Back').click();
  await expectPage(page, 'Shiftreel', '/');
  await expect(app.button('Resume')).toBeHidden();
});

test('a double tap on Continue or Compress takes one step, and Back from Day skips the setup', async ({
  app,
  page,
}) => {
  await app.dropFiles(clipPath('tiny'));
  await page.getByText('Original size').waitFor();
  await page.clock.pauseAt(Date.now() + 60_000);
  for (const [tapped, next] of Object.entries({ Continue: 'Compress', Compress: 'Send video only' })) {
    await app.button(tapped).click();
    await app.button(next).waitFor();
    await page.mouse.down();
    await page.mouse.up();
    await page.clock.runFor(1000);
  }
  await page.clock.resume();

  await expect(app.videoSection).toContainText('Uploaded');
  await expect(app.button('Send video only')).toBeEnabled();
  await page.goBack();
  await expectPage(page, 'Shiftreel', '/');
});

test('an address with nothing behind it leads to the nearest page', async ({ app: { page } }) => {
  for (const address of [`/day/${daysAgo(-1)}`, '/day/2027-02-30/report', '/share']) {
    await page.goto(address);
    await expectPage(page, 'Shiftreel', '/');
  }
  await page.goto(`${today()}/video`);
  await expectPage(page, 'Today', today());
});

test.describe(() => {
  test.use({ reportEnabled: false });

  test("without reports, the editor's address leads to Day", async ({ app: { page } }) => {
    await page.goto(`${today()}/report`);
    await expectPage(page, 'Today', today());
  });
});
