import { Platform } from 'react-native';

/** Linked in public/index.html. A browser fetches only the alphabets on screen, and does not wait for them. */
export const WEB_FONT_FAMILY = "'Inter Variable', system-ui, sans-serif";

/** Android picks no weight within a font loaded at run time, so on a phone each weight is a family of its own. */
function face(phoneFamily: string, weight: number): string {
  return Platform.OS === 'web'
    ? `font-family: ${WEB_FONT_FAMILY}; font-weight: ${weight};`
    : `font-family: ${phoneFamily};`;
}

export const FONTS = {
  regular: face('Inter_400Regular', 400),
  semiBold: face('Inter_600SemiBold', 600),
  bold: face('Inter_700Bold', 700),
};

/** Sizes are given in rem, which follows the browser's text size as the phones' text follows theirs. */
function style(font: string, size: number, lineHeight: number, letterSpacing = 0): string {
  return `
    ${font}
    font-size: ${size / 16}rem;
    line-height: ${lineHeight / 16}rem;
    letter-spacing: ${letterSpacing}px;
  `;
}

export const TYPE = {
  display: style(FONTS.bold, 40, 48, -1.2),
  headline: style(FONTS.bold, 26, 32, -0.6),
  title: style(FONTS.semiBold, 20, 26, -0.3),
  heading: style(FONTS.semiBold, 16, 22, -0.1),
  lead: style(FONTS.regular, 18, 26, -0.2),
  body: style(FONTS.regular, 16, 22, -0.1),
  label: style(FONTS.semiBold, 14, 20),
  detail: style(FONTS.regular, 14, 20),
  badge: style(FONTS.semiBold, 12, 16),
};

export type TypeStyle = keyof typeof TYPE;
