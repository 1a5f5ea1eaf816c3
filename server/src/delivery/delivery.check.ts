import { DataSource } from 'typeorm';

import type { Admin } from '../admin/admin.ts';
import type { Finding } from '../admin/finding.ts';
import { countOf } from './briefing/wording.ts';

interface FailingRecipient {
  recipient: string;
  mails: number;
  failures: number;
  cause: string;
}

const FAILING_RECIPIENTS = `
  SELECT recipient, count(*)::integer AS mails, max(failures) AS failures,
    mode() WITHIN GROUP (ORDER BY last_error) AS cause
  FROM deliveries WHERE due_at IS NOT NULL AND failures > 0
  GROUP BY recipient ORDER BY recipient`;

export async function checkDeliveries(admin: Admin): Promise<Finding[]> {
  const database = await admin.get(DataSource);
  const failing = await database.query<FailingRecipient[]>(FAILING_RECIPIENTS);
  if (failing.length === 0) return [{ ok: true, subject: 'Deliveries', detail: 'none is failing' }];
  return failing.map(({ recipient, mails, failures, cause }) => ({
    ok: false,
    subject: `Deliveries to ${recipient}`,
    detail: `${countOf(mails, 'mail')} waiting after ${countOf(failures, 'attempt')}: ${cause}`,
  }));
}
