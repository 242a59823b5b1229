import type { TextStyle } from 'react-native';

const medium = { fontFamily: 'PlusJakartaSans_500Medium' };
const semiBold = { fontFamily: 'PlusJakartaSans_600SemiBold' };
const bold = { fontFamily: 'PlusJakartaSans_700Bold' };
const extraBold = { fontFamily: 'PlusJakartaSans_800ExtraBold' };
const numeric = { fontFamily: 'Inter_600SemiBold', fontVariant: ['tabular-nums' as const] };
const numericExtraBold = { ...numeric, fontFamily: 'Inter_800ExtraBold' };

export const typography = {
  display: { ...extraBold, fontSize: 34, lineHeight: 40, letterSpacing: -0.8 },
  pageTitle: { ...extraBold, fontSize: 32, lineHeight: 40, letterSpacing: -0.8 },
  stepTitle: { ...extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.8 },
  sheetTitle: { ...extraBold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  cardTitle: { ...extraBold, fontSize: 17, lineHeight: 24, letterSpacing: -0.4 },
  button: { ...extraBold, fontSize: 16, lineHeight: 22, letterSpacing: -0.2 },
  body: { ...medium, fontSize: 16, lineHeight: 22 },
  bodyStrong: { ...semiBold, fontSize: 16, lineHeight: 22 },
  bodySmall: { ...medium, fontSize: 15, lineHeight: 20 },
  rowTitle: { ...semiBold, fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
  bannerTitle: { ...bold, fontSize: 14, lineHeight: 20 },
  caption: { ...medium, fontSize: 13, lineHeight: 17 },
  captionStrong: { ...semiBold, fontSize: 13, lineHeight: 17 },
  segment: { ...bold, fontSize: 13, lineHeight: 17, letterSpacing: -0.1 },
  footnote: { ...medium, fontSize: 11, lineHeight: 14 },
  tab: { ...bold, fontSize: 11, lineHeight: 14 },
  label: {
    ...semiBold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  amountHero: { ...numericExtraBold, fontSize: 36, lineHeight: 44, letterSpacing: -0.8 },
  amountLarge: { ...numericExtraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.8 },
  amountMedium: { ...numericExtraBold, fontSize: 22, lineHeight: 28, letterSpacing: -0.6 },
  amount: { ...numeric, fontSize: 15, lineHeight: 20, letterSpacing: -0.2 },
  amountSmall: { ...numeric, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

const MAX_SCALED_FONT_SIZE = 38;

/** Small text grows to 200 %. Headlines grow less, so that a German word still fits a line. */
export function getMaxFontScale(variant: TextVariant): number {
  return Math.min(2, MAX_SCALED_FONT_SIZE / typography[variant].fontSize);
}
