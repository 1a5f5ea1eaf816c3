import { type Colours, coloursFrom, type Scheme } from './colours';

const TEAL = '#006a60';

export interface Theme {
  scheme: Scheme;
  colours: Colours;
}

declare module 'styled-components/native' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merging is how the library learns the theme's type
  export interface DefaultTheme extends Theme {}
}

export function createTheme(wallpaperColour: string | null, scheme: Scheme): Theme {
  return { scheme, colours: coloursFrom(wallpaperColour ?? TEAL, scheme) };
}
