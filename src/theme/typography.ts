import type { TextVariant, Theme, TypeStyle } from './theme';

export const FONT = {
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  italic: 'Inter-SemiBoldItalic',
  bold: 'Inter-Bold',
  pixel: 'PressStart2P-Regular',
} as const;

export const typeStyle = (
  fontFamily: string,
  fontSize: number,
  lineHeight: number,
  letterSpacing = 0
): TypeStyle => ({
  fontFamily,
  fontSize,
  lineHeight,
  letterSpacing,
});

export const INTER: Theme['type'] = {
  banner: typeStyle(FONT.bold, 50, 56, -2),
  hero: typeStyle(FONT.bold, 44, 50, -1.4),
  title: typeStyle(FONT.bold, 28, 34, -0.7),
  heading: typeStyle(FONT.bold, 22, 28, -0.5),
  figure: typeStyle(FONT.bold, 17, 22, -0.2),
  unit: typeStyle(FONT.semiBold, 17, 22, -0.2),
  button: typeStyle(FONT.semiBold, 16, 22, -0.1),
  strong: typeStyle(FONT.semiBold, 16, 22, -0.2),
  body: typeStyle(FONT.regular, 16, 23, -0.1),
  label: typeStyle(FONT.semiBold, 14, 19),
  caption: typeStyle(FONT.regular, 13, 18),
  small: typeStyle(FONT.semiBold, 12, 16),
  overline: {
    ...typeStyle(FONT.semiBold, 12, 16, 0.7),
    textTransform: 'uppercase',
  },
  epitaph: typeStyle(FONT.italic, 16, 22, -0.2),
  largeEpitaph: typeStyle(FONT.italic, 21, 28, -0.4),
};

/** Text that is large already grows less with the reader's text size. */
export const MAX_TEXT_SCALE: Partial<Record<TextVariant, number>> = {
  banner: 1,
  hero: 1.15,
  title: 1.35,
  heading: 1.5,
  largeEpitaph: 1.5,
};

// Latin, Greek and Cyrillic, as far as Press Start 2P has them.
const PIXEL_FONT_TEXT =
  /^[\n\x20-\x7e\xa0-\u0148\u014a-\u0161\u0164-\u017f\u0386\u0388-\u038a\u038c\u038e-\u038f\u0391-\u03a1\u03a3-\u03af\u03b1-\u03ce\u0400-\u045f\u2013\u2014\u2018\u2019\u201c\u201d\u2026]*$/;

/** The text as the pixel font draws it, or null if it cannot. */
export const inPixelFont = (text: string): string | null => {
  const drawn = text.replace(/−/g, '-');
  return PIXEL_FONT_TEXT.test(drawn) ? drawn : null;
};
