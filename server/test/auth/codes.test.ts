import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { apiClient } from '../../../test/support/apiClient.ts';
import { startServer, type TestServer } from '../../../test/support/startServer.ts';
import { waitFor } from '../../../test/support/waitFor.ts';
import { codesAreSent, newVisitor } from './visitor.ts';

const WRONG_CODE = {
  status: 401,
  body: { code: 'wrong_code', message: 'That code is wrong, used or expired' },
};
const statusesOf = async (count: number, call: (index: number) => Promise<{ status: number }>) =>
  (await Promise.all(Array.from({ length: count }, (_, index) => call(index))))
    .map(({ status }) => status)
    .sort();

let server: TestServer;
beforeAll(async () => {
  server = await startServer({ env: { WORKING_DAYS: 'Sun, Mon' } });
});
afterAll(() => server.stop());

describe('a code', () => {
  test('becomes a session for 30 days, which sign-out ends without touching another', async () => {
    const user = await server.addUser({
      name: 'Developer',
      managers: [],
      createdAt: new Date('2026-03-01T23:30Z'),
    });
    const visitor = newVisitor(server);
    const otherPhone = await server.clientOf(user);

    const { body: session } = await visitor.exchange({ code: await visitor.mailedCode(user.email) });

    expect(session).toMatchObject({ userId: user.id, displayName: 'Developer', reportEnabled: true });
    expect((Date.parse(session.expiresAt) - Date.now()) / 86_400_000).toBeCloseTo(30);
    const client = apiClient(server.url, session.platformToken);
    expect((await client.get('/me', { 'time-zone': 'Asia/Kolkata' })).body).toEqual({
      userId: user.id,
      displayName: 'Developer',
      reportEnabled: true,
      gitEmails: [user.email],
      joinedOn: '2026-03-02',
      workingDays: [1, 7],
      hasManager: false,
    });
    expect(
      (await client.post('/auth/sign-out', undefined, { 'content-type': 'application/json' })).status,
    ).toBe(204);
    expect((await client.get('/me')).status).toBe(401);
    expect((await otherPhone.get('/me')).status).toBe(200);
  });

  test('works once, also when exchanges race', async () => {
    const visitor = newVisitor(server);
    const code = await visitor.mailedCode((await server.addUser()).email);

    expect(await statusesOf(5, () => visitor.exchange({ code }))).toEqual([200, 401, 401, 401, 401]);
  });

  test('begun with a challenge needs its verifier, and survives attempts without it', async () => {
    const { challenge, verifier, ...visitor } = newVisitor(server);
    const code = await visitor.mailedCode((await server.addUser()).email, { challenge });

    expect(await visitor.exchange({ code })).toMatchObject(WRONG_CODE);
    expect(await visitor.exchange({ code, verifier: challenge })).toMatchObject(WRONG_CODE);
    expect((await visitor.exchange({ code, verifier })).status).toBe(200);
  });

  test('begun without a challenge refuses a verifier', async () => {
    const { verifier, ...visitor } = newVisitor(server);
    const code = await visitor.mailedCode((await server.addUser()).email);

    expect(await visitor.exchange({ code, verifier })).toMatchObject(WRONG_CODE);
  });

  test('for an unknown or deactivated account is asked for like any other, and then names the account', async () => {
    const visitor = newVisitor(server);
    const linked = await visitor.start({ account: (await server.addUser()).email });
    const unknown = await visitor.start({ account: 'nobody@example.com' });
    expect([unknown.status, unknown.body]).toEqual([linked.status, linked.body]);

    for (const account of ['newcomer@example.com', (await server.addUser({ active: false })).email]) {
      expect(await visitor.exchange({ code: await visitor.mailedCode(account) })).toMatchObject({
        status: 403,
        body: { code: 'not_linked', message: 'No linked account on the platform', account },
      });
    }
  });

  test('arrives after the mail server comes back, and is in no table and no log, nor is its token', async () => {
    const { email } = await server.addUser();
    const visitor = newVisitor(server);
    await codesAreSent(server);
    await server.inbox.stop();
    const mailed = visitor.mailedCode(email);
    const job = await waitFor('the first attempt to fail', async () => {
      const [failed] = await server.query(
        'SELECT * FROM graphile_worker._private_jobs WHERE last_error IS NOT NULL',
      );
      return failed;
    });
    await server.inbox.start();
    await server.query('SELECT graphile_worker.reschedule_jobs($1, run_at => now())', [[job.id]]);

    const code = await mailed;
    const storedCodes = await server.query('TABLE sign_in_codes');
    const { platformToken } = (await visitor.exchange({ code })).body;
    await visitor.open(`/auth/messenger/open?code=${code}`);
    await visitor.open(`/sign-in?code=${code}`);
    await apiClient(server.url, platformToken).get('/me');

    const traces = JSON.stringify([job, storedCodes, await server.query('TABLE sessions'), server.logs]);
    expect(traces).toContain(email);
    expect(traces).not.toContain(code);
    expect(traces).not.toContain(platformToken);
  });

  test('expires after 10 minutes, as a session does in its time, and both are then forgotten', async () => {
    const client = await server.signIn();
    const visitor = newVisitor(server);
    const code = await visitor.mailedCode(client.user.email);
    await server.query(`UPDATE sign_in_codes SET expires_at = expires_at - interval '10 minutes'`);
    await server.query(`UPDATE sessions SET expires_at = expires_at - interval '720 hours'`);
    const fresh = await server.signIn();

    expect(await visitor.exchange({ code })).toMatchObject(WRONG_CODE);
    expect((await client.get('/me')).status).toBe(401);
    await server.runScheduled('forget-expired-sign-ins');
    expect(await server.query('TABLE sign_in_codes')).toEqual([]);
    expect(await server.query('SELECT user_id FROM sessions')).toEqual([{ user_id: fresh.user.id }]);
  });
});

