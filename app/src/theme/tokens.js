import {PALETTE} from '@ridgepace/shared';

const REGULAR = 'Archivo-Regular';
const SEMI_BOLD = 'Archivo-SemiBold';
const EXTRA_BOLD = 'Archivo-ExtraBold';

const SCALES = {
  typography: {
    display: {fontFamily: EXTRA_BOLD, fontSize: 56, lineHeight: 62, letterSpacing: -1.5},
    title: {fontFamily: EXTRA_BOLD, fontSize: 32, lineHeight: 37, letterSpacing: -0.6},
    heading: {fontFamily: EXTRA_BOLD, fontSize: 24, lineHeight: 29, letterSpacing: -0.3},
    subheading: {fontFamily: SEMI_BOLD, fontSize: 17, lineHeight: 22},
    input: {fontFamily: REGULAR, fontSize: 17},
    bodyLarge: {fontFamily: REGULAR, fontSize: 17, lineHeight: 24},
    body: {fontFamily: REGULAR, fontSize: 15, lineHeight: 21},
    bodyStrong: {fontFamily: SEMI_BOLD, fontSize: 15, lineHeight: 21},
    caption: {fontFamily: REGULAR, fontSize: 13, lineHeight: 18},
    captionStrong: {fontFamily: SEMI_BOLD, fontSize: 13, lineHeight: 18},
    small: {fontFamily: SEMI_BOLD, fontSize: 12, lineHeight: 16},
    label: {
      fontFamily: SEMI_BOLD,
      fontSize: 12,
      lineHeight: 16,
      letterSpacing: 0.8,
      textTransform: 'uppercase',
    },
  },
  spacing: {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32},
  radii: {sm: 8, md: 16, lg: 24, xl: 36, pill: 999},
  minTouchSize: 44,
  cardShadow: '0 2px 8px rgba(0, 0, 0, 0.05)',
};

export const themes = {
  light: {
    scheme: 'light',
    colors: PALETTE.light,
    buttonGlow: '0 6px 16px rgba(10, 107, 74, 0.28)',
    ...SCALES,
  },
  dark: {
    scheme: 'dark',
    colors: PALETTE.dark,
    buttonGlow: '0 6px 18px rgba(189, 235, 90, 0.16)',
    ...SCALES,
  },
};

/** The theme for content on `surfaceInverse`, against which the dark theme's opaque fills have no contrast. */
export const inverseTheme = {
  ...themes.dark,
  colors: {
    ...PALETTE.dark,
    surfaceMuted: 'rgba(255, 255, 255, 0.08)',
    accentTint: 'rgba(189, 235, 90, 0.12)',
    border: 'rgba(255, 255, 255, 0.14)',
  },
};
