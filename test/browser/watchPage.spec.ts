import { readFile } from 'node:fs/promises';

import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { openUpload } from '../../server/test/uploads/upload-client.ts';
import { clipBytes, type ClipName } from '../clips/clips.ts';
import { expect, FAILED_REQUEST, test as base } from './fixtures.ts';

const LINES = Array.from({ length: 40 }, (_, index) => ({
  id: String(index),
  source: 'Commit',
  commitShas: ['a1'],
  projectId: index % 2 ? 'PAY' : 'SHOP',
  hours: 0.25,
  description: `Исправлены возвраты https://tracker.example.com/${'0'.repeat(index * 2)}`,
}));

const test = base.extend<{ mailedLink: (clip: ClipName) => Promise<string> }>({
  mailedLink: ({ api, site, employee }, use) =>
    use(async (clip) => {
      const upload = await openUpload(api, clipBytes(clip));
      await upload.put();
      await api.post('/days/2025-03-03/send', { videoFileId: upload.id, report: { id: 'a', lines: LINES } });
      return /http\S+/.exec((await site.inbox.next(employee.manager)).text)[0];
    }),
});

async function expectAccessible(page: Page) {
  expect((await new AxeBuilder({ page }).setLegacyMode().analyze()).violations).toEqual([]);
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
}

test.use({ viewport: { width: 320, height: 640 } });

test('the watch page seeks in the video and shows the report', async ({ page, mailedLink }) => {
  await page.goto(await mailedLink('ordinary'));

  const video = page.locator('video');
  await expect(video).toHaveJSProperty('videoWidth', 640);
  await video.evaluate((player: HTMLVideoElement) => (player.currentTime = 5));
  await expect(video).toHaveJSProperty('seeking', false);
  await expect(video).toHaveJSProperty('currentTime', 5);
  await expect(video).toBeVisible();
  await expect(page.getByRole('listitem')).toHaveCount(40);
  await expectAccessible(page);
});

test('a video that the browser cannot play is offered as a download', async ({ page, mailedLink }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.goto(await mailedLink('hevc'));
  const playsHevc = await page.evaluate(() =>
    MediaSource.isTypeSupported('video/mp4; codecs="hvc1.1.6.L93.B0"'),
  );
  test.skip(playsHevc, 'This Chromium plays HEVC');

  const download = page.waitForEvent('download');
  await page.getByRole('link', { name: 'Download the video' }).click();

  expect(clipBytes('hevc').equals(await readFile(await (await download).path()))).toBe(true);
  await expect(page.locator('video')).toBeHidden();
  await expectAccessible(page);
});

test('an expired link leads, by mail, back to the day', async ({
  page,
  mailedLink,
  site,
  employee,
  allowedLogs,
}) => {
  allowedLogs.push(FAILED_REQUEST);
  const link = await mailedLink('tiny');
  const expire = `
    WITH mailed AS (
      UPDATE deliveries SET mailed_at = now() - interval '30 days' WHERE recipient = $1 AND due_at IS NULL RETURNING id
    )
    UPDATE watch_links SET expires_at = now() FROM mailed WHERE delivery_id = id RETURNING id`;
  await expect.poll(() => site.database.query(expire, [employee.manager])).toHaveLength(1);

  await page.goto(link);
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Mail me a fresh link' }).click();
  await expect(page.getByRole('heading')).toHaveText('Check your inbox');

  await page.setContent((await site.inbox.next(employee.manager)).html);
  await page.getByRole('link', { name: 'Open the day' }).click();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(employee.name);
});
