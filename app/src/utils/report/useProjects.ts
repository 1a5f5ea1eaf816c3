import type { Project } from '@shiftreel/core';
import { useQuery } from '@tanstack/react-query';

import { useWorkspace } from '../services/WorkspaceContext';

export type ProjectsById = ReadonlyMap<string, Project>;

export interface Projects {
  /** Undefined until they have been fetched once. */
  byId: ProjectsById | undefined;
  error: Error | null;
  retry: () => void;
}

/** Long enough that the parts of one screen share a fetch. */
const FRESH_FOR_MS = 30_000;

const indexById = (projects: Project[]): ProjectsById =>
  new Map(projects.map((project) => [project.id, project]));

export function useProjects(): Projects {
  const { platform, queries } = useWorkspace();
  const { data, error, refetch } = useQuery(
    { queryKey: ['projects'], queryFn: platform.projects, select: indexById, staleTime: FRESH_FOR_MS },
    queries,
  );
  return { byId: data, error, retry: () => void refetch() };
}