describe('limits', () => {
  test('an address gets 5 codes for one account in 15 minutes, which locks nobody else out', async () => {
    const [user, colleague] = [await server.addUser(), await server.addUser()];
    const office = newVisitor(server);

    expect(await statusesOf(6, () => office.start({ account: user.email }))).toEqual([
      200, 200, 200, 200, 200, 429,
    ]);
    const refused = await office.start({ account: ` ${user.email.toUpperCase()} ` });
    expect(refused.body).toEqual({
      code: 'too_many_attempts',
      message: 'Too many attempts. Try again in 15 minutes.',
    });
    expect(Math.ceil(Number(refused.headers['retry-after']) / 60)).toBe(15);
    expect((await office.start({ account: colleague.email })).status).toBe(200);
    expect((await newVisitor(server).start({ account: user.email })).status).toBe(200);

    await server.query(`UPDATE rate_limits SET expires_at = expires_at - interval '15 minutes'`);
    expect((await office.start({ account: user.email })).status).toBe(200);
  });

  test('after 100 misses, on the page or in exchanges, an IPv6 network is refused even a right code', async () => {
    const { email: account } = await server.addUser();
    const code = await newVisitor(server).mailedCode(account);
    const from = (host: number) => newVisitor(server, `2001:db8:0:1::${host}`);

    expect(await statusesOf(99, (host) => from(host).exchange({ code: 'wrong' }))).toEqual(
      Array(99).fill(401),
    );
    expect((await from(99).submit('/auth/messenger/code', { account, code: 'wrong' })).status).toBe(401);

    expect((await from(100).exchange({ code })).status).toBe(429);
    expect((await newVisitor(server, '2001:db8:0:2::1').exchange({ code })).status).toBe(200);
  });

  test('mail to strangers stops at 20 without a sign, while employees still get theirs', async () => {
    await codesAreSent(server);
    await server.query('DELETE FROM rate_limits');
    const visitor = newVisitor(server);

    const statuses = await statusesOf(23, (index) =>
      visitor.start({ account: `stranger${index}@example.com` }),
    );
    await codesAreSent(server);

    expect(statuses).toEqual(Array(23).fill(200));
    expect(server.inbox.mails.filter(({ to }) => to.startsWith('stranger'))).toHaveLength(20);
    expect(await visitor.mailedCode((await server.addUser()).email)).toHaveLength(11);
  });
});
