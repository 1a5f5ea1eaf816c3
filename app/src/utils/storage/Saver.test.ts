import { expect, it } from 'vitest';

import { signedInApp } from '../../../../test/stand-ins/TestApp';

it('keeps a draft that a full disk refused, says so, and stores it once there is room', async () => {
  const { app, phone, clock } = await signedInApp();
  phone.isFull = true;
  app.writeReport();
  await clock.advance(0);
  expect(app.services.saver.failing.getState()).toBe(true);
  expect(app.day().report.lines).toHaveLength(1);

  phone.isFull = false;
  expect(await app.services.saver.flush()).toBe(true);
  expect(app.services.saver.failing.getState()).toBe(false);
  await app.launch();
  expect(app.day().report.status.state).toBe('Ready');
});
