import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useWorkspace } from '../services/WorkspaceContext';
import { type ProjectChoices, projectChoices } from './projectChoices';
import { recentProjectIds } from './projectMemory';
import type { ProjectsById } from './useProjects';

export function useProjectChoices(projects: ProjectsById | undefined, search: string): ProjectChoices {
  const memory = useStore(useWorkspace().projectMemory);
  return useMemo(
    () => projectChoices(projects?.values() ?? [], recentProjectIds(memory), search),
    [projects, memory, search],
  );
}
