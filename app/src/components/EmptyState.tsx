import type { ReactNode } from 'react';
import styled from 'styled-components/native';

import type { Tone } from '../utils/theme/tones';
import { IconDisc } from './IconDisc';
import type { Glyph } from './icons';
import { Stack } from './layout';
import { Text } from './Text';

interface EmptyStateProps {
  icon: Glyph;
  tone?: Tone;
  title: string;
  text?: string;
}

export function EmptyState({ icon, tone, title, text }: EmptyStateProps): ReactNode {
  return (
    <Centred $gap={16}>
      <IconDisc icon={icon} tone={tone} size={72} />
      <Words $gap={6}>
        <Text $type="heading" $centred>
          {title}
        </Text>
        {text !== undefined && (
          <Text $type="detail" $centred>
            {text}
          </Text>
        )}
      </Words>
    </Centred>
  );
}

const Centred = styled(Stack)`
  align-items: center;
  padding: 40px 12px 24px;
`;

const Words = styled(Stack)`
  width: 100%;
  max-width: 360px;
`;
