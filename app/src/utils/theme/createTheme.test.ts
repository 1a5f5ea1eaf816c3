import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createTheme } from './createTheme';
import { TONES } from './tones';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((share) => (share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one, other) {
  const [darker, lighter] = [luminance(one), luminance(other)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const pairs = (inks, fills) => inks.flatMap((ink) => fills.map((fill) => ({ ink, fill })));

const TEXT = [
  ...Object.values(TONES),
  ...pairs(
    ['onSurface', 'onSurfaceVariant', 'primary', 'error'],
    ['ground', 'surface', 'surfaceHigh', 'primaryContainer', 'secondaryContainer'],
  ),
];
const SHAPES = [
  ...pairs(['outline'], ['ground', 'surface', 'surfaceHigh']),
  ...pairs(['primary'], ['primaryTrack', 'surfaceHigh']),
];

const anyTheme = fc
  .tuple(fc.nat(0xffffff), fc.constantFrom('light', 'dark'))
  .map(([rgb, scheme]) => createTheme(`#${rgb.toString(16).padStart(6, '0')}`, scheme));

test.each([
  ['text', 4.5, TEXT],
  ['outlines and progress', 3, SHAPES],
])('on any wallpaper, %s keep a contrast of %d', (_, least, checked) => {
  fc.assert(
    fc.property(anyTheme, ({ colours }) => {
      expect(checked.filter(({ ink, fill }) => contrast(colours[ink], colours[fill]) < least)).toEqual([]);
    }),
  );
});

test('without a wallpaper colour the theme is teal', () => {
  expect(createTheme(null, 'light').colours.primary).toBe('#016a60');
});

test('a grey wallpaper gives a grey theme', () => {
  expect(createTheme('#000000', 'light').colours.primary).toBe('#5e5e5e');
});
