import { z } from 'zod';

import type { Task } from '../../queue/task.ts';

/** Tells a user's managers of whatever that user has sent and they have not yet been told. */
export const FORWARD_SUBMISSIONS: Task<{ userId: string }> = {
  name: 'forward-submissions',
  payload: z.object({ userId: z.string() }),
};
