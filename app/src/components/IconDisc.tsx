import type { ReactNode } from 'react';
import styled from 'styled-components/native';

import { type Tone, TONES } from '../utils/theme/tones';
import { Icon } from './Icon';
import type { Glyph } from './icons';
import { Tinted } from './Tinted';

interface IconDiscProps {
  icon: Glyph;
  tone?: Tone;
  size?: number;
}

export function IconDisc({ icon, tone = 'tonal', size = 44 }: IconDiscProps): ReactNode {
  return (
    <Disc $tone={tone} $size={size}>
      <Icon glyph={icon} size={Math.round(size * 0.45)} ink={TONES[tone].ink} />
    </Disc>
  );
}

const Disc = styled(Tinted)<{ $size: number }>`
  align-items: center;
  justify-content: center;
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  border-radius: ${({ $size }) => $size / 2}px;
`;
