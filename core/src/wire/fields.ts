import { z } from 'zod';

import { isDay } from '../days.ts';
import { MAX_ID_LENGTH } from '../limits.ts';

// zod otherwise tries `eval` as it builds a schema, which the browser app's content security policy forbids.
z.config({ jitless: true });

export const daySchema = z
  .string()
  .refine(isDay, 'Expected a real date, written as YYYY-MM-DD')
  .meta({ format: 'date' });

export const instantSchema = z.iso.datetime({ offset: true });

/** PostgreSQL's text cannot hold the NUL character. */
export const textSchema = (maxLength: number): z.ZodString =>
  z
    .string()
    .max(maxLength)
    .refine((text) => !text.includes('\0'), 'Text may not contain the NUL character');

export const idSchema = textSchema(MAX_ID_LENGTH).min(1);

export const errorSchema = z.object({ code: z.string(), message: z.string() });
export type ErrorBody = z.infer<typeof errorSchema>;
