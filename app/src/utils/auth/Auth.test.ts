import { createHash } from 'node:crypto';

import { expect, it, vi } from 'vitest';

import { launchApp, signedInApp } from '../../../../test/stand-ins/TestApp';

const problemOf = (app) => app.services.auth.state.getState().problem;

it('exchanges a code once, with the verifier of the challenge, even after a restart', async () => {
  const { app, phone, backend, clock } = await launchApp();
  const open = vi.spyOn(app.services.device.signIn, 'open');
  await app.services.auth.signIn();
  await app.launch();
  phone.codes.post('employee');
  phone.codes.post('employee');
  await clock.advance(0);

  expect(backend.auth.exchanges).toHaveLength(1);
  const challenge = createHash('sha256').update(backend.auth.exchanges[0].verifier).digest('base64url');
  expect(new URL(open.mock.lastCall[0]).searchParams.get('challenge')).toBe(challenge);
  expect(app.workspace.session.userId).toBe('employee');
});

it('uses no code that this device never asked for, and says why', async () => {
  const { app, phone, backend, clock } = await launchApp();
  phone.codes.post('stranger');
  await clock.advance(0);
  expect(backend.auth.exchanges).toEqual([]);
  expect(app.workspace).toBeNull();
  expect(problemOf(app).message).toBe(
    'That link works only where you asked for it. Open it there, or sign in here',
  );
});

it('stays signed out, with nothing to report, when the confirmation is cancelled', async () => {
  const { app } = await launchApp();
  await app.services.auth.signIn();
  expect(app.services.auth.state.getState()).toEqual({ busy: false, problem: null });
});

it.each([
  [401, { kind: 'refused', message: 'That code is wrong or has expired' }],
  [403, { kind: 'notLinked', message: 'No linked account on the platform', account: 'telegram:7' }],
  ['timeout', { kind: 'offline', message: "Can't reach the server. Check your connection" }],
])('explains the failure %s', async (failure, problem) => {
  const { app, backend } = await launchApp();
  backend.auth.failure = failure;
  await app.signIn('telegram:7');
  expect(problemOf(app)).toEqual(problem);
});

it('retries a confirmed code that the connection lost', async () => {
  const { app, phone, backend, clock } = await launchApp();
  await app.services.auth.signIn();
  backend.auth.failure = 'timeout';
  phone.codes.post('employee');
  await clock.advance(0);

  backend.auth.failure = null;
  await app.services.auth.retry();
  await clock.advance(0);
  expect(app.workspace.session.userId).toBe('employee');
});

it('does not take a locked keychain for a sign-out', async () => {
  const { app, phone, clock } = await signedInApp();
  phone.onScreen.setState(false);
  vi.spyOn(phone.secrets, 'get').mockImplementationOnce(() => {
    throw new Error('Locked');
  });
  await app.launch();
  expect(app.workspace).toBeUndefined();

  phone.onScreen.setState(true);
  await clock.advance(0);
  expect(app.workspace.session.userId).toBe('employee');
});

it("keeps a user's draft through sign-out, out of the next user's sight", async () => {
  const { app, backend } = await signedInApp();
  app.writeReport();
  await app.services.auth.signOut();
  expect(backend.auth.sessions.size).toBe(0);

  await app.signIn('colleague');
  expect(app.day().report).toBeUndefined();
  await app.services.auth.signOut();
  await app.signIn();
  expect(app.day().report.lines[0].description).toBe('Planning');
});
