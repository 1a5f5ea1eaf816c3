import type { Commit, Day, ReportFault } from '@shiftreel/core';
import { useMemo } from 'react';

import { usePreferences } from '../preferences/usePreferences';
import { useServices } from '../services/ServicesContext';
import { useWorkspace } from '../services/WorkspaceContext';
import { useRecord } from '../storage/useRecord';
import { unseenCommits } from './buildLines';
import type { Report } from './Report';
import { ReportEditor } from './ReportEditor';
import { faultsOf } from './reportGaps';
import { canSuggestHours } from './suggestHours';
import { type CommitsOfDay, useCommits } from './useCommits';
import { type Projects, useProjects } from './useProjects';
import { useUntouchedReport } from './useUntouchedReport';

export interface OpenReport {
  report: Report;
  /** The same object while the user types, so lines can be memoised on it. */
  editor: ReportEditor;
  faults: ReportFault[];
  /** Commits that came after the user touched the report. */
  newCommits: Commit[];
  canSuggestHours: boolean;
  /** Day's one tap: the suggested hours, and Ready if that leaves nothing lacking. */
  suggestAndFinish: () => void;
}

export interface ReportOfDay {
  /** Undefined while there is nothing to start from yet. */
  open: OpenReport | undefined;
  /** Why a sent day's report could not be fetched. */
  error: Error | null;
  source: CommitsOfDay;
  projects: Projects;
}

const NO_COMMITS: Commit[] = [];

export function useReport(date: Day): ReportOfDay {
  const { randomId } = useServices().device;
  const workspace = useWorkspace();
  const { usualHours } = usePreferences();
  const projects = useProjects();
  const source = useCommits(date);
  const commits = source.commits ?? NO_COMMITS;
  const untouched = useUntouchedReport(date, commits);
  const stored = useRecord(workspace.drafts.reports, date);

  const start = untouched.report ?? stored;
  const editor = useMemo(
    () => start && new ReportEditor(workspace, start, commits, randomId),
    [workspace, start, commits, randomId],
  );

  const awaitsCommits = !source.commits && !source.error && untouched.report?.status.state === 'Draft';
  const report = stored ?? (awaitsCommits ? undefined : untouched.report);
  if (!report || !editor) return { open: undefined, error: untouched.error, source, projects };

  const open: OpenReport = {
    report,
    editor,
    faults: faultsOf(report.lines, projects.byId),
    newCommits: unseenCommits(report, commits),
    canSuggestHours: canSuggestHours(report.lines, usualHours),
    suggestAndFinish() {
      if (faultsOf(editor.suggestHours(), projects.byId).length === 0) editor.markReady();
    },
  };
  return { open, error: null, source, projects };
}
