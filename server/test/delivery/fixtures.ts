import type { ReceivedMail } from '../../../test/support/inbox.ts';
import type { TestServer } from '../../../test/support/startServer.ts';
import { waitFor } from '../../../test/support/waitFor.ts';

export const linkIn = (mail: ReceivedMail) => /\S+\/watch\/\S+/.exec(mail.text)[0];

/** Waits until the server has no mail left to send, so that a test can tell that no further one comes. */
export function allMailed(server: TestServer) {
  const unfinished = `
    SELECT FROM deliveries WHERE due_at IS NOT NULL UNION
    SELECT FROM graphile_worker.jobs WHERE task_identifier = 'forward-submissions'`;
  return waitFor('every mail to go', async () => (await server.query(unfinished)).length === 0);
}
