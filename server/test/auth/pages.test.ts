import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { codeIn } from '../../../test/support/apiClient.ts';
import { startServer, type TestServer } from '../../../test/support/startServer.ts';
import { waitFor } from '../../../test/support/waitFor.ts';
import { codesAreSent, newVisitor } from './visitor.ts';

const UNSUBSCRIBED = '+15005550004';
const texts = [];

/** Answers as Twilio's message API is documented to. */
const smsService = createServer(async (request, response) => {
  const fields = Object.fromEntries(new URLSearchParams(await text(request)));
  if (fields.To === UNSUBSCRIBED) {
    response
      .writeHead(400)
      .end('{"code":21610,"message":"Attempt to send to unsubscribed recipient","status":400}');
  } else {
    texts.push({ path: request.url, authorization: request.headers.authorization, ...fields });
    response.writeHead(201).end('{"status":"queued"}');
  }
});

let server: TestServer;
beforeAll(async () => {
  await once(smsService.listen(0, '127.0.0.1'), 'listening');
  server = await startServer({
    env: {
      SMS_API_URL: `http://127.0.0.1:${smsService.address().port}`,
      SMS_ACCOUNT_SID: 'AC123',
      SMS_AUTH_TOKEN: 'sms-secret',
      SMS_FROM: '+15005550006',
    },
  });
});
afterAll(async () => {
  await server.stop();
  smsService.close();
});

const linkIn = (message: string) => /http\S+/.exec(message)[0];
const returnAddress = (client: string) =>
  client === 'phone' ? 'shiftreel://sign-in' : `${server.url}/sign-in`;

describe.each(['phone', 'browser'])('for the %s app', (client) => {
  test('the pages take the account, let a typo in the code be mended, and reopen the app', async () => {
    const { email: account } = await server.addUser();
    const { challenge, verifier, ...visitor } = newVisitor(server);
    const fields = { client, challenge, account, redirect_uri: 'https://elsewhere.example' };

    const first = await visitor.open(`/auth/messenger?client=${client}&challenge=${challenge}`);
    expect(first.body).toContain(`name="challenge" value="${challenge}"`);
    expect(first.body).toContain(`href="${returnAddress(client)}?error=cancelled"`);

    const started = await visitor.submit('/auth/messenger/start', fields);
    expect((await visitor.open(started.headers.location)).body).toContain(`<strong>${account}</strong>`);
    const code = codeIn((await server.inbox.next(account)).text);

    const typo = await visitor.submit('/auth/messenger/code', { ...fields, code: code.slice(1) });
    expect(typo.body).toContain('That code is wrong, used or expired');
    expect(typo.body).toContain(`value="${code.slice(1)}"`);

    const mended = await visitor.submit('/auth/messenger/code', {
      ...fields,
      code: code.toLowerCase().replace('-', ' '),
    });
    expect(mended).toMatchObject({
      status: 303,
      headers: { location: `${returnAddress(client)}?code=${code}` },
    });
    expect((await visitor.exchange({ code, verifier })).status).toBe(200);
  });

  test("the mail's link reopens the app, and opening it does not use the code up", async () => {
    const { email: account } = await server.addUser();
    const visitor = newVisitor(server);
    await visitor.start({ account, client });
    const mail = await server.inbox.next(account);
    const code = codeIn(mail.text);

    const { headers } = await visitor.open(linkIn(mail.text));

    expect(headers.location ?? headers.refresh.replace('0; url=', '')).toBe(
      `${returnAddress(client)}?code=${code}`,
    );
    expect((await visitor.exchange({ code })).status).toBe(200);
  });
});

test('what is no account stays in the field, as text, with the cause beside it', async () => {
  const { status, body } = await newVisitor(server).submit('/auth/messenger/start', {
    account: '"><b>0151 234567',
  });

  expect(status).toBe(400);
  expect(body).toContain('value="&#34;&#62;&#60;b&#62;0151 234567"');
  expect(body).toContain('a phone number that starts with + and the country code');
});

test.each([
  '/auth/messenger?client=tablet',
  '/auth/messenger/open?code=ABCDE',
  '/auth/messenger/code?account=Call+us',
])('a damaged link such as %s gives a page that says what to do', async (link) => {
  const { status, body } = await newVisitor(server).open(link);

  expect(status).toBe(400);
  expect(body).toContain('This link is incomplete or damaged');
});

test('no messenger is offered when none is set up', async () => {
  const visitor = newVisitor(server);

  expect((await visitor.open('/auth/messenger')).body).not.toContain('Confirm in');
  expect((await visitor.open('/auth/messenger/confirm')).status).toBe(404);
});

describe('by SMS', () => {
  test('a linked number gets its code however it is spelled, and an unknown one gets nothing', async () => {
    const user = await server.addUser({ messenger: '+12025550143' });
    const visitor = newVisitor(server);

    await visitor.start({ account: '+1 202 555 0199' });
    await visitor.start({ account: '001 (202) 555-0143' });
    await codesAreSent(server);

    const code = codeIn(texts[0].Body);
    expect(texts).toEqual([
      {
        path: '/2010-04-01/Accounts/AC123/Messages.json',
        authorization: `Basic ${btoa('AC123:sms-secret')}`,
        From: '+15005550006',
        To: '+12025550143',
        Body: `${code} is your Shiftreel code. Never pass it on.\n${server.url}/auth/messenger/open?client=phone&code=${code}`,
      },
    ]);
    expect((await visitor.exchange({ code })).body.userId).toBe(user.id);
  });

  test("the service's refusal is logged with its cause and without the credentials", async () => {
    await server.addUser({ messenger: UNSUBSCRIBED });

    await newVisitor(server).start({ account: UNSUBSCRIBED });

    const line = await waitFor('the refusal', () =>
      server.logs.find((entry) => entry.includes('SMS service answered 400')),
    );
    expect(line).toContain('unsubscribed recipient');
    expect(line).not.toContain('sms-secret');
  });
});
