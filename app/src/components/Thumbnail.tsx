import type { ReactNode } from 'react';
import styled from 'styled-components/native';

import { formatDuration } from '../utils/videos/formatDuration';
import { Icon } from './Icon';
import { Video } from './icons';
import { Text } from './Text';
import { Tinted } from './Tinted';

interface ThumbnailProps {
  /** Null until there is a picture, and for a video that this device cannot show. */
  uri: string | null;
  durationSec?: number;
  large?: boolean;
}

export function Thumbnail({ uri, durationSec, large = false }: ThumbnailProps): ReactNode {
  const Frame = large ? LargeFrame : SmallFrame;
  return (
    <Frame $tone="tonal">
      <Icon glyph={Video} size={large ? 40 : 24} />
      {uri !== null && <Picture aria-hidden source={{ uri }} blurRadius={large ? 24 : 0} />}
      {uri !== null && large && (
        <Picture aria-label="Video thumbnail" source={{ uri }} resizeMode="contain" />
      )}
      {durationSec !== undefined && (
        <Length $tone="inverse" $inset={large ? 12 : 5}>
          <Text $type="badge" $ink="onInverseSurface">
            {formatDuration(durationSec)}
          </Text>
        </Length>
      )}
    </Frame>
  );
}

const BaseFrame = styled(Tinted)`
  align-items: center;
  justify-content: center;
  overflow: hidden;
`;

const SmallFrame = styled(BaseFrame)`
  width: 88px;
  height: 60px;
  border-radius: 14px;
`;

const LargeFrame = styled(BaseFrame)`
  width: 100%;
  aspect-ratio: 2;
  border-radius: 24px;
`;

const Picture = styled.Image`
  position: absolute;
  width: 100%;
  height: 100%;
`;

const Length = styled(Tinted)<{ $inset: number }>`
  position: absolute;
  right: ${({ $inset }) => $inset}px;
  bottom: ${({ $inset }) => $inset}px;
  padding: 1px 6px;
  border-radius: 9px;
`;
