import type { Day } from '@shiftreel/core';

import type { Workspace } from '../services/Workspace';
import type { SendSwitches } from './DayBook';

export function switchItem(
  { days, outbox }: Workspace,
  date: Day,
  item: keyof SendSwitches,
  on: boolean,
): void {
  // A failed video is still part of an earlier Send, and its retry would send it.
  if (item === 'sendVideo' && !on) void outbox.amendIntent(date, { jobId: null });
  days.switchItem(date, item, on);
}
