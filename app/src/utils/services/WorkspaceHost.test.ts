import { expect, it, vi } from 'vitest';

import { signedInApp } from '../../../../test/stand-ins/TestApp';

it('opens the workspace on retry after a storage read error', async () => {
  const { app, clock } = await signedInApp();
  app.writeReport('Planning');
  await app.services.auth.signOut();
  vi.spyOn(app.services.device.storage, 'entries').mockRejectedValueOnce(new Error('Disk I/O error'));
  await app.signIn();
  expect(app.workspace).toBeUndefined();

  app.services.openingFailure.getState().retry();
  await clock.advance(0);

  expect(app.services.openingFailure.getState()).toBeNull();
  expect(app.day().report.lines[0].description).toBe('Planning');
});

it.each(['cache/employee/corrupt', 'jobs/employee/corrupt', 'jobs/colleague/corrupt', 'held/corrupt'])(
  'loads the other records when %s holds invalid JSON',
  async (corruptKey) => {
    const { app, phone, clock } = await signedInApp();
    app.writeReport('Planning');
    await clock.advance(0);
    phone.storage.set(corruptKey, '{');

    await app.launch();

    expect(app.day().report.lines[0].description).toBe('Planning');
  },
);
