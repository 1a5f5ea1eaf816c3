import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN, Fill } from './layout';
import { SafeFrame } from './SafeFrame';

interface PartProps {
  children: ReactNode;
}

/** A header, a body that scrolls, and a footer that keeps the main action under the thumb. */
export function Page({ children }: PartProps): ReactNode {
  return (
    <SafeFrame ground="ground">
      <Fill role="main">{children}</Fill>
    </SafeFrame>
  );
}

export function PageFooter({ children }: PartProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return <View style={[FOOTER, { paddingBottom: Math.max(bottom + 8, 16) }]}>{children}</View>;
}

const FOOTER = { ...COLUMN, gap: 8, paddingTop: 12 };
