import { type Day, type SubmittedItem, totalHours } from '@shiftreel/core';
import { replaceEqualDeep } from '@tanstack/react-query';

import type { Receipt } from '../jobs/Task';
import type { RecordStore } from '../storage/RecordStore';
import { type DaySubmissions, mergeSubmissions } from './submissions';

export interface SendSwitches {
  sendVideo: boolean;
  sendReport: boolean;
}

export const BOTH_ON: SendSwitches = { sendVideo: true, sendReport: true };

/** For each day, which items the user wants sent and which the platform has. */
export class DayBook {
  constructor(
    readonly switches: RecordStore<SendSwitches>,
    readonly submissions: RecordStore<DaySubmissions>,
  ) {}

  switchItem(date: Day, item: keyof SendSwitches, on: boolean): void {
    const switches = this.switches.get(date) ?? BOTH_ON;
    if (switches[item] !== on) void this.switches.put(date, { ...switches, [item]: on });
  }

  /** Writes only the days of which it hears something new. */
  async hear(days: readonly (DaySubmissions & { date: Day })[]): Promise<void> {
    const news: Record<Day, DaySubmissions> = {};
    for (const { date, ...heard } of days) {
      const known = this.submissions.get(date);
      const merged = replaceEqualDeep(known, mergeSubmissions(known, heard));
      if (merged !== known && merged.items.length > 0) news[date] = merged;
    }
    await this.submissions.putAll(news);
  }

  hearReceipt({ date, videoBytes, report, result }: Receipt): Promise<void> {
    const items: SubmittedItem[] = [];
    if (result.video?.ok)
      items.push({ type: 'Video', submittedAt: result.video.submittedAt, sizeBytes: videoBytes });
    if (!report || !result.report?.ok) return this.hear([{ date, items, totalHours: null }]);

    items.push({
      type: 'Report',
      submittedAt: result.report.submittedAt,
      sizeBytes: JSON.stringify(report).length,
    });
    return this.hear([{ date, items, totalHours: totalHours(report.lines) }]);
  }
}
