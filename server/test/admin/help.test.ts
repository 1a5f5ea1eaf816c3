import { PassThrough } from 'node:stream';

import { Admin, runAdmin } from '@shiftreel/server';
import { expect, test } from 'vitest';

const COMMANDS = [
  ...['import', 'list', 'add', 'update', 'activate', 'deactivate', 'sign-out'].map((name) => `users ${name}`),
  ...['import', 'list', 'add', 'activate', 'deactivate'].map((name) => `projects ${name}`),
  ...['add', 'list', 'sync', 'remove'].map((name) => `repos ${name}`),
  'export',
  'missing',
  'check',
];

test.each(COMMANDS)('%s --help needs no settings and no database', async (command) => {
  const out = new PassThrough({ encoding: 'utf8' });
  const admin = new Admin(() => Promise.reject(new Error('It connected')), out, out);

  expect(await runAdmin([...command.split(' '), '--help'], admin)).toBe(0);
  expect(out.read()).toContain(`Usage: npm run admin -- ${command} `);
});
