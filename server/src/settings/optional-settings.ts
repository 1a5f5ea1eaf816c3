import { z } from 'zod';

import { httpUrl, secureUrl, text } from './setting-fields.ts';
import type { MessengerSettings, S3Settings, SmsSettings } from './settings.ts';

export const s3Schema = z
  .object({
    S3_BUCKET: text,
    S3_ENDPOINT: httpUrl('https://s3.example.com').optional(),
    S3_REGION: text.default('us-east-1'),
    S3_ACCESS_KEY_ID: text,
    S3_SECRET_ACCESS_KEY: text,
  })
  .transform((env): S3Settings => ({
    bucket: env.S3_BUCKET,
    endpoint: env.S3_ENDPOINT,
    region: env.S3_REGION,
    accessKeyId: env.S3_ACCESS_KEY_ID,
    secretAccessKey: env.S3_SECRET_ACCESS_KEY,
  }));

export const smsSchema = z
  .object({
    SMS_API_URL: secureUrl('https://api.twilio.com').prefault('https://api.twilio.com'),
    SMS_ACCOUNT_SID: text,
    SMS_AUTH_TOKEN: text,
    SMS_FROM: text,
  })
  .transform((env): SmsSettings => ({
    apiUrl: env.SMS_API_URL.href.replace(/\/$/, ''),
    accountSid: env.SMS_ACCOUNT_SID,
    authToken: env.SMS_AUTH_TOKEN,
    from: env.SMS_FROM,
  }));

const KNOWN_ISSUERS = new Map([
  ['telegram', 'https://oauth.telegram.org'],
  ['slack', 'https://slack.com'],
]);

/** Which settings a messenger needs depends on which messenger it is. */
export function messengerSchema(provider = ''): z.ZodPipe<z.ZodObject, z.ZodTransform<MessengerSettings>> {
  const knownIssuer = KNOWN_ISSUERS.get(provider.toLowerCase());
  const issuer = secureUrl('https://chat.example.com');
  return z
    .object({
      MESSENGER_PROVIDER: text.toLowerCase().regex(/^[a-z][a-z\d-]*$/, 'must be one word, like telegram'),
      MESSENGER_NAME: text.default(provider.charAt(0).toUpperCase() + provider.slice(1)),
      MESSENGER_ISSUER: knownIssuer ? issuer.prefault(knownIssuer) : issuer,
      MESSENGER_CLIENT_ID: text,
      MESSENGER_CLIENT_SECRET: text,
      MESSENGER_TEAM_ID: provider.toLowerCase() === 'slack' ? text : text.optional(),
    })
    .transform((env): MessengerSettings => ({
      provider: env.MESSENGER_PROVIDER,
      name: env.MESSENGER_NAME,
      issuer: env.MESSENGER_ISSUER.href,
      clientId: env.MESSENGER_CLIENT_ID,
      clientSecret: env.MESSENGER_CLIENT_SECRET,
      teamId: env.MESSENGER_TEAM_ID,
    }));
}
