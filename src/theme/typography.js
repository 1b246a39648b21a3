// One family per weight: with `fontWeight`, Android falls back to the system font.
export const fontFamilies = {
  regular: 'Poppins-Regular',
  medium: 'Poppins-Medium',
  semiBold: 'Poppins-SemiBold',
};

export const MAX_FONT_SCALE = 2;
/** For text that is large already or has no room to wrap between words. */
export const MAX_COMPACT_FONT_SCALE = 1.3;

const { regular, semiBold } = fontFamilies;

export const typography = {
  hero: {
    fontFamily: semiBold,
    fontSize: 40,
    lineHeight: 48,
    letterSpacing: -0.6,
  },
  display: {
    fontFamily: semiBold,
    fontSize: 32,
    lineHeight: 40,
    letterSpacing: -0.48,
  },
  title: {
    fontFamily: semiBold,
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.42,
  },
  value: {
    fontFamily: semiBold,
    fontSize: 24,
    lineHeight: 32,
    letterSpacing: -0.36,
  },
  heading: {
    fontFamily: semiBold,
    fontSize: 20,
    lineHeight: 28,
    letterSpacing: -0.3,
  },
  subheading: { fontFamily: semiBold, fontSize: 16, lineHeight: 24 },
  bodyLarge: { fontFamily: regular, fontSize: 18, lineHeight: 26 },
  body: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: regular, fontSize: 12, lineHeight: 16 },
  micro: { fontFamily: regular, fontSize: 11, lineHeight: 14 },
};
