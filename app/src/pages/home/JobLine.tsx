import type { ReactNode } from 'react';

import { Stack } from '../../components/layout';
import { ProgressBar } from '../../components/ProgressBar';
import { describeJob } from '../../utils/jobs/describeJob';
import { useProgress } from '../../utils/jobs/useProgress';
import type { VideoJob } from '../../utils/jobs/VideoJob';
import { WhileInFront } from '../shared/WhileInFront';
import { ItemLine } from './ItemLine';

export function JobLine({ job, prominent }: { job: VideoJob; prominent?: boolean }): ReactNode {
  const { title, size, percent, isWaiting } = describeJob(job, useProgress(job.id));
  return (
    <WhileInFront>
      <Stack $gap={10}>
        <ItemLine
          item="Video"
          text={isWaiting ? title : `${title} · ${size}`}
          percent={percent}
          prominent={prominent}
        />
        {percent !== null && (
          <ProgressBar label={title} percent={percent} track={prominent ? 'primaryTrack' : undefined} />
        )}
      </Stack>
    </WhileInFront>
  );
}
