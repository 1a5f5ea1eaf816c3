import type { ReactNode } from 'react';
import styled from 'styled-components/native';

import type { ColourRole } from '../utils/theme/colours';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps extends Required<Action> {
  fill?: ColourRole;
  ink?: ColourRole;
  disabled?: boolean;
}

export function IconButton({
  label,
  icon,
  fill,
  ink = 'onSurface',
  disabled,
  onPress,
}: IconButtonProps): ReactNode {
  return (
    <Circle role="button" aria-label={label} disabled={disabled} onPress={onPress} $fill={fill}>
      <Icon glyph={icon} ink={disabled ? 'outlineVariant' : ink} />
    </Circle>
  );
}

const Circle = styled(Touchable)`
  align-items: center;
  justify-content: center;
  border-radius: 24px;
`;
