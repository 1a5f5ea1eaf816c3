import type { ReactNode } from 'react';

import { Fill, Overhang, Row } from '../../components/layout';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { Thumbnail } from '../../components/Thumbnail';
import { describeJob } from '../../utils/jobs/describeJob';
import { useProgress } from '../../utils/jobs/useProgress';
import type { VideoJob } from '../../utils/jobs/VideoJob';
import { useThumbnail } from '../../utils/videos/useThumbnail';
import { WhileInFront } from '../shared/WhileInFront';

/** Only the words and the bar follow the job's progress, so a tick redraws nothing else. */
export function JobProgress({ job, children }: { job: VideoJob; children: ReactNode }): ReactNode {
  return (
    <>
      <Row $gap={12}>
        <Thumbnail uri={useThumbnail(job.id)} durationSec={job.source.durationSec} />
        <Words job={job} />
        <Overhang>{children}</Overhang>
      </Row>
      <Bar job={job} />
    </>
  );
}

function Words({ job }: { job: VideoJob }): ReactNode {
  const { title, size, note, percent, isWaiting } = describeJob(job, useProgress(job.id));
  const isNoteBrief = note !== null && !isWaiting && job.stage.state !== 'Failed';
  return (
    <WhileInFront>
      <Fill>
        <Text>{percent === null || isWaiting ? title : `${title} · ${percent}%`}</Text>
        <Text $type="detail">{isNoteBrief ? `${size} · ${note}` : size}</Text>
      </Fill>
    </WhileInFront>
  );
}

function Bar({ job }: { job: VideoJob }): ReactNode {
  const { title, note, percent, isWaiting } = describeJob(job, useProgress(job.id));
  if (percent === null) return null;
  return (
    <WhileInFront>
      <ProgressBar label={title} percent={percent} />
      {isWaiting && <Text $type="detail">{note}</Text>}
    </WhileInFront>
  );
}
