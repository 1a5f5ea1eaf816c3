import styled from 'styled-components/native';

import type { ColourRole } from '../utils/theme/colours';
import { TYPE, type TypeStyle } from '../utils/theme/typography';

export const Text = styled.Text<{ $type?: TypeStyle; $ink?: ColourRole; $centred?: boolean }>`
  ${({ $type = 'body' }) => TYPE[$type]}
  color: ${({ theme, $type, $ink }) => theme.colours[$ink ?? ($type === 'detail' ? 'onSurfaceVariant' : 'onSurface')]};
  text-align: ${({ $centred }) => ($centred ? 'center' : 'left')};
  flex-shrink: 1;
  min-width: 0;
`;

/** A number at the end of a row. It never wraps, and keeps its width while it counts. */
export const Figure = styled(Text)`
  flex-shrink: 0;
  font-variant: tabular-nums;
`;
