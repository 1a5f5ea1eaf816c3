import { localDay } from '@shiftreel/core';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { apiClient, codeIn } from '../test/support/apiClient.ts';
import { createEnvironment } from '../test/support/environment.ts';
import { waitFor } from '../test/support/waitFor.ts';
import { createDevServer } from './createDevServer.ts';
import { seed } from './demo/seed.ts';

const { env, remove } = await createEnvironment();
const server = await createDevServer(env);
await server.listen(env.PORT, env.HOST);
afterAll(() => server.close().finally(remove));

const nobody = apiClient(env.PUBLIC_URL);
const ZONE = { 'time-zone': new Intl.DateTimeFormat().resolvedOptions().timeZone };

/** Follows "Confirm in Demo Messenger", then the link that shows `kind`. */
async function clickLogin(kind) {
  const { headers } = await nobody.get('/auth/messenger/confirm?client=browser');
  const { body: page } = await nobody.get(headers.location);
  const link = page.split('<a ').findLast((markup) => markup.includes(kind));
  const back = await nobody.get(/href="(.*?)"/.exec(link)[1].replace('&#38;', '&'), {
    cookie: headers['set-cookie'].split(';')[0],
  });
  return nobody.post('/auth/messenger/exchange', { code: codeIn(back.headers.location) });
}

async function asDeveloper(path) {
  const { platformToken } = (await clickLogin('Reports on')).body;
  return (await apiClient(env.PUBLIC_URL, platformToken).get(path, ZONE)).body;
}

async function sentDays() {
  const days = await asDeveloper('/days?from=2026-06-01&to=2026-06-30');
  return Object.fromEntries(days.map(({ date, items }) => [date, items.map(({ type }) => type).sort()]));
}

async function expectTodaysCommits(now) {
  const commits = await asDeveloper(`/commits?date=${localDay(now)}`);
  expect(commits.map(({ repo, message }) => `${repo}: ${message}`)).toEqual([
    'billing-api: PAY-214 Retry failed refunds',
    'billing-api: PAY-214 Cap the refund backoff',
    'storefront: Fix search on small screens',
  ]);
  expect(commits.filter(({ authoredAt }) => new Date(authoredAt) > now)).toEqual([]);
}

const THURSDAY_JUST_BEGUN = new Date('2026-06-11T00:01');
beforeAll(() => seed(server, THURSDAY_JUST_BEGUN));

it('seeds three commits today and some sent days, and later adds only what is missing', async () => {
  const sent = {
    '2026-06-04': ['Report', 'Video'],
    '2026-06-05': ['Report', 'Video'],
    '2026-06-08': ['Report'],
  };
  await seed(server, new Date('2026-06-11T19:00'));
  await expectTodaysCommits(THURSDAY_JUST_BEGUN);
  expect(await sentDays()).toEqual(sent);

  const friday = new Date('2026-06-12T19:00');
  await seed(server, friday);
  await expectTodaysCommits(THURSDAY_JUST_BEGUN);
  await expectTodaysCommits(friday);
  expect(await sentDays()).toEqual({ ...sent, '2026-06-09': ['Report'] });
  expect(await asDeveloper('/me')).toMatchObject({ joinedOn: '2026-06-04' });
});

describe('the stand-ins', () => {
  it.each([
    ['Reports on', { status: 200, body: { displayName: 'Demo Developer', reportEnabled: true } }],
    ['Reports off', { status: 200, body: { displayName: 'Demo Designer', reportEnabled: false } }],
    ['Not linked', { status: 403, body: { account: 'demo:visitor' } }],
  ])('offer a login marked "%s" that is just that', async (kind, reply) => {
    expect(await clickLogin(kind)).toMatchObject(reply);
  });

  it("show the manager's mail and a texted code in the mailbox", async () => {
    const mailboxWith = (text) =>
      waitFor(text, async () => {
        const { body } = await nobody.get('/dev/mailbox');
        return body.split('<a ').find((markup) => markup.includes(text));
      });
    await nobody.post('/auth/messenger/start', { account: '+1 202 555 0123' });

    expect(await mailboxWith('manager@example.com')).toContain('Demo Developer');
    const { body: page } = await nobody.get(/href="(.*?)"/.exec(await mailboxWith('+12025550123'))[1]);
    const { body: session } = await nobody.post('/auth/messenger/exchange', { code: codeIn(page) });
    expect(session.displayName).toBe('Demo Designer');
  });
});
