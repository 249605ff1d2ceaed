import type { TextStyle } from 'react-native';

/** One family name per weight: Android cannot select the weight of a font that is loaded at run time. */
export const fontFamilies = {
  regular: 'IBMPlexSans_400Regular',
  medium: 'IBMPlexSans_500Medium',
  semiBold: 'IBMPlexSans_600SemiBold',
} as const;

export const typography = {
  display: { fontFamily: fontFamilies.semiBold, fontSize: 48, lineHeight: 58 },
  value: { fontFamily: fontFamilies.semiBold, fontSize: 30, lineHeight: 38 },
  headline: { fontFamily: fontFamilies.semiBold, fontSize: 24, lineHeight: 32 },
  title: { fontFamily: fontFamilies.semiBold, fontSize: 18, lineHeight: 24 },
  bodyLarge: { fontFamily: fontFamilies.regular, fontSize: 18, lineHeight: 24 },
  bodyStrong: { fontFamily: fontFamilies.semiBold, fontSize: 15, lineHeight: 20 },
  bodyMedium: { fontFamily: fontFamilies.medium, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: fontFamilies.medium, fontSize: 13, lineHeight: 18 },
  detail: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fontFamilies.semiBold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
  heading: {
    fontFamily: fontFamilies.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** The limit of the phone's text size for text that cannot scroll or wrap freely, such as a header's title. */
export const MAX_HEADER_FONT_SCALE = 1.15;

/** An upper bound for the width of a digit, as a fraction of the font size. */
export const DIGIT_WIDTH = 0.62;
