import type { Day, Session } from '@shiftreel/core';
import type { QueryClient } from '@tanstack/react-query';
import type { StoreApi } from 'zustand/vanilla';

import type { PlatformApi } from '../api/Backend';
import type { ProfileStore } from '../auth/ProfileStore';
import type { DayBook } from '../days/DayBook';
import type { Watchable } from '../device/Watchable';
import type { JobRunner } from '../jobs/JobRunner';
import type { Outbox } from '../jobs/Outbox';
import type { Receipt } from '../jobs/Task';
import type { PreferenceStore } from '../preferences/Preferences';
import type { Drafts } from '../report/Drafts';
import type { ProjectChoice } from '../report/projectMemory';
import type { RecordStore } from '../storage/RecordStore';

/** Everything that belongs to the signed-in user. It lasts as long as their session. */
export interface Workspace {
  session: Session;
  platform: PlatformApi;
  queries: QueryClient;
  profile: ProfileStore;
  preferences: PreferenceStore;
  days: DayBook;
  drafts: Drafts;
  projectMemory: RecordStore<ProjectChoice>;
  outbox: Outbox;
  runner: JobRunner;
  lastReceipt: Watchable<Receipt | null>;
  /** The day of a tapped notification. Navigation shows it and sets this back to null. */
  dayToOpen: StoreApi<Day | null>;
  /** Fetches again what is on screen, and has waiting jobs try now. */
  refresh: () => Promise<void>;
}
