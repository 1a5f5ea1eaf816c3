import type { ReactNode } from 'react';
import styled from 'styled-components/native';

import { colour } from '../utils/theme/colour';
import { checkable } from './checkable';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentsProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentsProps<Value>): ReactNode {
  return (
    <Track role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Segment
            key={option.value}
            $fill={chosen ? 'primary' : undefined}
            {...checkable('radio', chosen, () => onChange(option.value))}
          >
            <Text $type="label" $ink={chosen ? 'onPrimary' : 'onSurface'} $centred>
              {option.label}
            </Text>
          </Segment>
        );
      })}
    </Track>
  );
}

const Track = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  border-radius: 24px;
  background-color: ${colour('surfaceHigh')};
`;

const Segment = styled(Touchable)`
  flex-grow: 1;
  justify-content: center;
  padding: 4px 10px;
  border-radius: 24px;
`;
