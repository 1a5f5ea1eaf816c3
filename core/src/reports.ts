import { isQuarterHours, MAX_DAY_HOURS, totalHours } from './hours.ts';
import type { Project } from './wire/projects.ts';
import type { ReportLine } from './wire/submissions.ts';

const FAULT_MESSAGES = {
  no_lines: 'Add at least one line',
  project_missing: 'Choose a project for this line',
  project_unknown: 'This project no longer exists. Choose another',
  project_closed: 'This project has closed. Choose another',
  hours_missing: 'Enter hours for this line',
  hours_not_quarters: 'Hours must be in steps of 0.25',
  too_many_hours: `Total hours may not exceed ${MAX_DAY_HOURS}`,
};

export type ReportFaultCode = keyof typeof FAULT_MESSAGES;

export interface ReportFault {
  code: ReportFaultCode;
  message: string;
  /** Absent for a fault of the whole report. */
  lineId?: string;
}

export type FindProject = (id: string) => Pick<Project, 'active'> | undefined;

type CheckedLine = Pick<ReportLine, 'id' | 'projectId' | 'hours'>;

const fault = (code: ReportFaultCode, lineId?: string): ReportFault => ({
  code,
  message: FAULT_MESSAGES[code],
  lineId,
});

function projectFault(line: CheckedLine, findProject: FindProject): ReportFault | null {
  if (!line.projectId) return fault('project_missing', line.id);
  const project = findProject(line.projectId);
  if (!project) return fault('project_unknown', line.id);
  return project.active ? null : fault('project_closed', line.id);
}

function hoursFault(line: CheckedLine): ReportFault | null {
  if (line.hours <= 0) return fault('hours_missing', line.id);
  return isQuarterHours(line.hours) ? null : fault('hours_not_quarters', line.id);
}

/** Everything that keeps a report from being sent, in reading order. Empty when it may go. */
export function reportFaults(lines: readonly CheckedLine[], findProject: FindProject): ReportFault[] {
  if (lines.length === 0) return [fault('no_lines')];
  return [
    ...lines.flatMap((line) => [projectFault(line, findProject), hoursFault(line)]),
    totalHours(lines) > MAX_DAY_HOURS ? fault('too_many_hours') : null,
  ].filter((found) => found !== null);
}
