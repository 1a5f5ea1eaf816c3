import type { ReactNode } from 'react';
import styled from 'styled-components/native';

import type { ColourRole } from '../utils/theme/colours';
import { Icon } from './Icon';
import type { Glyph } from './icons';
import { Touchable } from './Touchable';

interface IconButtonProps {
  label: string;
  icon: Glyph;
  fill?: ColourRole;
  ink?: ColourRole;
  /** Null disables it. */
  onPress: (() => void) | null;
}

export function IconButton({ label, icon, fill, ink = 'onSurface', onPress }: IconButtonProps): ReactNode {
  return (
    <Circle role="button" aria-label={label} disabled={!onPress} onPress={onPress} $fill={fill}>
      <Icon glyph={icon} ink={onPress ? ink : 'outlineVariant'} />
    </Circle>
  );
}

const Circle = styled(Touchable)`
  align-items: center;
  justify-content: center;
  border-radius: 24px;
`;
