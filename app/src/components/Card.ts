import styled from 'styled-components/native';

import type { ColourRole } from '../utils/theme/colours';

export const Card = styled.View<{ $fill?: ColourRole }>`
  gap: 12px;
  padding: 16px;
  border-radius: 24px;
  background-color: ${({ theme, $fill = 'surface' }) => theme.colours[$fill]};
`;
