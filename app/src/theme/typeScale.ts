/** Each weight is a family of its own, because Android cannot pick a weight of a loaded font. */
export const FONTS = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const TYPE_SCALE = {
  display: { fontFamily: FONTS.bold, fontSize: 44, lineHeight: 52 },
  title: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 34 },
  name: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 24 },
  action: { fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 22 },
  strong: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  button: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 19 },
  secondary: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 19 },
  small: { fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 16 },
} as const;

export type TextVariant = keyof typeof TYPE_SCALE;

/** The most that text which never scrolls away may grow, or it would leave no room for the rest. */
export const PINNED_TEXT_SCALE = 1.3;
