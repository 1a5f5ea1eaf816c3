import { useStore } from 'zustand';

import { useWorkspace } from '../services/WorkspaceContext';
import type { Preferences } from './Preferences';

export function usePreferences(): Preferences {
  return useStore(useWorkspace().preferences);
}
