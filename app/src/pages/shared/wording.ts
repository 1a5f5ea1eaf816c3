import type { SizeChoice } from '@shiftreel/core';

import type { ProjectsById } from '../../utils/report/useProjects';

/** "1 commit", "3 commits". */
export function counted(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function offerLabel({ mode, modeValue }: SizeChoice): string {
  if (mode === 'PlatformLimit') return 'Use the platform limit';
  return mode === 'Percent' ? `Use ${modeValue}%` : `Use ${modeValue} MB`;
}

/** A project that is not in the list goes by its code. */
export function projectName(id: string | null, projects: ProjectsById | undefined): string | null {
  return id === null ? null : (projects?.get(id)?.name ?? id);
}
