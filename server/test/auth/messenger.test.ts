import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { startServer, type TestServer } from '../../../test/support/startServer.ts';
import { OpenIdMessenger } from '../../src/auth/messenger/openid-messenger.ts';
import { readSettings } from '../../src/settings/read-settings.ts';
import { CLIENT, createIdentityProvider } from './identity-provider.ts';
import { newVisitor } from './visitor.ts';

const inSlack = (sub: string, team = 'T-OURS') => ({ sub, 'https://slack.com/team_id': team });

const provider = await createIdentityProvider();
let server: TestServer;
let whileDown: { status: number; body: string };

beforeAll(async () => {
  server = await startServer({
    env: {
      ...CLIENT,
      MESSENGER_PROVIDER: 'slack',
      MESSENGER_ISSUER: provider.issuer,
      MESSENGER_TEAM_ID: 'T-OURS',
    },
  });
  whileDown = await newVisitor(server).open('/auth/messenger/confirm');
  await provider.listen(`${server.url}/auth/messenger/callback`);
});
afterAll(async () => {
  await server.stop();
  provider.stop();
});

async function confirmAs(claims: object | null, client = 'phone') {
  const visitor = newVisitor(server);
  const { headers } = await visitor.open(
    `/auth/messenger/confirm?client=${client}&challenge=${visitor.challenge}`,
  );
  const [cookie] = headers['set-cookie'].split(';');
  const { href: callback } = await provider.visit(headers.location, claims);
  return { ...visitor, cookie, callback, comeBack: () => visitor.open(callback, cookie) };
}

const codeOf = ({ headers }) => new URL(headers.location).searchParams.get('code');

describe('confirming in Slack', () => {
  test('is offered beside e-mail, and text messages are not', async () => {
    const visitor = newVisitor(server);
    const { body } = await visitor.open('/auth/messenger');

    expect(body).toContain('Confirm in Slack');
    expect(body).toContain('or get a code by e-mail');
    expect((await visitor.start({ account: '+12025550143' })).body.message).toContain(
      'sends no text messages',
    );
  });

  test('falls back on a code while Slack is down', () => {
    expect(whileDown.status).toBe(502);
    expect(whileDown.body).toContain('Try again, or get a code instead');
  });

  test('reopens the app with a code that only that app can exchange', async () => {
    const user = await server.addUser({ messenger: 'slack:U024BE7LH' });
    const { comeBack, exchange, verifier } = await confirmAs(inSlack('U024BE7LH'));

    const reply = await comeBack();

    const code = codeOf(reply);
    expect(reply.headers.location).toBe(`shiftreel://sign-in?code=${code}`);
    expect((await exchange({ code })).status).toBe(401);
    expect((await exchange({ code, verifier })).body.userId).toBe(user.id);
  });

  test('names an unlinked account, for the admin', async () => {
    const { comeBack, exchange, verifier } = await confirmAs(inSlack('U-NEW'));

    expect(await exchange({ code: codeOf(await comeBack()), verifier })).toMatchObject({
      status: 403,
      body: { account: 'slack:U-NEW' },
    });
  });

  test('returns to the app when cancelled', async () => {
    const { comeBack } = await confirmAs(null, 'browser');

    expect((await comeBack()).headers.location).toBe(`${server.url}/sign-in?error=cancelled`);
  });

  test('gives no code to a member of another workspace', async () => {
    const { comeBack } = await confirmAs(inSlack('U024BE7LH', 'T-THEIRS'));

    expect((await comeBack()).status).toBe(502);
    expect(server.logs.join()).toContain('The account belongs to another workspace');
  });

  test('is finished once, and only by the browser that began it', async () => {
    const { callback, comeBack } = await confirmAs(inSlack('U024BE7LH'));
    const other = await confirmAs(inSlack('U-OTHER'));

    expect((await other.open(callback)).status).toBe(400);
    expect((await other.open(callback, other.cookie)).status).toBe(400);
    expect((await comeBack()).status).toBe(303);
    expect((await comeBack()).status).toBe(502);
    expect(server.logs.join()).not.toContain(CLIENT.MESSENGER_CLIENT_SECRET);
  });
});

test.each([
  { name: 'telegram', account: 'telegram:987654321', sendsNonce: false },
  { name: 'chat', account: 'chat:opaque-subject', sendsNonce: true },
])('the provider $name proves the account $account', async ({ name, account, sendsNonce }) => {
  const settings = readSettings({ ...server.env, MESSENGER_PROVIDER: name, MESSENGER_TEAM_ID: '' });
  const messenger = new OpenIdMessenger(settings.messenger);
  const confirmation = {
    callbackUrl: `${server.url}/auth/messenger/callback`,
    state: 'state',
    verifier: 'v'.repeat(43),
  };

  const url = await messenger.confirmationUrl(confirmation);
  const { searchParams } = await provider.visit(url, { sub: 'opaque-subject', id: 987654321 });

  expect(new URL(url).searchParams.has('nonce')).toBe(sendsNonce);
  expect(await messenger.confirmedAccount(searchParams, confirmation)).toBe(account);
});
