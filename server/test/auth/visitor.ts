import { hash, randomBytes } from 'node:crypto';

import { codeIn } from '../../../test/support/apiClient.ts';
import type { TestServer } from '../../../test/support/startServer.ts';
import { waitFor } from '../../../test/support/waitFor.ts';

let visitorCount = 0;

/** Somebody signing in, seen through a proxy on loopback at a network address of their own. */
export function newVisitor(server: TestServer, address = `192.0.2.${++visitorCount}`) {
  const headers = { 'x-forwarded-for': address };
  const browserHeaders = { ...headers, accept: 'text/html' };
  const verifier = randomBytes(32).toString('base64url');
  const start = (body: object) => server.nobody.post('/auth/messenger/start', body, headers);

  return {
    verifier,
    challenge: hash('sha256', verifier, 'base64url'),
    start,
    exchange: (body: object) => server.nobody.post('/auth/messenger/exchange', body, headers),
    open: (url: string, cookie = '') => server.nobody.get(url, { ...browserHeaders, cookie }),
    submit: (path: string, fields: Record<string, string>) =>
      server.nobody.post(path, new URLSearchParams(fields), browserHeaders),
    async mailedCode(account: string, more: object = {}) {
      await start({ account, ...more });
      return codeIn((await server.inbox.next(account)).text);
    },
  };
}

export const codesAreSent = (server: TestServer) =>
  waitFor('every code to be sent', async () => {
    const jobs = await server.query(
      `SELECT FROM graphile_worker.jobs WHERE task_identifier = 'send-sign-in-code'`,
    );
    return jobs.length === 0;
  });
