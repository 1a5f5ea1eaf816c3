import { MB } from '@shiftreel/core';

import { clipPath } from '../clips/clips.ts';
import { inspectVideo } from '../support/inspectVideo.ts';
import { expect } from './fixtures.ts';
import { AppDriver } from './support/AppDriver.ts';
import { daysAgo, test } from './support/reports.ts';

test("a first day, from sign-in to the manager's player", async ({
  page,
  site,
  employee,
  report,
  commitUsualDay,
}) => {
  const app = new AppDriver(page);
  commitUsualDay();
  await page.goto('/');
  await app.signIn(site.inbox, employee.email);
  await expect(page.getByText("No reports yet — pick today's video")).toBeVisible();

  let letUploadThrough: () => void;
  const sendPressed = new Promise<void>((resolve) => (letUploadThrough = resolve));
  await page.route('/uploads/*', (route) => sendPressed.then(() => route.continue()));
  await app.pickVideo(clipPath('ordinary'));
  await app.chooseSize({ megabytes: 1 });
  await expect(app.prediction).toContainText('993 KB');
  await app.button('Compress').click();

  await report.edit();
  await report.chooseProject(1, 'Payments');
  await report.hours(1).fill('5.5');
  await report.chooseProject(2, 'Storefront');
  await report.hours(2).fill('2h 30m');
  await app.button('Ready').click();
  await expect(page.getByText('Both go out as soon as the upload ends')).toBeVisible();
  await app.button('Send').click();
  letUploadThrough();
  await expect(page.getByText('Video and report sent')).toBeVisible();

  const mail = await site.inbox.next(employee.manager);
  expect(mail.subject).toContain(`${employee.name}: video and report (8 h)`);
  expect(mail.text).toMatch(/Payments.*5\.5 h/);
  const [link] = /\S+\/watch\/[\w-]+/.exec(mail.text);
  const video = await (await page.request.get(`${link}/video`)).body();
  expect(video.length).toBeLessThanOrEqual(MB);
  expect(await inspectVideo(video)).toMatchObject({ picture: { codec: 'avc' }, sound: { codec: 'aac' } });

  await page.goto(link);
  const player = page.locator('video');
  await player.evaluate((element: HTMLVideoElement) => Object.assign(element, { muted: true }).play());
  await expect
    .poll(() => player.evaluate((element: HTMLVideoElement) => element.currentTime))
    .toBeGreaterThan(0.2);
});

test('a second day takes four taps and no typing', async ({
  app,
  page,
  report,
  site,
  employee,
  commit,
  commitUsualDay,
}) => {
  commit('billing-api', '09:00', 'PAY-198 Export invoices', daysAgo(1));
  commit('storefront', '11:00', 'Speed up the basket', daysAgo(1));
  await site.admin('repos', 'sync');
  await page.goto(`/day/${daysAgo(1)}/report`);
  await report.chooseProject(1, 'Payments');
  await report.chooseProject(2, 'Storefront');
  commitUsualDay();
  await page.goto('/');

  await app.pickVideo(clipPath('ordinary'));
  await app.button('Compress').click();
  await app.button('Use suggested hours').click();
  await app.button('Send').click();

  const { subject, text } = await site.inbox.next(employee.manager);
  expect(subject).toContain('video and report (8 h)');
  expect(text).toMatch(/Payments.*6 h[^]*Storefront.*2 h/);
});
