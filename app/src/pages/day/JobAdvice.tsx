import type { ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import type { JobFailure } from '../../utils/jobs/JobFailure';
import type { VideoJob } from '../../utils/jobs/VideoJob';
import { WAITS } from '../../utils/jobs/waits';
import { useServices } from '../../utils/services/ServicesContext';
import { useWorkspace } from '../../utils/services/WorkspaceContext';
import { offerLabel } from '../shared/wording';

function remedyLabel(failure: JobFailure): string {
  if (failure.remedy === 'resize') return offerLabel(failure.choice);
  return failure.remedy === 'retry' ? 'Retry video' : 'Pick again';
}

/** What a job needs of the user, if anything. */
export function JobAdvice({ job, onPickAgain }: { job: VideoJob; onPickAgain: () => void }): ReactNode {
  const { encoder } = useServices().device;
  const { outbox } = useWorkspace();
  if (job.stage.state === 'Compressing' && job.plan.encoding && encoder.needsScreen) {
    return <Banner text={WAITS.screen.detail} />;
  }
  if (job.stage.state !== 'Failed') return null;

  const { failure } = job.stage;
  const onPress = failure.remedy === 'pickAgain' ? onPickAgain : (): void => void outbox.retry(job.date);
  return <Banner tone="error" text={failure.message} action={{ label: remedyLabel(failure), onPress }} />;
}
