import { MB } from '@shiftreel/core';

import { android, service, tapCancel } from '../native/androidModule';
import { pass, passUntil } from '../native/clock';
import { bringToFront, minimize } from '../native/lifecycle';
import { openLink } from '../native/links';
import { network, switchNetwork } from '../native/network';
import { disk } from '../native/disk';
import { USERS_VIDEO } from '../native/pickers';
import { shareAddresses } from '../native/shareIntent';
import { transfers } from '../native/uploadTask';
import { filesLeft, HALF, type PhoneApp, signedInApp, TODAY } from '../support/PhoneApp';
import { recording } from '../support/recording';

const video = recording('ordinary', { size: 20 * MB });

let app: PhoneApp;
beforeEach(async () => void (app = await signedInApp()));

const percentsOf = (stage: string) =>
  service.history.filter(({ title }) => title.startsWith(stage)).map(({ percent }) => percent);

test('acceptance check 4, background progress: with JS timers frozen the percent rises and the job is uploaded', async () => {
  const jsTimer = jest.fn();
  await app.addVideo(video, HALF);
  await app.reach('Compressing', 10);
  minimize();
  setTimeout(jsTimer, 0);
  service.history.length = 0;
  await app.reach('Uploaded');

  for (const percents of [percentsOf('Compressing'), percentsOf('Uploading')]) {
    expect(new Set(percents).size).toBeGreaterThan(10);
    expect(percents).toEqual([...percents].sort((a, b) => a - b));
  }
  expect(jsTimer).not.toHaveBeenCalled();
});

test('one service lives from the tap through a stall and sending, then ends with its task', async () => {
  await app.addVideo(video, HALF);
  await app.pressSend();
  minimize();
  await app.reach('Uploading', 30);
  network.silent = true;
  await passUntil(() => service.notice.title.startsWith('Waiting for a connection'));
  network.silent = false;
  await app.reach('Attached');
  await pass(1000);

  expect(service.history.at(-1)).toMatchObject({ title: 'Sending', percent: null });
  expect(service).toMatchObject({ starts: 1, notice: null, openTasks: 0 });
});

test('Cancel on the notification ends the job without opening the app', async () => {
  await app.addVideo(video, HALF);
  await app.reach('Compressing', 30);
  minimize();
  await tapCancel();
  await pass(1000);

  expect([app.job, service.notice, filesLeft()]).toEqual([undefined, null, []]);
});

test.each([true, false])(
  'a tap on the notification opens its day (the activity exists: %s)',
  async (announced) => {
    await app.addVideo(video, HALF);
    await app.reach('Compressing', 10);
    minimize();
    openLink(service.notice.link, { announced });

    expect(app.workspace.dayToOpen.getState()).toBe(TODAY);
  },
);

test('a refused service does not fail the job', async () => {
  android.refusesService = true;
  await app.addVideo(video, HALF);
  await app.reach('Uploaded');

  expect(service.starts).toBe(0);
});

test('a job held for Wi-Fi sends nothing, and gets back a service that timed out when the user returns', async () => {
  app.workspace.preferences.change({ wifiOnly: true });
  switchNetwork('cellular');
  await app.addVideo(video);
  await pass(5000);
  minimize();
  service.notice = null;
  bringToFront();
  await pass(1000);

  expect(service.notice.title).toMatch(/^Waiting for Wi-Fi/);
  expect(transfers.started).toEqual([]);
  switchNetwork('wifi');
  await app.reach('Uploaded');
});

test('a share that creates the activity is taken, though JavaScript was running already', async () => {
  minimize();
  disk.files.set(USERS_VIDEO, video);
  shareAddresses([USERS_VIDEO, `${USERS_VIDEO}2`], { activityExists: false });
  await passUntil(() => app.held?.isStored);

  expect(app.held).toMatchObject({ leftOut: 1, video: { bytes: 20 * MB } });
});

test("a share that names the app's own file is ignored", async () => {
  await app.addVideo(video, HALF);
  shareAddresses([...disk.files.keys()]);
  await pass(1000);

  expect(app.held).toBeUndefined();
});

test('a new wallpaper is noticed on return', () => {
  minimize();
  android.wallpaper = '#6750a4';
  bringToFront();

  expect(app.services.device.wallpaperColour.getState()).toBe('#6750a4');
});
