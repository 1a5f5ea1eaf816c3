import { expect, it } from 'vitest';

import { ENCODE_MS } from '../../../../test/stand-ins/EncoderStandIn';
import { signedInApp } from '../../../../test/stand-ins/TestApp';

it.each([
  [[], () => undefined],
  [["Your video wasn't sent"], ({ backend }) => backend.link.failNext('refused', 'append')],
  [["Your report wasn't sent"], ({ backend }) => (backend.platform.projects = [])],
  [['Your video is ready to send'], ({ app }) => app.workspace.outbox.withdraw('2027-01-07')],
  [['Sign in again to finish sending'], ({ backend }) => backend.auth.sessions.clear()],
])('tells %j to a user who has put the phone away', async (titles, befall) => {
  const world = await signedInApp();
  const { app, phone, clock } = world;
  await app.addVideo();
  app.writeReport();
  await app.pressSend();
  await befall(world);
  phone.onScreen.setState(false);
  await clock.advance(ENCODE_MS);

  expect(phone.alerts.map(({ title }) => title)).toEqual(titles);
});
