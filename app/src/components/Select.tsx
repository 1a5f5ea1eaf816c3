import type { ReactNode } from 'react';
import styled from 'styled-components/native';

import { fieldOutline, type Outlined } from './fieldOutline';
import { Icon } from './Icon';
import { ChevronDown } from './icons';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SelectProps {
  label: string;
  value: string | null;
  invalid: boolean;
  onPress: () => void;
}

/** A field whose value is chosen in a sheet. */
export function Select({ label, value, invalid, onPress }: SelectProps): ReactNode {
  return (
    <Frame
      role="button"
      aria-label={value === null ? label : `${label}: ${value}`}
      onPress={onPress}
      $invalid={invalid}
    >
      <Text numberOfLines={2} $ink={value === null ? 'onSurfaceVariant' : 'onSurface'}>
        {value ?? label}
      </Text>
      <Icon glyph={ChevronDown} size={18} />
    </Frame>
  );
}

const Frame = styled(Touchable)<Outlined>`
  ${fieldOutline}
  justify-content: space-between;
  gap: 4px;
  padding: 3px 10px 3px 14px;
`;
