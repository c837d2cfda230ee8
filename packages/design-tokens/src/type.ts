export const fonts = {
  title: 'Fahkwang_700Bold',
  arabic: 'ScheherazadeNew_400Regular',
  /** The system's font, for mail and server-made pages. */
  systemStack: "-apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif",
} as const;

export const fontWeights = { regular: '400', strong: '600', bold: '700' } as const;

export const typeScale = {
  counter: { fontFamily: fonts.title, fontSize: 72, lineHeight: 88 },
  display: { fontFamily: fonts.title, fontSize: 44, lineHeight: 56 },
  hero: { fontFamily: fonts.title, fontSize: 28, lineHeight: 36 },
  title: { fontFamily: fonts.title, fontSize: 22, lineHeight: 29 },
  heading: { fontFamily: fonts.title, fontSize: 18, lineHeight: 24 },
  tile: { fontFamily: fonts.title, fontSize: 14, lineHeight: 20 },
  total: { fontWeight: fontWeights.bold, fontSize: 28, lineHeight: 36 },
  amount: { fontWeight: fontWeights.bold, fontSize: 20, lineHeight: 26 },
  bar: { fontWeight: fontWeights.strong, fontSize: 18, lineHeight: 24 },
  price: { fontWeight: fontWeights.bold, fontSize: 16, lineHeight: 23 },
  body: { fontSize: 16, lineHeight: 23 },
  label: { fontWeight: fontWeights.strong, fontSize: 14, lineHeight: 20 },
  small: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 17 },
  arabic: { fontFamily: fonts.arabic, fontSize: 28, lineHeight: 56 },
} as const;

export type TypeVariant = keyof typeof typeScale;
