import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';

/** A part of a wrapping row that needs `width` at the usual text size, and more as the text grows. */
export function Flexible({ width, children }: { width: number; children: ReactNode }): ReactNode {
  // A browser's text size is in its rem, and a phone's in its font scale.
  return <Part $rem={(width * useWindowDimensions().fontScale) / 16}>{children}</Part>;
}

const Part = styled.View<{ $rem: number }>`
  flex-basis: ${({ $rem }) => $rem}rem;
  flex-grow: 1;
  flex-shrink: 1;
`;
