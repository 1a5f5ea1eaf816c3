import type { ColourRole } from './colours';

/** A fill, with the ink that reads on it. */
export const TONES = {
  primary: { fill: 'primary', ink: 'onPrimary' },
  highlight: { fill: 'primaryContainer', ink: 'onPrimaryContainer' },
  tonal: { fill: 'secondaryContainer', ink: 'onSecondaryContainer' },
  plain: { fill: 'surface', ink: 'onSurface' },
  neutral: { fill: 'surfaceHigh', ink: 'onSurface' },
  inverse: { fill: 'inverseSurface', ink: 'onInverseSurface' },
  success: { fill: 'successContainer', ink: 'onSuccessContainer' },
  warning: { fill: 'warningContainer', ink: 'onWarningContainer' },
  error: { fill: 'errorContainer', ink: 'onErrorContainer' },
  danger: { fill: 'error', ink: 'onError' },
} as const satisfies Record<string, { fill: ColourRole; ink: ColourRole }>;

export type Tone = keyof typeof TONES;
