import type { ReactNode } from 'react';
import styled from 'styled-components/native';

import { type Tone, TONES } from '../utils/theme/tones';
import { Icon } from './Icon';
import type { Glyph } from './icons';
import { Text } from './Text';
import { Tinted } from './Tinted';

interface BadgeProps {
  label: string;
  icon: Glyph;
  tone: Tone;
}

export function Badge({ label, icon, tone }: BadgeProps): ReactNode {
  const { ink } = TONES[tone];
  return (
    <Pill $tone={tone}>
      <Icon glyph={icon} size={14} ink={ink} />
      <Text $type="badge" $ink={ink}>
        {label}
      </Text>
    </Pill>
  );
}

const Pill = styled(Tinted)`
  flex-direction: row;
  align-items: center;
  gap: 5px;
  padding: 6px 11px 6px 9px;
  border-radius: 24px;
`;
