import { totalHours } from '@shiftreel/core';

export interface WorkLine {
  project: { code: string; name: string };
  hours: number;
  description: string;
  commitShas: string[];
}

export interface ProjectHours {
  name: string;
  hours: number;
  lines: WorkLine[];
}

/** The largest project first. Ties, and each project's lines, keep the report's order. */
export function hoursByProject(lines: readonly WorkLine[]): ProjectHours[] {
  const namesByCode = new Map(lines.map(({ project }) => [project.code, project.name]));
  return [...namesByCode]
    .map(([code, name]) => {
      const projectLines = lines.filter(({ project }) => project.code === code);
      return { name, hours: totalHours(projectLines), lines: projectLines };
    })
    .sort((first, second) => second.hours - first.hours);
}
