import { userInfo } from 'node:os';
import { join } from 'node:path';

import { z } from 'zod';

import { InputError } from '../errors/input-error.ts';
import { messengerSchema, s3Schema, smsSchema } from './optional-settings.ts';
import { directory, proxies, secureUrl, text, url, weekdays, wholeNumber } from './setting-fields.ts';
import type { Settings } from './settings.ts';

const baseSchema = z
  .object({
    DATABASE_URL: url(/^postgres(ql)?:$/, 'postgres://user:password@localhost/shiftreel'),
    PUBLIC_URL: secureUrl('https://shiftreel.example.com').pipe(
      z.instanceof(URL).refine(({ href, origin }) => href === `${origin}/`, 'must have no path'),
    ),
    SMTP_URL: url(/^smtps?:$/, 'smtps://user:password@mail.example.com'),
    MAIL_FROM: text.regex(/\S@\S/, 'must be a sender like Shiftreel <shiftreel@example.com>'),
    PORT: wholeNumber(0, 65_535).default(3000),
    HOST: text.default('127.0.0.1'),
    DATA_DIR: directory.prefault('data'),
    APP_DIR: directory.prefault(join(import.meta.dirname, '../../../app/dist')),
    TRUST_PROXY: proxies.prefault('loopback'),
    WORKING_DAYS: weekdays.prefault('mon,tue,wed,thu,fri'),
    VIDEO_RETENTION_DAYS: wholeNumber(1, 36_500).optional(),
  })
  .transform((env) => ({
    databaseUrl: env.DATABASE_URL,
    publicUrl: env.PUBLIC_URL.origin,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    port: env.PORT,
    host: env.HOST,
    dataDir: env.DATA_DIR,
    appDir: env.APP_DIR,
    trustedProxies: env.TRUST_PROXY,
    workingDays: env.WORKING_DAYS,
    videoRetentionDays: env.VIDEO_RETENTION_DAYS ?? null,
  }));

type Environment = Record<string, string | undefined>;

/** A group is off until any of its settings is given. */
function readGroup<Group>(
  schema: z.ZodPipe<z.ZodObject, z.ZodTransform<Group>>,
  env: Environment,
): z.ZodSafeParseResult<Group | null> {
  const isOn = Object.keys(schema.in.shape).some((name) => env[name]);
  return isOn ? schema.safeParse(env) : { success: true, data: null };
}

/** As in psql, an address without a user means the system's. The driver only looks at USER, which containers lack. */
function withDatabaseUser(databaseUrl: string, env: Environment): string {
  const address = new URL(databaseUrl);
  if (address.username || address.searchParams.has('user')) return databaseUrl;
  address.searchParams.set('user', env.PGUSER ?? env.USER ?? userInfo().username);
  return address.href;
}

/** Throws one error that lists every wrong setting, and never repeats a value, since many are secret. */
export function readSettings(environment: Environment): Settings {
  const env = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const base = baseSchema.safeParse(env);
  const s3 = readGroup(s3Schema, env);
  const sms = readGroup(smsSchema, env);
  const messenger = readGroup(messengerSchema(env.MESSENGER_PROVIDER), env);
  if (base.success && s3.success && sms.success && messenger.success) {
    const databaseUrl = withDatabaseUser(base.data.databaseUrl, env);
    return { ...base.data, databaseUrl, s3: s3.data, sms: sms.data, messenger: messenger.data };
  }
  const issues = [base, s3, sms, messenger].flatMap(({ error }) => error?.issues ?? []);
  throw new InputError(
    'Some settings are missing or wrong:',
    issues.map(({ path, message }) => `${String(path[0])} ${message}`),
  );
}
