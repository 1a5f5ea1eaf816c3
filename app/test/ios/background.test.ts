import { MB } from '@shiftreel/core';

import { pass, passUntil, scheduler } from '../native/clock';
import { encoder } from '../native/compressor';
import { bringToFront, minimize } from '../native/lifecycle';
import { network, switchNetwork } from '../native/network';
import { notifications, tapNotification } from '../native/notifications';
import { screenLocks } from '../native/smallModules';
import { killProcess } from '../native/state';
import { transfers } from '../native/uploadTask';
import { filesLeft, HALF, type PhoneApp, signedInApp } from '../support/PhoneApp';
import { recording } from '../support/recording';

const video = recording('ordinary', { size: 20 * MB });
const shown = () => [...notifications.shown.values()];

let app: PhoneApp;
beforeEach(async () => {
  app = await signedInApp();
  network.bytesPerSecond = MB / 4;
});

test('acceptance check 4, background progress: a suspended app uploads in one transfer, then wakes and sends', async () => {
  await app.addVideo(video, HALF);
  await app.pressSend();
  await app.reach('Uploading');
  minimize();
  await passUntil(() => scheduler.suspended);
  expect(shown()).toMatchObject([{ title: 'Uploading', body: 'Thursday, 7 January' }]);

  await app.reach('Attached');
  await pass(1000);

  expect(transfers.started).toHaveLength(1);
  expect(shown()).toEqual([]);
});

test('an upload that ends while the app is suspended, with no Send waiting, says so', async () => {
  await app.addVideo(video);
  await app.reach('Uploading');
  minimize();
  await app.reach('Uploaded');
  await passUntil(() => scheduler.suspended);

  expect(shown()).toMatchObject([{ title: 'Your video is ready to send' }]);
});

test.each([
  'Error Domain=AVFoundationErrorDomain Code=-11847 "Operation Interrupted"',
  'Error Domain=AVFoundationErrorDomain Code=-11800 "The operation could not be completed"',
])('an encode that leaving ends with %s asks the user back and then runs again', async (interruption) => {
  encoder.interruption = interruption;
  await app.addVideo(video, HALF);
  await app.reach('Compressing', 30);
  minimize();
  await pass(60_000);
  expect(shown()).toMatchObject([{ body: 'Open Shiftreel to carry on', interruptionLevel: 'active' }]);
  expect(filesLeft()).toEqual(['jpg', 'source.mp4']);

  bringToFront();
  await app.reach('Uploading');

  expect(encoder.orders).toHaveLength(2);
  expect(shown()).toEqual([]);
});

test('the screen stays on while it compresses, and no longer', async () => {
  await app.addVideo(video, HALF);
  await app.reach('Compressing', 10);
  expect(screenLocks.tags.size).toBe(1);

  await app.reach('Uploading');
  expect(screenLocks.tags.size).toBe(0);
});

test('a send that cannot get through while the app is away asks the user back', async () => {
  await app.addVideo(video);
  await app.reach('Uploaded');
  switchNetwork('none');
  await app.pressSend();
  minimize();
  await passUntil(() => scheduler.suspended);

  expect(shown()).toMatchObject([{ title: 'Sending is paused' }]);
});

test('a transfer that ended while the app was closed is not made again', async () => {
  await app.addVideo(video);
  await app.pressSend();
  await app.reach('Uploading', 10);
  killProcess();
  await passUntil(() => transfers.running === 0);
  await app.launch();
  await app.reach('Attached');

  expect(transfers.started).toHaveLength(1);
});

test('Cancel on the notification ends the job, also when it launches the app', async () => {
  await app.addVideo(video, HALF);
  await app.reach('Compressing', 10);
  minimize();
  await pass(1000);
  killProcess();

  const [notification] = shown();
  const [cancel] = notifications.categories.get(notification.categoryIdentifier);
  tapNotification(notification, cancel.identifier);
  await app.launch();
  await pass(1000);

  expect([app.job, filesLeft()]).toEqual([undefined, []]);
});
