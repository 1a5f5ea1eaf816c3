import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';

import pg from 'pg';

const SERVER_URL = process.env.DATABASE_URL ?? `postgres://${userInfo().username}@localhost/postgres`;

async function queryOnce(connectionString: string, sql: string, values?: unknown[]) {
  const client = new pg.Client({ connectionString });
  await client.connect();
  try {
    return (await client.query(sql, values)).rows;
  } finally {
    await client.end();
  }
}

/** An empty database on the PostgreSQL of `DATABASE_URL`, by default the local one. */
export async function createDatabase() {
  const name = `shiftreel_test_${randomBytes(6).toString('hex')}`;
  const url = Object.assign(new URL(SERVER_URL), { pathname: name }).href;
  await queryOnce(SERVER_URL, `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`);
  return {
    url,
    query: (sql: string, values?: unknown[]) => queryOnce(url, sql, values),
    drop: () => queryOnce(SERVER_URL, `DROP DATABASE ${name} WITH (FORCE)`),
  };
}
