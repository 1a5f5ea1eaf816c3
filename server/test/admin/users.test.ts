import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { signInByMail } from '../../../test/support/apiClient.ts';
import { startServer, type TestServer } from '../../../test/support/startServer.ts';
import { importFile } from './import-file.ts';

const HEADER = 'email,name,messenger,git_emails,report_enabled,managers';
const PEOPLE = `${HEADER}
dev@example.com,Разработчик,dev@example.com,dev@laptop,yes,lead@example.com head@example.com
ops@example.com,"Operator, nights",,,no,
`;
const STORED = [
  {
    email: 'dev@example.com',
    name: 'Разработчик',
    messenger: 'dev@example.com',
    git_emails: ['dev@example.com', 'dev@laptop'],
    report_enabled: true,
    managers: ['lead@example.com', 'head@example.com'],
  },
  {
    email: 'ops@example.com',
    name: 'Operator, nights',
    messenger: null,
    git_emails: ['ops@example.com'],
    report_enabled: false,
    managers: [],
  },
];

let server: TestServer;
beforeAll(async () => {
  server = await startServer();
});
beforeEach(() => server.query('DELETE FROM sessions; DELETE FROM users; DELETE FROM rate_limits'));
afterAll(() => server.stop());

const importUsers = (content: string | Buffer) => importFile(server, 'users', content);
const stored = () => server.query(`SELECT ${HEADER} FROM users ORDER BY email`);
const signIn = () => signInByMail(server.url, server.inbox, 'dev@example.com');

describe('users import', () => {
  test('can be repeated, also from the file that Excel makes of it', async () => {
    const fromExcel = [
      '\ufeffStaff list;;;;;;',
      ';;;;;;',
      'Name;E-Mail; Messenger ;Git Emails;Report enabled;Manager;Desk',
      'Разработчик;Dev@Example.com;DEV@example.com;Dev@Laptop;TRUE;"lead@example.com; Head@example.com";12',
      ';;;;;;',
      'Operator, nights ;ops@example.com;;;0;;14',
    ].join('\r\n');

    expect((await importUsers(PEOPLE)).stdout).toBe('2 added, 0 updated, 0 unchanged.\n');
    expect((await importUsers(fromExcel)).stdout).toBe(
      'Ignored columns: Desk\n0 added, 0 updated, 2 unchanged.\n',
    );
    expect(await stored()).toEqual(STORED);
  });

  test('leaves alone the people and columns that the file does not have', async () => {
    await importUsers(PEOPLE);

    expect((await importUsers('email,managers\ndev@example.com,')).stdout).toBe(
      '0 added, 1 updated, 0 unchanged.\n',
    );
    expect(await stored()).toEqual([{ ...STORED[0], managers: [] }, STORED[1]]);
  });

  test('names the row and cause of every fault, and stores nothing', async () => {
    const { code, stderr } = await importUsers(`${PEOPLE}
tester,Tester,12025550143,,maybe,lead
DEV@example.com,Twin,,,yes,
qa@example.com,Tester,,,yes,lead@example.com,head@example.com`);

    expect(code).toBe(1);
    expect(stderr).toBe(`Nothing was changed:
  Row 5: email must be an e-mail address, but is "tester"
  Row 5: messenger must be an e-mail address, provider:id, or a phone number that starts with + and the country code, but is "12025550143"
  Row 5: report_enabled must be yes or no, but is "maybe"
  Row 5: managers must be an e-mail address, but is "lead"
  Row 6: dev@example.com is also in row 2
  Row 7: it has more cells than the header. Put a cell that holds the separator in "quotation marks".
`);
    expect(await stored()).toEqual([]);
  });

  test.each(['latin1', 'utf16le'] as const)('refuses text in %s by name', async (encoding) => {
    const { stderr } = await importUsers(Buffer.from('email,name\nchef@example.com,Chef d’équipe', encoding));

    expect(stderr).toContain('is not UTF-8 text. In Excel, save it as "CSV UTF-8".');
  });

  test('never links an account twice, but can move it, which ends the sessions begun through it', async () => {
    await importUsers(PEOPLE);
    const client = await signIn();
    const takeOver = 'email,messenger\nops@example.com,dev@example.com\n';

    expect((await importUsers(takeOver)).stderr).toContain(
      'Row 2: dev@example.com is already linked to dev@example.com',
    );
    await importUsers('email,name\ndev@example.com,Developer');
    expect((await client.get('/me')).status).toBe(200);

    expect((await importUsers(`${takeOver}dev@example.com,slack:U1`)).stdout).toBe(
      '0 added, 2 updated, 0 unchanged.\n',
    );
    expect((await client.get('/me')).status).toBe(401);
  });
});

describe('one person', () => {
  test('is added, updated and listed', async () => {
    await server.admin(
      'users',
      'add',
      'QA@example.com',
      '--name',
      'Tester',
      '--messenger',
      '+1 202 555 0143',
    );
    expect((await server.admin('check')).stdout).toContain('PROBLEM  Managers: qa@example.com has none');
    await server.admin(
      'users',
      'update',
      'qa@example.com',
      '--managers',
      'lead@example.com',
      '--report-enabled',
      'no',
    );

    expect((await server.admin('check')).code).toBe(0);
    expect((await server.admin('users', 'list')).stdout.split('\n')).toEqual([
      'email           name    messenger     git_emails  report_enabled  managers          active',
      'qa@example.com  Tester  +12025550143              no              lead@example.com  yes',
      '',
    ]);
    await server.admin('users', 'update', 'qa@example.com', '--messenger', '');
    expect(await stored()).toMatchObject([{ messenger: null }]);
  });

  test.each([
    ['add dev@example.com --name Twin', 'dev@example.com exists already'],
    ['add qa@example.com', 'qa@example.com is new and needs a name'],
    ['update dev@example.com', 'Say what to change'],
    ['update qa@example.com --name Tester', 'Nobody has the address qa@example.com'],
    ['update dev@example.com --managers lead', 'It must be an e-mail address, but is "lead"'],
  ])('users %s is refused', async (line, message) => {
    await importUsers(PEOPLE);

    expect(await server.admin('users', ...line.split(' '))).toMatchObject({
      code: 1,
      stderr: expect.stringContaining(message),
    });
    expect(await stored()).toEqual(STORED);
  });

  test('is signed out for good by sign-out and by deactivate, which no import undoes', async () => {
    await importUsers(PEOPLE);
    const lostPhone = await signIn();
    await server.admin('users', 'sign-out', 'dev@example.com');
    expect((await lostPhone.get('/me')).status).toBe(401);

    const newPhone = await signIn();
    await server.admin('users', 'deactivate', 'dev@example.com');
    await importUsers(PEOPLE.replace('dev@laptop', ''));
    await expect(signIn()).rejects.toThrow('No linked account on the platform');

    await server.admin('users', 'activate', 'dev@example.com');
    expect((await newPhone.get('/me')).status).toBe(401);
    expect((await (await signIn()).get('/me')).status).toBe(200);
  });
});
