import styled from 'styled-components/native';

import { type Tone, TONES } from '../utils/theme/tones';

export const Tinted = styled.View<{ $tone: Tone }>`
  background-color: ${({ theme, $tone }) => theme.colours[TONES[$tone].fill]};
`;
