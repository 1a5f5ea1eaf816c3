import { formatResolution, formatSize } from '@shiftreel/core';
import type { ReactNode } from 'react';
import styled from 'styled-components/native';

import { Fill, Row, Spread, Stack } from '../../components/layout';
import { Loading } from '../../components/Loading';
import { Text } from '../../components/Text';
import { Thumbnail } from '../../components/Thumbnail';
import { useIsCramped } from '../../components/useIsCramped';
import { formatDuration } from '../../utils/videos/formatDuration';
import type { HeldVideo } from '../../utils/videos/HeldVideo';
import { useThumbnail } from '../../utils/videos/useThumbnail';

export function VideoPreview({ held: { id, hasThumbnail, video } }: { held: HeldVideo }): ReactNode {
  const uri = useThumbnail(hasThumbnail ? id : null);
  const isCramped = useIsCramped();
  if (!video) return <Loading label="Reading the video" />;

  const facts = (
    <Facts>
      {!isCramped && <Fact name="Duration" value={formatDuration(video.durationSec)} />}
      <Fact name="Resolution" value={formatResolution(video)} />
      <Fact name="Original size" value={formatSize(video.bytes)} />
    </Facts>
  );
  return isCramped ? (
    <Row>
      <Thumbnail uri={uri} durationSec={video.durationSec} />
      <Fill>{facts}</Fill>
    </Row>
  ) : (
    <Stack $gap={8}>
      <Thumbnail large uri={uri} upright={video.height > video.width} />
      {facts}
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
  padding: 4px;
`;
