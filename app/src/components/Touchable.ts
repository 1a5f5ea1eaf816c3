import styled from 'styled-components/native';

import { colour } from '../utils/theme/colour';
import type { ColourRole } from '../utils/theme/colours';
import type { Theme } from '../utils/theme/createTheme';

interface Filled {
  $fill?: ColourRole;
}

const fill = ({ theme, $fill }: Filled & { theme: Theme }): string =>
  $fill ? theme.colours[$fill] : 'transparent';

/** The base of all that can be tapped: large enough for a thumb, and it shows hover, press and focus. */
export const Touchable = styled.Pressable<Filled>`
  min-width: 48px;
  min-height: 48px;
  background-color: ${fill};

  @media (hover: hover) {
    &:hover {
      background-color: color-mix(in srgb, ${colour('onSurface')} 4%, ${fill});
    }
  }

  &:active {
    background-color: color-mix(in srgb, ${colour('onSurface')} 12%, ${fill});
    opacity: 0.85;
  }

  &:focus-visible {
    outline: 2px solid ${colour('primary')};
    outline-offset: 2px;
  }
`;
