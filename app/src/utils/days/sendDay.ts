import type { Day } from '@shiftreel/core';

import type { Workspace } from '../services/Workspace';
import type { SendPlan } from './planSend';

/** The press of Send. It only stores the wish, so it works offline and before the upload has ended. */
export function sendDay(
  { outbox, drafts }: Workspace,
  date: Day,
  { video, report }: Pick<SendPlan, 'video' | 'report'>,
): Promise<void> {
  return outbox.send(date, { video, report: report && drafts.freeze(report) });
}
