// Strava's orange, darkened until white text on it has a contrast of 4.5.
const BRAND_COLORS = {strava: '#CC4200', onStrava: '#FFFFFF'};

const LIGHT_COLORS = {
  ...BRAND_COLORS,
  background: '#F5F6F3',
  surface: '#FFFFFF',
  surfaceMuted: '#E9ECE7',
  surfaceInverse: '#12241D',
  accentTint: '#DCF0E5',
  warningTint: '#FBEED2',
  dangerTint: '#FCE7E4',
  text: '#131A17',
  textMuted: '#55615B',
  accent: '#0A6B4A',
  warning: '#845200',
  danger: '#B3261E',
  info: '#1F4FA3',
  onAccent: '#FFFFFF',
  switchThumb: '#FFFFFF',
  controlBorder: '#76827B',
  border: '#DADFD8',
  scrim: 'rgba(6, 12, 9, 0.6)',
  // From the steepest descent to the steepest climb.
  grades: ['#1F4FA3', '#3F86C4', '#7C8781', '#A87F00', '#C2570C', '#B0231F', '#6B1746'],
};

const DARK_COLORS = {
  ...BRAND_COLORS,
  background: '#0B0F0D',
  surface: '#161C19',
  surfaceMuted: '#222A26',
  surfaceInverse: '#172E25',
  accentTint: '#27351A',
  warningTint: '#382C12',
  dangerTint: '#3D1D1A',
  text: '#F1F5F2',
  textMuted: '#A2AFA8',
  accent: '#BDEB5A',
  warning: '#F3BE55',
  danger: '#FF9186',
  info: '#86C3EE',
  onAccent: '#12241D',
  switchThumb: '#F1F5F2',
  controlBorder: '#75837B',
  border: '#2F3934',
  scrim: 'rgba(0, 0, 0, 0.7)',
  grades: ['#5C8DF0', '#86C3EE', '#8E9A93', '#F5DC6B', '#F7A440', '#F2664B', '#D9489A'],
};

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
    colors: LIGHT_COLORS,
    buttonGlow: '0 6px 16px rgba(10, 107, 74, 0.28)',
    ...SCALES,
  },
  dark: {
    scheme: 'dark',
    colors: DARK_COLORS,
    buttonGlow: '0 6px 18px rgba(189, 235, 90, 0.16)',
    ...SCALES,
  },
};

/** The theme for content on `surfaceInverse`, against which the dark theme's opaque fills have no contrast. */
export const inverseTheme = {
  ...themes.dark,
  colors: {
    ...DARK_COLORS,
    surfaceMuted: 'rgba(255, 255, 255, 0.08)',
    accentTint: 'rgba(189, 235, 90, 0.12)',
    border: 'rgba(255, 255, 255, 0.14)',
  },
};
