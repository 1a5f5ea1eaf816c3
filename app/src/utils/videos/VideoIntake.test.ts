import { localDay } from '@shiftreel/core';
import { expect, it } from 'vitest';

import { clipBytes } from '../../../../test/clips/clips';
import { launchApp, signedInApp } from '../../../../test/stand-ins/TestApp';
import { DeviceError } from '../device/DeviceError';

it('holds a video shared while signed out through a restart, for whoever signs in', async () => {
  const { app, phone, clock } = await launchApp();
  phone.shares.post([phone.recording(), phone.recording()]);
  await clock.advance(0);
  await app.launch();
  await app.signIn();

  const [held] = app.services.intake.held.all();
  expect(held).toMatchObject({ ownerId: 'employee', date: null, leftOut: 1, video: { durationSec: 2 } });
  expect(phone.files.has(`${held.id}.source.mp4`)).toBe(true);
});

it.each([
  ['This file is empty', Buffer.alloc(0)],
  ["This file isn't a video", Buffer.from('Minutes of the meeting')],
  ['This video is cut short', clipBytes('indexAtEnd').subarray(0, 50_000)],
])('says "%s" and keeps nothing', async (title, content) => {
  const { app, phone } = await signedInApp();
  phone.nextPick = async () => phone.offer((name) => phone.files.set(name, content));

  expect(await app.addVideo()).toBeNull();
  expect(app.services.intake.problem.getState().title).toBe(title);
  expect([...phone.files.keys(), ...app.services.intake.held.all()]).toEqual([]);
});

it('says so when a restart has cut the copy off', async () => {
  const { app, phone, clock } = await signedInApp();
  phone.shares.post([phone.offer(() => clock.wait(5000))]);
  await clock.advance(1000);
  await app.launch();

  expect(app.services.intake.held.all()).toEqual([]);
  expect(app.services.intake.problem.getState().title).toBe("Your video wasn't kept");
});

it('points to settings when the gallery is denied', async () => {
  const { app } = await signedInApp({ nextPick: () => Promise.reject(new DeviceError('permission')) });
  expect(await app.services.intake.pick('gallery', localDay())).toBe(false);
  expect(app.services.intake.problem.getState().needsSettings).toBe(true);
});

it('keeps only the latest video, even when the earlier one is still being copied', async () => {
  const { app, phone, clock } = await signedInApp();
  phone.shares.post([
    phone.offer((name) => clock.wait(5000).then(() => phone.encoder.write(name, { bytes: 90_000 }))),
  ]);
  await clock.advance(1000);
  await app.services.intake.pick('gallery', localDay());
  await clock.advance(5000);

  const [{ id }, ...others] = app.services.intake.held.all();
  expect(others).toEqual([]);
  expect([...phone.files.keys()]).toEqual([`${id}.source.mp4`, `${id}.jpg`]);
});

it("sweeps stray files at launch, but not those of a signed-out user's job", async () => {
  const { app, phone } = await signedInApp();
  const id = await app.addVideo();
  await app.services.auth.signOut();
  phone.files.set('stray.output.mp4', Buffer.alloc(1));
  await app.launch();

  expect(phone.files.has('stray.output.mp4')).toBe(false);
  expect(phone.files.has(`${id}.source.mp4`)).toBe(true);
});
