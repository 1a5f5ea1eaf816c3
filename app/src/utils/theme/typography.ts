/** Android picks no weight within a font loaded at run time, so each weight is a family of its own. */
export const FONTS = { regular: 'Inter_400Regular', semiBold: 'Inter_600SemiBold', bold: 'Inter_700Bold' };

/** Sizes are given in rem, which follows the browser's text size as the phones' text follows theirs. */
function style(family: string, size: number, lineHeight: number, letterSpacing = 0): string {
  return `
    font-family: ${family};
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
