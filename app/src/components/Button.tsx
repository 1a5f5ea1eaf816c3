import type { ReactNode } from 'react';
import styled from 'styled-components/native';

import type { ColourRole } from '../utils/theme/colours';
import { TONES } from '../utils/theme/tones';
import { Icon } from './Icon';
import type { Glyph } from './icons';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Action {
  label: string;
  icon?: Glyph;
  busy?: boolean;
  onPress: () => void;
}

interface ButtonProps extends Action {
  tone?: 'primary' | 'tonal' | 'danger';
  disabled?: boolean;
}

const DISABLED: Record<'fill' | 'ink', ColourRole> = { fill: 'surfaceHigh', ink: 'outline' };

export function Button({ label, icon, tone = 'primary', disabled, busy, onPress }: ButtonProps): ReactNode {
  const { fill, ink } = disabled ? DISABLED : TONES[tone];
  return (
    <Pill role="button" aria-busy={busy} disabled={disabled === true || busy} onPress={onPress} $fill={fill}>
      {busy ? <Spinner ink={ink} /> : icon && <Icon glyph={icon} ink={ink} />}
      <Text $type="heading" $ink={ink} $centred>
        {label}
      </Text>
    </Pill>
  );
}

const Pill = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 54px;
  padding: 8px 14px;
  border-radius: 32px;
`;
