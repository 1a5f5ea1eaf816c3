import { expect, it } from 'vitest';

import { signedInApp } from '../../../../test/stand-ins/TestApp';

it('offers a retry when the stored records cannot be read, and drops none of them', async () => {
  const { app, phone, clock } = await signedInApp();
  app.writeReport();
  await clock.advance(0);
  phone.storage.set('cache/employee/unreadable', '{');
  await app.launch();
  expect(app.workspace).toBeUndefined();

  phone.storage.delete('cache/employee/unreadable');
  app.services.openingFailure.getState().retry();
  await clock.advance(0);
  expect(app.services.openingFailure.getState()).toBeNull();
  expect(app.day().report.lines[0].description).toBe('Planning');
});
