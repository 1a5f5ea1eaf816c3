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
  /** An upright picture is shown whole, since filling the frame would leave only a strip of it. */
  upright?: boolean;
}

export function Thumbnail({ uri, durationSec, large = false, upright = false }: ThumbnailProps): ReactNode {
  const Frame = large ? LargeFrame : SmallFrame;
  return (
    <Frame $tone="tonal">
      {uri === null ? (
        <Icon glyph={Video} size={large ? 40 : 24} />
      ) : (
        <Picture aria-label="Video thumbnail" source={{ uri }} resizeMode={upright ? 'contain' : 'cover'} />
      )}
      {durationSec !== undefined && (
        <Length $tone="inverse">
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
  width: 80px;
  height: 52px;
  border-radius: 12px;
`;

const LargeFrame = styled(BaseFrame)`
  height: 200px;
  border-radius: 24px;
`;

const Picture = styled.Image`
  position: absolute;
  width: 100%;
  height: 100%;
`;

const Length = styled(Tinted)`
  position: absolute;
  right: 4px;
  bottom: 4px;
  padding: 1px 6px;
  border-radius: 8px;
`;
