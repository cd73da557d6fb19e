import { createTheme, useTheme } from '@shopify/restyle';

import { darkColors, lightColors } from './colors';

export const FONTS = { medium: 'Manrope-Medium', bold: 'Manrope-Bold', extraBold: 'Manrope-ExtraBold' };

/** The smallest width and height of a control, in points. */
export const TOUCH_TARGET_SIZE = 44;

export const lightTheme = createTheme({
  isDark: false,
  colors: lightColors,
  spacing: { none: 0, xxs: 2, xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32, bleed: -16 },
  borderRadii: { none: 0, small: 8, input: 12, button: 14, card: 16, feature: 20, sheet: 28, round: 999 },
  textVariants: {
    defaults: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 21, color: 'text' },
    display: { fontFamily: FONTS.extraBold, fontSize: 34, lineHeight: 40, letterSpacing: -0.6 },
    title: { fontFamily: FONTS.extraBold, fontSize: 26, lineHeight: 32, letterSpacing: -0.4 },
    figure: { fontFamily: FONTS.extraBold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
    heading: { fontFamily: FONTS.extraBold, fontSize: 18, lineHeight: 24 },
    button: { fontFamily: FONTS.extraBold, fontSize: 16, lineHeight: 22 },
    smallButton: { fontFamily: FONTS.extraBold, fontSize: 14, lineHeight: 20 },
    input: { fontSize: 16, lineHeight: 22 },
    body: {},
    bodyStrong: { fontFamily: FONTS.bold },
    amount: { fontFamily: FONTS.extraBold, fontSize: 16 },
    caption: { fontSize: 13, lineHeight: 18, color: 'textSecondary' },
    captionStrong: { fontFamily: FONTS.bold, fontSize: 13, lineHeight: 18 },
    micro: { fontFamily: FONTS.bold, fontSize: 11, lineHeight: 16, color: 'textSecondary' },
    label: {
      fontFamily: FONTS.extraBold,
      fontSize: 11,
      lineHeight: 16,
      letterSpacing: 0.7,
      textTransform: 'uppercase',
      color: 'textSecondary',
    },
  },
});

export type Theme = Omit<typeof lightTheme, 'isDark'> & { isDark: boolean };

export const darkTheme: Theme = { ...lightTheme, isDark: true, colors: darkColors };

export function useAppTheme(): Theme {
  return useTheme<Theme>();
}
