import styled from 'styled-components/native';

import { colour } from '../utils/theme/colour';

export const GUTTER = 16;
export const COLUMN_WIDTH = 560;

/** The page's centred column, as a plain style because lists take theirs as a prop. */
export const COLUMN = {
  width: '100%',
  maxWidth: COLUMN_WIDTH,
  alignSelf: 'center',
  paddingHorizontal: GUTTER,
} as const;

export const Stack = styled.View<{ $gap?: number }>`
  gap: ${({ $gap = 12 }) => $gap}px;
`;

export const Row = styled.View<{ $gap?: number }>`
  flex-direction: row;
  align-items: center;
  gap: ${({ $gap = 8 }) => $gap}px;
`;

/** Sets its children apart on one line, or on more when the screen is narrow or the text large. */
export const Spread = styled(Row)`
  flex-wrap: wrap;
  justify-content: space-between;
`;

/** Takes the room that its neighbours leave. */
export const Fill = styled.View`
  flex: 1;
`;

export const Divider = styled.View`
  height: 1px;
  background-color: ${colour('outlineVariant')};
`;

/** Lets a button's empty margin hang outside a card's padding, so that what is seen of it lines up. */
export const Overhang = styled.View`
  margin: -12px -10px;
`;
