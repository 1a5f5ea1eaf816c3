import { type ReactNode, useState } from 'react';
import type { TextInputProps } from 'react-native';
import styled, { useTheme } from 'styled-components/native';

import { colour } from '../utils/theme/colour';
import { FONTS, TYPE } from '../utils/theme/typography';
import { fieldOutline, type Outlined } from './fieldOutline';

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  /** A paragraph grows with its text; a number sits between two buttons. */
  kind?: keyof typeof INPUTS;
  invalid?: boolean;
  before?: ReactNode;
  after?: ReactNode;
  onLeave?: () => void;
}

export function TextField({
  label,
  kind = 'line',
  invalid,
  before,
  after,
  onLeave,
  ...input
}: TextFieldProps): ReactNode {
  const { colours, scheme } = useTheme();
  const [focused, setFocused] = useState(false);
  const Input = INPUTS[kind];
  return (
    <Frame $invalid={invalid} $focused={focused} $padded={kind !== 'number'}>
      {before}
      <Input
        aria-label={label}
        aria-invalid={invalid}
        placeholderTextColor={colours.onSurfaceVariant}
        cursorColor={colours.primary}
        keyboardAppearance={scheme}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          onLeave?.();
        }}
        {...input}
      />
      {after}
    </Frame>
  );
}

const Frame = styled.View<Outlined & { $padded: boolean }>`
  ${fieldOutline}
  ${({ $padded }) => $padded && 'gap: 10px; padding: 0 14px;'}
`;

// With a set line height, iOS draws a single line of input off centre.
const LineInput = styled.TextInput`
  ${TYPE.body}
  flex: 1;
  line-height: normal;
  min-width: 0;
  min-height: 50px;
  padding: 14px 0;
  color: ${colour('onSurface')};
  outline: 0 solid transparent;
`;

const INPUTS = {
  line: LineInput,
  paragraph: styled(LineInput)`
    ${TYPE.body}
    field-sizing: content;
    max-height: 10.5rem;
  `,
  number: styled(LineInput)`
    ${FONTS.semiBold}
    text-align: center;
  `,
};
