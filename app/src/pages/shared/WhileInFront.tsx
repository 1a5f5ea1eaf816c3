import { useIsFocused } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';

/** Leaves its children as they are while another page covers this one. */
export function WhileInFront({ children }: { children: ReactNode }): ReactNode {
  return <Held isCovered={!useIsFocused()}>{children}</Held>;
}

const Held = memo<{ isCovered: boolean; children: ReactNode }>(
  function Held({ children }): ReactNode {
    return children;
  },
  (_, next) => next.isCovered,
);
