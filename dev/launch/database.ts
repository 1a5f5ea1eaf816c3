import { userInfo } from 'node:os';

import pg from 'pg';

import { DEVELOPER } from '../demo/logins.ts';

const USER = userInfo().username;
export const DEFAULT_DATABASE_URL = `postgres://${encodeURIComponent(USER)}@localhost/shiftreel_dev`;

const NO_SUCH_DATABASE = '3D000';
const NO_SUCH_TABLE = '42P01';
const NOT_ALLOWED = '42501';

const IS_MAC = process.platform === 'darwin';
const START = IS_MAC ? 'brew services start postgresql' : 'sudo service postgresql start';
const AS_ADMIN = IS_MAC ? '' : 'sudo -u postgres ';

const codeOf = (error: unknown): string | undefined =>
  error instanceof pg.DatabaseError ? error.code : undefined;

async function query<Row extends pg.QueryResultRow>(url: string, sql: string): Promise<Row[]> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 5000 });
  try {
    await client.connect();
    return (await client.query<Row>(sql)).rows;
  } finally {
    await client.end();
  }
}

/** The addresses of the database's users. A missing database is created, and has none. */
async function usersIn(url: string, database: string): Promise<string[]> {
  try {
    return (await query<{ email: string }>(url, 'SELECT email FROM users')).map(({ email }) => email);
  } catch (error) {
    if (codeOf(error) === NO_SUCH_TABLE) return [];
    if (codeOf(error) !== NO_SUCH_DATABASE) throw error;
    const maintenanceUrl = Object.assign(new URL(url), { pathname: 'postgres' }).href;
    await query(
      maintenanceUrl,
      `CREATE DATABASE ${pg.escapeIdentifier(database)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
    return [];
  }
}

function withCure(error: unknown, { host, port, user = USER, database = user }: pg.Client): string {
  const cause = error instanceof Error ? error.message : '';
  // Class 28 is the server's refusal. When there is no password to give, the driver gives up first.
  if (codeOf(error)?.startsWith('28') || cause.includes('password')) {
    return `PostgreSQL refused the login of "${user}". Create it with "${AS_ADMIN}createuser --createdb --pwprompt ${user}", then set DATABASE_URL=postgres://${user}:PASSWORD@${host}:${port}/${database}`;
  }
  if (codeOf(error) === NOT_ALLOWED) {
    return `PostgreSQL says: ${cause}. Give "${user}" a database with "${AS_ADMIN}createdb --owner ${user} ${database}".`;
  }
  if (codeOf(error)) return `PostgreSQL says: ${cause}. Set DATABASE_URL to a database of Shiftreel's own.`;
  return `No PostgreSQL server answers at ${host}:${port}. Start it with "${START}", or set DATABASE_URL to one that runs.`;
}

/** Creates the database if it is missing. When that cannot be done, the error is one line with the cure. */
export async function prepareDatabase(url: string): Promise<void> {
  if (!/^postgres(ql)?:\/\//.test(url) || !URL.canParse(url)) {
    throw new Error(`DATABASE_URL must be an address like ${DEFAULT_DATABASE_URL}`);
  }
  const target = new pg.Client(url);
  const users = await usersIn(url, target.database ?? USER).catch((error: unknown) => {
    throw new Error(withCure(error, target));
  });
  if (users.length > 0 && !users.includes(DEVELOPER)) {
    throw new Error(
      'DATABASE_URL names a database with real users, which must not get test logins. Unset it, or name a new one.',
    );
  }
}
