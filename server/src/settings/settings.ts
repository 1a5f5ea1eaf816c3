import type { Weekday } from '@shiftreel/core';

export interface S3Settings {
  bucket: string;
  endpoint?: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export interface SmsSettings {
  apiUrl: string;
  accountSid: string;
  authToken: string;
  from: string;
}

export interface MessengerSettings {
  /** The prefix of its account names, as in `slack:U024BE7LH`. */
  provider: string;
  name: string;
  issuer: string;
  clientId: string;
  clientSecret: string;
  teamId?: string;
}

export abstract class Settings {
  abstract readonly databaseUrl: string;
  /** An origin, so it never ends in a slash. */
  abstract readonly publicUrl: string;
  abstract readonly smtpUrl: string;
  abstract readonly mailFrom: string;
  abstract readonly port: number;
  abstract readonly host: string;
  abstract readonly dataDir: string;
  /** Holds the built browser app. */
  abstract readonly appDir: string;
  /** The proxies whose `X-Forwarded-For` is believed. */
  abstract readonly trustedProxies: string[];
  abstract readonly workingDays: Weekday[];
  abstract readonly videoRetentionDays: number | null;
  abstract readonly s3: S3Settings | null;
  abstract readonly sms: SmsSettings | null;
  abstract readonly messenger: MessengerSettings | null;
}
