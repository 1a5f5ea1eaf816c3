import type { ReactNode } from 'react';
import styled from 'styled-components/native';

import { checkable } from './checkable';
import { Icon } from './Icon';
import { Check } from './icons';
import { Fill } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ label, hint, value, disabled = false, onChange }: SwitchRowProps): ReactNode {
  return (
    <Line aria-label={label} disabled={disabled} {...checkable('switch', value, () => onChange(!value))}>
      <Fill>
        <Text>{label}</Text>
        {hint !== undefined && <Text $type="detail">{hint}</Text>}
      </Fill>
      <Track $on={value} $disabled={disabled}>
        <Thumb $on={value}>{value && <Icon glyph={Check} size={14} ink="primary" />}</Thumb>
      </Track>
    </Line>
  );
}

const Line = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 12px;
  margin: -6px -8px;
  padding: 6px 8px;
  border-radius: 14px;
`;

const Track = styled.View<{ $on: boolean; $disabled: boolean }>`
  width: 52px;
  padding: 2px;
  border: 2px solid ${({ theme, $on }) => theme.colours[$on ? 'primary' : 'outline']};
  border-radius: 16px;
  background-color: ${({ theme, $on }) => theme.colours[$on ? 'primary' : 'surfaceHigh']};
  opacity: ${({ $disabled }) => ($disabled ? 0.4 : 1)};
`;

const Thumb = styled.View<{ $on: boolean }>`
  align-items: center;
  justify-content: center;
  width: 24px;
  height: 24px;
  border-radius: 12px;
  background-color: ${({ theme, $on }) => theme.colours[$on ? 'onPrimary' : 'outline']};
  transform: ${({ $on }) => ($on ? 'translateX(20px) scale(1)' : 'translateX(0px) scale(0.7)')};
  transition: transform 150ms ease-out;
`;
