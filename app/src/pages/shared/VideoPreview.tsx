import { formatResolution, formatSize } from '@shiftreel/core';
import type { ReactNode } from 'react';
import styled from 'styled-components/native';

import { Spread, Stack } from '../../components/layout';
import { Loading } from '../../components/Loading';
import { Text } from '../../components/Text';
import { Thumbnail } from '../../components/Thumbnail';
import { formatDuration } from '../../utils/videos/formatDuration';
import type { HeldVideo } from '../../utils/videos/HeldVideo';
import { useThumbnail } from '../../utils/videos/useThumbnail';

export function VideoPreview({ held: { id, hasThumbnail, video } }: { held: HeldVideo }): ReactNode {
  return (
    <Stack>
      <Thumbnail large uri={useThumbnail(hasThumbnail ? id : null)} />
      {video ? (
        <Facts>
          <Fact name="Duration" value={formatDuration(video.durationSec)} />
          <Fact name="Resolution" value={formatResolution(video)} />
          <Fact name="Original size" value={formatSize(video.bytes)} />
        </Facts>
      ) : (
        <Loading label="Reading the video" />
      )}
    </Stack>
  );
}

function Fact({ name, value }: { name: string; value: string }): ReactNode {
  return (
    <Stack accessible $gap={0}>
      <Text $type="detail">{name}</Text>
      <Text $type="heading">{value}</Text>
    </Stack>
  );
}

const Facts = styled(Spread)`
  padding: 2px 4px 8px;
`;
