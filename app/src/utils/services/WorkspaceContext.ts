import { createContext, use } from 'react';

import type { Workspace } from './Workspace';

export const WorkspaceContext = createContext<Workspace | null>(null);

export function useWorkspace(): Workspace {
  const workspace = use(WorkspaceContext);
  if (!workspace) throw new Error('useWorkspace is for signed-in pages');
  return workspace;
}
