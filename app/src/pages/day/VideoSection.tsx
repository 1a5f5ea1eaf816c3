import { formatSize } from '@shiftreel/core';
import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Heading } from '../../components/Heading';
import { IconButton } from '../../components/IconButton';
import { FolderOpen, Video } from '../../components/icons';
import { Divider, Overhang, Row, Spread } from '../../components/layout';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import type { DayFacts } from '../../utils/days/DayFacts';
import { lastSubmitted } from '../../utils/days/submissions';
import { usePickVideo } from '../shared/usePickVideo';
import { CancelJobButton } from './CancelJobButton';
import { JobAdvice } from './JobAdvice';
import { JobProgress } from './JobProgress';
import { SendSwitch } from './SendSwitch';

export function VideoSection({ day }: { day: DayFacts }): ReactNode {
  const { job } = day;
  const { isPicking, pick, browseFiles } = usePickVideo(day.date);
  const sent = lastSubmitted(day.submissions, 'Video');
  const hasVideo = Boolean(job ?? sent);
  return (
    <Card role="region" aria-label="Video">
      <Spread>
        <Heading>Video</Heading>
        <Overhang>
          <Row $gap={0}>
            {browseFiles && (
              <IconButton label="Browse files" icon={FolderOpen} ink="primary" onPress={browseFiles} />
            )}
            {hasVideo && <TextButton label="Pick another" busy={isPicking} onPress={pick} />}
          </Row>
        </Overhang>
      </Spread>
      {job && (
        <>
          <JobProgress job={job}>
            {job.stage.state !== 'Attached' && <CancelJobButton day={day} />}
          </JobProgress>
          <JobAdvice job={job} onPickAgain={pick} />
        </>
      )}
      {!job && sent && <Text $ink="onSurfaceVariant">Sent · {formatSize(sent.sizeBytes)}</Text>}
      {!hasVideo && <Button label="Pick video" icon={Video} tone="tonal" busy={isPicking} onPress={pick} />}
      <Divider />
      <SendSwitch day={day} item="video" />
    </Card>
  );
}
