import type { Page } from '@playwright/test';
import { MB } from '@shiftreel/core';

import { clipBytes, clipPath, paddedClip } from '../clips/clips.ts';
import { expect, test } from './fixtures.ts';

const filesOnDevice = (page: Page) =>
  page.evaluate(async () => Array.fromAsync((await navigator.storage.getDirectory()).keys()));

/** Workers that start from now on get an encoder that never finishes. */
const hangEncoder = (page: Page) =>
  page.route('**/video-*.js', async (route) => {
    const response = await route.fetch();
    const body = `VideoEncoder.prototype.flush = () => new Promise(() => {});\n${await response.text()}`;
    await route.fulfill({ contentType: 'text/javascript', body });
  });

test('a video that cannot be taken in gets a message that names the cause, and leaves nothing behind', async ({
  app,
  page,
  context,
  site,
}) => {
  await page.route('**/video-*.js', (route) => route.abort());
  await app.pickVideo(clipPath('tiny'));
  await expect(page.getByText('A connection is needed first')).toBeVisible();
  await app.button('OK').click();
  await page.unrouteAll();

  const devTools = await context.newCDPSession(page);
  await devTools.send('Storage.overrideQuotaForOrigin', { origin: site.url, quotaSize: MB });
  const files = {
    'This file is empty': Buffer.alloc(0),
    "This file isn't a video": Buffer.from('Minutes of the morning meeting'),
    'This video is cut short': clipBytes('silent').subarray(0, 100_000),
    'Not enough free space': paddedClip('tiny', 2 * MB),
  };

  for (const [message, file] of Object.entries(files)) {
    await app.pickVideo(file);
    await expect(page.getByText(message)).toBeVisible();
    await app.button('OK').click();
  }
  await expect.poll(() => filesOnDevice(page)).toEqual([]);
});

test('a picture that cannot be decoded is refused before the job, and can go as it is', async ({
  app,
  page,
  site,
  employee,
}) => {
  const hevc = await page.evaluate(() => VideoDecoder.isConfigSupported({ codec: 'hvc1.1.6.L60.90' }));
  test.skip(hevc.supported, 'This browser decodes HEVC');

  await app.pickVideo(clipPath('hevc'));
  await app.chooseSize({ percent: 60 });
  await expect(page.getByText("This device can't compress the video's HEVC picture")).toBeVisible();
  await expect(app.button('Compress')).toBeDisabled();

  await app.chooseSize('Platform limit');
  await app.button('Compress').click();
  await expect(app.videoSection).toContainText('Uploaded');
  const [stored] = await site.storedVideos(employee);
  expect(stored.equals(clipBytes('hevc'))).toBe(true);
});

test('a stalled encoder fails the job, and a retry finishes it', async ({ app, page }) => {
  await page.clock.install();
  await hangEncoder(page);
  await app.startVideo(clipPath('silent'), { percent: 80 });
  await expect(app.videoSection).toContainText(/Compressing · [1-9]/);

  await expect(async () => {
    await page.clock.runFor(20_000);
    expect(await app.videoSection.textContent()).toContain('Compression stopped responding');
  }).toPass({ intervals: [0] });

  await page.unrouteAll();
  await page.reload();
  await app.button('Retry video').click();
  await expect(app.videoSection).toContainText('Uploaded');
});

test('the tab shows a running job and asks before closing, until Cancel clears it all away', async ({
  app,
  page,
}) => {
  await hangEncoder(page);
  await app.startVideo(clipPath('silent'), { percent: 80 });
  await expect(page).toHaveTitle(/^Compressing · \d\d%/);

  const [question] = await Promise.all([page.waitForEvent('dialog'), page.close({ runBeforeUnload: true })]);
  expect(question.type()).toBe('beforeunload');
  await question.dismiss();

  await app.button('Cancel video').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel video' }).click();
  await expect(page).not.toHaveTitle(/Compressing/);
  await expect.poll(() => filesOnDevice(page)).toEqual([]);
});
