import { KB } from '@shiftreel/core';

import type { AppDriver } from '../../test/browser/support/AppDriver.ts';
import { SAMPLE_VIDEO } from '../demo/files.ts';

/** Slow enough to catch the sample's upload in the middle. */
const SLOW_LINK = { offline: false, latency: 0, downloadThroughput: -1, uploadThroughput: 48 * KB };

/** Goes through the demo developer's day, and calls `shoot` at each screen that the README shows. */
export async function closeADay(app: AppDriver, shoot: (name: string) => Promise<void>): Promise<void> {
  const { page } = app;
  await app.button('Continue with messenger').waitFor();
  await shoot('sign-in');
  await app.button('Continue with messenger').click();
  await page.getByText('Confirm in Demo Messenger').click();
  await page.getByText('Demo Developer').click();

  await app.pickVideo(SAMPLE_VIDEO);
  await app.chooseSize({ percent: 40 });
  await page.getByRole('img', { name: 'Video thumbnail' }).waitFor();
  await shoot('compression');

  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Network.enable');
  await devTools.send('Network.emulateNetworkConditions', SLOW_LINK);
  await app.button('Compress').click();
  await app.button('Edit report').click();
  for (const name of ['Payments', 'Storefront']) {
    await app.button('Project').first().click();
    await page.getByRole('dialog').getByRole('button', { name }).click();
  }
  await app.button('Use suggested hours').click();
  await shoot('report');

  await app.button('Ready').click();
  await app.videoSection.getByText(/^Uploading · [4-9]\d%/).waitFor({ timeout: 120_000 });
  await shoot('day');
  await app.button('Back').click();
  await shoot('home');
  await page.emulateMedia({ colorScheme: 'dark' });
  await shoot('home-dark');
}
