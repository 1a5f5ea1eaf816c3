import type { Commit, Day } from '@shiftreel/core';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { lastSubmitted } from '../days/submissions';
import { useServices } from '../services/ServicesContext';
import { useWorkspace } from '../services/WorkspaceContext';
import { useRecord } from '../storage/useRecord';
import { generate } from './buildLines';
import { rememberedProject } from './projectMemory';
import { fromReportInForce, type Report } from './Report';

interface UntouchedReport {
  /** Undefined while a sent day's report has yet to be fetched. */
  report: Report | undefined;
  error: Error | null;
}

/** What a day's report starts from: the one in force, or else one generated from the commits. */
export function useUntouchedReport(date: Day, commits: readonly Commit[]): UntouchedReport {
  const { randomId } = useServices().device;
  const { platform, queries, drafts, days, projectMemory } = useWorkspace();
  const memory = useStore(projectMemory);
  const sentAt = lastSubmitted(useRecord(days.submissions, date), 'Report')?.submittedAt;

  const { data: inForce, error } = useQuery(
    {
      // A correction changes the key, so an answer never goes stale.
      queryKey: ['report', date, sentAt],
      staleTime: Infinity,
      enabled: sentAt !== undefined,
      async queryFn() {
        const report = await platform.reportInForce(date);
        drafts.reconcile(date, report);
        return report;
      },
    },
    queries,
  );

  const report = useMemo((): Report | undefined => {
    if (sentAt) return inForce && fromReportInForce(date, inForce);
    const body = generate(commits, {
      newId: randomId,
      rememberedProject: (topic) => rememberedProject(memory, topic),
    });
    return { id: randomId(), date, status: { state: 'Draft' }, ...body };
  }, [date, sentAt, inForce, commits, memory, randomId]);

  return { report, error };
}
