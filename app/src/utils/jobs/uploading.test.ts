import { localDay, UPLOAD_LIFETIME_MS } from '@shiftreel/core';
import { expect, it, vi } from 'vitest';

import { SPAN_BYTES } from '../../../../test/stand-ins/DeviceStandIn';
import { AS_IT_IS, signedInApp } from '../../../../test/stand-ins/TestApp';

/** An upload of five chunks, whose third meets `fault`. */
async function uploadFailingAt40Percent(fault, setUp = {}) {
  const world = await signedInApp(setUp);
  const stopWatching = world.app.workspace.outbox.jobs.subscribe(() => {
    if (world.app.day().job.stage.uploadedOffset !== 2 * SPAN_BYTES) return;
    stopWatching();
    if (typeof fault === 'string') world.backend.link.failNext(fault);
    else fault(world);
  });
  await world.app.addVideo(AS_IT_IS);
  await world.clock.advance(0);
  return world;
}

const goOffline = ({ backend, phone }) => {
  backend.link.isDown = true;
  phone.connection.setState('none');
};
const chunksSent = (backend) => backend.uploads.chunkStarts.map((start) => start / SPAN_BYTES);

it('carries on at once from the committed offset when the network returns', async () => {
  const { app, phone, backend, clock } = await uploadFailingAt40Percent(goOffline);
  await clock.advance(120_000);
  expect(app.shownJob()).toMatchObject({ title: 'Waiting for a connection', percent: 40 });

  backend.link.heal();
  backend.link.calls.length = 0;
  phone.connection.setState('mobile');
  await clock.advance(0);
  expect(backend.link.calls.filter((call) => call !== 'profile')).toEqual([
    'position',
    'append',
    'append',
    'append',
  ]);
  expect(chunksSent(backend)).toEqual([0, 1, 2, 3, 4]);
});

it('sends only the rest of a chunk that was cut off', async () => {
  const { backend, clock } = await uploadFailingAt40Percent('cut');
  await clock.advance(2000);
  expect(chunksSent(backend)).toEqual([0, 1, 2, 2.5, 3.5, 4.5]);
});

it('backs off 2, 4, 8 … 60 s when Wi-Fi is up but nothing gets through', async () => {
  const { app, backend, clock } = await uploadFailingAt40Percent(
    (world) => (world.backend.link.isDown = true),
  );
  const gaps = [];
  while (gaps.length < 7) {
    const [since, calls] = [Date.now(), backend.link.calls.length];
    while (backend.link.calls.length === calls) await clock.advance(1000);
    gaps.push((Date.now() - since) / 1000);
  }
  expect(gaps).toEqual([2, 4, 8, 16, 32, 60, 60]);
  expect(app.shownJob().note).toBe("Can't reach the server. Check your connection");
});

it('gives up on a half-open chunk after 15 s without progress', async () => {
  const { app, clock } = await uploadFailingAt40Percent('halfOpen');
  await clock.advance(14_000);
  expect(app.shownJob().title).toBe('Uploading');
  await clock.advance(1000);
  expect(app.shownJob().title).toBe('Waiting for a connection');
  await clock.advance(2000);
  expect(app.shownJob().title).toBe('Uploaded');
});

it('lets a chunk take minutes while it makes progress, and tells the time left', async () => {
  const { app, backend, clock } = await signedInApp({ spanBytes: Infinity });
  const apiFor = backend.uploads.apiFor.bind(backend.uploads);
  vi.spyOn(backend.uploads, 'apiFor').mockImplementation((...user) => ({
    ...apiFor(...user),
    async append(url, chunk, signal) {
      for (let part = 0; part < 36; part++) {
        chunk.onProgress((chunk.range.total * part) / 36);
        await clock.wait(10_000, signal);
      }
      return apiFor(...user).append(url, chunk, signal);
    },
  }));
  await app.launch();
  await app.addVideo(AS_IT_IS);

  await clock.advance(180_000);
  expect(app.shownJob()).toMatchObject({ percent: 50, size: '80 of 160 KB', note: '3 min left' });
  await clock.advance(180_000);
  expect(app.shownJob().title).toBe('Uploaded');
  expect(chunksSent(backend)).toEqual([0]);
});

it('leaves a silent transfer alone while the system runs it for a suspended app', async () => {
  const { phone, backend, clock } = await uploadFailingAt40Percent('halfOpen', { suspendsApps: true });
  phone.onScreen.setState(false);
  phone.connection.setState('mobile');
  await clock.advance(3_600_000);
  expect(backend.link.calls).not.toContain('position');
});

it('says so when a captive portal answers, and counts nothing as sent', async () => {
  const { app } = await uploadFailingAt40Percent('intercepted');
  expect(app.shownJob()).toMatchObject({
    percent: 40,
    note: expect.stringMatching(/may need you to sign in/),
  });
});

it('stops on a refusal, and a retry carries on from the offset', async () => {
  const { app, backend, clock } = await uploadFailingAt40Percent('refused');
  await clock.advance(600_000);
  expect(app.status()).toBe('Failed');

  await app.workspace.outbox.retry(localDay());
  await clock.advance(0);
  expect(chunksSent(backend)).toEqual([0, 1, 2, 3, 4]);
});

it('restarts from zero when the session has expired', async () => {
  const { backend } = await uploadFailingAt40Percent((world) => world.backend.uploads.expireSessions());
  expect(chunksSent(backend)).toEqual([0, 1, 0, 1, 2, 3, 4]);
});

it('does not loop on a server that loses every session', async () => {
  const { app, backend, clock } = await signedInApp();
  for (let count = 0; count < 20; count++) backend.link.failNext('gone', 'append');
  await app.addVideo(AS_IT_IS);
  await clock.advance(600_000);
  expect(app.shownJob().note).toMatch(/keeps losing this upload/);
  expect(backend.link.calls.filter((call) => call === 'open')).toHaveLength(4);
});

it('pauses on a 401, and resumes for the same user but not for another', async () => {
  const { app, backend } = await uploadFailingAt40Percent((world) => world.backend.auth.sessions.clear());
  expect(app.workspace).toBeNull();

  await app.signIn('colleague');
  expect(app.day().job).toBeUndefined();
  expect(chunksSent(backend)).toEqual([0, 1]);

  await app.services.auth.signOut();
  await app.signIn();
  expect(chunksSent(backend)).toEqual([0, 1, 2, 3, 4]);
});

it('asks for the video again once the 7-day clean-up has taken its files', async () => {
  const { app, phone, backend } = await uploadFailingAt40Percent(goOffline);
  vi.setSystemTime(Date.now() + UPLOAD_LIFETIME_MS + 1);
  await app.launch();
  backend.link.heal();
  phone.connection.setState('wifi');
  await app.clock.advance(0);

  expect([...phone.files.keys()]).toEqual([]);
  expect(app.day('2027-01-07').job.stage.failure.remedy).toBe('pickAgain');
});

it('holds an upload for Wi-Fi when told to', async () => {
  const { app, phone, backend, clock } = await uploadFailingAt40Percent((world) => {
    world.app.workspace.preferences.change({ wifiOnly: true });
    world.phone.connection.setState('mobile');
  });
  await clock.advance(600_000);
  expect(app.shownJob()).toMatchObject({ title: 'Waiting for Wi-Fi', percent: 40 });

  phone.connection.setState('wifi');
  await clock.advance(0);
  expect(chunksSent(backend)).toEqual([0, 1, 2, 3, 4]);
});
