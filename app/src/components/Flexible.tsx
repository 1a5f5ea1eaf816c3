import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';

interface FlexibleProps {
  width: number;
  /** Its share of the room that is left over. */
  grow?: number;
  children: ReactNode;
}

/** A part of a wrapping row that needs `width` at the usual text size, and more as the text grows. */
export function Flexible({ width, grow = 1, children }: FlexibleProps): ReactNode {
  // A browser's text size is in its rem, and a phone's in its font scale.
  return (
    <Part $grow={grow} $rem={(width * useWindowDimensions().fontScale) / 16}>
      {children}
    </Part>
  );
}

const Part = styled.View<{ $rem: number; $grow: number }>`
  flex-basis: ${({ $rem }) => $rem}rem;
  flex-grow: ${({ $grow }) => $grow};
  flex-shrink: 1;
`;
