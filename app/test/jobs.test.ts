import { setImmediate } from 'node:timers/promises';

import { MB, parseContentRange } from '@shiftreel/core';
import { AppState } from 'react-native';

import { holdsPosition } from '../../test/clips/clips';
import { pass, passUntil } from './native/clock';
import { encoder } from './native/compressor';
import { disk } from './native/disk';
import { handles } from './native/fileSystem';
import { isAndroid } from './native/lifecycle';
import { network, switchNetwork } from './native/network';
import { notifications } from './native/notifications';
import { keychain, runWakeTasks, wakeTasks } from './native/smallModules';
import { killProcess } from './native/state';
import { transfers } from './native/uploadTask';
import { filesLeft, HALF, type PhoneApp, signedInApp, TODAY } from './support/PhoneApp';
import { recording } from './support/recording';

const video = recording('ordinary', { size: 20 * MB });

let app: PhoneApp;
beforeEach(async () => void (app = await signedInApp()));

test('a video is compressed as planned, uploaded and sent, and only its thumbnail stays', async () => {
  await app.addVideo(video, HALF);
  await app.pressSend();
  await app.reach('Attached');

  expect(encoder.orders).toEqual([
    { compressionMethod: 'manual', bitrate: expect.any(Number), maxSize: 640 },
  ]);
  expect(app.uploaded.length / app.job.plan.predictedBytes).toBeCloseTo(1, 2);
  expect(app.backend.platform.submissions).toMatchObject([{ type: 'Video', date: TODAY }]);
  expect(filesLeft()).toEqual(['jpg']);
  expect(handles.open).toBe(0);
});

test('acceptance check 5, upload resume: after 2 minutes of airplane mode at 40% it goes on from there', async () => {
  await app.addVideo(recording('ordinary', { size: 25 * MB }));
  await app.reach('Uploading', 40);
  switchNetwork('none');
  await pass(120_000);
  expect(app.shownJob).toMatchObject({ title: 'Waiting for a connection', percent: 40 });

  transfers.started.length = 0;
  switchNetwork('wifi');
  await pass(2000);

  expect(parseContentRange(transfers.started[0].range).start / (25 * MB)).toBeCloseTo(0.4, 2);
  await app.reach('Uploaded');
});

test('a connection reset costs under 2% of extra bytes', async () => {
  await app.addVideo(video);
  await app.reach('Uploading', 75);

  network.isResetPending = true;
  await app.reach('Uploaded');

  const totalSentBytes = transfers.started.reduce((total, { sentBytes }) => total + sentBytes, 0);
  expect(totalSentBytes / video.bytes.length).toBeLessThan(1.02);
});

test('a resumed upload stores the very bytes of the video, and holds 2 MB of it at a time', async () => {
  await app.addVideo(video);
  await app.reach('Uploading', 15);
  switchNetwork('cellular');
  await app.reach('Uploaded');

  expect(app.uploaded.equals(video.bytes)).toBe(true);
  expect(handles.largestRead).toBe(2 * MB);
});

test.each([
  ['as it is', undefined],
  ['compressed', HALF],
])('a position does not leave the phone in a video sent %s', async (_how, choice) => {
  const located = recording('gpsKeyed', { size: MB, durationSec: 1 });
  await app.addVideo(located, choice);
  await app.reach('Uploaded');

  expect([holdsPosition(located.bytes), holdsPosition(app.uploaded)]).toEqual([true, false]);
});

test('the location scan of a file with 5000 boxes yields to the event loop', async () => {
  const fragmentedVideo = recording('fragmented');
  const emptyBoxes = Array(5000).fill(Buffer.from('\0\0\0\x08free'));
  fragmentedVideo.bytes = Buffer.concat([fragmentedVideo.bytes, ...emptyBoxes]);

  await app.addVideo(fragmentedVideo);
  await pass(200);
  expect(app.job.stage.state).toBe('Queued');

  await app.reach('Uploaded');
});

test('an output that the library left silent fails the job', async () => {
  encoder.mangledTo = recording('silent', { sound: null }).media;
  await app.addVideo(recording('mono', { size: 4 * MB }), HALF);
  await app.reach('Failed');

  expect(app.shownJob.note).toBe('The compressed video lost its sound');
});

test('compression asks for room for both copies that the encoder holds', async () => {
  disk.capacity = 40 * MB;
  await app.addVideo(video, HALF);
  await app.reach('Failed');

  expect(app.shownJob.note).toBe('Not enough free space: compressing needs 22 MB, and 20 MB is free');
});

test('a phone too full to cut the next part says so', async () => {
  await app.addVideo(video);
  await app.reach('Uploading', 15);
  disk.capacity = 23 * MB;
  switchNetwork('cellular');
  await app.reach('Failed');

  expect(app.shownJob.note).toBe('This device ran out of space. Free some, then retry');
  expect(filesLeft()).toEqual(['jpg', 'source.mp4']);
});

test.each([
  ['before the encoder has started', () => setImmediate()],
  ['while it encodes', () => app.reach('Compressing', 50)],
  ['while it finishes the file', () => app.reach('Compressing', 97).then(() => pass(500))],
  ['while it uploads', () => app.reach('Uploading', 50)],
])('Cancel %s leaves no file, and the next video has the encoder to itself', async (_moment, arrive) => {
  await app.addVideo(video, HALF);
  await arrive();
  await app.workspace.outbox.cancel(TODAY);
  await app.addVideo(recording('mono', { size: 4 * MB }), HALF);
  await app.pressSend();
  await app.reach('Attached');

  expect(filesLeft()).toEqual(['jpg']);
  expect(encoder.mostAtOnce).toBe(1);
  expect(app.backend.uploads.sessions.size).toBe(1);
});

test.each(['Compressing', 'Uploading'])('a job killed while %s ends after the next launch', async (state) => {
  await app.addVideo(video, HALF);
  await app.pressSend();
  await app.reach(state, 50);
  killProcess();
  await app.launch();
  await app.reach('Attached');

  expect(app.backend.platform.submissions).toHaveLength(1);
  expect(filesLeft()).toEqual(['jpg']);
});

test('a wake without a screen, on a locked phone, lasts until the upload is sent', async () => {
  await app.addVideo(video);
  await app.pressSend();
  await app.reach('Uploading', 50);
  killProcess();
  AppState.currentState = 'background';
  keychain.locked = true;

  app.start();
  runWakeTasks();
  await passUntil(() => wakeTasks.finished);

  expect(app.backend.platform.submissions).toHaveLength(1);
  expect(app.uploaded.equals(video.bytes)).toBe(true);
});

test('with notifications denied the job runs and shows its progress in the app', async () => {
  notifications.userAllows = false;
  await app.addVideo(video, HALF);
  await app.reach('Compressing', 50);
  await app.reach('Uploaded');

  expect(notifications.timesAsked).toBe(1);
});

test('Android uploads in parts of 8 MiB, and iOS in one transfer', async () => {
  await app.addVideo(video);
  await app.reach('Uploaded');

  expect(transfers.started.map(({ sentBytes }) => sentBytes / MB)).toEqual(isAndroid ? [8, 8, 4] : [20]);
});
