import { z } from 'zod';

import { daysBetween } from '../days.ts';
import {
  MAX_COMMITS_PER_LINE,
  MAX_DESCRIPTION_LENGTH,
  MAX_ID_LENGTH,
  MAX_RANGE_DAYS,
  MAX_REPORT_LINES,
} from '../limits.ts';
import { daySchema, errorSchema, idSchema, instantSchema, textSchema } from './fields.ts';

const reportLineSchema = z.object({
  id: idSchema,
  source: z.enum(['Commit', 'Manual']),
  commitShas: z.array(idSchema).max(MAX_COMMITS_PER_LINE),
  // A missing project or bad hours is a broken rule, not a wrong shape: it fails the report and lets the video go.
  projectId: textSchema(MAX_ID_LENGTH).nullable().default(null),
  hours: z.number(),
  description: textSchema(MAX_DESCRIPTION_LENGTH),
});
export type ReportLine = z.infer<typeof reportLineSchema>;

const reportContentSchema = z.object({
  id: idSchema,
  lines: z.array(reportLineSchema).max(MAX_REPORT_LINES),
});
export type ReportContent = z.infer<typeof reportContentSchema>;

export const reportInForceSchema = reportContentSchema.extend({
  platformReportId: z.string(),
  revision: z.int().describe('1 for the first report of the day, one more for each correction'),
  totalHours: z.number(),
  submittedAt: instantSchema,
});
export type ReportInForce = z.infer<typeof reportInForceSchema>;

export const sendRequestSchema = z
  .object({ videoFileId: idSchema.optional(), report: reportContentSchema.optional() })
  .refine(({ videoFileId, report }) => videoFileId ?? report, 'Send a video, a report or both');
export type SendRequest = z.infer<typeof sendRequestSchema>;

const itemStoredSchema = z.object({ ok: z.literal(true), submittedAt: instantSchema });
const itemFailedSchema = errorSchema.extend({ ok: z.literal(false) });
export type ItemFailed = z.infer<typeof itemFailedSchema>;

const videoResultSchema = z.discriminatedUnion('ok', [itemStoredSchema, itemFailedSchema]);
export type VideoResult = z.infer<typeof videoResultSchema>;

const reportResultSchema = z.discriminatedUnion('ok', [
  itemStoredSchema.extend({ platformReportId: z.string() }),
  itemFailedSchema,
]);
export type ReportResult = z.infer<typeof reportResultSchema>;

export const sendResultSchema = z.object({
  video: videoResultSchema.optional(),
  report: reportResultSchema.optional(),
});
export type SendResult = z.infer<typeof sendResultSchema>;

export const submittedItemSchema = z.object({
  type: z.enum(['Video', 'Report']),
  submittedAt: instantSchema,
  sizeBytes: z.int(),
});
export type SubmittedItem = z.infer<typeof submittedItemSchema>;

export const dayRangeSchema = z
  .object({ from: daySchema, to: daySchema })
  .refine(({ from, to }) => from <= to, '"from" may not come after "to"')
  .refine(
    ({ from, to }) => !(daysBetween(from, to) >= MAX_RANGE_DAYS),
    `Ask for ${MAX_RANGE_DAYS} days at most`,
  );
export type DayRange = z.infer<typeof dayRangeSchema>;

export const submittedDaySchema = z.object({
  date: daySchema,
  items: z.array(submittedItemSchema),
  totalHours: z.number().describe('Of the report in force; 0 without one'),
});
export type SubmittedDay = z.infer<typeof submittedDaySchema>;
