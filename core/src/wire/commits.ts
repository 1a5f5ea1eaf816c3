import { z } from 'zod';

import { daySchema, instantSchema } from './fields.ts';

export const commitQuerySchema = z.object({ date: daySchema, refresh: z.stringbool().default(false) });
export type CommitQuery = z.infer<typeof commitQuerySchema>;

export const commitSchema = z.object({
  sha: z.string(),
  repo: z.string(),
  message: z.string(),
  authoredAt: instantSchema,
});
export type Commit = z.infer<typeof commitSchema>;
