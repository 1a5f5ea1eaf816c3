import type { Day } from '@shiftreel/core';

import type { SendIntent } from '../jobs/SendIntent';
import type { VideoJob } from '../jobs/VideoJob';
import type { Report } from '../report/Report';
import type { Workspace } from '../services/Workspace';
import type { Watchable } from '../device/Watchable';
import { BOTH_ON, type SendSwitches } from './DayBook';
import type { DaySubmissions } from './submissions';

/** All that the device knows of one day. Its badge and its Send button are derived from this. */
export interface DayFacts {
  date: Day;
  reportEnabled: boolean;
  switches: SendSwitches;
  job: VideoJob | undefined;
  /** Only one that the user has touched. */
  report: Report | undefined;
  intent: SendIntent | undefined;
  submissions: DaySubmissions | undefined;
}

export function dayFacts({ profile, days, outbox, drafts }: Workspace, date: Day): DayFacts {
  return {
    date,
    reportEnabled: profile.getState().reportEnabled,
    switches: days.switches.get(date) ?? BOTH_ON,
    job: outbox.jobOf(date),
    report: drafts.reports.get(date),
    intent: outbox.intents.get(date),
    submissions: days.submissions.get(date),
  };
}

export function dayFactSources({ profile, days, outbox, drafts }: Workspace): Watchable<unknown>[] {
  return [profile, days.switches, days.submissions, outbox.jobs, outbox.intents, drafts.reports];
}
