import { userInfo } from 'node:os';
import { resolve } from 'node:path';

import pg from 'pg';
import { expect, test } from 'vitest';

import { readSettings } from './read-settings.ts';

const REQUIRED = {
  DATABASE_URL: 'postgres://shiftreel:secret@localhost/shiftreel',
  PUBLIC_URL: 'https://Shiftreel.example.com/',
  SMTP_URL: 'smtps://shiftreel:secret@mail.example.com',
  MAIL_FROM: 'Shiftreel <shiftreel@example.com>',
};

test('four settings are enough, and an empty one counts as unset', () => {
  expect(readSettings({ ...REQUIRED, PORT: '', S3_BUCKET: ' ' })).toMatchObject({
    publicUrl: 'https://shiftreel.example.com',
    port: 3000,
    host: '127.0.0.1',
    dataDir: resolve('data'),
    trustedProxies: ['loopback'],
    workingDays: [1, 2, 3, 4, 5],
    videoRetentionDays: null,
    s3: null,
    sms: null,
    messenger: null,
  });
});

test('every fault is listed at once, and no value is repeated', () => {
  const read = () =>
    readSettings({
      DATABASE_URL: 'mysql://root:secret@localhost/shiftreel',
      PUBLIC_URL: 'http://shiftreel.example.com',
      MAIL_FROM: 'Shiftreel',
      PORT: '80a',
      TRUST_PROXY: 'true',
      WORKING_DAYS: 'mon,funday',
      VIDEO_RETENTION_DAYS: '0',
      S3_BUCKET: 'videos',
      S3_ACCESS_KEY_ID: 'key',
      SMS_ACCOUNT_SID: 'AC123',
      SMS_AUTH_TOKEN: 'secret',
      MESSENGER_PROVIDER: 'Slack',
      MESSENGER_CLIENT_ID: 'id',
      MESSENGER_CLIENT_SECRET: 'secret',
    });

  expect(read).toThrow(`Some settings are missing or wrong:
  DATABASE_URL must be an address like postgres://user:password@localhost/shiftreel
  PUBLIC_URL must use https off localhost
  SMTP_URL is required
  MAIL_FROM must be a sender like Shiftreel <shiftreel@example.com>
  PORT must be a whole number from 0 to 65535
  TRUST_PROXY must list addresses or ranges like 10.0.0.0/8, or be loopback, uniquelocal or none
  WORKING_DAYS must list days like mon-fri or mon,tue,thu
  VIDEO_RETENTION_DAYS must be a whole number from 1 to 36500
  S3_SECRET_ACCESS_KEY is required
  SMS_FROM is required
  MESSENGER_TEAM_ID is required`);
});

test.each([
  [{ DATABASE_URL: 'postgres://localhost/shiftreel' }, userInfo().username],
  [{ DATABASE_URL: 'postgres:///shiftreel?host=/run/postgresql', USER: 'service' }, 'service'],
  [{ DATABASE_URL: 'postgres://localhost/shiftreel', PGUSER: 'owner', USER: 'service' }, 'owner'],
  [{ DATABASE_URL: 'postgres://named@localhost/shiftreel', PGUSER: 'owner' }, 'named'],
  [{ DATABASE_URL: 'postgres://localhost/shiftreel?user=named', PGUSER: 'owner' }, 'named'],
])('with %j the database user is %s', (env, user) => {
  const { databaseUrl } = readSettings({ ...REQUIRED, ...env });

  expect(new pg.Client(databaseUrl)).toMatchObject({ user, database: 'shiftreel' });
});

test('the public address has no path', () => {
  expect(() => readSettings({ ...REQUIRED, PUBLIC_URL: 'https://example.com/shiftreel' })).toThrow(
    'PUBLIC_URL must have no path',
  );
});

test.each([
  ['Monday, tue;WED', [1, 2, 3]],
  ['1-5', [1, 2, 3, 4, 5]],
  ['Sun - Thu', [1, 2, 3, 4, 7]],
  ['mon-tue,sat', [1, 2, 6]],
])('the working days "%s" are %j', (WORKING_DAYS, days) => {
  expect(readSettings({ ...REQUIRED, WORKING_DAYS }).workingDays).toEqual(days);
});

test('only a messenger other than Telegram and Slack needs its issuer', () => {
  const env = { ...REQUIRED, MESSENGER_CLIENT_ID: 'id', MESSENGER_CLIENT_SECRET: 'secret' };

  expect(readSettings({ ...env, MESSENGER_PROVIDER: 'telegram' }).messenger).toMatchObject({
    name: 'Telegram',
    issuer: 'https://oauth.telegram.org/',
  });
  expect(() => readSettings({ ...env, MESSENGER_PROVIDER: 'chat' })).toThrow('MESSENGER_ISSUER is required');
});
