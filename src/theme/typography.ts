/** Each weight is its own family, because Android does not select a loaded font by weight. */
export const fontFamilies = {
  light: 'Figtree_300Light',
  regular: 'Figtree_400Regular',
  semibold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
} as const;
export type FontWeight = keyof typeof fontFamilies;

/** No variant fixes a line height, so that lines grow with the system's text size. */
export const textVariants = {
  numeral: { fontSize: 52, fontFamily: fontFamilies.light },
  title: { fontSize: 32, fontFamily: fontFamilies.bold, letterSpacing: -0.5 },
  value: { fontSize: 28, fontFamily: fontFamilies.bold },
  headline: { fontSize: 19, fontFamily: fontFamilies.semibold },
  body: { fontSize: 17, fontFamily: fontFamilies.regular },
  secondary: { fontSize: 15, fontFamily: fontFamilies.regular },
  caption: { fontSize: 13, fontFamily: fontFamilies.regular },
  chartLabel: { fontSize: 12, fontFamily: fontFamilies.regular },
} as const;
export type TextVariant = keyof typeof textVariants;
