import { useIsFocused } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';

/** Leaves its children as they are while another page covers this one. */
export function WhileInFront({ children }: { children: ReactNode }): ReactNode {
  return <Held isCovered={!useIsFocused()}>{children}</Held>;
}

const Held = memo(
  function Held({ children }: { isCovered: boolean; children: ReactNode }): ReactNode {
    return children;
  },
  (_, next) => next.isCovered,
);
