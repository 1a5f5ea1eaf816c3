import type { ReactNode } from 'react';
import styled from 'styled-components/native';

import { type Tone, TONES } from '../utils/theme/tones';
import type { Action } from './Button';
import { Icon } from './Icon';
import { CircleAlert, type Glyph, Info } from './icons';
import { Row } from './layout';
import { Text } from './Text';
import { TextButton } from './TextButton';
import { Tinted } from './Tinted';
import { useAnnouncement } from './useAnnouncement';

export interface BannerProps {
  text: string;
  tone?: Tone;
  icon?: Glyph;
  action?: Action;
}

export function Banner({ text, tone = 'tonal', icon, action }: BannerProps): ReactNode {
  const { ink } = TONES[tone];
  const isError = tone === 'error';
  useAnnouncement(text);
  return (
    <Frame role={isError ? 'alert' : 'status'} $tone={tone}>
      <Message $gap={12}>
        <Icon glyph={icon ?? (isError ? CircleAlert : Info)} ink={ink} />
        <Text $type="detail" $ink={ink} selectable>
          {text}
        </Text>
      </Message>
      {action && <TextButton {...action} ink={ink} />}
    </Frame>
  );
}

const Frame = styled(Tinted)`
  flex-direction: row;
  flex-wrap: wrap;
  align-items: center;
  justify-content: flex-end;
  padding: 0 6px;
  border-radius: 16px;
`;

const Message = styled(Row)`
  flex: 1 1 13rem;
  padding: 14px 8px;
`;
