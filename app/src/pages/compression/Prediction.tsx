import { formatResolution, formatSize } from '@shiftreel/core';
import type { ReactNode } from 'react';
import styled from 'styled-components/native';

import { Card } from '../../components/Card';
import { Spread, Stack } from '../../components/layout';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { percentOf } from '../../utils/jobs/ProgressBoard';
import type { JobPlan } from '../../utils/jobs/VideoJob';
import type { KeptVideo } from '../../utils/videos/KeptVideo';

export function Prediction({ video, plan }: { video: KeptVideo; plan: JobPlan }): ReactNode {
  const { predictedBytes, encoding } = plan;
  return (
    <Frame role="status" aria-label="Predicted size" $fill="primaryContainer">
      <Stack $gap={2}>
        <Text $type="detail" $ink="onPrimaryContainer">
          Predicted size
        </Text>
        <Spread>
          <Text $type="display" $ink="onPrimaryContainer">
            {formatSize(predictedBytes)}
          </Text>
          <Text $type="heading" $ink="onPrimaryContainer">
            {formatResolution(encoding ?? video)}
          </Text>
        </Spread>
      </Stack>
      <ProgressBar
        role="meter"
        label="Against the original"
        percent={percentOf(predictedBytes / video.bytes)}
        track="primaryTrack"
      />
      <Text $type="detail" $ink="onPrimaryContainer">
        {encoding
          ? `${formatSize(video.bytes - predictedBytes)} smaller than the original`
          : 'It already fits, so it is uploaded as it is'}
      </Text>
    </Frame>
  );
}

const Frame = styled(Card)`
  padding: 20px;
  border-radius: 28px;
`;
