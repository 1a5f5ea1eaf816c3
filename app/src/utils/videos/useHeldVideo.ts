import { useStore } from 'zustand';

import { useServices } from '../services/ServicesContext';
import type { HeldVideo } from './HeldVideo';

/** The video on its way in for whoever is signed in or, while nobody is, for whoever will be. */
export function useHeldVideo(): HeldVideo | undefined {
  const { intake, workspace } = useServices();
  const userId = useStore(workspace, (open) => open?.session.userId ?? null);
  return useStore(intake.held, (all) => Object.values(all).find(({ ownerId }) => ownerId === userId));
}
