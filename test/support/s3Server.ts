import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { S3 } from '@aws-sdk/client-s3';

import { reservePort } from './reservePort.ts';
import { waitFor } from './waitFor.ts';

const NO_SEAWEED = "SeaweedFS's `weed` is not on PATH";
const hasSeaweed = !spawnSync('weed', ['version']).error;

/** Why the S3 tests are skipped, if they are. In CI they run regardless, and so fail without SeaweedFS. */
export const S3_SKIP_REASON = hasSeaweed || process.env.CI ? '' : NO_SEAWEED;

const LOOPBACK = '127.0.0.1';
const ROLES = ['master', 'volume', 'filer', 's3'];
const ACCESS = {
  bucket: 'shiftreel',
  region: 'us-east-1',
  accessKeyId: 'test-key',
  secretAccessKey: 'test-secret',
};

async function configure(directory: string) {
  const credentials = [{ accessKey: ACCESS.accessKeyId, secretKey: ACCESS.secretAccessKey }];
  const config = join(directory, 's3.json');
  await writeFile(
    config,
    JSON.stringify({ identities: [{ name: 'test', credentials, actions: ['Admin'] }] }),
  );
  const flags: Record<string, string | number | boolean> = {
    dir: directory,
    ip: LOOPBACK,
    'ip.bind': LOOPBACK,
    'master.telemetry': false,
    'master.peers': 'none',
    'volume.max': 20,
    'filer.localSocket': join(directory, 'filer.sock'),
    s3: true,
    's3.config': config,
    's3.localSocket': join(directory, 's3.sock'),
    's3.port.iceberg': 0,
  };
  for (const role of ROLES) {
    flags[`${role}.port`] = await reservePort();
    flags[`${role}.port.grpc`] = await reservePort();
  }
  return flags;
}

async function createBucket(endpoint: string) {
  const client = new S3({
    endpoint,
    region: ACCESS.region,
    credentials: { ...ACCESS },
    forcePathStyle: true,
  });
  await waitFor('SeaweedFS to start', () =>
    client.createBucket({ Bucket: ACCESS.bucket }).catch(() => false),
  );
}

/** A real S3 server on loopback, with one empty bucket. It holds writes back for its first 15 s. */
export async function startS3Server() {
  if (!hasSeaweed) throw new Error(NO_SEAWEED);
  const directory = await mkdtemp(join(tmpdir(), 'shiftreel-s3-'));
  const flags = await configure(directory);
  const args = Object.entries(flags).map(([name, value]) => `-${name}=${value}`);
  const weed = spawn('weed', ['server', ...args], {
    cwd: directory,
    env: { PATH: process.env.PATH },
    stdio: 'ignore',
  });
  const closed = once(weed, 'close');

  async function stop() {
    weed.kill('SIGKILL');
    await closed;
    const sockets = ROLES.map((role) => `/tmp/seaweedfs-${role}-grpc-${flags[`${role}.port.grpc`]}.sock`);
    for (const path of [directory, ...sockets]) await rm(path, { recursive: true, force: true });
  }

  const endpoint = `http://${LOOPBACK}:${flags['s3.port']}`;
  await createBucket(endpoint).catch(async (error) => {
    await stop();
    throw error;
  });
  const env = {
    S3_ENDPOINT: endpoint,
    S3_BUCKET: ACCESS.bucket,
    S3_REGION: ACCESS.region,
    S3_ACCESS_KEY_ID: ACCESS.accessKeyId,
    S3_SECRET_ACCESS_KEY: ACCESS.secretAccessKey,
  };
  return { settings: { endpoint, ...ACCESS }, env, stop };
}
