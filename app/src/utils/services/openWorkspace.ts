import type { Day, Session } from '@shiftreel/core';
import { createStore } from 'zustand/vanilla';

import type { Backend } from '../api/Backend';
import { createQueryClient } from '../api/createQueryClient';
import { ProfileStore } from '../auth/ProfileStore';
import { DayBook } from '../days/DayBook';
import { forgetOlderPages } from '../days/history';
import type { Device } from '../device/Device';
import { JobRunner } from '../jobs/JobRunner';
import { Outbox } from '../jobs/Outbox';
import type { Receipt } from '../jobs/Task';
import { PreferenceStore } from '../preferences/Preferences';
import { Drafts } from '../report/Drafts';
import type { Saver } from '../storage/Saver';
import { loadUserRecords } from './loadUserRecords';
import type { Workspace } from './Workspace';

interface WorkspaceParts extends ReturnType<Backend['signedInAs']> {
  device: Device;
  saver: Saver;
  session: Session;
}

/** Puts a user's stored records together. It stays in step with storage until the signal aborts. */
export async function openWorkspace(
  { device, saver, session, platform, uploads }: WorkspaceParts,
  signal: AbortSignal,
): Promise<Workspace> {
  const records = await loadUserRecords(saver, session.userId, signal);
  const queries = createQueryClient(records.cache, signal);
  forgetOlderPages(queries);
  const profile = new ProfileStore(records.profile, session, platform);
  const preferences = new PreferenceStore(records.preferences);
  const days = new DayBook(records.switches, records.submissions);
  const drafts = new Drafts(records.reports, device.randomId);
  const outbox = new Outbox(records.jobs, records.intents);
  const lastReceipt = createStore<Receipt | null>(() => null);

  const onReceipt = async (receipt: Receipt): Promise<void> => {
    const { date, report, result } = receipt;
    await Promise.all([
      days.hearReceipt(receipt),
      report && result.report && drafts.settle(date, report.id, result.report),
    ]);
    lastReceipt.setState(receipt, true);
    // A refusal means that something has changed: a project has closed, or reports were switched off.
    if (result.report?.ok === false) void refresh();
    else void queries.invalidateQueries({ queryKey: ['submitted', date] });
  };
  const runner = new JobRunner({ device, platform, uploads, outbox, preferences, onReceipt });

  const refresh = (): Promise<void> => {
    runner.nudge();
    profile.refreshQuietly();
    return queries.invalidateQueries();
  };

  const dayToOpen = createStore<Day | null>(() => null);
  const { projectMemory } = records;
  return {
    session,
    platform,
    queries,
    profile,
    preferences,
    days,
    drafts,
    projectMemory,
    outbox,
    runner,
    lastReceipt,
    dayToOpen,
    refresh,
  };
}
