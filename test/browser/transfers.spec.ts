import { CHUNK_BYTES, localDay } from '@shiftreel/core';

import { clipPath, paddedClip } from '../clips/clips.ts';
import { expect, FAILED_REQUEST } from './fixtures.ts';
import { AppDriver } from './support/AppDriver.ts';
import { test } from './support/reports.ts';

for (const [name, size, chunks] of [
  ['8 MiB − 1', CHUNK_BYTES - 1, [CHUNK_BYTES - 1]],
  ['8 MiB', CHUNK_BYTES, [CHUNK_BYTES]],
  ['8 MiB + 1', CHUNK_BYTES + 1, [CHUNK_BYTES, 1]],
  ['16 MiB', 2 * CHUNK_BYTES, [CHUNK_BYTES, CHUNK_BYTES]],
] as const) {
  test(`a video of ${name} arrives whole`, async ({ app, network, site, employee }) => {
    const video = paddedClip('tiny', size);
    await app.startVideo(video, 'Platform limit');
    await expect(app.videoSection).toContainText('Uploaded');

    const puts = network.requests.filter(({ method }) => method === 'PUT');
    expect(puts.map(({ bodyBytes }) => bodyBytes)).toEqual(chunks);
    expect((await site.storedVideos(employee))[0].equals(video)).toBe(true);
  });
}

test('two tabs share one job and one Send, and the second takes over when the first closes', async ({
  app,
  page,
  context,
  report,
  network,
  api,
  allowedLogs,
}) => {
  allowedLogs.push(FAILED_REQUEST);
  network.faultFor = ({ method }) => (method === 'PUT' ? { kind: 'html', status: 502 } : undefined);
  await app.startVideo(clipPath('ordinary'), 'Platform limit');
  await report.writeManual();
  await expect(app.videoSection).toContainText('Waiting for the server');
  const second = new AppDriver(await context.newPage());
  await second.page.goto(`/day/${localDay()}`);
  await expect(second.videoSection).toContainText('Running in another tab');

  await Promise.all([app, second].map((tab) => tab.button('Send').dispatchEvent('click')));
  await page.close();
  network.faultFor = () => undefined;

  await expect(second.page.getByRole('listitem')).toHaveCount(2);
  expect((await api.get(`/days/${localDay()}/submitted`)).body).toHaveLength(2);
  expect(network.requests.filter(({ path }) => path === '/uploads')).toHaveLength(1);
});

test("a proxy's refusal leaves the day Partly sent, and one retry finishes it", async ({
  app,
  page,
  report,
  network,
  allowedLogs,
}) => {
  allowedLogs.push(FAILED_REQUEST);
  let status = 200;
  network.faultFor = ({ method }) => (method === 'PUT' && status ? { kind: 'html', status } : undefined);
  await report.openToday();
  await report.writeManual();
  await app.startVideo(clipPath('tiny'), 'Platform limit');
  await expect(app.videoSection).toContainText(/0 of \d+ KB.*It may need you to sign in/);
  await app.button('Send').click();

  status = 413;
  await expect(app.videoSection).toContainText('A proxy refused the request as too large');
  await expect(page.getByText('Partly sent').filter({ visible: true })).toBeVisible();

  status = 0;
  await app.button('Retry video').click();
  await expect(report.submitted).toHaveText([/^Report/, /^Video/]);
});
