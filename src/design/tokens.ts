import type { TextStyle } from 'react-native';

export const SPACING = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 20, xl: 24, xxl: 32 } as const;
export type SpacingName = keyof typeof SPACING;

export const RADIUS = { input: 14, card: 20, sheet: 28, pill: 999 } as const;

export const SIZE = { touchTarget: 44, input: 50, button: 52, bar: 7, ring: 132 } as const;

export const PRESSED_OPACITY = 0.6;
export const VALUE_ANIMATION_MS = 400;

export const FONT_FAMILY = {
  regular: 'Exo_400Regular',
  medium: 'Exo_500Medium',
  semibold: 'Exo_600SemiBold',
  bold: 'Exo_700Bold',
} as const;

export const TYPOGRAPHY = {
  headline: { fontFamily: FONT_FAMILY.bold, fontSize: 30, lineHeight: 36 },
  pageTitle: { fontFamily: FONT_FAMILY.semibold, fontSize: 24, lineHeight: 30 },
  largeNumber: { fontFamily: FONT_FAMILY.bold, fontSize: 28, lineHeight: 32 },
  title: { fontFamily: FONT_FAMILY.semibold, fontSize: 20, lineHeight: 26 },
  header: { fontFamily: FONT_FAMILY.semibold, fontSize: 16, lineHeight: 22 },
  lead: { fontFamily: FONT_FAMILY.regular, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: FONT_FAMILY.regular, fontSize: 14, lineHeight: 20 },
  bodyStrong: { fontFamily: FONT_FAMILY.semibold, fontSize: 14, lineHeight: 20 },
  secondary: { fontFamily: FONT_FAMILY.regular, fontSize: 13, lineHeight: 18 },
  secondaryStrong: { fontFamily: FONT_FAMILY.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONT_FAMILY.medium, fontSize: 12, lineHeight: 17 },
  captionStrong: { fontFamily: FONT_FAMILY.semibold, fontSize: 12, lineHeight: 17 },
  cardLabel: {
    fontFamily: FONT_FAMILY.semibold,
    fontSize: 12,
    lineHeight: 17,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof TYPOGRAPHY;
