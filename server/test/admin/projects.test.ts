import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

import { startServer, type TestServer } from '../../../test/support/startServer.ts';
import { importFile } from './import-file.ts';

let server: TestServer;
beforeAll(async () => {
  server = await startServer();
});
beforeEach(() => server.query('DELETE FROM projects'));
afterAll(() => server.stop());

const importProjects = (content: string) => importFile(server, 'projects', content);

test('an import matches codes in any case, keeps their first spelling, and reaches the app', async () => {
  await importProjects('code,name,active\nPAY,Payments,yes\n0042,Ledger,no\nWEB,Storefront,yes');

  const { stdout } = await importProjects('Code\tName\npay\tBilling\n0042\tLedger\nOPS\tOperations');

  expect(stdout).toBe('1 added, 1 updated, 1 unchanged.\n');
  expect((await (await server.signIn()).get('/projects')).body).toEqual([
    { id: 'PAY', name: 'Billing', active: true },
    { id: '0042', name: 'Ledger', active: false },
    { id: 'OPS', name: 'Operations', active: true },
    { id: 'WEB', name: 'Storefront', active: true },
  ]);
});

test.each([
  ['code,name,active\nPAY,Payments,yes\nWEB,Storefront,', 'Row 3: active must be yes or no, but is empty'],
  ['code,name\nPAY,Payments\npay,Billing', 'Row 3: pay is also in row 2'],
  ['code,active\nPAY,yes', 'Row 2: name is missing: the file has no such column'],
  ['code,name,Name\nPAY,Payments,Billing', 'The header names the column name twice'],
])('%j is refused whole', async (content, message) => {
  expect((await importProjects(content)).stderr).toContain(message);
  expect(await server.query('TABLE projects')).toEqual([]);
});

test('one project is added, closed and reopened', async () => {
  const list = async () => (await server.admin('projects', 'list')).stdout;
  await server.admin('projects', 'add', 'PAY', '--name', 'Payments');

  expect((await server.admin('projects', 'add', 'pay')).stderr).toBe('The project pay exists already.\n');
  expect((await server.admin('projects', 'activate', 'WEB')).stderr).toContain('No project has the code WEB');
  await server.admin('projects', 'deactivate', 'pay');
  expect(await list()).toBe('code  name      active\nPAY   Payments  no\n');
  await server.admin('projects', 'activate', 'PAY');
  expect(await list()).toBe('code  name      active\nPAY   Payments  yes\n');
});
