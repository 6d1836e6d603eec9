import type { TextStyle } from 'react-native';

/** One family per weight: Android does not select among bundled files by `fontWeight`. */
export const fonts = {
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  extraBold: 'Inter-ExtraBold',
  code: 'GeistMono-Bold',
};

export const typography = {
  display: {
    fontFamily: fonts.extraBold,
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.6,
  },
  title: {
    fontFamily: fonts.extraBold,
    fontSize: 22,
    lineHeight: 28,
    letterSpacing: -0.4,
  },
  header: { fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 22 },
  rowTitle: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23 },
  action: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 20 },
  distance: {
    fontFamily: fonts.bold,
    fontSize: 15,
    lineHeight: 21,
    fontVariant: ['tabular-nums'],
  },
  secondary: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  fieldLabel: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  sectionLabel: {
    fontFamily: fonts.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  code: {
    fontFamily: fonts.code,
    fontSize: 17,
    lineHeight: 22,
    fontVariant: ['no-common-ligatures', 'no-contextual'],
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
