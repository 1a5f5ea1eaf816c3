import { addDays, type Day, dayRange, isWorkingDay, MAX_RANGE_DAYS, type Profile } from '@shiftreel/core';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import type { Workspace } from '../services/Workspace';

export const HISTORY_KEY = ['history'];
export const HISTORY_PAGE_DAYS = 90;
const CATCH_UP_DAYS = 14;

/** How far back one fetch reached. The days themselves go into the day book. */
export interface HistoryPage {
  from: Day;
  isLast: boolean;
}

/** Reaches back from `to` until it finds something, so that a long leave does not end the list. */
export async function fetchHistoryPage(
  { platform, days, profile }: Workspace,
  to: Day,
): Promise<HistoryPage> {
  const { joinedOn } = await profile.known();
  for (let end = to, span = HISTORY_PAGE_DAYS; ; span = MAX_RANGE_DAYS) {
    const from = addDays(end, 1 - span);
    const found = await platform.days({ from, to: end });
    await days.hear(found);
    // A day before joining can have been sent late, so only an empty answer from there is the end.
    if (found.length > 0 || from <= joinedOn) return { from, isLast: found.length === 0 };
    end = addDays(from, -1);
  }
}

/** A refresh fetches every page that is cached, so one long scroll would otherwise slow every later launch. */
export function forgetOlderPages(queries: QueryClient): void {
  queries.setQueryData<InfiniteData<HistoryPage>>(
    HISTORY_KEY,
    (history) => history && { pages: history.pages.slice(0, 1), pageParams: history.pageParams.slice(0, 1) },
    { updatedAt: queries.getQueryState(HISTORY_KEY)?.dataUpdatedAt },
  );
}

/** 0 when the history does not reach back to that day. */
export function historyFetchedAt(queries: QueryClient, date: Day): number {
  const history = queries.getQueryState<InfiniteData<HistoryPage>>(HISTORY_KEY);
  const firstPage = history?.data?.pages[0];
  return firstPage && firstPage.from <= date ? history.dataUpdatedAt : 0;
}

/** The days with a job, a draft or a submission, in no order. */
export function usedDates({ outbox, drafts, days }: Workspace): Set<Day> {
  const jobs = outbox.jobs.all().filter(({ stage }) => stage.state !== 'Cancelled');
  return new Set([
    ...Object.keys(days.submissions.getState()),
    ...Object.keys(drafts.reports.getState()),
    ...jobs.map(({ date }) => date),
  ]);
}

/** The cards below today's, newest first: every used day, and recent working days that were missed. */
export function earlierDates(used: Iterable<Day>, { joinedOn, workingDays }: Profile, today: Day): Day[] {
  const recent = dayRange(addDays(today, -CATCH_UP_DAYS), today).filter(
    (date) => date >= joinedOn && isWorkingDay(date, workingDays),
  );
  return [...new Set([...used, ...recent])]
    .filter((date) => date !== today)
    .sort()
    .reverse();
}
