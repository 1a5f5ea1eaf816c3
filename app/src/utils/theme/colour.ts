import type { Colours } from './colours';
import type { Theme } from './createTheme';

/** Names a colour of the theme inside a styled template. */
export const colour =
  (role: keyof Colours) =>
  ({ theme }: { theme: Theme }): string =>
    theme.colours[role];
