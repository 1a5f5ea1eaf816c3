import type { ReactNode } from 'react';
import styled from 'styled-components/native';

import { type Tone, TONES } from '../utils/theme/tones';
import type { Action } from './Button';
import { Flexible } from './Flexible';
import { Icon } from './Icon';
import { CircleAlert, type Glyph, Info } from './icons';
import { Fill, Row } from './layout';
import { Text } from './Text';
import { TextButton } from './TextButton';
import { Tinted } from './Tinted';
import { useAnnouncement } from './useAnnouncement';

/** On a phone, a longer text has its action below it. */
const LETTERS_BESIDE_ACTION = 50;

interface BannerProps {
  title?: string;
  text: string;
  tone?: Tone;
  icon?: Glyph;
  action?: Action;
  /** A second action. */
  children?: ReactNode;
}

export function Banner({ title, text, tone = 'tonal', icon, action, children }: BannerProps): ReactNode {
  const { ink } = TONES[tone];
  const isError = tone === 'error';
  useAnnouncement(title ?? text);
  return (
    <Frame role={isError ? 'alert' : 'status'} $tone={tone}>
      <Flexible width={text.length > LETTERS_BESIDE_ACTION ? 300 : 180}>
        <Message $gap={12}>
          <Icon glyph={icon ?? (isError ? CircleAlert : Info)} ink={ink} />
          <Fill>
            {title !== undefined && (
              <Text $type="label" $ink={ink}>
                {title}
              </Text>
            )}
            <Text $type="detail" $ink={ink} selectable>
              {text}
            </Text>
          </Fill>
        </Message>
      </Flexible>
      {action && (
        <Actions>
          <TextButton {...action} ink={ink} />
          {children}
        </Actions>
      )}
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
  padding: 14px 8px;
`;

const Actions = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  justify-content: flex-end;
  max-width: 100%;
`;
