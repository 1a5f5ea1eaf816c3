import type { ReactNode } from 'react';
import styled from 'styled-components/native';

import { Spread } from './layout';

/** Two buttons side by side, or one above the other when they do not fit. */
export function ButtonRow({ children: [first, second] }: { children: [ReactNode, ReactNode] }): ReactNode {
  return (
    <Spread>
      <Share>{first}</Share>
      <Share>{second}</Share>
    </Spread>
  );
}

// The button itself must not grow: on a phone it would also stretch any column that it stands in.
const Share = styled.View`
  flex-grow: 1;
  min-width: 45%;
  max-width: 100%;
`;
