import { localDay } from '@shiftreel/core';
import { expect, it } from 'vitest';

import { holdsPosition } from '../../../../test/clips/clips';
import { RECORDING_BYTES } from '../../../../test/stand-ins/DeviceStandIn';
import { ENCODE_MS } from '../../../../test/stand-ins/EncoderStandIn';
import { AS_IT_IS, HALF_SIZE, signedInApp } from '../../../../test/stand-ins/TestApp';

it.each([
  ['a compressed video', HALF_SIZE, 1],
  ['an original that already fits', AS_IT_IS, 0],
])('uploads %s without its GPS position', async (_, choice, encodes) => {
  const { app, phone, backend, clock } = await signedInApp();
  await app.addVideo(choice);
  await clock.advance(ENCODE_MS);

  const [upload] = backend.uploads.sessions.values();
  expect(app.day().job.stage.state).toBe('Uploaded');
  expect(phone.encoder.orders).toHaveLength(encodes);
  expect(holdsPosition(upload.bytes)).toBe(false);
});

it('re-encodes once at 90% when the output is too large, and shows the resolution that it produced', async () => {
  const { app, phone, clock } = await signedInApp();
  phone.encoder.faults = ['overshoot'];
  await app.addVideo();
  await clock.advance(2 * ENCODE_MS);

  const [first, second] = phone.encoder.orders;
  expect(second.videoBitrate).toBe(Math.floor(first.videoBitrate * 0.9));
  expect(app.shownJob()).toMatchObject({ title: 'Uploaded', note: `${second.width} × ${second.height}` });
});

it('fails after a second miss, and its offer of a larger size works', async () => {
  const { app, phone, clock } = await signedInApp();
  phone.encoder.faults = ['overshoot', 'overshoot'];
  await app.addVideo();
  await clock.advance(10 * ENCODE_MS);
  expect(phone.encoder.orders).toHaveLength(2);
  expect(app.day().job.stage.failure).toEqual({
    remedy: 'resize',
    message: "This video won't compress to 80 KB",
    choice: { mode: 'Percent', modeValue: 84 },
  });

  await app.workspace.outbox.retry(localDay());
  await clock.advance(ENCODE_MS);
  expect(app.day().job).toMatchObject({ stage: { state: 'Uploaded' }, plan: { choice: { modeValue: 84 } } });
});

it.each([
  ['stall', 'Compression stopped responding'],
  ['dropSound', 'The compressed video lost its sound'],
  ['stopEarly', "The compressed video didn't come out at its full length"],
  ['crash', "This device couldn't prepare the video"],
])('uploads nothing after the encoder fault %s, and offers a retry', async (fault, message) => {
  const { app, phone, backend, clock } = await signedInApp();
  phone.encoder.faults = [fault];
  await app.addVideo();
  await clock.advance(100_000);
  expect(app.day().job.stage.failure).toEqual({ remedy: 'retry', message });
  expect(backend.link.calls).toEqual([]);

  await app.workspace.outbox.retry(localDay());
  await clock.advance(ENCODE_MS);
  expect(app.day().job.stage.state).toBe('Uploaded');
});

it('falls back to 1080p when a 4K encode fails', async () => {
  const { app, phone, clock } = await signedInApp({ spanBytes: Infinity });
  phone.nextPick = async () => phone.recording({ width: 3840, height: 2160, bytes: 20 * RECORDING_BYTES });
  phone.encoder.faults = ['crash'];
  await app.addVideo();
  await clock.advance(2 * ENCODE_MS);

  expect(phone.encoder.orders.map(({ height }) => height)).toEqual([2160, 1080]);
  expect(app.day().job.stage.state).toBe('Uploaded');
});

it('compresses one video at a time, and says so on the other', async () => {
  const { app, phone, clock } = await signedInApp();
  await app.addVideo(HALF_SIZE, '2027-01-06');
  await app.addVideo();
  await clock.advance(ENCODE_MS / 2);
  expect(app.shownJob('2027-01-06')).toMatchObject({ title: 'Compressing', percent: 50 });
  expect(app.shownJob().title).toBe('Waiting for another video');

  await clock.advance(2 * ENCODE_MS);
  expect(app.day().job.stage.state).toBe('Uploaded');
  expect(phone.encoder.mostAtOnce).toBe(1);
});

it('starts an interrupted encode again once the app is back on screen', async () => {
  const { app, phone, clock } = await signedInApp({ suspendsApps: true });
  phone.encoder.faults = ['interrupt'];
  await app.addVideo();
  await clock.advance(1000);
  phone.onScreen.setState(false);
  await clock.advance(3_600_000);
  expect(phone.shown.at(-1)).toMatchObject({ needsUser: true, text: 'Open Shiftreel to carry on' });

  phone.onScreen.setState(true);
  await clock.advance(ENCODE_MS);
  expect(app.day().job.stage.state).toBe('Uploaded');
});

it('does not compress with less free space than 1.2 times the target', async () => {
  const { app, phone, clock } = await signedInApp({ freeBytes: 95 * 1024 });
  await app.addVideo();
  await clock.advance(ENCODE_MS);

  expect(phone.encoder.orders).toEqual([]);
  expect(app.shownJob().note).toBe('Not enough free space: compressing needs 96 KB, and 95 KB is free');
});
