import { addDays, localDay, type Profile } from '@shiftreel/core';

import type { CachedQuery } from '../api/createQueryClient';
import { onAbort } from '../async/onAbort';
import type { SendSwitches } from '../days/DayBook';
import { HISTORY_PAGE_DAYS } from '../days/history';
import type { DaySubmissions } from '../days/submissions';
import type { SendIntent } from '../jobs/SendIntent';
import type { VideoJob } from '../jobs/VideoJob';
import type { Preferences } from '../preferences/Preferences';
import type { ProjectChoice } from '../report/projectMemory';
import type { Report } from '../report/Report';
import { type Collection, prefixOf } from '../storage/prefixOf';
import { RecordStore } from '../storage/RecordStore';
import type { Saver } from '../storage/Saver';
import { hasExpired } from '../videos/sweepFiles';

/** All that the device stores for one user. */
interface UserRecords {
  jobs: RecordStore<VideoJob>;
  intents: RecordStore<SendIntent>;
  reports: RecordStore<Report>;
  switches: RecordStore<SendSwitches>;
  submissions: RecordStore<DaySubmissions>;
  projectMemory: RecordStore<ProjectChoice>;
  preferences: RecordStore<Preferences>;
  profile: RecordStore<Profile>;
  cache: RecordStore<CachedQuery>;
}

const CACHE_DAYS = 30;

export async function loadUserRecords(
  saver: Saver,
  userId: string,
  signal: AbortSignal,
): Promise<UserRecords> {
  const store = <Value>(collection: Collection): RecordStore<Value> =>
    new RecordStore<Value>(saver, prefixOf(collection, userId));
  const records = {
    jobs: store<VideoJob>('jobs'),
    intents: store<SendIntent>('intents'),
    reports: store<Report>('reports'),
    switches: store<SendSwitches>('switches'),
    submissions: store<DaySubmissions>('submissions'),
    projectMemory: store<ProjectChoice>('projectMemory'),
    preferences: store<Preferences>('preferences'),
    profile: store<Profile>('profile'),
    cache: store<CachedQuery>('cache'),
  };
  const subscriptions = await Promise.all(Object.values(records).map((collection) => collection.load()));
  onAbort(signal, ...subscriptions);
  await prune(records);
  return records;
}

/** Android gives the whole store 6 MB. Only what the platform can supply again is dropped, never unsent work. */
async function prune({ jobs, intents, reports, submissions, cache }: UserRecords): Promise<void> {
  const cacheSince = addDays(localDay(), -CACHE_DAYS);
  const historySince = addDays(localDay(), -(HISTORY_PAGE_DAYS + CACHE_DAYS));
  await jobs.prune(({ stage, createdAt }) => stage.state === 'Attached' && hasExpired(createdAt));
  await intents.prune(({ jobId, report }) => !report && !(jobId && jobs.get(jobId)));
  await reports.prune(({ status }) => status.state === 'Sent' && localDay(status.submittedAt) < cacheSince);
  await submissions.prune(({ items }) =>
    items.every(({ submittedAt }) => localDay(submittedAt) < historySince),
  );
  await cache.prune(({ state }) => localDay(state.dataUpdatedAt) < cacheSince);
}
