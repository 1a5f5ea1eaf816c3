import { expect, it } from 'vitest';

import { AS_IT_IS, signedInApp } from '../../../../test/stand-ins/TestApp';

it('reminds on working days, falls silent for today once it is sent, and stops at sign-out', async () => {
  const { app, phone, clock } = await signedInApp();
  const nextTimes = () => phone.reminders.slice(0, 3).map(({ at }) => at);
  const evening = (date) => new Date(2027, 0, date, 17, 30);
  app.workspace.preferences.change({ reminderMinute: 17 * 60 + 30 });
  await clock.advance(0);
  expect(nextTimes()).toEqual([7, 8, 11].map(evening));

  await app.addVideo(AS_IT_IS);
  app.writeReport();
  await app.pressSend();
  await clock.advance(0);
  expect(nextTimes()).toEqual([8, 11, 12].map(evening));

  await app.services.auth.signOut();
  expect(phone.reminders).toEqual([]);
});
