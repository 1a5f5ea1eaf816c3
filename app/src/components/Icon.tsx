import { memo, type ReactNode } from 'react';
import { useTheme } from 'styled-components/native';

import type { ColourRole } from '../utils/theme/colours';
import type { Glyph } from './icons';

interface IconProps {
  glyph: Glyph;
  size?: number;
  ink?: ColourRole;
}

const KEEP_SIZE = { flexShrink: 0 };

/** Hidden from screen readers: the words beside it, or its button's label, say the same. */
export const Icon = memo(function Icon({
  glyph: Drawing,
  size = 20,
  ink = 'onSurfaceVariant',
}: IconProps): ReactNode {
  const { colours } = useTheme();
  return <Drawing aria-hidden size={size} color={colours[ink]} style={KEEP_SIZE} />;
});
