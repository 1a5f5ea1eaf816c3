import { argbFromHex, Hct, hexFromArgb, TonalPalette } from '@material/material-color-utilities';

export type Scheme = 'light' | 'dark';

type PaletteName =
  'primary' | 'soft' | 'secondary' | 'neutral' | 'variant' | 'error' | 'softError' | 'warning' | 'success';

/** Each role is a tone of a palette, in light and in dark. Contrast depends on tone alone, so it holds for any hue. */
const ROLES = {
  primary: ['primary', 40, 80],
  onPrimary: ['primary', 100, 15],
  primaryContainer: ['soft', 90, 26],
  onPrimaryContainer: ['soft', 10, 92],
  primaryTrack: ['soft', 80, 38],
  secondaryContainer: ['secondary', 90, 28],
  onSecondaryContainer: ['secondary', 10, 92],
  ground: ['neutral', 96, 6],
  surface: ['neutral', 100, 13],
  surfaceHigh: ['neutral', 92, 22],
  onSurface: ['neutral', 10, 92],
  onSurfaceVariant: ['variant', 35, 76],
  outline: ['variant', 55, 56],
  outlineVariant: ['variant', 88, 26],
  inverseSurface: ['neutral', 20, 90],
  onInverseSurface: ['neutral', 96, 15],
  error: ['error', 40, 80],
  onError: ['error', 100, 15],
  errorContainer: ['softError', 92, 24],
  onErrorContainer: ['error', 20, 90],
  warningContainer: ['warning', 92, 26],
  onWarningContainer: ['warning', 20, 90],
  successContainer: ['success', 93, 26],
  onSuccessContainer: ['success', 20, 90],
} satisfies Record<string, [palette: PaletteName, light: number, dark: number]>;

export type ColourRole = keyof typeof ROLES;
export type Colours = Record<ColourRole | 'scrim', string>;

function palettesFrom(seed: string): Record<PaletteName, TonalPalette> {
  const { hue, chroma } = Hct.fromInt(argbFromHex(seed));
  // A grey wallpaper has no true hue, so no palette is more colourful than its seed.
  const tinted = (mostChroma: number): TonalPalette =>
    TonalPalette.fromHueAndChroma(hue, Math.min(chroma, mostChroma));
  return {
    primary: tinted(48),
    soft: tinted(30),
    secondary: tinted(14),
    neutral: tinted(4),
    variant: tinted(7),
    error: TonalPalette.fromHueAndChroma(25, 64),
    softError: TonalPalette.fromHueAndChroma(25, 30),
    warning: TonalPalette.fromHueAndChroma(80, 30),
    success: TonalPalette.fromHueAndChroma(145, 26),
  };
}

export function coloursFrom(seed: string, scheme: Scheme): Colours {
  const palettes = palettesFrom(seed);
  const roles = Object.entries(ROLES).map(([role, [palette, light, dark]]) => [
    role,
    hexFromArgb(palettes[palette].tone(scheme === 'light' ? light : dark)),
  ]);
  return {
    ...(Object.fromEntries(roles) as Record<ColourRole, string>),
    scrim: scheme === 'light' ? '#00000073' : '#000000b3',
  };
}
