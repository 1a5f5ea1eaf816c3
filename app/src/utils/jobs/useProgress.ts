import { useStore } from 'zustand';

import { useWorkspace } from '../services/WorkspaceContext';
import { useRecord } from '../storage/useRecord';
import { NO_PROGRESS, type Progress } from './ProgressBoard';
import { WAITS } from './waits';

const ELSEWHERE: Progress = { ...NO_PROGRESS, waitingFor: WAITS.otherWindow };

/** Follows a job by its id, or a send by its date. It redraws on every tick, so call it in a small leaf. */
export function useProgress(key: string): Progress {
  const { runner } = useWorkspace();
  const progress = useRecord(runner.progress.state, key) ?? NO_PROGRESS;
  return useStore(runner.inCharge) ? progress : ELSEWHERE;
}
