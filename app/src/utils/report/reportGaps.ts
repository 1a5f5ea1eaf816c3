import { type ReportFault, type ReportFaultCode, reportFaults } from '@shiftreel/core';

import type { DraftLine } from './Report';
import type { ProjectsById } from './useProjects';

/** While the projects are unknown, any is taken as open: the platform checks again. */
export function faultsOf(
  lines: readonly Pick<DraftLine, 'id' | 'projectId' | 'hours'>[],
  projects: ProjectsById | undefined,
): ReportFault[] {
  return reportFaults(lines, (id) => (projects ? projects.get(id) : { active: true }));
}

const LINE_NEEDS: Partial<Record<ReportFaultCode, string>> = {
  project_missing: 'a project',
  project_unknown: 'an open project',
  project_closed: 'an open project',
  hours_missing: 'hours',
};

/** What a report lacks, in brief: "2 lines need a project". */
export function describeGaps(faults: readonly ReportFault[]): string[] {
  const gaps = faults.map(({ code, message }) => {
    const need = LINE_NEEDS[code];
    if (!need) return message;
    const count = faults.filter((other) => LINE_NEEDS[other.code] === need).length;
    return count === 1 ? `1 line needs ${need}` : `${count} lines need ${need}`;
  });
  return [...new Set(gaps)];
}
