import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme } from 'styled-components/native';

import type { ColourRole } from '../utils/theme/colours';

/** Hidden from screen readers: the words beside it say what is going on. */
export function Spinner({ ink = 'primary' }: { ink?: ColourRole }): ReactNode {
  return <ActivityIndicator aria-hidden color={useTheme().colours[ink]} />;
}
