import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Dialog } from '../../components/Dialog';
import { useServices } from '../../utils/services/ServicesContext';
import { OPEN_SETTINGS } from '../shared/openSettings';

export function IntakeProblemDialog(): ReactNode {
  const { intake } = useServices();
  const problem = useStore(intake.problem);
  if (!problem) return null;
  return (
    <Dialog
      title={problem.title}
      text={problem.message}
      confirm={problem.needsSettings ? OPEN_SETTINGS : undefined}
      closeLabel={problem.needsSettings ? 'Not now' : 'OK'}
      onClose={() => intake.dismissProblem()}
    />
  );
}
