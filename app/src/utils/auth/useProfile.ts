import type { Profile } from '@shiftreel/core';
import { useStore } from 'zustand';

import { useWorkspace } from '../services/WorkspaceContext';

export function useProfile(): Profile {
  return useStore(useWorkspace().profile);
}
