import { localDay } from '@shiftreel/core';
import { expect, it } from 'vitest';

import { ENCODE_MS } from '../../../../test/stand-ins/EncoderStandIn';
import { signedInApp } from '../../../../test/stand-ins/TestApp';
import { switchItem } from '../days/switchItem';

async function sendPressedWhileCompressing() {
  const world = await signedInApp();
  await world.app.addVideo();
  world.app.writeReport();
  await world.app.pressSend();
  await world.clock.advance(1000);
  return world;
}

const submitted = (backend) => backend.platform.submissions.map(({ type }) => type);

it('sends both items in one request when the upload ends, also after a restart', async () => {
  const { app, phone, backend, clock } = await sendPressedWhileCompressing();
  await app.launch();
  expect(submitted(backend)).toEqual([]);
  await clock.advance(ENCODE_MS);

  expect(backend.link.calls.filter((call) => call === 'send')).toHaveLength(1);
  expect(submitted(backend)).toEqual(['Video', 'Report']);
  expect(app.status()).toBe('Sent');
  expect([...phone.files.keys()]).toEqual([`${app.day().job.id}.jpg`]);
});

it('keeps the notification up without a gap from the tap to the end', async () => {
  const { phone, clock } = await sendPressedWhileCompressing();
  await clock.advance(ENCODE_MS);
  const stages = phone.shown
    .map((activity) => activity?.stage)
    .filter((stage, index, all) => stage !== all[index - 1]);
  expect(stages).toEqual(['Compressing', 'Uploading', 'Sending', undefined]);
});

it('sends the report as it was when Send was pressed, and keeps later edits as a draft', async () => {
  const { app, backend, clock } = await sendPressedWhileCompressing();
  app.writeReport('Second thoughts');
  await clock.advance(ENCODE_MS);

  expect(backend.platform.submissions[1].report.lines[0].description).toBe('Planning');
  expect(app.day().report).toMatchObject({
    status: { state: 'Ready' },
    lines: [{ description: 'Second thoughts' }],
  });
  expect(app.sendPlan().warning).toBe('Already submitted at 12:00 — send again?');
});

it('doubles nothing when Send is pressed twice and the reply is lost', async () => {
  const { app, backend, clock } = await sendPressedWhileCompressing();
  await app.pressSend();
  backend.link.failNext('loseReply', 'send');
  await clock.advance(ENCODE_MS + 2000);

  expect(submitted(backend)).toEqual(['Video', 'Report']);
  expect(app.day().submissions.items).toHaveLength(2);
});

it('sends the report alone when the video fails for good, and the video by itself after a retry', async () => {
  const { app, backend, clock } = await sendPressedWhileCompressing();
  backend.link.failNext('refused', 'append');
  await clock.advance(ENCODE_MS);
  expect(submitted(backend)).toEqual(['Report']);
  expect(app.status()).toBe('PartlySent');

  await app.workspace.outbox.retry(localDay());
  await clock.advance(0);
  expect(app.status()).toBe('Sent');
});

it('does not send a failed video that was switched off before its retry', async () => {
  const { app, backend, clock } = await sendPressedWhileCompressing();
  backend.link.failNext('refused', 'append');
  await clock.advance(ENCODE_MS);
  switchItem(app.workspace, localDay(), 'sendVideo', false);
  await app.workspace.outbox.retry(localDay());
  await clock.advance(0);

  expect(app.shownJob().title).toBe('Uploaded');
  expect(submitted(backend)).toEqual(['Report']);
});

it('takes Send back when the video that the report waits for is replaced', async () => {
  const { app, backend, clock } = await sendPressedWhileCompressing();
  await app.addVideo();
  await clock.advance(ENCODE_MS);
  expect(submitted(backend)).toEqual([]);
});

it('still sends a report that was on its way alone when the video is replaced', async () => {
  const { app, backend, clock } = await sendPressedWhileCompressing();
  backend.link.isDown = true;
  await app.workspace.outbox.sendReportNow(localDay());
  await app.addVideo();

  backend.link.heal();
  await clock.advance(60_000);
  expect(submitted(backend)).toEqual(['Report']);
});

it('learns from a refused report that reports have been switched off', async () => {
  const { app, backend, clock } = await sendPressedWhileCompressing();
  backend.platform.profile = { reportEnabled: false };
  backend.platform.acceptReport = () => ({ ok: false, code: 'reports_disabled', message: 'Switched off' });
  await clock.advance(ENCODE_MS);
  expect(app.status()).toBe('Sent');
});

it('is Partly sent, with the reason, when the platform refuses the report', async () => {
  const { app, backend, clock } = await sendPressedWhileCompressing();
  backend.platform.projects[0].active = false;
  await clock.advance(ENCODE_MS);

  expect(app.status()).toBe('PartlySent');
  expect(app.day().report.status).toEqual({
    state: 'Failed',
    message: 'This project has closed. Choose another',
  });
});

it('sends the report now on request, and the video when it is up', async () => {
  const { app, backend, clock } = await sendPressedWhileCompressing();
  await app.workspace.outbox.sendReportNow(localDay());
  await clock.advance(0);
  expect(submitted(backend)).toEqual(['Report']);
  await clock.advance(ENCODE_MS);
  expect(submitted(backend)).toEqual(['Report', 'Video']);
});

it.each([
  [false, []],
  [true, ['Report']],
])('on Cancel with sendReport %s, sends %j', async (sendReport, expected) => {
  const { app, backend, clock } = await sendPressedWhileCompressing();
  await app.workspace.outbox.cancel(localDay(), { sendReport });
  await clock.advance(ENCODE_MS);
  expect(submitted(backend)).toEqual(expected);
});

it.each([
  ['Compressing', null, 0],
  ['Compressed', ['unavailable', 'open'], ENCODE_MS],
  ['Uploading', ['halfOpen', 'append'], ENCODE_MS],
  ['Uploaded', ['unavailable', 'send'], ENCODE_MS],
  ['Failed', ['refused', 'append'], ENCODE_MS],
])('leaves no file anywhere after a Cancel while %s, offline too', async (state, fault, ms) => {
  const { app, phone, backend, clock } = await sendPressedWhileCompressing();
  if (fault) backend.link.failNext(...fault);
  await clock.advance(ms);
  expect(app.day().job.stage.state).toBe(state);

  backend.link.isDown = true;
  await app.workspace.outbox.cancel(localDay());
  await clock.advance(1000);
  expect([...phone.files.keys()]).toEqual([]);
  expect(phone.shown.at(-1)).toBeNull();

  backend.link.heal();
  await app.launch();
  expect(backend.uploads.sessions.size).toBe(0);
  expect(app.workspace.outbox.jobs.all()).toEqual([]);
});

it("takes back a report sent alone at the notification's Cancel, and spares the video", async () => {
  const { app, phone, backend, clock } = await signedInApp();
  await app.addVideo();
  await clock.advance(ENCODE_MS);
  backend.link.isDown = true;
  app.workspace.days.switchItem(localDay(), 'sendVideo', false);
  app.writeReport();
  await app.pressSend();

  phone.taps.post({ type: 'cancel', date: localDay() });
  expect(app.day()).toMatchObject({ intent: undefined, job: { stage: { state: 'Uploaded' } } });
});

it('finishes waiting work when the system wakes the app, and lets it sleep when none can move', async () => {
  const { phone, backend, clock } = await sendPressedWhileCompressing();
  backend.link.isDown = true;
  await clock.advance(600_000);
  await phone.wake();
  expect(submitted(backend)).toEqual([]);

  backend.link.heal();
  await phone.wake();
  expect(submitted(backend)).toEqual(['Video', 'Report']);
});
